// What an operator can say of a resident. Each field is a column of the roster and a flag of `resident add` and `resident set`.
import { RESIDENT_STATUSES } from '@care/contract';
import type { Column } from '../sheets/headings';
import { list } from '../sheets/words';

export type FieldValue = string | string[] | null;

export interface ResidentField extends Column {
  /** Its name in messages and as a heading. With hyphens for spaces, it is the flag. */
  label: string;
  help: string;
  /** All that the flag takes. */
  choices?: readonly string[];
  /** The value that a flag's or a cell's text stands for, if not the text itself. */
  fromText?: (text: string) => FieldValue;
  /** For a field of few values: the words that rosters have for each. */
  words?: Record<string, string[]>;
}

const orNull = (text: string): string | null => text || null;

const FIELDS = {
  firstName: {
    label: 'first name',
    headings: list(
      'first names, first, forename, forenames, given name, given names, christian name, name first, resident first name, Vorname, Vornamen',
    ),
    help: 'one of the two names is enough',
  },
  lastName: {
    label: 'last name',
    headings: list(
      'last, surname, family name, name last, resident last name, resident surname, Nachname, Familienname, Zuname',
    ),
    help: 'one of the two names is enough',
  },
  knownAs: {
    label: 'known as',
    headings: list(
      'preferred name, nickname, goes by, aka, likes to be called, Rufname, Spitzname',
    ),
    help: 'the name that staff use; "" for none',
    isPersonal: true,
    fromText: orNull,
  },
  room: {
    label: 'room',
    headings: list(
      'room no, room number, rm, rm no, room bed, bedroom, Zimmer, Zimmernummer, Zimmer-Nr., Zi., Zi.-Nr., Raum',
    ),
    help: 'their room; "" for none',
    fromText: orNull,
  },
  unit: {
    label: 'unit',
    headings: list(
      'wing, floor, ward, unit/wing, wing/unit, wing/floor, unit/floor, Wohnbereich, WB, Wohngruppe, Station, Bereich, Etage, Stockwerk',
    ),
    help: 'their wing or floor; "" for none',
    fromText: orNull,
    joiner: ', ',
  },
  birthDate: {
    label: 'birth date',
    headings: list(
      'date of birth, DOB, birthday, born, Geburtsdatum, Geb.-Datum, Geb.-Dat., geb., geb. am, geboren, geboren am, Geburtstag',
    ),
    help: 'as YYYY-MM-DD; "" for none',
    isPersonal: true,
    isDate: true,
    fromText: orNull,
  },
  photoConsent: {
    label: 'photo consent',
    headings: list(
      'photo permission, photography consent, consent for photos, consent to photos, photos allowed, Fotoeinwilligung, Fotoerlaubnis, Fotofreigabe, Einwilligung Foto, Einwilligung Fotos',
    ),
    help: 'who may see them in photos; not recorded at first',
    isLiteral: true,
    headingSign:
      /photo|foto|picture|image|\bbild|media\b|consent|permission|\bopt (in|out)|einwill|erlaub|freigab|einverst|zustimm/,
    cellSign: /\b(no|keine?) (photo|picture|foto|bild)|fotoverbot/i,
    choices: ['all', 'family-only', 'none', 'not-recorded', 'not recorded'],
    words: {
      all: list('all, yes, y, true, given, alle, ja, j, wahr, erteilt'),
      family_only: list(
        'family only, only family, family, nur Familie, Familie, nur Angehörige, Angehörige',
      ),
      none: list('none, no, n, false, refused, keine, nein, falsch, abgelehnt'),
      not_recorded: list(
        'not recorded, not asked, nicht erfasst, nicht gefragt',
      ),
    },
  },
  status: {
    label: 'status',
    headings: list(
      'resident status, current status, employment status, employee status, staff status, active, Bewohnerstatus, aktueller Status, Beschäftigungsstatus, aktiv',
    ),
    headingSign: /\b(in|de)?a[ck]tiv(e|ated|iert)?\b|employed|archiv/,
    cellSign:
      /^(deceased|died|dead|r\.?i\.?p\.?|passed away|discharged|left|leaver|moved out|former|inactive|deactivated|terminated|resigned|dismissed|(ver|ge)storben|ausgezogen|entlassen|ausgetreten|ausgeschieden|gekündigt|ehemalig|inaktiv|[†✝])(\W*$|\W*((on|in|am|im) |\d))/i,
    help: 'deactivated stops personal messages',
    choices: RESIDENT_STATUSES,
    words: {
      active: list(
        'active, current, employed, resident, current resident, in residence, present, admitted, permanent, respite, hospital, in hospital, on leave, yes, y, true, ' +
          'aktiv, aktuell, anwesend, eingezogen, Dauerpflege, Kurzzeitpflege, vollstationär, Krankenhaus, im Krankenhaus, Urlaub, ja, j, wahr',
      ),
      deactivated: list(
        'deactivated, inactive, discharged, deceased, died, dead, RIP, passed away, left, leaver, terminated, resigned, dismissed, moved out, transferred, former, former resident, archived, no, n, false, ' +
          'deaktiviert, inaktiv, verstorben, gestorben, ausgezogen, entlassen, ausgetreten, ausgeschieden, ehemalig, archiviert, nein, falsch',
      ),
    },
  },
  familyCode: {
    label: 'family code',
    headings: ['Familiencode'],
    help: 'a code that the family has already; random at first',
    isPersonal: true,
    fromText: text => text.toUpperCase(),
  },
  memberNames: {
    label: 'family members',
    headings: list(
      'family member, member names, next of kin, next of kin name, NOK, NOK name, relatives, relative, family contact, Angehörige, Angehöriger, Kontaktperson',
    ),
    help: 'names separated by ; or |',
    isPersonal: true,
    fromText: text =>
      text
        .split(/[;|\r\n]/)
        .map(name => name.trim())
        .filter(Boolean),
    joiner: ';',
  },
} satisfies Record<string, ResidentField>;

export type ResidentFieldName = keyof typeof FIELDS;
export const RESIDENT_FIELDS: Record<ResidentFieldName, ResidentField> = FIELDS;
export const RESIDENT_FIELD_NAMES = Object.keys(FIELDS) as ResidentFieldName[];

export const flagOf = (field: ResidentFieldName): string =>
  `--${RESIDENT_FIELDS[field].label.replaceAll(' ', '-')}`;

export function valueOf(field: ResidentFieldName, text: string): FieldValue {
  const { fromText } = RESIDENT_FIELDS[field];
  return fromText ? fromText(text) : text;
}
