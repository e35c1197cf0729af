import { normalizeCoordinateText } from './normalizeCoordinateText';
import { parseAnglePair } from './parseAnglePair';
import { createError, requireSameLocation } from './results';
import type { ParsedPoint, PointResult } from './types';

/** Two notations of one position differ by up to this much when one has whole minutes. */
const SAME_POSITION_TOLERANCE_KM = 2;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Among other words, only a fraction or a degree sign tells an angle from a house number. */
const MARKED_ANGLE = String.raw`(?:\d+ ?°(?: ?${NUMBER}(?: ?'(?: ?${NUMBER} ?"?)?)?)?|\d+[.,]\d+(?: ?°)?)`;
const HEMISPHERE_ANGLE = String.raw`-?(?:${MARKED_ANGLE}|\d{1,3}[ :]\d\d?(?:[ :]\d\d?)?(?:[.,]\d+)?)`;
const EMBEDDED_PAIR_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d.+-]|\d[^ ;/:]|\p{L}')(?:` +
    `[NSEWO] ?${HEMISPHERE_ANGLE}[ ,;/]*[NSEWO] ?${HEMISPHERE_ANGLE}|` +
    `${HEMISPHERE_ANGLE} ?[NSEWO][ ,;/]*${HEMISPHERE_ANGLE} ?[NSEWO]|` +
    `[+-]?${MARKED_ANGLE}(?:[ ,;/]+(?:[+-] ?)?|[+-])${MARKED_ANGLE}` +
    String.raw`)(?![\p{L}\d°]|[^ ,;/]{1,2}\d)`,
  'gu',
);

/** Replaces each pair, so that the remainder of the text can be checked. */
const PAIR_MARK = '\uE000';

/** What a label cannot contain, because it may be part of the position. */
const CONFLICTING_REMAINDER_PATTERNS = [
  /(?<![\d.])\d{1,3}[.,]\d{3}|-\d+[.,]\d|\d ?° ?\d/, // A third angle.
  new RegExp(`(?:^| )[NSEWO] ?${PAIR_MARK}|${PAIR_MARK} ?[NSEWO]$`), // A hemisphere.
  new RegExp(String.raw`^[\d .,-]+${PAIR_MARK}`), // Detached leading digits or sign.
];

/** It may be the sign of an unsigned longitude. After a minus sign it starts a label: "o cerca". */
const FOLLOWING_HEMISPHERE_PATTERN = new RegExp(`${PAIR_MARK} ?[NSEWO][ ,.;]`);

const COORDINATE_CHARACTERS_PATTERN = /^(?=.*\d)[\d .,;:/°'"+NSEWO-]+$/;
const TOKEN_SEPARATOR_PATTERN = /[ ;/]+|,(?!\d)|(?<=\.[^ ,]*),/;
const WELL_FORMED_TOKEN_PATTERN = /^[NSEWO]?[+-]?(?:\d+[°':])*(?:\d+(?:[.,]\d*)?)?[°'"]?[NSEWO]?$/;

/** A road or house number: "N-340", "12B". */
const ADDRESS_NUMBER_PATTERN = /^(?:[A-Z]+-?\d+|\d+[A-Z])$/;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Reads a position that has a label, an altitude or a second notation beside it. */
function parseEmbeddedPairs(text: string): PointResult | null {
  const pairTexts = text.match(EMBEDDED_PAIR_PATTERN);
  if (!pairTexts) return null;
  const remainder = text.replace(EMBEDDED_PAIR_PATTERN, PAIR_MARK);
  const isSigned = pairTexts.every((pairText) => pairText.includes('-'));
  const hasConflict =
    CONFLICTING_REMAINDER_PATTERNS.some((pattern) => pattern.test(remainder)) ||
    (!isSigned && FOLLOWING_HEMISPHERE_PATTERN.test(remainder));
  if (hasConflict) return createError('ambiguousCoordinates', text);

  const candidates: ParsedPoint[] = [];
  for (const pairText of pairTexts.sort(
    (first, second) => countDigits(second) - countDigits(first),
  )) {
    const result = parseAnglePair(pairText) ?? createError('ambiguousCoordinates', text);
    if (result.kind === 'invalid') return result;
    candidates.push(result);
  }
  return requireSameLocation(candidates, SAME_POSITION_TOLERANCE_KM, text);
}

/** Finds a mistyped number beside an angle with a fraction or a degree sign. */
function findMalformedNumber(text: string): string | undefined {
  const tokens = text.split(TOKEN_SEPARATOR_PATTERN).filter((token) => /\d/.test(token));
  const isMarkedAngle = (token: string): boolean => /\d°|\d\D?[.,]\D?\d/.test(token);
  if (tokens.length !== 2 || !tokens.every((token) => /^-|\d.*\d/.test(token))) return undefined;
  if (!tokens.some((token) => isMarkedAngle(token) && WELL_FORMED_TOKEN_PATTERN.test(token))) {
    return undefined;
  }
  return tokens.find(
    (token) => !WELL_FORMED_TOKEN_PATTERN.test(token) && !ADDRESS_NUMBER_PATTERN.test(token),
  );
}

function diagnoseText(text: string): PointResult | null {
  const malformedNumber = findMalformedNumber(text);
  if (malformedNumber) return createError('malformedNumber', malformedNumber.toLowerCase());
  return COORDINATE_CHARACTERS_PATTERN.test(text)
    ? createError('incompleteCoordinates', text)
    : null;
}

/**
 * Parses a latitude and a longitude as people write them, alone or among other words. Returns null
 * if `text` does not resemble coordinates.
 */
export function parseCoordinates(text: string): PointResult | null {
  const normalizedText = normalizeCoordinateText(text);
  const result =
    parseAnglePair(normalizedText) ??
    parseEmbeddedPairs(normalizedText) ??
    diagnoseText(normalizedText);
  const isAboutWholeText = result?.kind === 'invalid' && result.value === normalizedText;
  return isAboutWholeText ? { ...result, value: text.trim() } : result;
}
