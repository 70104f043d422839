import { can } from '@care/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ServerCardList } from '../../components/layout/ServerCardList';
import { ModerationBar } from '../../components/messages/ModerationBar';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { useMessageList } from '../../hooks/useMessageList';
import { useModeration } from '../../hooks/useModeration';
import { useOnline } from '../../hooks/useOnline';
import { useActiveMembership, useSession } from '../../hooks/useSignedIn';
import type { StaffScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';
import { WallPost } from './WallPost';

export function Wall({ navigation, route }: StaffScreenProps<'Wall'>) {
  const { t } = useTranslation();
  const { api } = useSession();
  const membership = useActiveMembership();
  const { settingId, role } = membership;
  const family = route.params;
  const posts = useMessageList(
    settingId,
    `wall-${family?.familyId ?? ''}`,
    cursor => api.messages.wall(settingId, family?.familyId, cursor),
  );
  const online = useOnline();
  const { decide, busyId } = useModeration();
  const [menuId, setMenuId] = useState<string | null>(null);

  return (
    <ScreenFrame title={t(family ? 'wall.family' : 'wall.community')}>
      {family && (
        <View style={styles.family}>
          <RecipientLine setting={membership} recipient={family.recipient} />
        </View>
      )}
      <ServerCardList
        list={posts}
        empty={{
          icon: 'newspaper-variant-outline',
          title: t('wall.empty'),
          hint: t('wall.emptyHint'),
        }}
        renderItem={({ item: message }) => (
          <WallPost
            message={message}
            onToggleMenu={
              can(role, 'moderate')
                ? () => setMenuId(menuId === message.id ? null : message.id)
                : undefined
            }
          >
            {menuId === message.id && (
              <ModerationBar
                online={online}
                paused={busyId !== null}
                refusal="remove"
                onRefuse={() => decide(message, 'remove')}
                onEdit={() => {
                  setMenuId(null);
                  navigation.navigate('EditMessage', { message });
                }}
              />
            )}
          </WallPost>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  family: { paddingHorizontal: sizes.edge, paddingBottom: 4 },
});
