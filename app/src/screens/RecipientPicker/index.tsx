import { useTranslation } from 'react-i18next';
import { useOpenComposer } from '../../hooks/useOpenComposer';
import { useActiveMembership } from '../../stores/signed-in';
import type { StaffScreenProps } from '../../navigation/routes';
import { CopyPicker } from './CopyPicker';
import { RecipientList } from './RecipientList';

export function RecipientPicker({
  route,
}: StaffScreenProps<'RecipientPicker'>) {
  const { t } = useTranslation();
  const { settingId } = useActiveMembership();
  const { write } = useOpenComposer();
  return route.params ? (
    <CopyPicker message={route.params.message} />
  ) : (
    <RecipientList
      title={t('residents.pickTitle')}
      settingId={settingId}
      onChoose={write}
    />
  );
}
