import { checkNames, type Recipient } from '@care/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shortList } from '../i18n/short-list';
import { useResidents } from '../queries/residents';
import type { Question } from '../types/overlays';

export interface NameCheck {
  line: string;
  /** What to ask before sending. Null for a message to all. */
  question: Question | null;
}

interface CheckedText {
  settingId: string;
  /** Without one, the message goes to all families. */
  recipient: Recipient | null | undefined;
  authorName: string;
  text: string;
}

/** What to say about the residents whom a text names, or null if there is nothing. It asks the server for nothing. */
export function useNameCheck({
  settingId,
  recipient,
  authorName,
  text,
}: CheckedText): NameCheck | null {
  const { t } = useTranslation();
  const residents = useResidents(settingId);
  return useMemo(() => {
    if (!residents) return null;
    const recipientId = recipient?.id;
    const named = checkNames(residents, { text, recipientId, authorName });
    if (named.length === 0) return null;

    const names = shortList(t, named);
    if (!recipient)
      return { line: t('nameCheck.toAll', { names }), question: null };

    const resident = residents.find(({ id }) => id === recipientId);
    const firstName = resident?.firstName;
    // "Edith Hale, not Edith" would explain nothing.
    const own =
      firstName && !names.includes(firstName) ? firstName : recipient.name;
    const line = t('nameCheck.other', { names, own });
    return {
      line,
      question: {
        title: t('nameCheck.question', { name: recipient.name }),
        body: line,
        action: t('nameCheck.sendAnyway'),
        decline: t('composer.keepEditing'),
      },
    };
  }, [residents, recipient, authorName, text, t]);
}
