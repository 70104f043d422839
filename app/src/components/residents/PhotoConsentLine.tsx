import {
  keptOutOfPhotos,
  shownName,
  type Recipient,
  type Resident,
} from '@care/contract';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecentResidents } from '../../queries/residents';
import { isConsentUnrecorded } from '../../services/residents/roster';
import { radii, sizes, tones } from '../../theme';
import { ActionButton } from '../basics/ActionButton';
import { AppIcon } from '../basics/AppIcon';
import { AppText } from '../basics/AppText';
import { Notice } from '../basics/Notice';
import { Tappable } from '../basics/Tappable';
import { AvatarLine } from '../layout/AvatarLine';
import { consentText } from './resident-texts';
import { ResidentAvatar } from './ResidentAvatar';

const PORTRAITS_AT_ONCE = 12;
const { background, text: foreground } = tones.waiting;

interface PhotoConsentLineProps {
  settingId: string;
  /** Without one, the message goes to all families. */
  recipient: Pick<Recipient, 'id'> | null | undefined;
}

/** Says how many residents must not be in a message's photos, and opens to their portraits. It is absent when anyone may be. */
export const PhotoConsentLine = memo(function PhotoConsentLine({
  settingId,
  recipient,
}: PhotoConsentLineProps) {
  const { t } = useTranslation();
  const { residents, isUnavailable } = useRecentResidents(settingId);
  const recipientId = recipient?.id;
  const keptOut = useMemo(
    () => keptOutOfPhotos(residents ?? [], recipientId),
    [residents, recipientId],
  );
  const [portraitCount, setPortraitCount] = useState(0);
  const isOpen = portraitCount > 0;

  if (isUnavailable)
    return (
      <Notice
        tone="waiting"
        icon="camera-off-outline"
        text={t('consent.unknown')}
      />
    );
  if (isConsentUnrecorded(residents))
    return <AppText face="detail">{t('consent.noneRecorded')}</AppText>;
  if (keptOut.length === 0) return null;

  return (
    <View style={styles.box}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setPortraitCount(isOpen ? 0 : PORTRAITS_AT_ONCE)}
        style={styles.line}
      >
        <AppText face="small" color={foreground} style={styles.text}>
          {t('consent.keepOut', { count: keptOut.length })}
        </AppText>
        <AppIcon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          color={foreground}
        />
      </Tappable>
      {keptOut.slice(0, portraitCount).map(resident => (
        <KeptOutResident key={resident.id} resident={resident} />
      ))}
      {isOpen && keptOut.length > portraitCount && (
        <ActionButton
          look="link"
          label={t('common.loadMore')}
          onPress={() => setPortraitCount(portraitCount + PORTRAITS_AT_ONCE)}
        />
      )}
    </View>
  );
});

function KeptOutResident({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const { room, status } = resident;
  const facts = [
    room && t('residents.room', { room }),
    status !== 'active' && t(`residents.${status}`),
    consentText(t, resident),
  ];
  return (
    <AvatarLine
      avatar={<ResidentAvatar resident={resident} size={56} />}
      style={styles.resident}
    >
      <AppText face="label">{shownName(resident)}</AppText>
      <AppText face="detail">{facts.filter(Boolean).join(' · ')}</AppText>
    </AvatarLine>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 12,
    borderRadius: radii.field,
    backgroundColor: background,
  },
  line: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  resident: {
    paddingBottom: 10,
  },
  text: { flex: 1, minWidth: 0 },
});
