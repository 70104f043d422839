import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/basics/AppText';
import { ListStatus } from '../../components/layout/ListStatus';
import { GroupRow } from '../../components/layout/GroupRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Scroller } from '../../components/layout/Scroller';
import { Picture } from '../../components/photos/Picture';
import { useActiveMembership } from '../../stores/signed-in';
import { useCommunityProfile } from '../../queries/care-setting';
import { radii } from '../../theme';

export function CommunityProfile() {
  const { t } = useTranslation();
  const { settingId } = useActiveMembership();
  const { data: setting, ...status } = useCommunityProfile(settingId);
  const notSet = t('community.notSet');

  return (
    <ScreenFrame title={t('community.title')}>
      <Scroller>
        {setting && (
          <>
            {!!setting.photoUrl && (
              <Picture
                source={{ settingId, url: setting.photoUrl }}
                label={setting.name}
                style={styles.photo}
              />
            )}
            <AppText face="heading" role="heading" aria-level={2}>
              {setting.name}
            </AppText>
            <RowGroup title={t('community.hint')}>
              <GroupRow
                icon="information-outline"
                label={t('community.about')}
                detail={setting.description || notSet}
              />
              <GroupRow
                icon="clock-outline"
                tone="waiting"
                label={t('community.visitingHours')}
                detail={setting.visitingHours || notSet}
              />
              <GroupRow
                icon="phone-outline"
                tone="good"
                label={t('community.contact')}
                detail={setting.familyContact || notSet}
              />
            </RowGroup>
          </>
        )}
        <ListStatus list={status} />
      </Scroller>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radii.card },
});
