declare module 'utm' {
  /** Takes either `zoneLetter`, the latitude band, or `northern`. Throws for a value out of range. */
  export function toLatLon(
    easting: number,
    northing: number,
    zoneNum: number,
    zoneLetter?: string,
    northern?: boolean,
  ): { latitude: number; longitude: number };
}
