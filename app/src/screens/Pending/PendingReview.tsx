import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { Notice } from '../../components/basics/Notice';
import { Panel } from '../../components/basics/Panel';
import { AppText } from '../../components/basics/AppText';
import { ServerCardList } from '../../components/layout/ServerCardList';
import { MessageBody } from '../../components/messages/MessageBody';
import { ModerationBar } from '../../components/messages/ModerationBar';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { serverPhotos } from '../../components/photos/shown-photos';
import { useMessageList } from '../../hooks/useMessageList';
import { useModeration } from '../../hooks/useModeration';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useActiveMembership, useSession } from '../../hooks/useSignedIn';
import { formatAgo } from '../../i18n/dates';
import type { StaffNavigation } from '../../navigation/routes';
import { useReadingGuard } from './useReadingGuard';

export function PendingReview() {
  const { t } = useTranslation();
  const navigation = useNavigation<StaffNavigation>();
  const { api } = useSession();
  const membership = useActiveMembership();
  const { settingId, userId } = membership;
  const queue = useMessageList(
    settingId,
    'review',
    cursor => api.messages.awaitingReview(settingId, cursor),
    {
      poll: true,
    },
  );
  const now = useNow();
  const online = useOnline();
  const { decide, busyId } = useModeration();
  const { settling, changedByOther } = useReadingGuard(queue.items, userId);
  const paused = settling || busyId !== null;

  return (
    <ServerCardList
      list={queue}
      empty={{
        icon: 'clipboard-check-outline',
        title: t('pending.nothing'),
        hint: t('pending.reviewHint'),
      }}
      renderItem={({ item: message }) => (
        <Panel role="article">
          <RecipientLine setting={membership} recipient={message.recipient} />
          <AppText face="detail">
            {[
              t('composer.writtenBy', { name: message.authorName }),
              formatAgo(message.createdAt, now),
              ...(message.editedAt ? [t('message.edited')] : []),
            ].join(' · ')}
          </AppText>
          {changedByOther(message) && (
            <Notice
              tone="waiting"
              icon="pencil-outline"
              text={t('errors.changed')}
            />
          )}
          <MessageBody
            text={message.text}
            photos={serverPhotos(settingId, message.media)}
          />
          <ModerationBar
            online={online}
            paused={paused}
            refusal="reject"
            onRefuse={() => decide(message, 'reject')}
            onEdit={() => navigation.navigate('EditMessage', { message })}
          >
            <ActionButton
              grow
              icon="check"
              label={t('review.approve')}
              disabled={!online}
              paused={paused}
              busy={busyId === message.id}
              onPress={() => decide(message, 'approve')}
            />
          </ModerationBar>
        </Panel>
      )}
    />
  );
}
