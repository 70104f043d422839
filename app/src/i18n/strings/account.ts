import type { Translation } from './translation';

export const en = {
  signIn: {
    subtitle: 'News and photos for residents’ families',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show what I type',
    hidePassword: 'Hide what I type',
    action: 'Sign in',
    forgot: 'Forgot password?',
    emailNeeded: 'Enter your e-mail address.',
    passwordNeeded: 'Enter your password.',
  },
  leftBehind: {
    sending_one:
      '{{name}} has 1 message still to go. This device sends it on Wi-Fi.',
    sending_other:
      '{{name}} has {{count}} messages still to go. This device sends them on Wi-Fi.',
    waiting_one:
      '{{name}} has 1 unsent message on this device. It is sent when they sign in again.',
    waiting_other:
      '{{name}} has {{count}} unsent messages on this device. They are sent when they sign in again.',
    refused_one:
      '{{name}} has 1 message that will not be sent as it is. They can sign in here to deal with it.',
    refused_other:
      '{{name}} has {{count}} messages that will not be sent as they are. They can sign in here to deal with them.',
    colleagues_one: 'This device also has 1 message to send for a colleague.',
    colleagues_other:
      'This device also has {{count}} messages to send for colleagues.',
  },
  outdated: {
    title: 'Please update the app',
    hint: 'A newer version has stored data on this device. Nothing has been changed.',
  },
  reset: {
    askTitle: 'Forgot password',
    askBody: 'We will e-mail you a link to choose a new one.',
    askAction: 'Send reset link',
    asked:
      'If this address has an account, a link is on its way. It works once, for an hour.',
    backToSignIn: 'Back to sign-in',
    chooseTitle: 'Choose a new password',
    chooseBody: 'Use at least {{min}} characters.',
    newPassword: 'New password',
    chooseAction: 'Save password',
    too_short: 'This is too short. Use at least {{min}} characters.',
    too_long: 'This password is too long.',
    badLink: 'This link has been used or has expired. Ask for a new one.',
    done: 'Password changed. Please sign in.',
  },
  preferences: {
    title: 'Settings',
    language: 'Language',
    followDevice: 'Same as this device',
    account: 'Account',
    switchUser: 'Switch user',
    switchUserHint: 'Keeps your drafts, and goes on sending',
    signOut: 'Sign out',
    signOutHint: 'Removes your data from this device',
    about: 'About',
    version: 'App version',
    switchQuestion: 'Switch user?',
    signOutQuestion: 'Sign out?',
    offlineWarning:
      'Nobody can sign in on this device until the network is back.',
    signOutBody: 'Your data is removed from this device.',
    unsent_one: '1 unsent message will be deleted.',
    unsent_other: '{{count}} unsent messages will be deleted.',
    drafts_one: '1 draft will be deleted.',
    drafts_other: '{{count}} drafts will be deleted.',
    mayHaveArrived_one:
      '1 message may have arrived already: look under My messages before you write it again.',
    mayHaveArrived_other:
      '{{count}} messages may have arrived already: look under My messages before you write them again.',
    goOnSending_one: 'Your unsent message still goes out once there is Wi-Fi.',
    goOnSending_other:
      'Your {{count}} unsent messages still go out once there is Wi-Fi.',
    switchInstead: 'Switch user deletes nothing.',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  signIn: {
    subtitle: 'Neuigkeiten und Fotos für Angehörige',
    email: 'E-Mail',
    password: 'Passwort',
    showPassword: 'Eingabe anzeigen',
    hidePassword: 'Eingabe verbergen',
    action: 'Anmelden',
    forgot: 'Passwort vergessen?',
    emailNeeded: 'Geben Sie Ihre E-Mail-Adresse ein.',
    passwordNeeded: 'Geben Sie Ihr Passwort ein.',
  },
  leftBehind: {
    sending_one:
      'Von {{name}} steht noch 1 Nachricht aus. Dieses Gerät sendet sie im WLAN.',
    sending_other:
      'Von {{name}} stehen noch {{count}} Nachrichten aus. Dieses Gerät sendet sie im WLAN.',
    waiting_one:
      'Von {{name}} wartet 1 Nachricht auf diesem Gerät. Sie wird gesendet, sobald sich diese Person wieder anmeldet.',
    waiting_other:
      'Von {{name}} warten {{count}} Nachrichten auf diesem Gerät. Sie werden gesendet, sobald sich diese Person wieder anmeldet.',
    refused_one:
      '1 Nachricht von {{name}} wird so nicht gesendet. Diese Person kann sich hier anmelden und sie ändern.',
    refused_other:
      '{{count}} Nachrichten von {{name}} werden so nicht gesendet. Diese Person kann sich hier anmelden und sie ändern.',
    colleagues_one: 'Dieses Gerät sendet noch 1 Nachricht für jemand anderen.',
    colleagues_other:
      'Dieses Gerät sendet noch {{count}} Nachrichten für andere.',
  },
  outdated: {
    title: 'Die App braucht ein Update',
    hint: 'Eine neuere Version hat Daten auf diesem Gerät gespeichert. Es wurde nichts geändert.',
  },
  reset: {
    askTitle: 'Passwort vergessen',
    askBody:
      'Wir senden Ihnen einen Link, mit dem Sie ein neues wählen können.',
    askAction: 'Link senden',
    asked:
      'Falls es zu dieser Adresse ein Konto gibt, ist ein Link unterwegs. Er gilt einmal und eine Stunde lang.',
    backToSignIn: 'Zurück zur Anmeldung',
    chooseTitle: 'Neues Passwort wählen',
    chooseBody: 'Verwenden Sie mindestens {{min}} Zeichen.',
    newPassword: 'Neues Passwort',
    chooseAction: 'Passwort speichern',
    too_short: 'Das ist zu kurz. Verwenden Sie mindestens {{min}} Zeichen.',
    too_long: 'Dieses Passwort ist zu lang.',
    badLink:
      'Dieser Link wurde schon verwendet oder ist abgelaufen. Fordern Sie einen neuen an.',
    done: 'Passwort geändert. Bitte melden Sie sich an.',
  },
  preferences: {
    title: 'Einstellungen',
    language: 'Sprache',
    followDevice: 'Wie dieses Gerät',
    account: 'Konto',
    switchUser: 'Benutzer wechseln',
    switchUserHint: 'Entwürfe bleiben, das Senden geht weiter',
    signOut: 'Abmelden',
    signOutHint: 'Entfernt Ihre Daten von diesem Gerät',
    about: 'Info',
    version: 'App-Version',
    switchQuestion: 'Benutzer wechseln?',
    signOutQuestion: 'Abmelden?',
    offlineWarning: 'Ohne Netz kann sich niemand auf diesem Gerät anmelden.',
    signOutBody: 'Ihre Daten werden von diesem Gerät entfernt.',
    unsent_one: '1 ungesendete Nachricht wird gelöscht.',
    unsent_other: '{{count}} ungesendete Nachrichten werden gelöscht.',
    drafts_one: '1 Entwurf wird gelöscht.',
    drafts_other: '{{count}} Entwürfe werden gelöscht.',
    mayHaveArrived_one:
      '1 Nachricht ist vielleicht schon angekommen: Sehen Sie unter „Meine Nachrichten“ nach, bevor Sie sie neu schreiben.',
    mayHaveArrived_other:
      '{{count}} Nachrichten sind vielleicht schon angekommen: Sehen Sie unter „Meine Nachrichten“ nach, bevor Sie sie neu schreiben.',
    goOnSending_one:
      'Ihre Nachricht wird trotzdem gesendet, sobald es WLAN gibt.',
    goOnSending_other:
      'Ihre {{count}} Nachrichten werden trotzdem gesendet, sobald es WLAN gibt.',
    switchInstead: '„Benutzer wechseln“ löscht nichts.',
  },
};
