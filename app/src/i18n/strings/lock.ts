import type { Translation } from './translation';

export const en = {
  lock: {
    title: 'Who are you?',
    someoneElse: 'Someone else',
    unsent: '{{count}} unsent. {{why}}',
    sending: 'Sending goes on.',
    notSending: 'Sending waits until this person is back.',
    needsAuthor_one: '1 message will not be sent as it is.',
    needsAuthor_other: '{{count}} messages will not be sent as they are.',
    unlock: 'Unlock',
    continue: 'Continue',
    usePassword: 'Use my password',
    digitsTyped: '{{count}} of {{total}} digits typed',
    deleteDigit: 'Delete the last digit',
    pin: {
      ask: 'Enter your PIN',
      wrong_one: 'Wrong PIN. 1 try left.',
      wrong_other: 'Wrong PIN. {{count}} tries left.',
      ended: 'Too many wrong PINs. Use your password.',
    },
    password: {
      wrong_one: 'Wrong password. 1 try left without the network.',
      wrong_other: 'Wrong password. {{count}} tries left without the network.',
      ended: 'Too many wrong passwords. Connect to the network and try again.',
    },
    wrongPassword: 'Wrong password.',
    needsNetwork: 'Connect to the network and try again.',
    unconfirmed:
      'This device has not reached the server for {{days}} days. It needs the network before you can unlock.',
    askPassword:
      'This app now locks itself. Enter your password once, so that you can unlock it without the network.',
  },
  pin: {
    set: 'Set a PIN',
    change: 'Change PIN',
    hint: 'Unlock this device with six digits',
    proveFirst: 'First, show that it is you.',
    choose: 'Choose six digits',
    repeat: 'Enter them once more',
    obvious: 'That is too easy to guess. Choose another PIN.',
    differs: 'The two PINs were not the same. Start again.',
    saved: 'PIN saved',
  },
  colleagues: {
    title: 'Left by colleagues',
    none: 'Nothing is left on this device',
    signInEnded: 'Not sent, because its author’s sign-in has ended.',
    move: 'Move to my drafts',
    mayHaveArrived: 'This message may have arrived already',
    lookFirst:
      'Look at the wall and under Pending review before you send it again.',
    remove: 'Remove the data of {{name}}',
    removeQuestion: 'Remove the data of {{name}}?',
    removeBody:
      'This affects only this device, and only the care settings that you administer.',
    removeAction: 'Remove',
    sending_one: 'This device also has 1 message to send for a colleague.',
    sending_other:
      'This device also has {{count}} messages to send for colleagues.',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  lock: {
    title: 'Wer sind Sie?',
    someoneElse: 'Jemand anderes',
    unsent: '{{count}} nicht gesendet. {{why}}',
    sending: 'Das Senden geht weiter.',
    notSending: 'Das Senden wartet, bis diese Person zurück ist.',
    needsAuthor_one: '1 Nachricht wird so nicht gesendet.',
    needsAuthor_other: '{{count}} Nachrichten werden so nicht gesendet.',
    unlock: 'Entsperren',
    continue: 'Weiter',
    usePassword: 'Passwort verwenden',
    digitsTyped: '{{count}} von {{total}} Ziffern eingegeben',
    deleteDigit: 'Letzte Ziffer löschen',
    pin: {
      ask: 'Geben Sie Ihre PIN ein',
      wrong_one: 'Falsche PIN. Noch 1 Versuch.',
      wrong_other: 'Falsche PIN. Noch {{count}} Versuche.',
      ended: 'Zu viele falsche PINs. Verwenden Sie Ihr Passwort.',
    },
    password: {
      wrong_one: 'Falsches Passwort. Ohne Netz noch 1 Versuch.',
      wrong_other: 'Falsches Passwort. Ohne Netz noch {{count}} Versuche.',
      ended:
        'Zu viele falsche Passwörter. Verbinden Sie das Gerät mit dem Netz und versuchen Sie es erneut.',
    },
    wrongPassword: 'Falsches Passwort.',
    needsNetwork:
      'Verbinden Sie das Gerät mit dem Netz und versuchen Sie es erneut.',
    unconfirmed:
      'Dieses Gerät hat den Server seit {{days}} Tagen nicht erreicht. Zum Entsperren braucht es erst das Netz.',
    askPassword:
      'Die App sperrt sich jetzt von selbst. Geben Sie einmal Ihr Passwort ein, damit Sie sie auch ohne Netz entsperren können.',
  },
  pin: {
    set: 'PIN festlegen',
    change: 'PIN ändern',
    hint: 'Dieses Gerät mit sechs Ziffern entsperren',
    proveFirst: 'Bestätigen Sie zuerst, dass Sie es sind.',
    choose: 'Wählen Sie sechs Ziffern',
    repeat: 'Wiederholen Sie die Ziffern',
    obvious: 'Das ist zu leicht zu erraten. Wählen Sie eine andere PIN.',
    differs: 'Die beiden PINs waren nicht gleich. Beginnen Sie neu.',
    saved: 'PIN gespeichert',
  },
  colleagues: {
    title: 'Vom Team übrig',
    none: 'Auf diesem Gerät ist nichts übrig',
    signInEnded:
      'Nicht gesendet, weil die Anmeldung dieser Person beendet ist.',
    move: 'In meine Entwürfe verschieben',
    mayHaveArrived: 'Diese Nachricht ist vielleicht schon angekommen',
    lookFirst:
      'Sehen Sie auf der Pinnwand und bei den zu prüfenden Nachrichten nach, bevor Sie sie erneut senden.',
    remove: 'Daten von {{name}} entfernen',
    removeQuestion: 'Daten von {{name}} entfernen?',
    removeBody:
      'Das betrifft nur dieses Gerät und nur die Einrichtungen, die Sie verwalten.',
    removeAction: 'Entfernen',
    sending_one: 'Dieses Gerät sendet noch 1 Nachricht für jemand anderen.',
    sending_other: 'Dieses Gerät sendet noch {{count}} Nachrichten für andere.',
  },
};
