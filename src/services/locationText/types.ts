import type { GeoPoint } from '@/utils/geodesy';

export type LocationTextErrorReason =
  | 'latitudeOutOfRange'
  | 'longitudeOutOfRange'
  | 'minutesOutOfRange'
  | 'secondsOutOfRange'
  /** The text has several readings, or its signs and hemisphere letters contradict each other. */
  | 'ambiguousCoordinates'
  /** The text is not a pair of angles, which is also the state while one is being typed. */
  | 'incompleteCoordinates'
  | 'malformedNumber'
  | 'severalLocations'
  | 'postcode'
  | 'unsupportedFormat'
  | 'invalidPlusCode'
  | 'plusCodeWithoutLocality'
  | 'unknownLocality'
  | 'invalidUtm'
  | 'utmWithoutZone'
  | 'shortLink'
  | 'linkWithoutCoordinates'
  | 'malformedLink'
  | 'unknownEclipse'
  | 'textTooLong';

export interface LocationTextError {
  kind: 'invalid';
  reason: LocationTextErrorReason;
  /** The part of the text that `reason` refers to. */
  value: string;
}

export interface ParsedPoint {
  kind: 'coordinates';
  point: GeoPoint;
  /** `link` is a pin or a destination; `viewport` is the map centre of a link that has neither. */
  source: 'coordinates' | 'plusCode' | 'utm' | 'link' | 'viewport';
  /** Present when an `umbrario://` link names an eclipse. It is always in the catalogue. */
  eclipseId?: string;
}

export type PointResult = ParsedPoint | LocationTextError;

/** `placeQuery` is a link that identifies its location by name alone. */
export type LocationTextResult = PointResult | { kind: 'placeQuery'; query: string };

/** Returns the position of the best match for a town name, or null. */
export type LocalityFinder = (name: string) => GeoPoint | null;
