import type { Translation } from './translation';

export const en = {
  sent: {
    published: 'Published',
    pending_review: 'Sent for approval',
    rejected: 'Rejected',
    removed: 'Removed',
    waiting: 'Saved — will send on Wi-Fi',
    waitingForServer: 'Saved — will send when the server answers',
    waitingForLogin: 'Saved — will send once you log in to this Wi-Fi',
    waitingBecause: 'Saved, but not sent yet. {{reason}}',
    stillSending: 'Saved — still sending',
    refused: 'Not delivered: {{reason}}',
  },
  outbox: {
    draft: 'Draft',
    unfinished: 'Unsent draft',
    waitingForWifi: 'Waiting for Wi-Fi',
    noWifi: 'There is no Wi-Fi.',
    waitingToSend: 'Waiting to send',
    sending: 'Sending',
    refused: 'Not delivered',
    photoProgress: 'Photo {{photo}} of {{photos}}',
    stalled: 'The connection is very slow or lost.',
    goesByItself: 'The message goes by itself when the server answers.',
    toFinish: '{{count}} to finish',
    removed: '{{count}} removed',
    heldBack: 'Waits for an earlier message to the same recipient.',
    sendFirst: 'Send first',
    sendFirstQuestion: 'Send this message first?',
    sendFirstBody:
      'It is saved, and waits for an earlier message to the same recipient. If it goes first, the earlier one will look like the newer news.',
    keepOrder: 'Keep the order',
    earlierReason: 'Reason given: {{reason}}',
    originalMayHaveArrived:
      'The earlier version may have reached the server. Sending this one takes its place, unless it is published by then.',
    goesAsNew: 'If you send this text again, it goes as a new message.',
    nextTry: 'Next try at {{time}}',
    mobileQuestion: 'Send using mobile data?',
    mobileBody: 'Only this message is sent.',
    mobileFirstBody:
      'Only this message is sent, ahead of earlier ones to the same recipient.',
    send: 'Send',
    noNetwork: 'No connection. It will send on Wi-Fi.',
    deleteQuestion: 'Delete this message?',
    deleteBody: 'It has not been sent, and cannot be brought back.',
    deleteMayHaveArrived:
      'It may already have reached the server. Deleting it here does not take it back: check My messages.',
    deleteOriginalMayStay:
      'The earlier version may already have reached the server. Deleting this one does not take it back: check My messages.',
    deleteOriginalStays: 'The earlier version stays published.',
    deleteCorrection: 'Neither this version nor the earlier one will be sent.',
    alreadySent: 'It has been sent meanwhile: check My messages.',
    deleteUnreadable: 'It cannot be brought back.',
    unreadable:
      'A saved message cannot be read. It stays on this device, and is sent if it can be read later.',
    newer:
      'A newer version of the app saved a message here. It is kept: update the app to open it.',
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
    waitingForServer:
      'Gespeichert — wird gesendet, sobald der Server antwortet',
    waitingForLogin: 'Gespeichert — wird nach der Anmeldung im WLAN gesendet',
    waitingBecause: 'Gespeichert, aber noch nicht gesendet. {{reason}}',
    stillSending: 'Gespeichert — wird noch gesendet',
    refused: 'Nicht zugestellt: {{reason}}',
  },
  outbox: {
    draft: 'Entwurf',
    unfinished: 'Entwurf, nicht gesendet',
    waitingForWifi: 'Wartet auf WLAN',
    noWifi: 'Es gibt kein WLAN.',
    waitingToSend: 'Wartet auf Versand',
    sending: 'Wird gesendet',
    refused: 'Nicht zugestellt',
    photoProgress: 'Foto {{photo}} von {{photos}}',
    stalled: 'Die Verbindung ist sehr langsam oder unterbrochen.',
    goesByItself:
      'Die Nachricht wird von selbst gesendet, sobald der Server antwortet.',
    toFinish: '{{count}} nicht fertig',
    removed: '{{count}} entfernt',
    heldBack: 'Wartet auf eine frühere Nachricht an dieselben Empfänger.',
    sendFirst: 'Zuerst senden',
    sendFirstQuestion: 'Diese Nachricht zuerst senden?',
    sendFirstBody:
      'Sie ist gespeichert und wartet auf eine frühere Nachricht an dieselben Empfänger. Geht sie zuerst, wirkt die frühere wie die neuere.',
    keepOrder: 'Warten lassen',
    earlierReason: 'Grund: {{reason}}',
    originalMayHaveArrived:
      'Die frühere Fassung hat den Server vielleicht erreicht. Diese ersetzt sie beim Senden, falls Familien sie dann noch nicht sehen.',
    goesAsNew:
      'Wenn Sie diesen Text erneut senden, ist er eine neue Nachricht.',
    nextTry: 'Nächster Versuch um {{time}}',
    mobileQuestion: 'Über mobile Daten senden?',
    mobileBody: 'Nur diese Nachricht wird gesendet.',
    mobileFirstBody:
      'Nur diese Nachricht wird gesendet, vor früheren an dieselben Empfänger.',
    send: 'Senden',
    noNetwork: 'Keine Verbindung. Die Nachricht wird im WLAN gesendet.',
    deleteQuestion: 'Diese Nachricht löschen?',
    deleteBody:
      'Sie wurde nicht gesendet und lässt sich nicht wiederherstellen.',
    deleteMayHaveArrived:
      'Sie hat den Server vielleicht schon erreicht. Das Löschen hier holt sie nicht zurück: Sehen Sie unter „Meine Nachrichten“ nach.',
    deleteOriginalMayStay:
      'Die frühere Fassung hat den Server vielleicht schon erreicht. Das Löschen hier holt sie nicht zurück: Sehen Sie unter „Meine Nachrichten“ nach.',
    deleteOriginalStays: 'Die frühere Fassung bleibt veröffentlicht.',
    deleteCorrection: 'Weder diese noch die frühere Fassung wird gesendet.',
    alreadySent:
      'Sie wurde inzwischen gesendet: Sehen Sie unter „Meine Nachrichten“ nach.',
    deleteUnreadable: 'Sie lässt sich nicht wiederherstellen.',
    unreadable:
      'Eine gespeicherte Nachricht ist nicht lesbar. Sie bleibt auf dem Gerät und wird gesendet, falls sie später lesbar ist.',
    newer:
      'Eine neuere Version der App hat hier eine Nachricht gespeichert. Sie bleibt erhalten: Aktualisieren Sie die App, um sie zu öffnen.',
    resend: 'Bearbeiten und neu senden',
  },
};
