const SHARED_COLORS = {
  brand: '#FF9500',
  onBrand: '#2A2A2A',
  danger: '#D92D20',
  // Barcodes and Fullscreen look the same in both themes.
  black: '#000000',
  white: '#FFFFFF',
  onBlackSecondary: '#C7C7CC',
  transparent: '#FFFFFF00',
  brandShadow: 'rgba(255, 149, 0, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#F5F5F5',
  border: '#E5E5EA',
  text: '#2A2A2A',
  textSecondary: '#66666B',
  brandSurface: '#FFE9D4',
  brandText: '#9A4700',
  highlight: '#FFF7EE',
  dangerSurface: '#FDECEA',
  dangerText: '#B42318',
  button: '#2A2A2A',
  buttonText: '#FFFFFF',
  buttonAccent: '#FFB65C',
  appleButton: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#1C1C1E',
  surface: '#2A2A2A',
  border: '#3A3A3C',
  text: '#F5F5F5',
  textSecondary: '#B0B0B5',
  brandSurface: '#43290F',
  brandText: '#FFB65C',
  highlight: '#2E2317',
  dangerSurface: '#44201D',
  dangerText: '#FF9A90',
  button: '#FFFFFF',
  buttonText: '#1C1C1E',
  buttonAccent: '#9A4700',
  appleButton: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Thumbnails and artwork use these in both themes. */
export const TINTS = {
  violet: { background: '#E4DEFF', foreground: '#4630A8' },
  green: { background: '#D6F2DA', foreground: '#176B2C' },
  pink: { background: '#FFDDE4', foreground: '#A11F45' },
  yellow: { background: '#FFEDB8', foreground: '#7A5200' },
  mint: { background: '#CDEEE6', foreground: '#0B6355' },
  blue: { background: '#DBE3FF', foreground: '#24449C' },
};
