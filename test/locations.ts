import type { GeoPoint } from '@/utils/geodesy';

// Coordinates that several test files use.

export const CADIZ = { latitude: 36.5297, longitude: -6.2927 };
export const TARIFA_POINT = { latitude: 36.0143, longitude: -5.6044 };
export const MADRID_POINT = { latitude: 40.4168, longitude: -3.7038 };
export const NEAR_BARBATE = { latitude: 36.1375, longitude: -5.846 };
export const LUXOR_CENTRE_LINE = { latitude: 25.8, longitude: 32.75 };
/** 1 km inside the northern limit of 2027-08-02. */
export const NORTHERN_LIMIT = { latitude: 36.77703, longitude: -4.99905 };
/** Officially total in 2027, but 3.5 km outside the computed path. */
export const NORTH_MALAGA = { latitude: 36.83, longitude: -4.42 };
/** Officially partial in 2027, but 3.8 km inside the computed path. */
export const EAST_ALMERIA = { latitude: 36.783, longitude: -2.243 };

function formatSearchText({ latitude, longitude }: GeoPoint): string {
  return `${latitude}, ${longitude}`;
}

// Coordinates as they are typed into Search, for `findLocation`.

export const NORTHERN_LIMIT_TEXT = formatSearchText(NORTHERN_LIMIT);
export const NORTH_MALAGA_TEXT = formatSearchText(NORTH_MALAGA);
export const EAST_ALMERIA_TEXT = formatSearchText(EAST_ALMERIA);
/** Total on 2026-08-12, but too close to the limit for an unfiltered interval. */
export const NEAR_LIMIT_2026_TEXT = '43.69, -3.7';
/** Total on 2027-08-02, with an unfiltered interval for a position fix but not for a confirmation. */
export const FIX_REQUIRED_TEXT = '34.67, -5.5';
/** Total on 2027-08-02, and less than 5 km inside the northern limit. */
export const INSIDE_LIMIT_TEXT = '36.765, -4.42';
