import { fullName, recipientProblem, type Resident } from '@care/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme';
import { AppIcon } from '../basics/AppIcon';
import { panelStyles } from '../basics/Panel';
import { Tappable } from '../basics/Tappable';
import { AppText } from '../basics/AppText';
import { ProfileAvatar } from '../photos/ProfileAvatar';

interface ResidentRowProps {
  resident: Resident;
  /** The row chooses a recipient, rather than opening a profile. */
  picking: boolean;
  hasNamesake: boolean;
  hasDraft: boolean;
  onPress(resident: Resident): void;
}

export const ResidentRow = memo(function ResidentRow({
  resident,
  picking,
  hasNamesake,
  hasDraft,
  onPress,
}: ResidentRowProps) {
  const { t } = useTranslation();
  const { room, status, memberNames } = resident;
  const name = fullName(resident);
  const blocked = picking && recipientProblem(resident) === 'no_family';

  const facts = [
    room && t('residents.room', { room }),
    (!picking || status !== 'active') && t(`residents.${status}`),
    (picking || hasNamesake) &&
      memberNames.length > 0 &&
      t('residents.family', { names: memberNames.join(', ') }),
  ].filter(Boolean);
  const warnings = [
    blocked && t('residents.no_family'),
    hasNamesake && t('residents.namesake'),
    hasDraft && t('dashboard.draft'),
  ].filter(Boolean);

  return (
    <Tappable
      aria-label={[name, ...facts, ...warnings].join(', ')}
      disabled={blocked}
      onPress={() => onPress(resident)}
      style={[panelStyles.panel, styles.row]}
    >
      <ProfileAvatar name={name} photo={resident} />
      <View style={styles.text}>
        <AppText face="label" color={blocked ? colors.secondary : colors.text}>
          {name}
        </AppText>
        {facts.length > 0 && (
          <AppText face="detail">{facts.join(' · ')}</AppText>
        )}
        {warnings.length > 0 && (
          <AppText face="small" color={tones.waiting.text}>
            {warnings.join(' · ')}
          </AppText>
        )}
      </View>
      {!blocked && <AppIcon name="chevron-right" color={colors.outline} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  text: { flex: 1, gap: 2 },
});
