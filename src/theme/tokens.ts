import colors from './colors.json';

export { default as fonts } from './fonts.json';

export const palettes = {
  light: { ...colors.shared, ...colors.light },
  dark: { ...colors.shared, ...colors.dark },
};

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)[ColorScheme];
export type ColorName = keyof Palette;

export const ANIMATION_DURATION_MS = 220;
