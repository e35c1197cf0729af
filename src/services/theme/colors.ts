import type { EclipseType } from '@/db/eclipses';
import type { Verdict } from '@/services/verdict/types';

const darkColors = {
  background: '#090C18',
  surface: '#131829',
  surfacePressed: '#1D2440',
  border: '#242B44',
  /** Slider and switch tracks, and other marks that must stand out from `surface`. */
  track: '#3A4366',
  scrim: '#02030AB3',
  textPrimary: '#F4F1E8',
  textSecondary: '#9BA3BD',
  accent: '#F6C667',
  accentFill: '#F6C667',
  textOnFill: '#14182B',
  danger: '#FF8A80',
  verdictTotal: '#F6C667',
  verdictAnnular: '#FF8F5C',
  verdictPartial: '#8DB8F2',
  verdictLimit: '#D9A1F5',
  /** Only for the real "glasses off" instruction. */
  unfilteredViewing: '#6FE0A8',
  sun: '#F6C667',
  moon: '#03050B',
  mapSea: '#070B18',
  mapLand: '#1A2138',
  mapPath: '#F6C667',
};

export type ColorToken = keyof typeof darkColors;

const lightColors: Record<ColorToken, string> = {
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfacePressed: '#F1ECDF',
  border: '#E4DFD2',
  track: '#C9C3B3',
  scrim: '#14182B80',
  textPrimary: '#14182B',
  textSecondary: '#596078',
  accent: '#8A5A00',
  accentFill: '#F6C667',
  textOnFill: '#14182B',
  danger: '#B3261E',
  verdictTotal: '#8A5A00',
  verdictAnnular: '#B23F0B',
  verdictPartial: '#1F5FB0',
  verdictLimit: '#7B35A8',
  unfilteredViewing: '#6FE0A8',
  sun: '#E39A12',
  moon: '#03050B',
  mapSea: '#D5E3F0',
  mapLand: '#F7F3E8',
  mapPath: '#B87400',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const VERDICT_COLOR_TOKENS: Record<Verdict, ColorToken> = {
  total: 'verdictTotal',
  annular: 'verdictAnnular',
  partial: 'verdictPartial',
  limit: 'verdictLimit',
  none: 'textSecondary',
};

/** A hybrid eclipse takes the colour of a total one. */
export function getEclipseColorToken(type: Verdict | EclipseType): ColorToken {
  return VERDICT_COLOR_TOKENS[type === 'hybrid' ? 'total' : type];
}

/** Adds an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
