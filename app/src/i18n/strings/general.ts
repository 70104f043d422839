import type { Translation } from './translation';

export const en = {
  appName: 'Care Home Messaging',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    copy: 'Copy',
    notCopied: 'Not copied. Select the text and copy it yourself.',
    delete: 'Delete',
    discard: 'Discard',
    edit: 'Edit',
    retry: 'Retry',
    refresh: 'Refresh',
    loading: 'Loading',
    loadMore: 'Show more',
    lastUpdated: 'Last updated {{time}}',
    offline: 'You are offline. What you write is saved and sent on Wi-Fi.',
    unreachable:
      'You are offline: the server cannot be reached. What you write is saved and sent later.',
    mobileData: 'On mobile data. Messages wait for Wi-Fi.',
    storageMayExpire:
      'Safari deletes what is unsent if this page goes unused for a week. Send it soon, then choose Share → Add to Home Screen.',
    notLoaded: 'This could not be loaded',
  },
  time: {
    justNow: 'just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
    daysAgo_one: '1 day ago',
    daysAgo_other: '{{count}} days ago',
  },
  roles: {
    admin: 'Administrator',
    regular: 'Regular user',
    contributor: 'Contributor',
  },
  trouble: {
    title: 'Something went wrong',
    body: 'Your drafts and unsent messages are safe.',
    action: 'Back to the start',
    otherTab: 'The app is open in another tab',
    useHere: 'Use it here',
  },
  message: {
    toAll: 'Message to all',
    personal: 'Personal message',
    allFamilies: 'All families at {{setting}}',
    edited: 'Edited',
    photo: 'Photo {{number}}',
    collagePhoto: 'Photo {{number}}, collage',
    photoOf: 'Photo {{number}} of {{total}}',
    photoMissing: 'Photo not available',
    smallCopy: 'This is a small copy',
    previousPhoto: 'Previous photo',
    nextPhoto: 'Next photo',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  appName: 'Care Home Messaging',
  common: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    copy: 'Kopieren',
    notCopied: 'Nicht kopiert. Markieren und kopieren Sie den Text selbst.',
    delete: 'Löschen',
    discard: 'Verwerfen',
    edit: 'Bearbeiten',
    retry: 'Erneut versuchen',
    refresh: 'Aktualisieren',
    loading: 'Wird geladen',
    loadMore: 'Mehr anzeigen',
    lastUpdated: 'Stand: {{time}}',
    offline:
      'Sie sind offline. Nachrichten werden gespeichert und im WLAN gesendet.',
    unreachable:
      'Sie sind offline: Der Server ist nicht erreichbar. Nachrichten werden gespeichert und später gesendet.',
    mobileData: 'Mobile Daten. Nachrichten warten auf WLAN.',
    storageMayExpire:
      'Safari löscht Ungesendetes, wenn diese Seite eine Woche nicht benutzt wird. Senden Sie es bald und wählen Sie dann Teilen → Zum Home-Bildschirm.',
    notLoaded: 'Das konnte nicht geladen werden',
  },
  time: {
    justNow: 'gerade eben',
    minutesAgo: 'vor {{count}} Min.',
    hoursAgo: 'vor {{count}} Std.',
    daysAgo_one: 'vor 1 Tag',
    daysAgo_other: 'vor {{count}} Tagen',
  },
  roles: {
    admin: 'Admin',
    regular: 'Teammitglied',
    contributor: 'Mitwirkende Person',
  },
  trouble: {
    title: 'Etwas ist schiefgelaufen',
    body: 'Ihre Entwürfe und ungesendeten Nachrichten bleiben erhalten.',
    action: 'Zurück zum Start',
    otherTab: 'Die App ist in einem anderen Tab geöffnet',
    useHere: 'Hier verwenden',
  },
  message: {
    toAll: 'Nachricht an alle',
    personal: 'Persönliche Nachricht',
    allFamilies: 'Alle Familien von {{setting}}',
    edited: 'Bearbeitet',
    photo: 'Foto {{number}}',
    collagePhoto: 'Foto {{number}}, Collage',
    photoOf: 'Foto {{number}} von {{total}}',
    photoMissing: 'Foto nicht verfügbar',
    smallCopy: 'Dies ist eine kleine Kopie',
    previousPhoto: 'Vorheriges Foto',
    nextPhoto: 'Nächstes Foto',
  },
};
