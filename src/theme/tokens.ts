const INVERSE_CONTENT_COLORS = {
  'on-inverse': '#FFFFFF',
  'on-inverse-muted': '#B6C2D4',
  'on-inverse-primary': '#2DD4BF',
  'on-inverse-income': '#6EE7B7',
  'on-inverse-amber': '#FCD34D',
  'on-inverse-red': '#FCA5A5',
};

/** Bars, borders and chart marks. These are never text colors. */
const ACCENT_COLORS = {
  'income-accent': '#10B981',
  'expense-accent': '#64748B',
  'red-accent': '#EF4444',
  'orange-accent': '#F97316',
  'amber-accent': '#F59E0B',
  'yellow-accent': '#EAB308',
  'checked-accent': '#0D8A7F',
  badge: '#DC2626',
  scrim: '#020617',
};

const LIGHT_COLORS = {
  ...INVERSE_CONTENT_COLORS,
  ...ACCENT_COLORS,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  'surface-inverse': '#0F172A',
  'neutral-fill': '#EEF2F7',
  border: '#E2E8F0',
  outline: '#8796AC',
  text: '#0F172A',
  muted: '#5B6B82',
  primary: '#0F766E',
  'on-primary': '#FFFFFF',
  'primary-container': '#DFF5F0',
  income: '#047857',
  red: '#B91C1C',
  'red-fill': '#FEE2E2',
  orange: '#9A3412',
  'orange-fill': '#FED7AA',
  amber: '#92400E',
  'amber-fill': '#FEF3C7',
  yellow: '#854D0E',
  'yellow-fill': '#FEF08A',
  business: '#4338CA',
  'business-fill': '#E0E7FF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  ...INVERSE_CONTENT_COLORS,
  ...ACCENT_COLORS,
  background: '#0B1120',
  surface: '#162032',
  'surface-inverse': '#1E2C45',
  'neutral-fill': '#222E44',
  border: '#26334A',
  outline: '#64748B',
  text: '#F1F5F9',
  muted: '#9AA9BF',
  primary: '#2DD4BF',
  'on-primary': '#042F2E',
  'primary-container': '#10302F',
  income: '#6EE7B7',
  red: '#FCA5A5',
  'red-fill': '#4C1D24',
  orange: '#FDBA74',
  'orange-fill': '#4A2A14',
  amber: '#FCD34D',
  'amber-fill': '#433012',
  yellow: '#FDE047',
  'yellow-fill': '#3F3812',
  business: '#C7D2FE',
  'business-fill': '#2B2F66',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The colors that a category or an account can have. Records store the key. */
export const PALETTE = {
  green: '#16A34A',
  orange: '#F97316',
  sky: '#0EA5E9',
  teal: '#14B8A6',
  indigo: '#6366F1',
  yellow: '#EAB308',
  violet: '#8B5CF6',
  red: '#EF4444',
  pink: '#EC4899',
  slate: '#64748B',
};

export type PaletteColor = keyof typeof PALETTE;

export const PALETTE_COLORS = Object.keys(PALETTE) as PaletteColor[];

/** One family per weight, because `fontWeight` selects the system font on Android. */
export const FONT_FAMILIES = {
  regular: 'MPLUSRounded1c-Medium',
  strong: 'MPLUSRounded1c-Bold',
};

/** Font size and line height. */
export const FONT_SIZES: Record<string, [string, string]> = {
  display: ['34px', '44px'],
  title: ['26px', '36px'],
  heading: ['19px', '27px'],
  body: ['15px', '22px'],
  label: ['13px', '19px'],
  caption: ['12px', '17px'],
  micro: ['10px', '14px'],
};

const HEADING_SIZE_NAMES = ['display', 'title', 'heading'];

/** Headings grow less than body text under the system text size, as on both platforms. */
export function getMaxFontScale(sizeName: string): number {
  return HEADING_SIZE_NAMES.includes(sizeName) ? 1.2 : 1.5;
}

export const RADII = {summary: 24, card: 16, control: 12};

export const SCREEN_PADDING = 20;

export const MOTION_DURATION_MS = 200;

export const FLOATING_SHADOW = {boxShadow: '0 6px 16px rgba(2, 6, 23, 0.25)'};
