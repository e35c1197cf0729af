const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20| )?${DEGREES}`;

/** A marker comes before a viewport centre, because one link can hold both. */
const COORDINATE_PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}`, // Google Maps marker.
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`, // OpenStreetMap marker.
  `[?&](?:q|query|coordinate|destination|daddr)=${PAIR}`, // Google Maps, Apple Maps, Android.
  `/(?:place|search)/${PAIR}`, // Google Maps.
  `\\bgeo:(?!0,0\\?)${PAIR}`, // RFC 5870. Android writes "geo:0,0?q=" before an address.
  `(?:/@|[?&]ll=)${PAIR}`, // Google Maps and Apple Maps viewport.
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`, // OpenStreetMap viewport.
].map((source) => new RegExp(source, 'i'));

/** With a scheme, or a host name and a path as an address bar shows them. */
const LINK_PATTERN = /(?:^|\s)(?:https?:\/\/|geo:|[a-z\d.-]+\.(?:com|org|gl|es)\/)/i;

/** A shared location often has the name of the place before its link. */
export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/** Returns the position in a maps link as "latitude, longitude", or null if it holds none. */
export function extractLinkCoordinates(link: string): string | null {
  for (const pattern of COORDINATE_PATTERNS) {
    const match = pattern.exec(link);
    if (match) return `${match[1]}, ${match[2]}`;
  }
  return null;
}
