import {
  recipientOf,
  recipientProblem,
  shownName,
  type RosterEntry,
} from '@care/contract';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Pill } from '../../components/basics/Pill';
import { AppText } from '../../components/basics/AppText';
import { GroupRow } from '../../components/layout/GroupRow';
import { Placeholder } from '../../components/layout/Placeholder';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { AvatarLine } from '../../components/layout/AvatarLine';
import {
  consentText,
  lastMessageText,
} from '../../components/residents/resident-texts';
import { ResidentAvatar } from '../../components/residents/ResidentAvatar';
import { useNow } from '../../hooks/useNow';
import { useOpenComposer } from '../../hooks/useOpenComposer';
import { useActiveMembership } from '../../stores/signed-in';
import { formatDay, formatDayOf } from '../../i18n/dates';
import type {
  StaffNavigation,
  StaffScreenProps,
} from '../../navigation/routes';
import {
  useResidentProfile,
  type CodeState,
} from '../../queries/resident-profile';
import { useResidents } from '../../queries/residents';
import { namesakesOf } from '../../services/residents/roster';
import { FamilyCode } from './FamilyCode';

export function ResidentProfile({
  navigation,
  route,
}: StaffScreenProps<'ResidentProfile'>) {
  const { t } = useTranslation();
  const { resident, familyCode } = useResidentProfile(
    useActiveMembership(),
    route.params.residentId,
  );
  return (
    <ScreenFrame title={t('profile.title')}>
      {resident ? (
        <ProfileBody
          resident={resident}
          familyCode={familyCode}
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
  resident: RosterEntry;
  familyCode: CodeState | null;
  navigation: StaffNavigation;
}

function ProfileBody({ resident, familyCode, navigation }: ProfileBodyProps) {
  const { t } = useTranslation();
  const { settingId, settingName } = useActiveMembership();
  const composer = useOpenComposer();
  const now = useNow();
  const hasNamesake = namesakesOf(useResidents(settingId)).has(resident.id);
  const { room, unit, birthDate, status, familyId, photoConsent } = resident;
  const name = shownName(resident);
  const consent = consentText(t, resident);
  const since = resident.photoConsentSince;
  const members = resident.memberNames.join(', ');

  return (
    <Scroller>
      <AvatarLine avatar={<ResidentAvatar resident={resident} size={84} />}>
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
      </AvatarLine>

      <RowGroup title={t('profile.details')}>
        {!!(room || unit) && (
          <GroupRow
            icon="door"
            label={t(room ? 'profile.room' : 'residents.unit')}
            detail={[room, unit].filter(Boolean).join(' · ')}
          />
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
        <GroupRow
          icon={
            photoConsent === 'all' ? 'camera-outline' : 'camera-off-outline'
          }
          tone={
            photoConsent === 'all' || !resident.photoConsentRecorded
              ? 'quiet'
              : 'bad'
          }
          label={t('consent.title')}
          detail={
            since && resident.photoConsentRecorded
              ? t('consent.since', { consent, day: formatDayOf(since) })
              : consent
          }
        />
      </RowGroup>

      <RowGroup title={t('profile.code')}>
        {!!familyCode && (
          <FamilyCode
            state={familyCode}
            use={resident}
            residentName={name}
            members={members}
            settingName={settingName}
          />
        )}
      </RowGroup>

      <RowGroup title={t('profile.family')}>
        {!!familyId && (
          <GroupRow
            icon="newspaper-variant-outline"
            label={t('wall.family')}
            detail={lastMessageText(t, resident, now)}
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
            onPress={() => composer.write(resident)}
          />
        )}
      </RowGroup>
    </Scroller>
  );
}
