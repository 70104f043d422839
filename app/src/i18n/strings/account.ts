import * as lock from './lock';
import type { Translation } from './translation';

export const en = {
  ...lock.en,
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
    switchUserHint: 'Locks the app, and goes on sending',
    signOut: 'Sign out',
    signOutHint: 'Removes your data from this device',
    about: 'About',
    version: 'App version',
    licences: 'Licences',
    switchQuestion: 'Switch user?',
    signOutQuestion: 'Sign out?',
    offlineWarning: 'You cannot get back in until the network is back.',
    signOutBody: 'Your data is removed from this device.',
    unsent_one: '1 unsent message will be deleted.',
    unsent_other: '{{count}} unsent messages will be deleted.',
    drafts_one: '1 draft will be deleted.',
    drafts_other: '{{count}} drafts will be deleted.',
    mayHaveArrived_one:
      '1 message may have arrived already: look under My messages before you write it again.',
    mayHaveArrived_other:
      '{{count}} messages may have arrived already: look under My messages before you write them again.',
    staysBehind_one:
      '1 message that you began to change stays on this device. It is not sent until you finish it under Pending.',
    staysBehind_other:
      '{{count}} messages that you began to change stay on this device. They are not sent until you finish them under Pending.',
    notLeft: 'You are still signed in. {{reason}}',
    switchInstead: 'Switch user deletes nothing.',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  ...lock.de,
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
    switchUserHint: 'Sperrt die App, das Senden geht weiter',
    signOut: 'Abmelden',
    signOutHint: 'Entfernt Ihre Daten von diesem Gerät',
    about: 'Info',
    version: 'App-Version',
    licences: 'Lizenzen',
    switchQuestion: 'Benutzer wechseln?',
    signOutQuestion: 'Abmelden?',
    offlineWarning: 'Ohne Netz können Sie sich nicht wieder anmelden.',
    signOutBody: 'Ihre Daten werden von diesem Gerät entfernt.',
    unsent_one: '1 ungesendete Nachricht wird gelöscht.',
    unsent_other: '{{count}} ungesendete Nachrichten werden gelöscht.',
    drafts_one: '1 Entwurf wird gelöscht.',
    drafts_other: '{{count}} Entwürfe werden gelöscht.',
    mayHaveArrived_one:
      '1 Nachricht ist vielleicht schon angekommen: Sehen Sie unter „Meine Nachrichten“ nach, bevor Sie sie neu schreiben.',
    mayHaveArrived_other:
      '{{count}} Nachrichten sind vielleicht schon angekommen: Sehen Sie unter „Meine Nachrichten“ nach, bevor Sie sie neu schreiben.',
    staysBehind_one:
      '1 Nachricht, die Sie gerade ändern, bleibt auf diesem Gerät. Sie wird erst gesendet, wenn Sie sie unter „Ausstehend“ fertigstellen.',
    staysBehind_other:
      '{{count}} Nachrichten, die Sie gerade ändern, bleiben auf diesem Gerät. Sie werden erst gesendet, wenn Sie sie unter „Ausstehend“ fertigstellen.',
    notLeft: 'Sie sind noch angemeldet. {{reason}}',
    switchInstead: '„Benutzer wechseln“ löscht nichts.',
  },
};
