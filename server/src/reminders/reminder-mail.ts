// The e-mails about the review queue. They are in both languages, like the reset e-mail, and name no resident or author.

import { Duration } from 'luxon';
import { DAY, HOUR } from '../common/time';
import type { MailContent } from '../mail/mailer';

function inWords(age: number, locale: 'en' | 'de'): string {
  const whole =
    age < 2 * DAY
      ? { hours: Math.floor(age / HOUR) }
      : { days: Math.floor(age / DAY) };
  return Duration.fromObject(whole, { locale }).toHuman();
}

const linesOf = (en: string, de: string, appUrl: string | null) => [
  en,
  'Open Pending in the app. Families see nothing until it is approved.',
  '',
  de,
  'Öffnen Sie „Ausstehend“ in der App. Angehörige sehen nichts, bevor es freigegeben ist.',
  ...(appUrl ? ['', appUrl] : []),
];

/** `age` is that of the oldest message, in milliseconds. A negative one comes from a wrong clock, and is left out. */
export function reminderMail(
  {
    settingName,
    count,
    age,
  }: { settingName: string; count: number; age: number },
  appUrl: string | null,
): MailContent {
  let [en, de] =
    count === 1
      ? ['1 message awaits approval.', '1 Nachricht wartet auf Freigabe.']
      : [
          `${count} messages await approval.`,
          `${count} Nachrichten warten auf Freigabe.`,
        ];
  if (age > 0) {
    en += ` Longest wait: ${inWords(age, 'en')}.`;
    de += ` Längste Wartezeit: ${inWords(age, 'de')}.`;
  }
  return {
    subject: 'Care Home Messaging: approval needed / Freigabe nötig',
    lines: linesOf(`${settingName}: ${en}`, `${settingName}: ${de}`, appUrl),
  };
}

export function urgentMail(
  { settingName, urgentCount }: { settingName: string; urgentCount: number },
  appUrl: string | null,
): MailContent {
  const [en, de] =
    urgentCount === 1
      ? ['1 urgent message awaits', '1 dringende Nachricht wartet']
      : [
          `${urgentCount} urgent messages await`,
          `${urgentCount} dringende Nachrichten warten`,
        ];
  return {
    subject: 'Care Home Messaging: URGENT / DRINGEND',
    lines: linesOf(
      `${settingName}: ${en} approval.`,
      `${settingName}: ${de} auf Freigabe.`,
      appUrl,
    ),
  };
}
