import type { Translation } from './translation';

export const en = {
  sent: {
    published: 'Published',
    pending_review: 'Sent for approval',
    rejected: 'Rejected',
    removed: 'Removed',
    waiting: 'Saved — will send on Wi-Fi',
    refused: 'Not delivered: {{reason}}',
  },
  outbox: {
    queued: 'Waiting for Wi-Fi',
    inLine: 'Waiting to send',
    uploading: 'Sending',
    rejected: 'Not delivered',
    nextTry: 'Next try at {{time}}',
    mobileQuestion: 'Send using mobile data?',
    mobileBody: 'Only this message is sent.',
    send: 'Send',
    noNetwork: 'No connection. It will send on Wi-Fi.',
    deleteQuestion: 'Delete this message?',
    deleteBody: 'It has not been sent, and cannot be brought back.',
    deleteMayHaveArrived:
      'It may already have reached the server. Deleting it here does not take it back: check My messages.',
    alreadySent: 'It was sent before it could be deleted.',
    deleteUnreadable: 'It cannot be brought back.',
    unreadable:
      'A saved message cannot be read. It is kept on this device, and a newer version of the app may be able to send it.',
    resend: 'Edit and resend',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  sent: {
    published: 'Veröffentlicht',
    pending_review: 'Zur Freigabe gesendet',
    rejected: 'Abgelehnt',
    removed: 'Entfernt',
    waiting: 'Gespeichert — wird im WLAN gesendet',
    refused: 'Nicht zugestellt: {{reason}}',
  },
  outbox: {
    queued: 'Wartet auf WLAN',
    inLine: 'Wartet auf Versand',
    uploading: 'Wird gesendet',
    rejected: 'Nicht zugestellt',
    nextTry: 'Nächster Versuch um {{time}}',
    mobileQuestion: 'Über mobile Daten senden?',
    mobileBody: 'Nur diese Nachricht wird gesendet.',
    send: 'Senden',
    noNetwork: 'Keine Verbindung. Die Nachricht wird im WLAN gesendet.',
    deleteQuestion: 'Diese Nachricht löschen?',
    deleteBody:
      'Sie wurde nicht gesendet und lässt sich nicht wiederherstellen.',
    deleteMayHaveArrived:
      'Sie hat den Server vielleicht schon erreicht. Das Löschen hier holt sie nicht zurück: Sehen Sie unter „Meine Nachrichten“ nach.',
    alreadySent: 'Sie wurde gesendet, bevor sie gelöscht werden konnte.',
    deleteUnreadable: 'Sie lässt sich nicht wiederherstellen.',
    unreadable:
      'Eine gespeicherte Nachricht ist nicht lesbar. Sie bleibt auf dem Gerät; eine neuere Version der App kann sie vielleicht senden.',
    resend: 'Bearbeiten und neu senden',
  },
};
