import type { Resident } from '@care/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ResidentSearch } from '../../components/residents/ResidentSearch';
import { useDraftFamilyIds } from '../../hooks/useCounts';
import { useChosenMembership, useSession } from '../../hooks/useSignedIn';
import type { StaffScreenProps } from '../../navigation/routes';
import { familyOf, targetFor } from '../../services/recipients';

export function RecipientPicker({
  navigation,
  route,
}: StaffScreenProps<'RecipientPicker'>) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const membership = useChosenMembership();
  const resend = route.params?.resend;
  const settingId = resend?.settingId ?? membership?.settingId ?? '';
  const draftFamilyIds = useDraftFamilyIds(settingId);

  const choose = useCallback(
    (resident?: Resident) => {
      if (resend) {
        void outbox.drafts
          .find(resend)
          ?.readdress(resident ? familyOf(resident) : null);
        navigation.goBack();
      } else if (membership)
        navigation.navigate('Composer', {
          target: targetFor(membership, resident),
        });
    },
    [membership, navigation, outbox, resend],
  );

  return (
    <ScreenFrame title={t('residents.pickTitle')}>
      <ResidentSearch
        settingId={settingId}
        status="active"
        draftFamilyIds={draftFamilyIds}
        onPress={choose}
      >
        {resend && (
          <ActionButton
            look="soft"
            icon="bullhorn-outline"
            label={t('message.allFamilies', { setting: resend.settingName })}
            onPress={choose}
          />
        )}
      </ResidentSearch>
    </ScreenFrame>
  );
}
