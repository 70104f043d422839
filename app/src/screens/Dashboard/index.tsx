import { can } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/basics/Notice';
import { ScreenBackground } from '../../components/layout/ScreenBackground';
import { Scroller } from '../../components/layout/Scroller';
import { UnsentLine } from '../../components/messages/UnsentLine';
import { useDraftFamilyIds, useReviewCount } from '../../hooks/useCounts';
import { useOpenComposer } from '../../hooks/useOpenComposer';
import { useActiveMembership, useSignedIn } from '../../stores/signed-in';
import type { StaffScreenProps } from '../../navigation/routes';
import { useCountsOnFocus } from '../../queries/account';
import { ConnectionBanner } from './ConnectionBanner';
import { Greeting } from './Greeting';
import { NoNewsCard } from './NoNewsCard';
import { PasswordCard, PhoneCards } from './PhoneCards';
import { Tile } from './Tile';
import { TileGroup } from './TileGroup';

export function Dashboard({ navigation }: StaffScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const membership = useActiveMembership();
  const { settingId, role } = membership;
  const composer = useOpenComposer();
  const reviewCount = useReviewCount(settingId);
  const drafts = useDraftFamilyIds(settingId);
  const draftNote = (exists: boolean) =>
    exists ? t('dashboard.draft') : undefined;

  useCountsOnFocus();

  return (
    <ScreenBackground>
      <Scroller contentContainerStyle={styles.page}>
        <Greeting
          name={user.displayName}
          membership={membership}
          onSwitchSetting={
            user.memberships.length > 1
              ? () => navigation.navigate('SettingPicker')
              : undefined
          }
          onPreferences={() => navigation.navigate('Preferences')}
        />
        <ConnectionBanner />
        <PasswordCard />
        {membership.feedPaused && can(role, 'moderate') && (
          <Notice tone="bad" text={t('dashboard.feedPaused')} />
        )}
        <UnsentLine
          onOpen={screen => navigation.navigate('Pending', { screen })}
        />
        <TileGroup title={t('dashboard.write')}>
          <Tile
            icon="bullhorn-outline"
            label={t('message.toAll')}
            note={draftNote(drafts.includes(null))}
            onPress={() => composer.write()}
          />
          <Tile
            icon="account-heart-outline"
            label={t('message.personal')}
            note={draftNote(drafts.some(Boolean))}
            onPress={() => navigation.navigate('RecipientPicker')}
          />
          <Tile
            icon="clock-outline"
            label={t('pending.title')}
            badge={{
              count: reviewCount,
              label: t('dashboard.toReview', { count: reviewCount }),
            }}
            onPress={() => navigation.navigate('Pending')}
          />
        </TileGroup>
        <TileGroup title={t('dashboard.read')}>
          <Tile
            icon="newspaper-variant-outline"
            label={t('wall.community')}
            onPress={() => navigation.navigate('Wall')}
          />
          <Tile
            icon="account-group-outline"
            label={t('residents.title')}
            onPress={() => navigation.navigate('Residents')}
          />
          {can(role, 'view_community_profile') && (
            <Tile
              icon="home-outline"
              label={t('community.title')}
              onPress={() => navigation.navigate('CommunityProfile')}
            />
          )}
        </TileGroup>
        <PhoneCards />
        <NoNewsCard
          settingId={settingId}
          onPress={() => navigation.navigate('NoNews')}
        />
      </Scroller>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 20 },
});
