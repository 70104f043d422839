import { Duration } from 'luxon';
import { DAY, HOUR } from '../common/time';
import type { MailContent } from '../mail/mailer';

interface ReviewBacklog {
  settingName: string;
  count: number;
  /** Of the oldest message, in milliseconds. */
  age: number;
}

function inWords(age: number, locale: 'en' | 'de'): string {
  const whole =
    age < 2 * DAY
      ? { hours: Math.floor(age / HOUR) }
      : { days: Math.floor(age / DAY) };
  return Duration.fromObject(whole, { locale }).toHuman();
}

/** In both languages, like the reset e-mail. It says nothing about residents or authors. */
export function reminderMail(
  { settingName, count, age }: ReviewBacklog,
  appUrl: string | null,
): MailContent {
  const [en, de] =
    count === 1
      ? ['1 message awaits', '1 Nachricht wartet']
      : [`${count} messages await`, `${count} Nachrichten warten`];
  return {
    subject: 'Care Home Messaging: approval needed / Freigabe nötig',
    lines: [
      `${settingName}: ${en} approval. Longest wait: ${inWords(age, 'en')}.`,
      'Open Pending in the app. Families see nothing until it is approved.',
      '',
      `${settingName}: ${de} auf Freigabe. Längste Wartezeit: ${inWords(age, 'de')}.`,
      'Öffnen Sie „Ausstehend“ in der App. Angehörige sehen nichts, bevor es freigegeben ist.',
      ...(appUrl ? ['', appUrl] : []),
    ],
  };
}
