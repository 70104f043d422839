import { can } from '@care/contract';
import { useTranslation } from 'react-i18next';
import { RefreshButton } from '../../components/layout/ListStatus';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ServerCardList } from '../../components/layout/ServerCardList';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { useActiveMembership, useSession } from '../../stores/signed-in';
import type { StaffScreenProps } from '../../navigation/routes';
import { useMessageList } from '../../queries/messages';
import { WallPost } from './WallPost';

export function Wall({ route }: StaffScreenProps<'Wall'>) {
  const { t } = useTranslation();
  const { api } = useSession();
  const membership = useActiveMembership();
  const { settingId, role } = membership;
  const family = route.params;
  const posts = useMessageList(settingId, {
    name: `wall-${family?.familyId ?? ''}`,
    fetchPage: cursor => api.messages.wall(settingId, family?.familyId, cursor),
    status: 'published',
  });

  return (
    <ScreenFrame
      title={t(family ? 'wall.family' : 'wall.community')}
      actions={<RefreshButton list={posts} />}
    >
      <ServerCardList
        list={posts}
        // The family scrolls with the posts: in large text its names can fill a small screen.
        header={
          family && (
            <RecipientLine setting={membership} recipient={family.recipient} />
          )
        }
        empty={{
          icon: 'newspaper-variant-outline',
          title: t('wall.empty'),
          hint: t('wall.emptyHint'),
        }}
        renderItem={({ item }) => (
          <WallPost message={item} moderated={can(role, 'moderate')} />
        )}
      />
    </ScreenFrame>
  );
}
