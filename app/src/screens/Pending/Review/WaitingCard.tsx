import { sendProblem, writtenAt, type StaffMessage } from '@care/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/basics/ActionButton';
import { AppText } from '../../../components/basics/AppText';
import { Notice } from '../../../components/basics/Notice';
import { LateNews } from '../../../components/messages/LateNews';
import { MessageBody } from '../../../components/messages/MessageBody';
import { ModerationBar } from '../../../components/messages/ModerationBar';
import { RecipientLine } from '../../../components/messages/RecipientLine';
import { PhotoConsentLine } from '../../../components/residents/PhotoConsentLine';
import { useModeration } from '../../../hooks/useModeration';
import { useOnline } from '../../../stores/useOnline';
import type { SteadyListActions } from '../SteadyList/useSteadyList';
import { formatAgo } from '../../../i18n/dates';
import type { StaffNavigation } from '../../../navigation/routes';
import { useCurrentMessage } from '../../../queries/message';
import { hasUnreadEdit, type SteadyMessage } from '../SteadyList/steady-list';
import { hostViewOf, type HostView } from '../../../utils/host-view';
import { ColleagueAction } from './ColleagueAction';
import { SteadyPanel } from './SteadyPanel';

interface WaitingCardProps {
  held: SteadyMessage;
  settingName: string;
  now: number;
  actions: SteadyListActions;
  /** The user's own verdict on it stands. */
  onDecided(id: string, card: HostView | null): void;
}

export const WaitingCard = memo(function WaitingCard({
  held,
  settingName,
  now,
  actions,
  onDecided,
}: WaitingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<StaffNavigation>();
  const online = useOnline();
  const { id, read: message, latest, isListed, wasChanged } = held;
  const { settingId, recipient, media } = message;
  const card = useRef<View>(null);
  const [photosLoaded, setPhotosLoaded] = useState(media.length === 0);

  const { decide, running } = useModeration((result, transition) => {
    if (result.outcome === 'changed') actions.showChanges(result.message);
    else if (result.outcome === 'done' && transition !== 'remove')
      onDecided(id, hostViewOf(card));
    else actions.update(result.message);
  });

  const problem = sendProblem(media.length, recipient);
  const isOutdated =
    !isListed || latest.status !== 'pending_review' || hasUnreadEdit(held);
  const byline = [
    t('composer.writtenBy', { name: message.authorName }),
    formatAgo(writtenAt(message), now),
    message.editedAt && t('message.edited'),
  ];

  const footer = isOutdated ? (
    <ColleagueAction
      held={held}
      online={online}
      removing={running === 'remove'}
      onShowChanges={() => actions.showChanges(latest)}
      onRemove={() => decide(latest, 'remove')}
    />
  ) : (
    <ModerationBar
      online={online}
      running={running}
      verdict="reject"
      onVerdict={() => decide(message, 'reject')}
      onEdit={() => navigation.navigate('EditMessage', { message })}
    >
      <ActionButton
        grow
        guarded
        icon="check"
        label={t('review.approve')}
        disabled={!online || !photosLoaded || problem !== null}
        paused={running !== null}
        busy={running === 'approve' || (online && !photosLoaded)}
        onPress={() => decide(message, 'approve')}
      />
    </ModerationBar>
  );

  return (
    <View ref={card} collapsable={false}>
      {!isListed && <LookUp message={message} onFound={actions.update} />}
      {/* Other content makes it a new card, with its own height, photos to load and guard on Approve. */}
      <SteadyPanel key={message.version} frozen={isOutdated} footer={footer}>
        <RecipientLine
          setting={{ settingId, settingName }}
          recipient={recipient}
        />
        <AppText face="detail">{byline.filter(Boolean).join(' · ')}</AppText>
        <LateNews message={message} />
        {!!message.earlierReason && (
          <Notice
            tone="quiet"
            icon="history"
            text={t('review.earlierReason', { reason: message.earlierReason })}
          />
        )}
        {wasChanged && (
          <Notice
            tone="waiting"
            icon="pencil-outline"
            text={t('errors.changed')}
          />
        )}
        <MessageBody whole message={message} onLoaded={setPhotosLoaded} />
        {problem ? (
          <Notice tone="bad" text={t(`errors.${problem}`)} />
        ) : (
          media.length > 0 && (
            <PhotoConsentLine settingId={settingId} recipient={recipient} />
          )
        )}
      </SteadyPanel>
    </View>
  );
});

interface LookUpProps {
  message: StaffMessage;
  onFound(current: StaffMessage): void;
}

/** Finds out what became of a message that has left the queue. */
function LookUp({ message, onFound }: LookUpProps) {
  const current = useCurrentMessage(message);
  useEffect(() => {
    if (current) onFound(current);
  }, [current, onFound]);
  return null;
}
