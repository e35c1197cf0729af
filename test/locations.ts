/** Coordinates that several test files use. */
export const CADIZ = { latitude: 36.5297, longitude: -6.2927 };
export const LUXOR_CENTRE_LINE = { latitude: 25.8, longitude: 32.75 };
/** 1 km inside the northern limit of 2027-08-02. */
export const NORTHERN_LIMIT = { latitude: 36.77703, longitude: -4.99905 };
/** Officially total in 2027, but 3.5 km outside the computed path. */
export const NORTH_MALAGA = { latitude: 36.83, longitude: -4.42 };
/** Officially partial in 2027, but 3.8 km inside the computed path. */
export const EAST_ALMERIA = { latitude: 36.783, longitude: -2.243 };
