/** Half the width of assets/corona.png, in solar radii. */
export const CORONA_EXTENT = 3.6;
