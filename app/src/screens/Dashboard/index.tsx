import { can } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenBackground } from '../../components/layout/ScreenBackground';
import { Scroller } from '../../components/layout/Scroller';
import { UnsentLine } from '../../components/messages/UnsentLine';
import { useDraftFamilyIds, useReviewCount } from '../../hooks/useCounts';
import { useRoster } from '../../hooks/useRoster';
import { useActiveMembership, useSignedIn } from '../../hooks/useSignedIn';
import { refreshCounts, useWhileShown } from '../../hooks/useWhileShown';
import type { StaffScreenProps } from '../../navigation/routes';
import { targetFor } from '../../services/recipients';
import { ConnectionBanner } from './ConnectionBanner';
import { Greeting } from './Greeting';
import { Tile } from './Tile';
import { TileGroup } from './TileGroup';

export function Dashboard({ navigation }: StaffScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const membership = useActiveMembership();
  const { settingId, role, unseenRejections } = membership;
  const reviewCount = useReviewCount(settingId);
  const drafts = useDraftFamilyIds(settingId);
  const draftNote = (exists: boolean) =>
    exists ? t('dashboard.draft') : undefined;

  useWhileShown(refreshCounts, true);
  // Cached now, for the corridor without a signal.
  useWhileShown(useRoster(settingId).refetch);

  return (
    <ScreenBackground>
      <Scroller contentContainerStyle={styles.page}>
        <Greeting
          name={user.displayName}
          membership={membership}
          onSwitchSetting={() => navigation.navigate('SettingPicker')}
          onPreferences={() => navigation.navigate('Preferences')}
        />
        <ConnectionBanner />
        <UnsentLine
          unseenRejections={unseenRejections}
          onOpen={screen => navigation.navigate('Pending', { screen })}
        />
        <TileGroup title={t('dashboard.write')}>
          <Tile
            icon="bullhorn-outline"
            label={t('message.toAll')}
            note={draftNote(drafts.includes(null))}
            onPress={() =>
              navigation.navigate('Composer', {
                target: targetFor(membership),
              })
            }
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
      </Scroller>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: 20 },
});
