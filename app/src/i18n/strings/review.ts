import type { Translation } from './translation';

export const en = {
  pending: {
    title: 'Pending',
    outbox: 'Awaiting connection',
    review: 'Pending review',
    mine: 'My messages',
    nothing: 'Nothing waiting',
    outboxHint:
      'Messages written without Wi-Fi wait here and send by themselves.',
    reviewHint: 'Messages from your colleagues appear here for approval.',
    handledHint: 'What has been published, rejected or removed appears here.',
    mineHint: 'What you send appears here, with what became of it.',
  },
  review: {
    approve: 'Approve',
    reject: 'Reject',
    remove: 'Remove',
    more: 'More actions',
    changedByYou: 'Your own edit was saved. Please read it again',
    connect: 'Connect to moderate',
    rejectQuestion: 'Reject this message?',
    rejectBody: 'No family will see it. {{name}} sees your reason.',
    reason: 'Reason (optional)',
    removeQuestion: 'Remove this post?',
    removeBody: 'Families will no longer see it. {{name}} sees your reason.',
    waiting: 'Waiting',
    handled: 'Handled',
    showChanges: 'Show changes',
    written: 'Written {{day}}',
    earlierReason: 'Resent. Earlier reason: {{reason}}',
    beforeRestore:
      'From before a restore. {{name}} may have taken it back since, so please ask.',
    photoFailed: 'A photo has not loaded yet. You can approve once it shows.',
    photoMissing:
      'A photo is missing on the server. Tap Edit and take it out, or reject the message.',
    photosWithheld:
      'Photos withheld: there is no consent. The family sees only the text.',
    postWithheld:
      'Photos withheld: there is no consent. The family does not see this post.',
    search: 'Search messages',
    notFound: 'No message found',
    searchHint:
      'Try a word of the text, or the name of its author or resident.',
  },
  urgent: {
    mark: 'Mark urgent',
    label: 'Urgent',
    marked: 'Marked urgent. It still needs approval.',
    email: 'An e-mail goes to {{names}}.',
    emailLater_one: 'An e-mail goes to {{names}} within 1 minute.',
    emailLater_other: 'An e-mail goes to {{names}} within {{count}} minutes.',
    noEmail: 'This home has no e-mail set up, so none is sent.',
    nobody: 'There is no administrator to e-mail.',
    telephone: 'If it cannot wait, please telephone.',
    failed: '{{reason}} If it cannot wait, please telephone.',
    show_one: 'Show 1 urgent message',
    show_other: 'Show {{count}} urgent messages',
  },
  edit: {
    maybeSaved:
      'Your changes may have been saved. The app finds out as soon as the server answers.',
    notSaved: 'Your changes were not saved. Please save them again.',
    leaveQuestion: 'Leave before it is certain?',
    leaveBody:
      'Your changes may have been saved. If not, they are lost. Check the message when you are online.',
    leave: 'Leave',
  },
  outcome: {
    sent: 'Sent by {{name}}',
    posted: 'Posted by {{name}}',
    edited: 'Edited by {{name}}',
    published: 'Approved by {{name}}',
    rejected: 'Rejected by {{name}}',
    removed: 'Removed by {{name}}',
    withdrawn: 'Withdrawn by {{name}}',
    live: 'Families can see it',
  },
  history: {
    title: 'History',
    textBefore: 'Text before: {{text}}',
    photosChanged_one: '1 photo changed',
    photosChanged_other: '{{count}} photos changed',
    photosRemoved_one: '1 photo taken out',
    photosRemoved_other: '{{count}} photos taken out',
    photosAdded_one: '1 photo added',
    photosAdded_other: '{{count}} photos added',
    id: 'Message ID',
  },
  mine: {
    pending_review: 'Waiting for approval',
    published: 'Published',
    rejected: 'Rejected',
    removed: 'Removed',
    withdrawn: 'Withdrawn',
    resent: 'Resent',
    correctionUnsent: 'Correction not sent yet',
    withdraw: 'Withdraw',
    sendToAnother: 'Send to another family',
    approvers: 'Can be approved by {{names}}',
    noApprovers: 'This setting has no administrator who could approve it.',
    sent: 'Sent {{ago}}',
    reason: 'Reason: {{reason}}',
    noReason: 'No reason was given.',
    showUnseen_one: 'Show 1 message that was turned down',
    showUnseen_other: 'Show {{count}} messages that were turned down',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  pending: {
    title: 'Ausstehend',
    outbox: 'Wartet auf Verbindung',
    review: 'Zu prüfen',
    mine: 'Meine Nachrichten',
    nothing: 'Nichts ausstehend',
    outboxHint:
      'Ohne WLAN geschriebene Nachrichten warten hier und werden von selbst gesendet.',
    reviewHint: 'Nachrichten aus Ihrem Team erscheinen hier zur Freigabe.',
    handledHint:
      'Hier erscheint, was veröffentlicht, abgelehnt oder entfernt wurde.',
    mineHint: 'Hier sehen Sie, was aus Ihren Nachrichten geworden ist.',
  },
  review: {
    approve: 'Freigeben',
    reject: 'Ablehnen',
    remove: 'Entfernen',
    more: 'Weitere Aktionen',
    changedByYou:
      'Ihre eigene Änderung wurde gespeichert. Bitte noch einmal lesen',
    connect: 'Zum Moderieren bitte verbinden',
    rejectQuestion: 'Diese Nachricht ablehnen?',
    rejectBody: 'Keine Familie wird sie sehen. {{name}} sieht Ihre Begründung.',
    reason: 'Begründung (optional)',
    removeQuestion: 'Diesen Beitrag entfernen?',
    removeBody:
      'Familien sehen ihn dann nicht mehr. {{name}} sieht Ihre Begründung.',
    waiting: 'Offen',
    handled: 'Erledigt',
    showChanges: 'Änderung zeigen',
    written: 'Verfasst am {{day}}',
    earlierReason: 'Erneut gesendet. Früherer Grund: {{reason}}',
    beforeRestore:
      'Aus der Zeit vor einer Wiederherstellung. {{name}} hat sie vielleicht zurückgezogen, bitte nachfragen.',
    photoFailed:
      'Ein Foto ist noch nicht geladen. Freigeben geht, sobald es zu sehen ist.',
    photoMissing:
      'Ein Foto fehlt auf dem Server. Nehmen Sie es unter Bearbeiten heraus oder lehnen Sie die Nachricht ab.',
    photosWithheld:
      'Fotos gesperrt: keine Einwilligung. Die Familie sieht nur den Text.',
    postWithheld:
      'Fotos gesperrt: keine Einwilligung. Die Familie sieht diesen Beitrag nicht.',
    search: 'Nachrichten suchen',
    notFound: 'Keine Nachricht gefunden',
    searchHint:
      'Suchen Sie nach einem Wort aus dem Text oder nach dem Namen von Verfasser oder Bewohner.',
  },
  urgent: {
    mark: 'Als dringend markieren',
    label: 'Dringend',
    marked: 'Als dringend markiert. Die Freigabe ist weiter nötig.',
    email: 'Eine E-Mail geht an {{names}}.',
    emailLater_one: 'Eine E-Mail geht binnen 1 Minute an {{names}}.',
    emailLater_other: 'Eine E-Mail geht binnen {{count}} Minuten an {{names}}.',
    noEmail:
      'Diese Einrichtung hat keinen E-Mail-Versand, daher geht keine E-Mail hinaus.',
    nobody: 'Es gibt keinen Admin, an den eine E-Mail gehen könnte.',
    telephone: 'Wenn es nicht warten kann, rufen Sie bitte an.',
    failed: '{{reason}} Wenn es nicht warten kann, rufen Sie bitte an.',
    show_one: '1 dringende Nachricht zeigen',
    show_other: '{{count}} dringende Nachrichten zeigen',
  },
  edit: {
    maybeSaved:
      'Ihre Änderungen wurden vielleicht gespeichert. Die App prüft das, sobald der Server antwortet.',
    notSaved:
      'Ihre Änderungen wurden nicht gespeichert. Bitte noch einmal speichern.',
    leaveQuestion: 'Ohne Gewissheit verlassen?',
    leaveBody:
      'Ihre Änderungen wurden vielleicht gespeichert. Wenn nicht, gehen sie verloren. Prüfen Sie die Nachricht, sobald Sie online sind.',
    leave: 'Verlassen',
  },
  outcome: {
    sent: 'Gesendet von {{name}}',
    posted: 'Veröffentlicht von {{name}}',
    edited: 'Bearbeitet von {{name}}',
    published: 'Freigegeben von {{name}}',
    rejected: 'Abgelehnt von {{name}}',
    removed: 'Entfernt von {{name}}',
    withdrawn: 'Zurückgezogen von {{name}}',
    live: 'Für Familien sichtbar',
  },
  history: {
    title: 'Verlauf',
    textBefore: 'Text davor: {{text}}',
    photosChanged_one: '1 Foto geändert',
    photosChanged_other: '{{count}} Fotos geändert',
    photosRemoved_one: '1 Foto herausgenommen',
    photosRemoved_other: '{{count}} Fotos herausgenommen',
    photosAdded_one: '1 Foto hinzugefügt',
    photosAdded_other: '{{count}} Fotos hinzugefügt',
    id: 'Nachrichten-ID',
  },
  mine: {
    pending_review: 'Wartet auf Freigabe',
    published: 'Veröffentlicht',
    rejected: 'Abgelehnt',
    removed: 'Entfernt',
    withdrawn: 'Zurückgezogen',
    resent: 'Erneut gesendet',
    correctionUnsent: 'Korrektur noch nicht gesendet',
    withdraw: 'Zurückziehen',
    sendToAnother: 'An weitere Familie senden',
    approvers: 'Zur Freigabe bei: {{names}}',
    noApprovers:
      'Diese Einrichtung hat keinen Admin, der sie freigeben könnte.',
    sent: 'Gesendet {{ago}}',
    reason: 'Begründung: {{reason}}',
    noReason: 'Es wurde keine Begründung angegeben.',
    showUnseen_one: '1 abgelehnte oder entfernte Nachricht zeigen',
    showUnseen_other: '{{count}} abgelehnte oder entfernte Nachrichten zeigen',
  },
};
