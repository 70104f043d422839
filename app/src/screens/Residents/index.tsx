import {
  RESIDENT_STATUSES,
  type Resident,
  type ResidentStatus,
} from '@care/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { AppIcon } from '../../components/basics/AppIcon';
import { Tappable } from '../../components/basics/Tappable';
import { AppText } from '../../components/basics/AppText';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ResidentSearch } from '../../components/residents/ResidentSearch';
import { useActiveMembership } from '../../hooks/useSignedIn';
import type { StaffScreenProps } from '../../navigation/routes';
import { colors, radii, sizes } from '../../theme';

export function Residents({ navigation }: StaffScreenProps<'Residents'>) {
  const { t } = useTranslation();
  const { settingId } = useActiveMembership();
  const [status, setStatus] = useState<ResidentStatus>('active');
  const openProfile = useCallback(
    ({ id }: Resident) =>
      navigation.navigate('ResidentProfile', { residentId: id }),
    [navigation],
  );

  return (
    <ScreenFrame title={t('residents.title')}>
      <ResidentSearch
        settingId={settingId}
        status={status}
        onPress={openProfile}
      >
        <ButtonRow>
          {RESIDENT_STATUSES.map(option => {
            const chosen = option === status;
            return (
              <Tappable
                key={option}
                // Browsers read the first, phones the second.
                aria-pressed={chosen}
                accessibilityState={{ selected: chosen }}
                onPress={() => setStatus(option)}
                style={[styles.chip, chosen && styles.chosen]}
              >
                {chosen && (
                  <AppIcon name="check" size={18} color={colors.onDark} />
                )}
                <AppText
                  face="link"
                  color={chosen ? colors.onDark : colors.brand}
                >
                  {t(`residents.${option}`)}
                </AppText>
              </Tappable>
            );
          })}
        </ButtonRow>
      </ResidentSearch>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 18,
    borderRadius: radii.round,
    backgroundColor: colors.accentBackground,
  },
  chosen: { backgroundColor: colors.brand },
});
