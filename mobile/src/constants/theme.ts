import type { TextStyle } from 'react-native';

export const COLORS = {
  page: '#000000',
  well: '#111111',
  control: '#262626',
  outline: '#3a3a3a',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#ffffff',
  secondary: '#8e8e93',
  link: '#4da6ff',
  accent: '#675EFF',
  selected: '#E8E8E8',
  star: '#FFC043',
  starOutline: '#6b6b70',
  /** For text and icons on dark surfaces. */
  danger: '#ff6b6b',
  /** For surfaces under white text. */
  dangerSurface: '#d70015',
} as const;
export type ColorName = keyof typeof COLORS;

/** Colour pairs for drawn sleeves, initials avatars and tier labels. */
export const ARTWORK_PALETTES = [
  { background: '#1c3a5e', foreground: '#8dbcec' },
  { background: '#43265c', foreground: '#d0a6f0' },
  { background: '#17494a', foreground: '#86d6d2' },
  { background: '#54451a', foreground: '#ecd27a' },
  { background: '#5a2418', foreground: '#f0a070' },
  { background: '#5a1c38', foreground: '#f59ac0' },
  { background: '#20402e', foreground: '#97d4a6' },
] as const;
export type ArtworkPalette = (typeof ARTWORK_PALETTES)[number];

export const RECORD_COLORS = {
  vinyl: 'rgba(0, 0, 0, 0.45)',
  groove: 'rgba(255, 255, 255, 0.08)',
} as const;

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  row: 10,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
} as const;

export const RADII = {
  sm: 6,
  md: 8,
  lg: 10,
  xl: 12,
  sheet: 18,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  header: 56,
  tabBar: 56,
  largeControl: 50,
  smallControl: 34,
  icon: 24,
  smallIcon: 16,
  rowAvatar: 44,
  profileAvatar: 90,
  rowCover: 56,
} as const;

export const TYPOGRAPHY = {
  time: { fontSize: 12 },
  label: { fontSize: 13 },
  secondary: { fontSize: 14 },
  body: { fontSize: 15, lineHeight: 21 },
  row: { fontSize: 16 },
  title: { fontSize: 18, fontWeight: '700' },
  figure: { fontSize: 22, fontWeight: '700' },
  headerWordmark: { fontSize: 26, fontWeight: '700', letterSpacing: -0.6 },
  wordmark: { fontSize: 42, fontWeight: '700', letterSpacing: -1 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** The font scale limit for text in fixed-height chrome, such as the header. */
export const CHROME_MAX_FONT_SCALE = 1.4;
