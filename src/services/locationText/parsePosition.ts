import { parseCoordinates } from './parseCoordinates';
import { parsePlusCode } from './parsePlusCode';
import { parseUtm } from './parseUtm';
import { createError } from './results';
import type { LocalityFinder, PointResult } from './types';

/** Longer text is not searched for a position, which bounds the time of the patterns. */
const MAX_POSITION_TEXT_LENGTH = 600;

/** Four or five digits, and the forms of Portugal, Brazil, the USA and the United Kingdom. */
const POSTCODE_PATTERN =
  /^(?:C\.? ?P\.?:? ?)?(?:\d{4,5}(?:-\d{3,4})?|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})$/i;

/** MGRS and what3words. */
const UNSUPPORTED_FORMAT_PATTERN =
  /^(?:\d{1,2}[C-X] ?[A-Z]{2} ?\d{2,5} ?\d{2,5}|\/\/\/[^.]+\.[^.]+\.[^.]+)$/i;

/**
 * Parses coordinates, a plus code or a UTM position in text that has no link. Returns null if `text`
 * resembles none of them.
 */
export function parsePosition(text: string, findLocality: LocalityFinder): PointResult | null {
  if (text.length > MAX_POSITION_TEXT_LENGTH) return null;
  if (POSTCODE_PATTERN.test(text)) return createError('postcode', text);
  if (UNSUPPORTED_FORMAT_PATTERN.test(text)) return createError('unsupportedFormat', text);
  const coordinates = parseCoordinates(text);
  if (coordinates?.kind === 'coordinates') return coordinates;
  return parsePlusCode(text, findLocality) ?? parseUtm(text) ?? coordinates;
}
