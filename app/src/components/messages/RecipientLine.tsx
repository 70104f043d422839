import { recipientOf, type Recipient } from '@care/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { namesakesOf, residentsById, useRoster } from '../../hooks/useRoster';
import { tones } from '../../theme';
import { Pill } from '../basics/Pill';
import { AppText } from '../basics/AppText';
import { ProfileAvatar } from '../photos/ProfileAvatar';

const AVATAR_SIZE = 42;

interface RecipientLineProps extends PropsWithChildren {
  setting: { settingId: string; settingName: string };
  /** As the server or the outbox names them. Without one, the message goes to all. */
  recipient: Recipient | null | undefined;
}

/** Who gets a message. Children are further lines beneath the name. */
export function RecipientLine({
  setting,
  recipient,
  children,
}: RecipientLineProps) {
  const { t } = useTranslation();
  if (recipient)
    return (
      <OneFamily settingId={setting.settingId} recipient={recipient}>
        {children}
      </OneFamily>
    );
  return (
    <Line
      avatar={
        <ProfileAvatar name="" icon="bullhorn-outline" size={AVATAR_SIZE} />
      }
    >
      <AppText face="label">
        {t('message.allFamilies', { setting: setting.settingName })}
      </AppText>
      {children}
    </Line>
  );
}

interface OneFamilyProps extends PropsWithChildren {
  settingId: string;
  recipient: Recipient;
}

function OneFamily({ settingId, recipient, children }: OneFamilyProps) {
  const { t } = useTranslation();
  const { items } = useRoster(settingId);
  const { id, familyId } = recipient;
  const resident = residentsById(items).get(id);
  // The roster is newer than what a draft remembers.
  const { name, room, status } = resident
    ? recipientOf(resident, familyId)
    : recipient;
  const members = resident?.memberNames.join(', ');

  return (
    <Line
      avatar={<ProfileAvatar name={name} photo={resident} size={AVATAR_SIZE} />}
    >
      <AppText face="label">
        {room ? `${name} · ${t('residents.room', { room })}` : name}
      </AppText>
      <AppText face="detail">
        {members
          ? t('residents.family', { names: members })
          : t('message.personal')}
      </AppText>
      {namesakesOf(items).has(id) && (
        <AppText face="small" color={tones.waiting.text}>
          {t('residents.namesake')}
        </AppText>
      )}
      {status === 'deactivated' && (
        <Pill tone="bad" label={t('residents.deactivated')} />
      )}
      {children}
    </Line>
  );
}

function Line({ avatar, children }: PropsWithChildren<{ avatar: ReactNode }>) {
  return (
    <View style={styles.line}>
      {avatar}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 1 },
});
