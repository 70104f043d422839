import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/basics/AppText';
import { panelStyles } from '../../components/basics/Panel';
import { Tappable } from '../../components/basics/Tappable';
import { AvatarLine } from '../../components/layout/AvatarLine';
import { ProfileAvatar } from '../../components/photos/ProfileAvatar';
import { useWaitReason } from '../../hooks/useWaitReason';
import type { PersonSummary } from '../../services/account/person-summary';
import { tones } from '../../theme';

interface PersonCardProps {
  person: PersonSummary;
  onPress(): void;
}

/** A name, how many of that person's messages are unsent, and why. */
export function PersonCard({ person, onPress }: PersonCardProps) {
  const { t } = useTranslation();
  const waitReason = useWaitReason();
  const { name, counts, maySend } = person;
  const { queued, needsAuthor } = counts;
  const why = maySend
    ? (waitReason ?? t('lock.sending'))
    : t('lock.notSending');

  return (
    <Tappable onPress={onPress} style={panelStyles.panel}>
      <AvatarLine avatar={<ProfileAvatar name={name} />}>
        <AppText face="label">{name}</AppText>
        {queued > 0 && (
          <AppText face="detail" color={tones.waiting.text}>
            {t('lock.unsent', { count: queued, why })}
          </AppText>
        )}
        {needsAuthor > 0 && (
          <AppText face="detail" color={tones.bad.text}>
            {t('lock.needsAuthor', { count: needsAuthor })}
          </AppText>
        )}
      </AvatarLine>
    </Tappable>
  );
}
