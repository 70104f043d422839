import {
  fullName,
  recipientOf,
  recipientProblem,
  type Resident,
} from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Pill } from '../../components/basics/Pill';
import { AppText } from '../../components/basics/AppText';
import { GroupRow } from '../../components/layout/GroupRow';
import { Placeholder } from '../../components/layout/Placeholder';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { ProfileAvatar } from '../../components/photos/ProfileAvatar';
import { namesakesOf, residentsById, useRoster } from '../../hooks/useRoster';
import { useActiveMembership } from '../../hooks/useSignedIn';
import { formatDay } from '../../i18n/dates';
import type {
  StaffNavigation,
  StaffScreenProps,
} from '../../navigation/routes';
import { targetFor } from '../../services/recipients';
import { FamilyCode } from './FamilyCode';

export function ResidentProfile({
  navigation,
  route,
}: StaffScreenProps<'ResidentProfile'>) {
  const { t } = useTranslation();
  const { items } = useRoster(useActiveMembership().settingId);
  const resident = residentsById(items).get(route.params.residentId);
  return (
    <ScreenFrame title={t('profile.title')}>
      {resident ? (
        <ProfileBody
          resident={resident}
          hasNamesake={namesakesOf(items).has(resident.id)}
          navigation={navigation}
        />
      ) : (
        <Placeholder
          icon="account-group-outline"
          title={t('errors.not_found')}
        />
      )}
    </ScreenFrame>
  );
}

interface ProfileBodyProps {
  resident: Resident;
  hasNamesake: boolean;
  navigation: StaffNavigation;
}

function ProfileBody({ resident, hasNamesake, navigation }: ProfileBodyProps) {
  const { t } = useTranslation();
  const membership = useActiveMembership();
  const { room, birthDate, status, familyId, familyCode } = resident;
  const name = fullName(resident);
  const members = resident.memberNames.join(', ');

  return (
    <Scroller>
      <View style={styles.top}>
        <ProfileAvatar name={name} photo={resident} size={84} />
        <View style={styles.names}>
          <AppText face="heading" role="heading" aria-level={2}>
            {name}
          </AppText>
          <ButtonRow>
            <Pill
              tone={status === 'active' ? 'good' : 'quiet'}
              label={t(`residents.${status}`)}
            />
            {hasNamesake && (
              <Pill tone="waiting" label={t('residents.namesake')} />
            )}
          </ButtonRow>
        </View>
      </View>

      <RowGroup title={t('profile.details')}>
        {!!room && (
          <GroupRow icon="door" label={t('profile.room')} detail={room} />
        )}
        {!!birthDate && (
          <GroupRow
            icon="cake-variant-outline"
            tone="waiting"
            label={t('profile.birthDate')}
            detail={formatDay(birthDate)}
          />
        )}
        <GroupRow
          icon="account-group-outline"
          tone="good"
          label={t('profile.members')}
          detail={
            familyId
              ? members || t('profile.noMembers')
              : t('residents.no_family')
          }
        />
      </RowGroup>

      <RowGroup title={t('profile.code')}>
        {!!familyCode && (
          <FamilyCode
            code={familyCode}
            residentName={name}
            members={members}
            settingName={membership.settingName}
          />
        )}
      </RowGroup>

      <RowGroup title={t('profile.family')}>
        {!!familyId && (
          <GroupRow
            icon="newspaper-variant-outline"
            label={t('wall.family')}
            onPress={() =>
              navigation.navigate('Wall', {
                familyId,
                recipient: recipientOf(resident, familyId),
              })
            }
          />
        )}
        {!recipientProblem(resident) && (
          <GroupRow
            icon="account-heart-outline"
            label={t('profile.write')}
            onPress={() =>
              navigation.navigate('Composer', {
                target: targetFor(membership, resident),
              })
            }
          />
        )}
      </RowGroup>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  names: { flex: 1, gap: 6 },
});
