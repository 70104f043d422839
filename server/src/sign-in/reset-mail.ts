import type { MailContent } from '../mail/mailer';

/** In both of the app's languages, because the server does not know the reader's. */
export const resetMail = (link: string): MailContent => ({
  subject: 'Care Home Messaging: new password / neues Passwort',
  lines: [
    'Open this link to choose a new password. It works once, for one hour.',
    'Mit diesem Link legen Sie ein neues Passwort fest. Er gilt einmal und eine Stunde lang.',
    '',
    link,
    '',
    'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
    'Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail. Ihr Passwort bleibt, wie es ist.',
  ],
});
