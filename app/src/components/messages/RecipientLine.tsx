import { fullName, type Recipient } from '@care/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { namesakesOf, residentsById, useRoster } from '../../hooks/useRoster';
import type { Addressee } from '../../services/outbox/item';
import { moods } from '../../theme';
import { Pill } from '../basics/Pill';
import { Words } from '../basics/Words';
import { Portrait } from '../photos/Portrait';

const PORTRAIT = 42;

interface RecipientLineProps extends PropsWithChildren {
  setting: { settingId: string; settingName: string };
  /** As the server or the outbox names them. Without one, the message goes to all. */
  recipient: Recipient | Addressee | null | undefined;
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
      portrait={<Portrait name="" icon="bullhorn-outline" size={PORTRAIT} />}
    >
      <Words face="label">
        {t('message.allFamilies', { setting: setting.settingName })}
      </Words>
      {children}
    </Line>
  );
}

interface OneFamilyProps extends PropsWithChildren {
  settingId: string;
  recipient: Recipient | Addressee;
}

function OneFamily({ settingId, recipient, children }: OneFamilyProps) {
  const { t } = useTranslation();
  const { items } = useRoster(settingId);
  const isFromServer = 'id' in recipient;
  const id = isFromServer ? recipient.id : recipient.residentId;
  const resident = residentsById(items).get(id);
  // The roster is newer than what a draft remembers.
  const { name, room, status } =
    resident && !isFromServer
      ? { ...resident, name: fullName(resident) }
      : { status: 'active', ...recipient };
  const members = resident?.memberNames.join(', ');

  return (
    <Line portrait={<Portrait name={name} photo={resident} size={PORTRAIT} />}>
      <Words face="label">
        {room ? `${name} · ${t('residents.room', { room })}` : name}
      </Words>
      <Words face="detail">
        {members
          ? t('residents.family', { names: members })
          : t('message.personal')}
      </Words>
      {namesakesOf(items).has(id) && (
        <Words face="small" color={moods.waiting.text}>
          {t('residents.namesake')}
        </Words>
      )}
      {status === 'deactivated' && (
        <Pill mood="bad" label={t('residents.deactivated')} />
      )}
      {children}
    </Line>
  );
}

function Line({
  portrait,
  children,
}: PropsWithChildren<{ portrait: ReactNode }>) {
  return (
    <View style={styles.line}>
      {portrait}
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 1 },
});
