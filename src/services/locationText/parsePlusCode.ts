import { decode, expand } from 'pluscodes';

import { createError } from './results';
import type { LocalityFinder, PointResult } from './types';

const DIGIT = '[23456789CFGHJMPQRVWX]';

/** A full code has eight digits before the plus sign, and a short code four or six. */
const PLUS_CODE_PATTERN = new RegExp(
  String.raw`(?<![\w.+])((?:${DIGIT}{2}){2,4})\+(${DIGIT}{2,7}|(?<=\w{8}\+))(?![\w+]|\.\d)`,
  'i',
);
const FULL_PREFIX_LENGTH = 8;

/** The first two digits of a full code, within 90° N and 180° E. */
const VALID_AREA_PATTERN = /^[2-9C][2-9CFGHJMPQRV]/;

/** `expand` accepts only two digits after the plus sign, which resolve 14 m. */
const SHORT_SUFFIX_LENGTH = 2;

function decodeFullCode(code: string | null, text: string): PointResult {
  const area = code !== null && VALID_AREA_PATTERN.test(code) ? decode(code) : null;
  if (!area) return createError('invalidPlusCode', text);
  const point = { latitude: area.latitude, longitude: area.longitude };
  return { kind: 'coordinates', point, source: 'plusCode' };
}

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,.:;()-]+|[\s,.:;()-]{1,8}$/g, '');
}

/**
 * Parses an Open Location Code. A short code is resolved from the locality that follows it or, where
 * nothing follows, precedes it. Returns null if `text` holds no code.
 */
export function parsePlusCode(text: string, findLocality: LocalityFinder): PointResult | null {
  const match = PLUS_CODE_PATTERN.exec(text);
  if (!match) return null;
  const [code, prefix, suffix] = match.map((part) => part.toUpperCase());
  if (prefix.length === FULL_PREFIX_LENGTH) return decodeFullCode(code, code);

  const locality =
    trimPunctuation(text.slice(match.index + code.length)) ||
    trimPunctuation(text.slice(0, match.index));
  if (locality === '') return createError('plusCodeWithoutLocality', code);
  const reference = findLocality(locality);
  if (!reference) return createError('unknownLocality', locality);
  const shortCode = `${prefix}+${suffix.slice(0, SHORT_SUFFIX_LENGTH)}`;
  return decodeFullCode(expand(shortCode, reference), code);
}
