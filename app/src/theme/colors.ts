export const colors = {
  brand: '#0D4C92',
  /** Too faint for text. */
  accent: '#007AFF',
  accentWash: '#E5F1FF',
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

/** Each mood's colour for icons, a darker one that can carry text, and a ground for both. */
export const moods = {
  info: { icon: colors.accent, text: colors.brand, wash: colors.accentWash },
  good: { icon: '#34C759', text: '#1B7A3A', wash: '#E9F9EE' },
  waiting: { icon: '#FF9500', text: '#9A5B00', wash: '#FFF5E5' },
  bad: { icon: '#FF3B30', text: '#C62828', wash: '#FFEFEE' },
  quiet: { icon: colors.outline, text: colors.secondary, wash: colors.field },
} as const;

export type Mood = keyof typeof moods;
