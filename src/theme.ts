import type { TextStyle } from 'react-native';

import type { FigureName } from './lib/model';

export type Gradient = readonly [string, string, ...string[]];
export type Tone = keyof typeof toneColors;
export type TextVariant = keyof typeof typography;

export const MONOSPACE_FONT = 'SpaceMono';
export const MIN_TOUCH_SIZE = 44;
export const INPUT_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 600;

export const colors = {
  page: '#16213E',
  pageDeep: '#0F172A',
  dialog: '#1E2142',
  backdrop: 'rgba(2, 6, 23, 0.78)',
  text: '#FFFFFF',
  textSecondary: '#E5E7EB',
  textMuted: '#B9B9B9',
  /** For borders, bars and lines. White text on it is below 4.5:1. */
  violet: '#8B5CF6',
  violetDeep: '#7C3AED',
  violetLight: '#C4B5FD',
  pink: '#EC4899',
  success: '#34D399',
  warning: '#FDBA74',
  danger: '#F87171',
  border: 'rgba(139, 92, 246, 0.3)',
  controlBorder: '#7C6BC4',
  divider: 'rgba(139, 92, 246, 0.2)',
  tint: 'rgba(139, 92, 246, 0.2)',
  input: '#212747',
  inset: 'rgba(2, 6, 23, 0.35)',
  track: 'rgba(255, 255, 255, 0.1)',
  headerButton: 'rgba(15, 23, 42, 0.28)',
} as const;

export const toneColors = {
  neutral: { text: colors.textSecondary, fill: 'rgba(255, 255, 255, 0.1)' },
  accent: { text: colors.violetLight, fill: 'rgba(139, 92, 246, 0.2)' },
  success: { text: colors.success, fill: 'rgba(52, 211, 153, 0.12)' },
  warning: { text: colors.warning, fill: 'rgba(249, 115, 22, 0.14)' },
  danger: { text: colors.danger, fill: 'rgba(127, 29, 29, 0.35)' },
} as const;

export const gradients = {
  page: ['#1A1A2E', colors.page, colors.pageDeep],
  header: [colors.violetDeep, '#DB2777', '#C2410C'],
  button: [colors.violetDeep, '#DB2777'],
  danger: ['#DC2626', '#991B1B'],
  disabled: ['#4B5563', '#374151'],
  card: ['rgba(139, 92, 246, 0.1)', 'rgba(236, 72, 153, 0.1)'],
} satisfies Record<string, Gradient>;

export const figureColors: Record<FigureName, { tile: Gradient; onTile: string; onPage: string }> =
  {
    estimated: { tile: [colors.violetDeep, '#9333EA'], onTile: colors.text, onPage: '#A78BFA' },
    confirmed: { tile: ['#DB2777', '#C2410C'], onTile: colors.text, onPage: '#F472B6' },
    current: { tile: ['#F97316', '#FBBF24'], onTile: colors.pageDeep, onPage: '#FBBF24' },
  };

export const radii = { small: 12, medium: 16, large: 20, round: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, section: 24 } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '900' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '900' },
  question: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  section: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '900' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20 },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  equation: { fontSize: 15, lineHeight: 22, fontFamily: MONOSPACE_FONT },
} satisfies Record<string, TextStyle>;

// This does not extend MD3DarkTheme: Paper's Babel plugin has no mapping for that export, so
// importing it would load every Paper component at start-up.
export const paperTheme = {
  dark: true,
  mode: 'exact',
  colors: {
    primary: colors.violetLight,
    onPrimary: colors.pageDeep,
    primaryContainer: colors.tint,
    background: colors.page,
    surface: colors.dialog,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    outline: colors.controlBorder,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: { level3: colors.dialog },
  },
} as const;
