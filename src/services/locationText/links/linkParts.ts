/** What a link says about a location. Each value is coordinates, a plus code or a name. */
export interface LinkContent {
  /** The pin, or the destination of a route. */
  pin?: string;
  /** The search text. It is a pin if it is a position; as a name it ranks below `viewport`. */
  query?: string;
  /** The centre of the map. */
  viewport?: string;
}

export type LinkReader = (url: URL) => LinkContent;

export const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;

/** Returns the first non-empty parameter of `names`, which are lower case, in any letter case. */
export function getParameter(url: URL, ...names: string[]): string | undefined {
  const parameters = [...url.searchParams].filter(([, value]) => value.trim() !== '');
  return names
    .map((name) => parameters.find(([key]) => key.toLowerCase() === name)?.[1].trim())
    .find((value) => value !== undefined);
}

/** Unlike `decodeURIComponent`, it reads "+" as a space and accepts a malformed escape. */
export function decodeComponent(text: string): string {
  return new URLSearchParams(`value=${text.replaceAll('&', '%26')}`).get('value') ?? '';
}

/** The decoded segments of the path, empty ones included. */
export function getPathSegments(url: URL): string[] {
  return url.pathname.split('/').slice(1).map(decodeComponent);
}

export function joinAxes(latitude?: string, longitude?: string): string | undefined {
  return latitude === undefined || longitude === undefined
    ? undefined
    : `${latitude}; ${longitude}`;
}

/** `pattern` captures the latitude, then the longitude. */
export function matchAxes(text: string | undefined, pattern: RegExp): string | undefined {
  const match = text?.match(pattern);
  return joinAxes(match?.[1], match?.[2]);
}

/** Reads `lat` and `lon`, or their synonyms. */
export function getAxisParameters(url: URL): string | undefined {
  return joinAxes(
    getParameter(url, 'lat', 'latitude'),
    getParameter(url, 'lon', 'lng', 'long', 'longitude'),
  );
}

const AT_SIGN_PATTERN = new RegExp(`[/#]@${DEGREES},${DEGREES}`);

/** Reads "@latitude,longitude" in the path or the fragment. */
export function getAtSignPosition(url: URL): string | undefined {
  return matchAxes(decodeComponent(url.pathname + url.hash), AT_SIGN_PATTERN);
}

const TILE_FRAGMENT_PATTERN = new RegExp(String.raw`(?:^#|map=)[\d.]+/${DEGREES}/${DEGREES}`);

/** Reads "#zoom/latitude/longitude", with or without "map=". */
export function getFragmentViewport(url: URL): string | undefined {
  return matchAxes(decodeComponent(url.hash), TILE_FRAGMENT_PATTERN);
}
