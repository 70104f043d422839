import type { Resident, ResidentStatus } from '@care/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ResidentSearch } from '../../components/residents/ResidentSearch';
import { useActiveMembership } from '../../stores/signed-in';
import type { StaffScreenProps } from '../../navigation/routes';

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
        onStatusChange={setStatus}
        onPress={openProfile}
      />
    </ScreenFrame>
  );
}
