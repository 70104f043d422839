import type { NameCheck } from '../../hooks/useNameCheck';
import { colors, tones } from '../../theme';
import { AppText } from '../basics/AppText';

interface NameCheckLineProps {
  check: NameCheck | null;
  /** In a footer that does not scroll. */
  inBar?: boolean;
}

/** Says whom a text names. It stands out where the text may be going to the wrong family. */
export function NameCheckLine({ check, inBar }: NameCheckLineProps) {
  if (!check) return null;
  return (
    <AppText
      inBar={inBar}
      aria-live="polite"
      face="small"
      color={check.question ? tones.bad.text : colors.secondary}
    >
      {check.line}
    </AppText>
  );
}
