export const LIGHT_COLORS = {
  background: '#F4F1EA',
  surface: '#FFFFFF',
  surfaceMuted: '#EBE6DB',
  text: '#1A1714',
  textMuted: '#665F55',
  border: '#DFD9CC',
  borderStrong: '#8A8275',
  accent: '#FF6A2B',
  onAccent: '#1A1714',
  accentText: '#B13904',
  success: '#1E6B45',
  danger: '#B3261E',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#12110F',
  surface: '#1D1B18',
  surfaceMuted: '#292622',
  text: '#F3EFE7',
  textMuted: '#ABA396',
  border: '#322E29',
  borderStrong: '#7A7366',
  accent: '#FF7A40',
  onAccent: '#1A1714',
  accentText: '#FF9466',
  success: '#6FD3A0',
  danger: '#FF9A8D',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADIUS = { cover: 4, control: 10, card: 12, pill: 999 } as const;
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
