import { isLinkingWord } from '@/utils/nameVariants';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { isNumber, isStreetWord } from './genericWords';

/** The normalised words of one part of a query between commas, brackets or dashes. */
export type Segment = string[];

const SEGMENT_SEPARATOR_PATTERN = /[,،;()\n]| [-–·] /;

/** Spanish registers put these after the name: "Ejido, El", "Coruña (A)", "Escala, l'". */
const TRAILING_ARTICLE_PATTERN = /^(?:el|la|los|las|l|els|les|es|sa|ses|s|o|a|os|as)$/;

export function splitSegments(text: string): Segment[] {
  return text
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map(normalizeSearchText)
    .filter(Boolean)
    .map((segment) => segment.split(' '));
}

/** Puts a trailing article before its name. Returns null if there is none. */
export function moveTrailingArticle([name, article, ...rest]: Segment[]): Segment[] | null {
  const hasArticle = article !== undefined && TRAILING_ARTICLE_PATTERN.test(article.join(' '));
  return hasArticle ? [[...article, ...name], ...rest] : null;
}

/** A house number or a postcode separates the parts of an address as a comma does. */
function splitAtNumbers(segment: Segment): Segment[] {
  const parts: Segment[] = [[]];
  for (const word of segment) {
    if (isNumber(word)) parts.push([]);
    else parts[parts.length - 1].push(word);
  }
  return parts.filter((part) => part.length > 0);
}

/** With no separator after the street, its name is taken to be one word: "calle sevilla tarifa". */
function removeLeadingStreet(segment: Segment): Segment {
  const streetWordIndex = segment.findIndex(isStreetWord);
  // In English the street's name precedes that word.
  if (streetWordIndex > 0) return segment.slice(streetWordIndex + 1);
  const nameIndex = segment.findIndex((word, index) => index > 0 && !isLinkingWord(word));
  return nameIndex === -1 ? [] : segment.slice(nameIndex + 1);
}

/** Returns an address without its street, which is often named after another town, or null. */
export function removeStreet(segments: Segment[]): Segment[] | null {
  if (!segments.flat().some(isStreetWord)) return null;
  return segments
    .flatMap(splitAtNumbers)
    .map((part, index, parts) => {
      if (!part.some(isStreetWord)) return part;
      return index === parts.length - 1 ? removeLeadingStreet(part) : [];
    })
    .filter((part) => part.length > 0);
}
