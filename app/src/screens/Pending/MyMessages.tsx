import type { MessageStatus, StaffMessage } from '@care/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/basics/ActionButton';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { Notice } from '../../components/basics/Notice';
import { Panel } from '../../components/basics/Panel';
import { Pill } from '../../components/basics/Pill';
import { AppText } from '../../components/basics/AppText';
import { ServerCardList } from '../../components/layout/ServerCardList';
import { MessageBody } from '../../components/messages/MessageBody';
import { RecipientLine } from '../../components/messages/RecipientLine';
import { serverPhotos } from '../../components/photos/shown-photos';
import { useMessageList } from '../../hooks/useMessageList';
import { useNow } from '../../hooks/useNow';
import { useActiveMembership, useSession } from '../../hooks/useSignedIn';
import { describeFailure } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import type { StaffNavigation } from '../../navigation/routes';
import { targetOf } from '../../services/outbox/item';
import { showToast } from '../../stores/overlays';
import type { Tone } from '../../theme';
import { useSeenRejections } from './useSeenRejections';

const STATUS_TONES: Record<MessageStatus, Tone> = {
  pending_review: 'waiting',
  published: 'good',
  rejected: 'bad',
  removed: 'quiet',
};

export function MyMessages() {
  const { t } = useTranslation();
  const navigation = useNavigation<StaffNavigation>();
  const { api, outbox } = useSession();
  const membership = useActiveMembership();
  const { settingId, settingName } = membership;
  const mine = useMessageList(
    settingId,
    'mine',
    cursor => api.messages.mine(settingId, cursor),
    { poll: true },
  );
  const onViewableItemsChanged = useSeenRejections(mine.items);
  const now = useNow();
  const [copyingId, setCopyingId] = useState<string | null>(null);

  async function resend(message: StaffMessage) {
    setCopyingId(message.id);
    try {
      const copied = !outbox.drafts.findResendOf(message);
      const draft = await outbox.drafts.resendRejected(message, settingName);
      navigation.navigate('Composer', {
        target: targetOf(draft.item),
        copied,
      });
    } catch (error) {
      showToast(describeFailure(error), 'bad');
    }
    setCopyingId(null);
  }

  return (
    <ServerCardList
      list={mine}
      onViewableItemsChanged={onViewableItemsChanged}
      empty={{
        icon: 'message-text-outline',
        title: t('wall.empty'),
        hint: t('pending.mineHint'),
      }}
      renderItem={({ item: message }) => {
        const { status, rejectReason: reason, editedAt } = message;
        const sent = t('mine.sent', {
          ago: formatAgo(message.submittedAt, now),
        });
        return (
          <Panel role="article">
            <ButtonRow>
              <Pill tone={STATUS_TONES[status]} label={t(`mine.${status}`)} />
              <AppText face="detail">
                {editedAt ? `${sent} · ${t('message.edited')}` : sent}
              </AppText>
            </ButtonRow>
            {status === 'rejected' && (
              <Notice
                tone="bad"
                text={
                  reason ? t('mine.reason', { reason }) : t('mine.noReason')
                }
              />
            )}
            <RecipientLine setting={membership} recipient={message.recipient} />
            <MessageBody
              preview
              text={message.text}
              photos={serverPhotos(settingId, message.media)}
            />
            {status === 'rejected' && (
              <ActionButton
                look="soft"
                icon="pencil-outline"
                label={t('outbox.resend')}
                busy={copyingId === message.id}
                onPress={() => resend(message)}
              />
            )}
          </Panel>
        );
      }}
    />
  );
}
