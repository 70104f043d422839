import {
  sendProblem,
  writtenAt,
  type StaffMessage,
  type Verdict,
} from '@care/contract';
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
import type { PhotosState } from '../../../components/photos/PhotoGrid';
import { NameCheckLine } from '../../../components/residents/NameCheckLine';
import { PhotoConsentLine } from '../../../components/residents/PhotoConsentLine';
import { useModeration } from '../../../hooks/useModeration';
import { useNameCheck } from '../../../hooks/useNameCheck';
import { formatAgo } from '../../../i18n/dates';
import type { StaffNavigation } from '../../../navigation/routes';
import { useCurrentMessage } from '../../../queries/message';
import { failureCode, isRefusal } from '../../../services/failure';
import { useUserId } from '../../../stores/signed-in';
import { useOnline } from '../../../stores/useOnline';
import { hostViewOf } from '../../../utils/host-view';
import type { SteadyMessage } from '../SteadyList/useSteadyList';
import { ColleagueAction } from './ColleagueAction';
import { SteadyPanel } from './SteadyPanel';
import { UrgentLabel } from './UrgentLabel';
import type { DecidedCard } from './useNextAtTop';

interface WaitingCardProps extends SteadyMessage {
  settingName: string;
  now: number;
  /** The user has asked to see this version, or has made it. */
  onRead(message: StaffMessage): void;
  /** The server has accepted the user's approval or rejection. */
  onDecided(card: DecidedCard): void;
}

export const WaitingCard = memo(function WaitingCard({
  id,
  read,
  latest,
  isListed,
  settingName,
  now,
  onRead,
  onDecided,
}: WaitingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<StaffNavigation>();
  const online = useOnline();
  const card = useRef<View>(null);
  const topAtTap = useRef(0);

  const isWaiting = latest.status === 'pending_review';
  const lookUp = useCurrentMessage(latest, isWaiting && !isListed);
  const isErased = isRefusal(failureCode(lookUp.error));

  const isEdited = latest.editedAt !== read.editedAt;
  const isOwnEdit = useUserId() === latest.editedBy && isEdited;
  useEffect(() => {
    if (isOwnEdit) onRead(latest);
  }, [isOwnEdit, latest, onRead]);
  const hasUnreadEdit = isEdited && !isOwnEdit;
  const isOutdated = !isWaiting || hasUnreadEdit || isErased;
  const message = isOutdated ? read : latest;
  const { settingId, recipient, authorName, text, media } = message;
  const nameCheck = useNameCheck({ settingId, recipient, authorName, text });

  const [changedAt, setChangedAt] = useState<string | null>();
  function showChanges(current: StaffMessage) {
    setChangedAt(current.editedAt);
    onRead(current);
  }

  const [photos, setPhotos] = useState<PhotosState>(
    media.length > 0 ? 'loading' : 'shown',
  );
  const { decide, running, failureOn } = useModeration((result, transition) => {
    // A card that has been scrolled far away is no longer drawn. It stays in the list, and says who decided.
    const view = hostViewOf(card);
    if (result.outcome === 'changed') showChanges(result.message);
    else if (result.outcome === 'done' && transition !== 'remove' && view)
      onDecided({ id, view, topAtTap: topAtTap.current });
  });
  function give(verdict: Verdict) {
    topAtTap.current = hostViewOf(card)?.getBoundingClientRect().top ?? 0;
    return decide(message, verdict);
  }

  function obstacle(): string | null {
    const problem = sendProblem(media.length, recipient);
    if (problem) return t(`errors.${problem}`);
    if (recipient?.unlinked) return t('errors.family_unlinked');
    return photos === 'missing' || failureOn(message) === 'media_missing'
      ? t('review.photoMissing')
      : null;
  }
  const problem = obstacle();
  const byline = [
    t('composer.writtenBy', { name: authorName }),
    formatAgo(writtenAt(message), now),
    message.editedAt && t('message.edited'),
  ];

  const footer = isOutdated ? (
    <ColleagueAction
      message={latest}
      hasUnreadEdit={hasUnreadEdit}
      online={online}
      removing={running === 'remove'}
      onShowChanges={() => showChanges(latest)}
      onRemove={() => decide(latest, 'remove')}
    />
  ) : (
    <ModerationBar
      online={online}
      running={running}
      verdict="reject"
      onVerdict={() => give('reject')}
      onEdit={() => navigation.navigate('EditMessage', { message })}
    >
      <ActionButton
        grow
        guarded
        icon="check"
        label={t('review.approve')}
        disabled={!online || photos !== 'shown' || problem !== null}
        paused={running !== null}
        busy={running === 'approve' || (online && photos === 'loading')}
        onPress={() => give('approve')}
      />
    </ModerationBar>
  );

  return (
    <View ref={card} collapsable={false}>
      {/* Other content makes it a new card, with its own height, photos to load and guard on Approve. */}
      <SteadyPanel
        key={message.version}
        frozen={isOutdated}
        label={isWaiting && latest.urgent && <UrgentLabel />}
        footer={footer}
      >
        <RecipientLine
          setting={{ settingId, settingName }}
          recipient={recipient}
        />
        <AppText face="detail">{byline.filter(Boolean).join(' · ')}</AppText>
        <LateNews message={message} />
        {message.beforeRestore && (
          <Notice
            tone="waiting"
            icon="history"
            text={t('review.beforeRestore', { name: authorName })}
          />
        )}
        {!!message.earlierReason && (
          <Notice
            tone="quiet"
            icon="history"
            text={t('review.earlierReason', { reason: message.earlierReason })}
          />
        )}
        {changedAt === message.editedAt && (
          <Notice
            tone="waiting"
            icon="pencil-outline"
            text={t('errors.changed')}
          />
        )}
        <MessageBody whole message={message} onState={setPhotos} />
        {photos === 'failed' && (
          <Notice tone="waiting" text={t('review.photoFailed')} />
        )}
        <NameCheckLine check={nameCheck} />
        {problem ? (
          <Notice tone="bad" text={problem} />
        ) : (
          media.length > 0 && (
            <PhotoConsentLine settingId={settingId} recipient={recipient} />
          )
        )}
      </SteadyPanel>
    </View>
  );
});
