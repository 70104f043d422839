import type { Translation } from './translation';

export const en = {
  settingPicker: {
    title: 'Care settings',
    none: 'No care setting linked to this account',
    noneHint: 'Ask an administrator to add you, then refresh.',
    pending: '{{count}} pending',
    current: 'Current',
    lastUsed: 'Last used',
    drafts: 'Open my drafts',
  },
  dashboard: {
    switchSetting: 'Switch care setting',
    write: 'Messages',
    read: 'Around the home',
    toReview: '{{count}} to review',
    unsent: '{{count}} unsent',
    notDelivered: '{{count}} not delivered',
    draft: 'Draft',
    feedPaused:
      'Families see no messages at the moment. The server was restored from a backup, and whoever runs it must resume the family feed.',
  },
  wall: {
    community: 'Community wall',
    family: 'Family wall',
    empty: 'No messages yet',
    emptyHint: 'Published messages appear here.',
  },
  community: {
    title: 'Community profile',
    hint: 'What families see',
    about: 'About',
    visitingHours: 'Visiting hours',
    contact: 'Contact',
    notSet: 'Not filled in',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  settingPicker: {
    title: 'Einrichtungen',
    none: 'Mit diesem Konto ist keine Einrichtung verknüpft',
    noneHint:
      'Bitten Sie Ihren Admin, Sie hinzuzufügen, und aktualisieren Sie dann.',
    pending: '{{count}} ausstehend',
    current: 'Aktuell',
    lastUsed: 'Zuletzt verwendet',
    drafts: 'Meine Entwürfe öffnen',
  },
  dashboard: {
    switchSetting: 'Einrichtung wechseln',
    write: 'Nachrichten',
    read: 'Im Haus',
    toReview: '{{count}} zu prüfen',
    unsent: '{{count}} nicht gesendet',
    notDelivered: '{{count}} nicht zugestellt',
    draft: 'Entwurf',
    feedPaused:
      'Familien sehen zurzeit keine Nachrichten. Der Server wurde aus einer Sicherung geladen. Wer ihn betreibt, muss die Nachrichten wieder freigeben.',
  },
  wall: {
    community: 'Pinnwand für alle',
    family: 'Pinnwand der Familie',
    empty: 'Noch keine Nachrichten',
    emptyHint: 'Veröffentlichte Nachrichten erscheinen hier.',
  },
  community: {
    title: 'Profil des Hauses',
    hint: 'Was Familien sehen',
    about: 'Über uns',
    visitingHours: 'Besuchszeiten',
    contact: 'Kontakt',
    notSet: 'Nicht angegeben',
  },
};
