import type { Translation } from './translation';

export const en = {
  composer: {
    field: 'Message',
    placeholder: 'What would you like to share?',
    tooLong_one: '1 character too many',
    tooLong_other: '{{count}} characters too many',
    postingAs: 'Posting as {{name}}',
    writtenBy: 'Written by {{name}}',
    publish: 'Publish',
    submit: 'Submit for approval',
    camera: 'Camera',
    gallery: 'Gallery',
    collage: 'Collage',
    preparing: 'Preparing photo',
    removePhoto: 'Remove photo {{number}}',
    full: 'A message holds up to {{max}} photos.',
    discardDraft: 'Discard draft',
    discardQuestion: 'Discard this draft?',
    discardBody: 'Its text and photos are deleted.',
    unsaved: 'This draft is not saved: the device has no space left.',
    changeRecipient: 'Change recipient',
    copyText: 'Copy text',
    copied: 'Copied',
    editTitle: 'Edit message',
    save: 'Save changes',
    saved: 'Changes saved',
    newerText: 'It now reads:',
    leaveQuestion: 'Discard your changes?',
    leavePreparing: 'Discard the photos that are still being prepared?',
    keepEditing: 'Keep editing',
    openSettings: 'Open system settings',
    denied: {
      camera:
        'The app may not use the camera. You can allow it in the system settings, or send text only.',
      gallery:
        'The app may not open your photos. You can allow it in the system settings, or send text only.',
    },
    refused: {
      empty: '{{name}} was not added: the file is empty.',
      too_large: '{{name}} was not added: it is over {{megabytes}} MB.',
      cut_short: '{{name}} was not added: the file is incomplete.',
      not_an_image:
        '{{name}} was not added: it is not an image that this device can open.',
      too_many: '{{name}} was not added: the limit is {{max}} photos.',
      failed: '{{name}} was not added. {{reason}}',
    },
  },
  collage: {
    hint: 'Drag a photo onto another to swap them.',
    needMore: 'A collage needs {{min}} to {{max}} photos.',
    layout: 'Layout',
    order: 'Order',
    grid: 'Grid',
    largeTop: 'Large top',
    largeLeft: 'Large left',
    strips: 'Rows',
    add: 'Add photos',
    earlier: 'Move photo {{number}} earlier',
    later: 'Move photo {{number}} later',
    use: 'Use collage',
    discardQuestion: 'Discard this collage?',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  composer: {
    field: 'Nachricht',
    placeholder: 'Was möchten Sie mitteilen?',
    tooLong_one: '1 Zeichen zu viel',
    tooLong_other: '{{count}} Zeichen zu viel',
    postingAs: 'Sie schreiben als {{name}}',
    writtenBy: 'Geschrieben von {{name}}',
    publish: 'Veröffentlichen',
    submit: 'Zur Freigabe senden',
    camera: 'Kamera',
    gallery: 'Galerie',
    collage: 'Collage',
    preparing: 'Foto wird vorbereitet',
    removePhoto: 'Foto {{number}} entfernen',
    full: 'Eine Nachricht fasst bis zu {{max}} Fotos.',
    discardDraft: 'Entwurf verwerfen',
    discardQuestion: 'Diesen Entwurf verwerfen?',
    discardBody: 'Text und Fotos werden gelöscht.',
    unsaved:
      'Dieser Entwurf ist nicht gespeichert: Der Speicher des Geräts ist voll.',
    changeRecipient: 'Empfänger ändern',
    copyText: 'Text kopieren',
    copied: 'Kopiert',
    editTitle: 'Nachricht bearbeiten',
    save: 'Änderungen speichern',
    saved: 'Änderungen gespeichert',
    newerText: 'Der Text lautet jetzt:',
    leaveQuestion: 'Ihre Änderungen verwerfen?',
    leavePreparing: 'Die Fotos verwerfen, die noch vorbereitet werden?',
    keepEditing: 'Weiter bearbeiten',
    openSettings: 'Systemeinstellungen öffnen',
    denied: {
      camera:
        'Die App darf die Kamera nicht verwenden. Sie können das in den Systemeinstellungen erlauben oder nur Text senden.',
      gallery:
        'Die App darf Ihre Fotos nicht öffnen. Sie können das in den Systemeinstellungen erlauben oder nur Text senden.',
    },
    refused: {
      empty: '{{name}} wurde nicht hinzugefügt: Die Datei ist leer.',
      too_large:
        '{{name}} wurde nicht hinzugefügt: Die Datei ist größer als {{megabytes}} MB.',
      cut_short:
        '{{name}} wurde nicht hinzugefügt: Die Datei ist unvollständig.',
      not_an_image:
        '{{name}} wurde nicht hinzugefügt: Das ist kein Bild, das dieses Gerät öffnen kann.',
      too_many:
        '{{name}} wurde nicht hinzugefügt: Es sind höchstens {{max}} Fotos möglich.',
      failed: '{{name}} wurde nicht hinzugefügt. {{reason}}',
    },
  },
  collage: {
    hint: 'Ziehen Sie ein Foto auf ein anderes, um beide zu tauschen.',
    needMore: 'Eine Collage braucht {{min}} bis {{max}} Fotos.',
    layout: 'Anordnung',
    order: 'Reihenfolge',
    grid: 'Raster',
    largeTop: 'Oben groß',
    largeLeft: 'Links groß',
    strips: 'Zeilen',
    add: 'Fotos hinzufügen',
    earlier: 'Foto {{number}} nach vorn',
    later: 'Foto {{number}} nach hinten',
    use: 'Collage verwenden',
    discardQuestion: 'Diese Collage verwerfen?',
  },
};
