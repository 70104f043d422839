import type { Membership } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { AppIcon } from '../../components/basics/AppIcon';
import { panelStyles } from '../../components/basics/Panel';
import { Pill } from '../../components/basics/Pill';
import { Tappable } from '../../components/basics/Tappable';
import { AppText } from '../../components/basics/AppText';
import { AvatarLine } from '../../components/layout/AvatarLine';
import { ProfileAvatar } from '../../components/photos/ProfileAvatar';
import { useUnsentCounts } from '../../hooks/useCounts';
import { colors } from '../../theme';

interface SettingChoiceProps {
  membership: Membership;
  note?: string;
  onPress(): void;
}

export function SettingChoice({
  membership,
  note,
  onPress,
}: SettingChoiceProps) {
  const { t } = useTranslation();
  const { settingId, settingName, role, pendingCount, unseenRejections } =
    membership;
  const { queued, needsAuthor } = useUnsentCounts(settingId);
  const count = pendingCount + queued + needsAuthor;
  return (
    <Tappable onPress={onPress} style={[panelStyles.panel, styles.choice]}>
      <AvatarLine
        avatar={<ProfileAvatar name={settingName} icon="home-heart" />}
        style={styles.text}
      >
        <AppText face="label">{settingName}</AppText>
        <AppText face="detail">{t(`roles.${role}`)}</AppText>
        <ButtonRow>
          <Pill
            tone={count ? 'waiting' : 'quiet'}
            label={t('settingPicker.pending', { count })}
          />
          {unseenRejections > 0 && (
            <Pill
              tone="bad"
              label={t('dashboard.notDelivered', { count: unseenRejections })}
            />
          )}
          {!!note && <Pill tone="info" label={note} />}
        </ButtonRow>
      </AvatarLine>
      <AppIcon name="chevron-right" color={colors.outline} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flex: 1 },
});
