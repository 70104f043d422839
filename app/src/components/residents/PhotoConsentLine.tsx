import {
  keptOutOfPhotos,
  shownName,
  type Recipient,
  type Resident,
} from '@care/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecentResidents } from '../../queries/residents';
import { radii, sizes, tones } from '../../theme';
import { ActionButton } from '../basics/ActionButton';
import { AppIcon } from '../basics/AppIcon';
import { AppText } from '../basics/AppText';
import { Notice } from '../basics/Notice';
import { Tappable } from '../basics/Tappable';
import { AvatarLine } from '../layout/AvatarLine';
import { shortList } from './resident-texts';
import { ResidentAvatar } from './ResidentAvatar';

const NAMES_IN_FULL = 2;
const PORTRAITS_AT_ONCE = 12;
const { background, text: foreground } = tones.waiting;

interface PhotoConsentLineProps {
  settingId: string;
  /** Without one, the message goes to all families. */
  recipient: Pick<Recipient, 'id'> | null | undefined;
}

/** Who must not be in a message's photos: one line that opens to their portraits. It is absent when anyone may be. */
export function PhotoConsentLine({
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
  if (keptOut.length === 0) return null;

  const names = shortList(t, keptOut.map(shownName), NAMES_IN_FULL);
  return (
    <View style={styles.box}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setPortraitCount(isOpen ? 0 : PORTRAITS_AT_ONCE)}
        style={styles.line}
      >
        <AppText face="small" color={foreground} style={styles.text}>
          {t('consent.keepOut', { names })}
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
}

function KeptOutResident({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const { room, status, photoConsent } = resident;
  const facts = [
    room && t('residents.room', { room }),
    status !== 'active' && t(`residents.${status}`),
    t(`consent.${photoConsent}`),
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
