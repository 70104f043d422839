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
    removeBody: 'Families will no longer see it.',
  },
  mine: {
    pending_review: 'Waiting for approval',
    published: 'Published',
    rejected: 'Rejected',
    removed: 'Removed',
    sent: 'Sent {{ago}}',
    reason: 'Reason: {{reason}}',
    noReason: 'No reason was given.',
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
    removeBody: 'Familien sehen ihn dann nicht mehr.',
  },
  mine: {
    pending_review: 'Wartet auf Freigabe',
    published: 'Veröffentlicht',
    rejected: 'Abgelehnt',
    removed: 'Entfernt',
    sent: 'Gesendet {{ago}}',
    reason: 'Begründung: {{reason}}',
    noReason: 'Es wurde keine Begründung angegeben.',
  },
};
