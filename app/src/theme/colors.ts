export const colors = {
  brand: '#0D4C92',
  /** Too faint for text. */
  accent: '#007AFF',
  accentBackground: '#E5F1FF',
  text: '#1C1C1E',
  secondary: '#475569',
  onDark: '#FFFFFF',
  page: '#F8F9FA',
  pageFoot: '#F1F3F5',
  card: '#FFFFFF',
  field: '#F2F2F7',
  searchField: '#E8E9ED',
  hairline: '#E5E5EA',
  outline: '#8E8E93',
  scrim: 'rgba(15, 23, 42, 0.55)',
  viewer: '#000000',
} as const;

/** What shows where a photo is transparent. */
export const PHOTO_BACKDROP = '#FFFFFF';

/** Each tone's colour for icons, a darker one for text, and a background for both. */
export const tones = {
  info: {
    icon: colors.accent,
    text: colors.brand,
    background: colors.accentBackground,
  },
  good: { icon: '#34C759', text: '#1B7A3A', background: '#E9F9EE' },
  waiting: { icon: '#FF9500', text: '#9A5B00', background: '#FFF5E5' },
  bad: { icon: '#FF3B30', text: '#C62828', background: '#FFEFEE' },
  quiet: {
    icon: colors.outline,
    text: colors.secondary,
    background: colors.field,
  },
} as const;

export type Tone = keyof typeof tones;

/** For the initials of residents without a portrait. Each pair has a contrast of at least 4.5. */
export const avatarColors = [
  { background: '#DCEBFF', text: '#0D4C92' },
  { background: '#DDF3E2', text: '#17622F' },
  { background: '#FDE9CF', text: '#7F4500' },
  { background: '#EBE1FB', text: '#5A31A0' },
  { background: '#FCE0EA', text: '#9B1F50' },
  { background: '#D4F1F1', text: '#0A5C61' },
  { background: '#F3F0C6', text: '#5C5600' },
  { background: '#E3E7EE', text: '#37445A' },
] as const;
