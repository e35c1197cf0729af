import { parsePosition } from '@/services/locationText/parsePosition';
import { createError } from '@/services/locationText/results';
import type {
  LocalityFinder,
  LocationTextResult,
  PointResult,
} from '@/services/locationText/types';

import { DEGREES } from './linkParts';
import { readLinkContent } from './providers';

/** Hosts and paths that only a server can expand. */
const SHORT_LINK_PATTERN =
  /^(?:(?:[\w.]+\.)?goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p|binged\.it|her\.is|yandex\.\w+\/maps\/-|bit\.ly|t\.co|tinyurl\.com|ow\.ly|is\.gd|cutt\.ly|w3w\.co)\//;

/** In a link a comma separates the axes. An altitude and a label in brackets may follow. */
const PLAIN_PAIR_PATTERN = new RegExp(String.raw`^${DEGREES},${DEGREES}(?:,[^,]*)? ?(?:\(.*)?$`);

/** A plus code whose unescaped plus sign was decoded as a space. */
const SPACED_PLUS_CODE_PATTERN = /^((?:[2-9CFGHJMPQRVWX]{2}){2,4}) ([2-9CFGHJMPQRVWX]{2,3})\b/;

function parseLinkValue(
  value: string | undefined,
  source: 'link' | 'viewport',
  findLocality: LocalityFinder,
): PointResult | null {
  if (value === undefined) return null;
  const text = value
    .replace(PLAIN_PAIR_PATTERN, '$1; $2')
    .replace(SPACED_PLUS_CODE_PATTERN, '$1+$2');
  const result = parsePosition(text, findLocality);
  if (result?.kind === 'coordinates') return { ...result, source };
  return result?.reason === 'incompleteCoordinates' ? createError('malformedLink', value) : result;
}

function createPlaceQuery(name: string | undefined): LocationTextResult | null {
  return name && /\p{L}/u.test(name) ? { kind: 'placeQuery', query: name } : null;
}

/** Consent pages and the redirects of chat and mail services carry the link in a parameter. */
function findNestedLink(url: URL): string | undefined {
  return [...url.searchParams.values()].find((value) => /^https?:\/\//i.test(value));
}

/** Reads the location of one link, without a network request. */
export function parseLink(link: string, findLocality: LocalityFinder): LocationTextResult {
  if (!URL.canParse(link)) return createError('malformedLink', link);
  const url = new URL(link);
  const { pin, query, viewport } = readLinkContent(url);
  const nestedLink = findNestedLink(url);
  const searchText = query === nestedLink ? undefined : query;
  const isShortLink = SHORT_LINK_PATTERN.test(url.hostname + url.pathname);
  return (
    parseLinkValue(pin, 'link', findLocality) ??
    createPlaceQuery(pin) ??
    parseLinkValue(searchText, 'link', findLocality) ??
    parseLinkValue(viewport, 'viewport', findLocality) ??
    createPlaceQuery(searchText) ??
    (nestedLink === undefined
      ? createError(isShortLink ? 'shortLink' : 'linkWithoutCoordinates', link)
      : parseLink(nestedLink, findLocality))
  );
}
