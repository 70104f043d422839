import {
  contentProblem,
  countCharacters,
  editProblem,
  LIMITS,
} from '@care/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/basics/ActionButton';
import { NameCheckLine } from '../../../components/residents/NameCheckLine';
import type { CurrentRecipient } from '../../../hooks/useCurrentRecipient';
import { useNameCheck } from '../../../hooks/useNameCheck';
import { collagePlan, type Content } from '../../../services/outbox/content';
import { confirm } from '../../../stores/overlays';
import { ActionFooter, FooterLine } from './ActionFooter';
import { RecipientBlock, type RecipientBlockProps } from './RecipientBlock';
import { StatusRow } from './StatusRow';

export interface SendAction {
  label: string;
  busy: boolean;
  /** What stopped the last try. The form's children say it in words. */
  failure: unknown;
  disabled?: boolean;
  /** Why it is disabled, where that is not plain. */
  disabledReason?: string;
  /** Why it cannot be sent, whatever is changed in it. Its text can then be copied. */
  obstacle: string | null;
  onPress(): unknown;
}

interface SendFooterProps {
  content: Content;
  to: CurrentRecipient;
  authorName: string;
  recipientBlock: Omit<RecipientBlockProps, 'recipient' | 'paused'>;
  action: SendAction;
  /** Says that photos are being prepared, while they are. */
  preparingText: string | null;
  onContinueCollage(): void;
}

/** Who gets the message, the button that sends it, and all that its author should know before pressing that. */
export function SendFooter(props: SendFooterProps) {
  const { content, to, authorName, recipientBlock, action } = props;
  const { preparingText } = props;
  const { text, photos } = content;
  const { recipient } = to;
  const { t } = useTranslation();
  const { settingId } = recipientBlock;
  const check = useNameCheck({ settingId, recipient, authorName, text });
  const agreedLine = useRef('');
  const paused = action.busy || !!preparingText;

  function contentObstacle(): string | null {
    const excess = countCharacters(text) - LIMITS.messageCharacters;
    if (editProblem(photos.length, recipient))
      return t('composer.removePhotosFirst');
    if (photos.length > LIMITS.photosPerMessage)
      return t('composer.full', { max: LIMITS.photosPerMessage });
    return excess > 0 ? t('composer.tooLong', { count: excess }) : null;
  }
  const obstacle = action.obstacle ?? contentObstacle();
  const waitsFor = preparingText ?? action.disabledReason;

  // Its photos would be sent one by one.
  const hasUnfinishedCollage =
    !!content.unfinishedCollage &&
    collagePlan(content).photos.length >= LIMITS.photosPerCollageMin;

  async function send() {
    if (check?.question && check.line !== agreedLine.current) {
      if (!(await confirm(check.question))) return;
      agreedLine.current = check.line;
    }
    await action.onPress();
  }

  return (
    <ActionFooter
      above={
        <RecipientBlock
          {...recipientBlock}
          recipient={recipient}
          paused={paused}
        />
      }
    >
      {obstacle ? (
        <FooterLine tone="bad" text={obstacle} />
      ) : (
        <>
          {to.hasNamesake && (
            <FooterLine tone="waiting" text={t('residents.namesake')} />
          )}
          <NameCheckLine inBar check={check} />
          {!!waitsFor && <FooterLine tone="quiet" text={waitsFor} />}
        </>
      )}
      {hasUnfinishedCollage && (
        <StatusRow
          inBar
          text={t('collage.unfinished')}
          action={t('collage.continue')}
          paused={paused}
          onPress={props.onContinueCollage}
        />
      )}
      <ActionButton
        guarded
        actsOn={`${action.label} ${recipient?.familyId}`}
        label={action.label}
        busy={action.busy}
        disabled={
          action.disabled ||
          !!obstacle ||
          !!preparingText ||
          contentProblem(text, photos.length) !== null
        }
        onPress={send}
      />
    </ActionFooter>
  );
}
