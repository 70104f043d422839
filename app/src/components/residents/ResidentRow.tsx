import {
  recipientProblem,
  shownName,
  type SearchMatch,
  type RosterEntry,
} from '@care/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shortList } from '../../i18n/short-list';
import { colors, tones } from '../../theme';
import { AppText } from '../basics/AppText';
import { panelStyles } from '../basics/Panel';
import { Tappable } from '../basics/Tappable';
import { AvatarLine } from '../layout/AvatarLine';
import { lastMessageText } from './resident-texts';
import { ResidentAvatar } from './ResidentAvatar';

/** A search's match is spread into the props, so that a row is drawn again only when it reads differently. */
interface ResidentRowProps extends Partial<SearchMatch> {
  resident: RosterEntry;
  /** The row chooses a recipient, rather than opening a profile. */
  picking: boolean;
  hasNamesake: boolean;
  hasDraft: boolean;
  hasQueued: boolean;
  /** The family already has the message that is being copied. */
  hasMessage: boolean;
  now: number;
  guarded?: boolean;
  onPress(resident: RosterEntry): unknown;
}

export const ResidentRow = memo(function ResidentRow({
  resident,
  picking,
  hasNamesake,
  hasDraft,
  hasQueued,
  hasMessage,
  field,
  text = '',
  near,
  now,
  guarded,
  onPress,
}: ResidentRowProps) {
  const { t } = useTranslation();
  const { room, status, memberNames, photoConsent } = resident;
  const name = shownName(resident);
  const blocked = picking && recipientProblem(resident) === 'no_family';

  const facts = [
    room && t('residents.room', { room }),
    (!picking || status !== 'active') && t(`residents.${status}`),
    (picking || hasNamesake) &&
      memberNames.length > 0 &&
      t('residents.family', { names: shortList(t, memberNames) }),
  ];
  const news = [lastMessageText(t, resident, now)];
  const notes = [
    (field === 'unit' || field === 'relative') && t(`match.${field}`, { text }),
    hasQueued && t('news.queued'),
    resident.awaitsReview && t('news.awaitsReview'),
  ];
  // These stand directly under the name, so that large text cannot push them out of view.
  const warnings = [
    near && t('match.near'),
    hasMessage && t('residents.hasMessage'),
    blocked && t('residents.no_family'),
    hasNamesake && t('residents.namesake'),
    resident.photoConsentRecorded &&
      photoConsent !== 'all' &&
      t(`consent.${photoConsent}`),
    hasDraft && t('dashboard.draft'),
  ];

  return (
    <Tappable
      aria-label={joined(
        [name, ...facts, ...warnings, ...notes, ...news],
        ', ',
      )}
      guarded={guarded}
      disabled={blocked}
      onPress={() => onPress(resident)}
      style={[panelStyles.panel, styles.row]}
    >
      <AvatarLine avatar={<ResidentAvatar resident={resident} />}>
        <AppText face="label" color={blocked ? colors.secondary : colors.text}>
          {name}
        </AppText>
        {line(warnings, tones.waiting.text)}
        {line(facts)}
        {line(news)}
        {line(notes, colors.brand)}
      </AvatarLine>
    </Tappable>
  );
});

type Parts = (string | false | null | undefined)[];

const joined = (parts: Parts, separator: string) =>
  parts.filter(Boolean).join(separator);

/** With a colour, the line stands out. */
function line(parts: Parts, color?: string) {
  const text = joined(parts, ' · ');
  return text === '' ? null : (
    <AppText face={color ? 'small' : 'detail'} color={color}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});
