import colorTokens from './color-tokens.json';

export const THEMES = [
  'marigold-maroon',
  'marigold-navy',
  'marigold-charcoal',
  'gold-green',
] as const;
export const DARK_MODES = ['off', 'on', 'system'] as const;

export type Theme = (typeof THEMES)[number];
export type ColorScheme = 'light' | 'dark';

/** Colours that are the same in every theme and colour scheme. */
const FIXED_COLORS = {
  heroMutedForeground: '#EFE3D3',
  heroOverlay: '#FFFFFF26',
  moonLit: '#FFE9B5',
  videoBackground: '#101014',
  videoForeground: '#FFFFFF',
  scrim: '#00000099',
  shadow: '#0000002E',
};

/** Gradient stops behind a monogram; `heroForeground` has a contrast above 4.5 on each. */
export const MONOGRAM_GRADIENTS = [
  ['#9B2C47', '#661A2D'],
  ['#2F55A4', '#1B3266'],
  ['#1F7A4D', '#145535'],
  ['#9A5226', '#663416'],
  ['#74309E', '#4A1A68'],
  ['#1F7087', '#154A5A'],
  ['#8A6420', '#5C4012'],
  ['#9B2C80', '#661A54'],
] as const;

export type Colors = (typeof colorTokens)[Theme][ColorScheme] & typeof FIXED_COLORS;
export type ColorToken = keyof Colors;

export function getColors(theme: Theme, colorScheme: ColorScheme): Colors {
  return { ...colorTokens[theme][colorScheme], ...FIXED_COLORS };
}
