import { isAppLink, parseAppLink } from './links/appLink';
import { extractLinks } from './links/extractLinks';
import { parseLink } from './links/parseLink';
import { parsePosition } from './parsePosition';
import { createError, requireSameLocation } from './results';
import type { LocalityFinder, LocationTextResult, ParsedPoint } from './types';

/** A route link with ten stops, or a chat message, is about half of this. */
export const MAX_LOCATION_TEXT_LENGTH = 4000;

/** Links of different providers to one location differ by their rounding. */
const SAME_PIN_TOLERANCE_KM = 0.1;

/** Every position or link has a digit, a plus sign, a slash or a colon. */
const POSSIBLE_LOCATION_PATTERN = /[\d٠-٩０-９+/:]/;

function selectPoints(results: LocationTextResult[], source: ParsedPoint['source']): ParsedPoint[] {
  return results.filter(
    (result): result is ParsedPoint => result.kind === 'coordinates' && result.source === source,
  );
}

/**
 * Reads a location from typed or pasted text: coordinates, a plus code, a UTM position or a link,
 * alone or inside a message. Returns null if `text` resembles none of them, as a place name does.
 *
 * The order of priority is the app's own link, a link's pin or destination, a position written
 * beside the links, a link's place name, and last a link's viewport.
 */
export function parseLocationText(
  text: string,
  findLocality: LocalityFinder,
): LocationTextResult | null {
  if (text.length > MAX_LOCATION_TEXT_LENGTH) return createError('textTooLong', '');
  if (!POSSIBLE_LOCATION_PATTERN.test(text)) return null;
  const { links, remainder } = extractLinks(text);
  if (links.length === 0) return parsePosition(remainder, findLocality);

  // A shared message ends with its link, so a link in the user's label cannot replace it.
  const appLink = links.filter(isAppLink).at(-1);
  if (appLink !== undefined) return parseAppLink(appLink);

  const results = links.map((link) => parseLink(link, findLocality));
  const pins = selectPoints(results, 'link');
  if (pins.length > 0) return requireSameLocation(pins, SAME_PIN_TOLERANCE_KM, text);
  const position = parsePosition(remainder, findLocality);
  if (position?.kind === 'coordinates') return position;
  return (
    results.find(({ kind }) => kind === 'placeQuery') ??
    results.find((result) => result.kind === 'invalid' && result.reason === 'shortLink') ??
    selectPoints(results, 'viewport')[0] ??
    results[0]
  );
}
