import type { Theme } from './colors';

const darkMapColors = {
  /** Land at the limits of the path. `bandCore` is laid over it towards the centre line. */
  bandLand: '#86632E',
  bandCore: '#F0B450',
  /** Sea inside the path, lakes, and all water of the online basemap. */
  bandSea: '#15325F',
  river: '#2B66C9',
  coast: '#D5DBF5',
  border: '#E3E7FA',
  road: '#FFFFFF',
  urbanArea: '#FFFFFF',
  skyline: { clear: '#C07A4A', partlyHidden: '#714C4A', hidden: '#2E2B48' },
  townLabel: '#E4E6EE',
  labelHalo: '#0E1222',
  markerOutline: '#FFFFFF',
  markerInk: '#0E1222',
  position: '#2F80ED',
  lastKnownPosition: '#7E869F',
};

export type MapColors = typeof darkMapColors;

const lightMapColors: MapColors = {
  bandLand: '#FFE7AE',
  bandCore: '#FFB938',
  bandSea: '#9CC6F0',
  river: '#3F86D8',
  coast: '#4F4E46',
  border: '#4E4863',
  road: '#6B4A12',
  urbanArea: '#6B4A12',
  skyline: { clear: '#FFB070', partlyHidden: '#DDB9B4', hidden: '#A3A1C2' },
  townLabel: '#2B3047',
  labelHalo: '#FFFDF7',
  markerOutline: '#FFFFFF',
  markerInk: '#14182B',
  position: '#2F80ED',
  lastKnownPosition: '#7E869F',
};

/** The skyline colours are also stored in its tiles: run `npm run build:data` after a change. */
export function getMapColors({ isDark }: Theme): MapColors {
  return isDark ? darkMapColors : lightMapColors;
}
