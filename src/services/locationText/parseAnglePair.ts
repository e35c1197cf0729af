import { createError } from './results';
import type { PointResult } from './types';

interface Angle {
  text: string;
  sign: string;
  hemisphere: string;
  /** Degrees, then minutes and seconds where given. */
  parts: string[];
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEWO])? ?([+-])? ?(${NUMBER})` +
    `(?:(?: ?° ?|[: ])(${NUMBER})(?:(?: ?' ?|[: ])(${NUMBER})(?: ?")?| ?')?| ?°)?` +
    ` ?([NSEWO])?$`,
);

/** What may stand between the two angles, tried in this order. The last one matches no text. */
const SEPARATOR_PATTERNS = [/ ?[;/] ?|, | ,/g, / /g, /(?=[+NSEWO-])|(?<=[NSEWO])/g];
const BARE_COMMA_PATTERN = /,/g;

const LATITUDE_HEMISPHERES = ['N', 'S'];
/** O is "oeste", Spanish for west. */
const NEGATIVE_HEMISPHERES = ['S', 'W', 'O'];

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, leadingHemisphere, sign = '', degrees, minutes, seconds, trailingHemisphere] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasInnerFraction || (leadingHemisphere && trailingHemisphere)) return null;
  return { text, sign, hemisphere: leadingHemisphere ?? trailingHemisphere ?? '', parts };
}

/** Both angles have a hemisphere or neither has; without degree signs their precision is equal. */
function isConsistentPair(first: Angle, second: Angle): boolean {
  const hasDegreeSigns = first.text.includes('°') && second.text.includes('°');
  return (
    Boolean(first.hemisphere) === Boolean(second.hemisphere) &&
    (hasDegreeSigns || first.parts.length === second.parts.length)
  );
}

function findPairsAtSeparator(text: string, separatorPattern: RegExp): [Angle, Angle][] {
  return [...text.matchAll(separatorPattern)].flatMap(({ 0: separator, index }) => {
    const first = parseAngle(text.slice(0, index).trim());
    const second = parseAngle(text.slice(index + separator.length).trim());
    return first && second && isConsistentPair(first, second) ? [[first, second]] : [];
  });
}

/** Returns every way to read `text` as two angles, using the first separator that gives any. */
function findPairs(text: string): [Angle, Angle][] {
  for (const separatorPattern of SEPARATOR_PATTERNS) {
    const pairs = findPairsAtSeparator(text, separatorPattern);
    if (pairs.length > 0) return pairs;
  }
  // In "36,5" the comma is a decimal mark, and the longitude is still to come.
  return parseAngle(text) ? [] : findPairsAtSeparator(text, BARE_COMMA_PATTERN);
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function convertToDegrees({ sign, hemisphere, parts }: Angle): number {
  const magnitude = parts.reduce((sum, part, index) => sum + parseDecimal(part) / 60 ** index, 0);
  const isNegative = sign === '-' || NEGATIVE_HEMISPHERES.includes(hemisphere);
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}

/** "-6.3 W" is east if read strictly and west as it is usually meant. */
function isNegatedTwice({ sign, hemisphere }: Angle): boolean {
  return sign === '-' && NEGATIVE_HEMISPHERES.includes(hemisphere);
}

function validatePoint(latitude: Angle, longitude: Angle): PointResult {
  for (const { parts } of [latitude, longitude]) {
    const [, minutes = '0', seconds = '0'] = parts;
    if (parseDecimal(minutes) >= 60) return createError('minutesOutOfRange', minutes);
    if (parseDecimal(seconds) >= 60) return createError('secondsOutOfRange', seconds);
  }
  const point = { latitude: convertToDegrees(latitude), longitude: convertToDegrees(longitude) };
  if (Math.abs(point.latitude) > 90) return createError('latitudeOutOfRange', latitude.text);
  if (Math.abs(point.longitude) > 180) return createError('longitudeOutOfRange', longitude.text);
  return { kind: 'coordinates', point, source: 'coordinates' };
}

/**
 * Parses a latitude and a longitude in decimal degrees, degrees and minutes, or degrees, minutes
 * and seconds. The latitude comes first unless hemisphere letters say otherwise. `text` is the
 * output of `normalizeCoordinateText`; the result is null unless all of it is one pair of angles.
 */
export function parseAnglePair(text: string): PointResult | null {
  const pairs = findPairs(text);
  if (pairs.length === 0) return null;

  const [first, second] = pairs[0];
  const isFirstLatitude = LATITUDE_HEMISPHERES.includes(first.hemisphere);
  const isSecondLatitude = LATITUDE_HEMISPHERES.includes(second.hemisphere);
  const hasRepeatedAxis = first.hemisphere !== '' && isFirstLatitude === isSecondLatitude;
  if (pairs.length > 1 || hasRepeatedAxis || pairs[0].some(isNegatedTwice)) {
    return createError('ambiguousCoordinates', text);
  }

  return isSecondLatitude ? validatePoint(second, first) : validatePoint(first, second);
}
