import { shownName, type Recipient } from '@care/contract';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NAMES_IN_FULL, shortList } from '../../i18n/short-list';
import { useResidents } from '../../queries/residents';
import { namesakesOf, residentsById } from '../../services/residents/roster';
import { colors, sizes, tones } from '../../theme';
import { AppText } from '../basics/AppText';
import { Pill } from '../basics/Pill';
import { Tappable } from '../basics/Tappable';
import { ProfileAvatar } from '../photos/ProfileAvatar';
import { AvatarLine } from '../layout/AvatarLine';
import { ResidentAvatar } from '../residents/ResidentAvatar';

const AVATAR_SIZE = 42;

interface RecipientLineProps extends PropsWithChildren {
  setting: { settingId: string; settingName: string };
  /** As the server or the outbox names them. Without one, the message goes to all. */
  recipient: Recipient | null | undefined;
  /** For a screen that shows the warning in a place of its own. */
  withoutNamesakeWarning?: boolean;
}

/** Who gets a message. Children are further lines beneath the name. */
export function RecipientLine({ recipient, ...props }: RecipientLineProps) {
  const { t } = useTranslation();
  if (recipient) return <OneFamily recipient={recipient} {...props} />;
  return (
    <AvatarLine
      avatar={
        <ProfileAvatar name="" icon="bullhorn-outline" size={AVATAR_SIZE} />
      }
    >
      <AppText face="label">
        {t('message.allFamilies', { setting: props.setting.settingName })}
      </AppText>
      {props.children}
    </AvatarLine>
  );
}

function OneFamily({
  setting,
  recipient,
  withoutNamesakeWarning,
  children,
}: RecipientLineProps & { recipient: Recipient }) {
  const { t } = useTranslation();
  const residents = useResidents(setting.settingId);
  const resident = residentsById(residents).get(recipient.id);
  // The roster is newer than what a draft remembers.
  const current = resident ?? recipient;
  const { room, status } = current;
  const name = shownName(current);

  return (
    <AvatarLine
      avatar={<ResidentAvatar resident={current} size={AVATAR_SIZE} />}
    >
      <AppText face="label">
        {room ? `${name} · ${t('residents.room', { room })}` : name}
      </AppText>
      <Relatives memberNames={resident?.memberNames ?? []} />
      {!withoutNamesakeWarning && namesakesOf(residents).has(recipient.id) && (
        <AppText face="small" color={tones.waiting.text}>
          {t('residents.namesake')}
        </AppText>
      )}
      {status === 'deactivated' && (
        <Pill tone="bad" label={t('residents.deactivated')} />
      )}
      {children}
    </AvatarLine>
  );
}

/** A large family is shortened until it is tapped. */
function Relatives({ memberNames }: { memberNames: string[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = isOpen ? memberNames.join(', ') : shortList(t, memberNames);
  const text = names ? t('residents.family', { names }) : t('message.personal');

  return memberNames.length <= NAMES_IN_FULL ? (
    <AppText face="detail">{text}</AppText>
  ) : (
    <Tappable
      aria-expanded={isOpen}
      onPress={() => setIsOpen(!isOpen)}
      style={styles.relatives}
    >
      <AppText face="detail" color={colors.brand}>
        {text}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  relatives: { minHeight: sizes.target, justifyContent: 'center' },
});
