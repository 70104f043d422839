import type { Translation } from './translation';

export const en = {
  errors: {
    invalid: 'The server could not accept what was sent.',
    media_missing: 'The server could not find a photo of this message.',
    bad_credentials: 'Wrong e-mail or password.',
    signed_out: 'Your sign-in has expired. Please sign in again.',
    not_member: 'No longer a member',
    resident_deactivated: 'Resident deactivated',
    family_unlinked:
      'This family is no longer linked to the resident. Reject the message, so that its author can send it again.',
    photos_not_allowed: 'Photos of this resident may not be sent.',
    forbidden: 'Your role does not allow this.',
    not_found: 'The resident or message could not be found.',
    already_handled: 'Already handled',
    changed: 'Changed by someone else. Please read it again',
    id_taken: 'The server could not accept this copy of the message.',
    already_replaced: 'This message has been corrected already.',
    original_removed:
      'An administrator removed the first version. Read the reason before you send it again.',
    original_published:
      'The first version is already published, so this correction was not sent.',
    too_large: 'This is too large to send.',
    slow_down: 'Too many tries. Please try again later.',
    internal: 'The server had a problem.',
    unavailable: 'The server is not available at the moment.',
    storage_full: 'The server has run out of space.',
    refused: 'The server refused this.',
    login_page:
      'This Wi-Fi wants you to log in first. Open a web page in the browser to do so.',
    unreachable: 'The server cannot be reached.',
    too_large_for_network:
      'The network refuses a photo of this size. Tell whoever runs your server, or send the message without the photo.',
    cancelled: 'This was interrupted.',
    tokens_locked: 'Unlock this device to go on.',
    device_storage:
      'This device could not save. Free some space and try again.',
    device_fault: 'This device could not save. Please try again.',
    photo_lost: 'A photo of this message is no longer on this device.',
    unexpected: 'Something went wrong.',
  },
  wait: {
    seconds: 'Too many tries at the moment. Please try again shortly.',
    minutes_one: 'Too many tries. Please wait 1 minute.',
    minutes_other: 'Too many tries. Please wait {{count}} minutes.',
  },
} as const;

/** Model-translated. */
export const de: Translation<typeof en> = {
  errors: {
    invalid: 'Der Server konnte die Angaben nicht annehmen.',
    media_missing: 'Der Server hat ein Foto dieser Nachricht nicht gefunden.',
    bad_credentials: 'E-Mail oder Passwort ist falsch.',
    signed_out:
      'Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich erneut an.',
    not_member: 'Kein Mitglied mehr',
    resident_deactivated: 'Bewohner deaktiviert',
    family_unlinked:
      'Diese Familie ist nicht mehr mit der Person verknüpft. Lehnen Sie die Nachricht ab, damit sie neu gesendet werden kann.',
    photos_not_allowed: 'Fotos dieser Person dürfen nicht gesendet werden.',
    forbidden: 'Ihre Rolle erlaubt das nicht.',
    not_found: 'Die Person oder Nachricht wurde nicht gefunden.',
    already_handled: 'Bereits erledigt',
    changed: 'Von jemand anderem geändert. Bitte noch einmal lesen',
    id_taken: 'Der Server konnte diese Kopie der Nachricht nicht annehmen.',
    already_replaced: 'Diese Nachricht wurde schon korrigiert.',
    original_removed:
      'Die Leitung hat die erste Fassung entfernt. Lesen Sie den Grund, bevor Sie sie erneut senden.',
    original_published:
      'Die erste Fassung ist schon veröffentlicht. Diese Korrektur wurde deshalb nicht gesendet.',
    too_large: 'Das ist zu groß zum Senden.',
    slow_down: 'Zu viele Versuche. Bitte versuchen Sie es später erneut.',
    internal: 'Auf dem Server ist ein Fehler aufgetreten.',
    unavailable: 'Der Server ist gerade nicht verfügbar.',
    storage_full: 'Der Speicher des Servers ist voll.',
    refused: 'Der Server hat das abgelehnt.',
    login_page:
      'Dieses WLAN verlangt eine Anmeldung. Öffnen Sie dazu eine Webseite im Browser.',
    unreachable: 'Der Server ist nicht erreichbar.',
    too_large_for_network:
      'Das Netz lässt ein Foto dieser Größe nicht durch. Sagen Sie Ihrer IT Bescheid oder senden Sie die Nachricht ohne das Foto.',
    cancelled: 'Der Vorgang wurde unterbrochen.',
    tokens_locked: 'Entsperren Sie das Gerät, um fortzufahren.',
    device_storage:
      'Das Gerät konnte nicht speichern. Schaffen Sie Platz und versuchen Sie es erneut.',
    device_fault:
      'Das Gerät konnte nicht speichern. Bitte versuchen Sie es erneut.',
    photo_lost: 'Ein Foto dieser Nachricht ist nicht mehr auf dem Gerät.',
    unexpected: 'Etwas ist schiefgelaufen.',
  },
  wait: {
    seconds: 'Gerade zu viele Versuche. Bitte versuchen Sie es gleich erneut.',
    minutes_one: 'Zu viele Versuche. Bitte warten Sie 1 Minute.',
    minutes_other: 'Zu viele Versuche. Bitte warten Sie {{count}} Minuten.',
  },
};
