import { isInCentralPath } from '@/db/gazetteer';

import { findRequestedKind, isGenericWord } from './genericWords';
import type { Interpretation } from './interpretations';
import { findNameMatches, type PlaceFilter } from './nameMatches';
import { findAreaFilter, MAX_QUALIFIER_WORD_COUNT } from './qualifiers';

/** An address ends with its town, so the earlier words of a long query are not examined. */
const MAX_WORD_COUNT = 8;

/** A shorter word among unknown ones matches a village or a country code by chance. */
const MIN_PHRASE_LENGTH = 4;

interface Phrase {
  text: string;
  start: number;
  end: number;
  areaFilter: PlaceFilter | null;
}

function listPhrases(words: string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start++) {
    const maxEnd = Math.min(words.length, start + MAX_QUALIFIER_WORD_COUNT);
    for (let end = start + 1; end <= maxEnd; end++) {
      const phraseWords = words.slice(start, end);
      const text = phraseWords.join(' ');
      if (phraseWords.every(isGenericWord) || text.length < MIN_PHRASE_LENGTH) continue;
      phrases.push({ text, start, end, areaFilter: findAreaFilter(text, 'exact') });
    }
  }
  return phrases;
}

/** The areas that bind `name`: itself, any after it, and one that is all that precedes it. */
function listAreaFilters(name: Phrase, phrases: Phrase[]): PlaceFilter[] {
  return phrases
    .filter(
      (phrase) =>
        phrase === name ||
        phrase.start >= name.end ||
        (phrase.start === 0 && phrase.end === name.start),
    )
    .flatMap(({ areaFilter }) => areaFilter ?? []);
}

/** True if `words` are exactly the name of a place inside a path. */
function isKnownName(words: string[]): boolean {
  const query = { name: words.join(' '), filters: [isInCentralPath], isExactOnly: true };
  return !words.every(isGenericWord) && findNameMatches(query).length > 0;
}

/**
 * For a query with words that name nothing ("Hotel Hurricane Tarifa"), chooses the phrase that is
 * likeliest to be the place. It never drops a known region or country.
 */
export function findPartialInterpretation(allWords: string[]): Interpretation | null {
  const words = allWords.slice(-MAX_WORD_COUNT);
  const phrases = listPhrases(words);
  const kind = words.map(findRequestedKind).find((requestedKind) => requestedKind !== null) ?? null;
  const candidates = phrases.flatMap((phrase) => {
    const filters = listAreaFilters(phrase, phrases);
    const interpretation = { name: phrase.text, filters, isExactOnly: true, kind };
    const placeId = findNameMatches(interpretation).at(0)?.id;
    return placeId === undefined ? [] : { phrase, interpretation, placeId };
  });
  // A town is more specific than the capital of its region, and a longer name than a part of it.
  candidates.sort(
    (first, second) =>
      +isInCentralPath(second.placeId) - +isInCentralPath(first.placeId) ||
      +!second.phrase.areaFilter - +!first.phrase.areaFilter ||
      second.phrase.end - second.phrase.start - (first.phrase.end - first.phrase.start) ||
      first.placeId - second.placeId,
  );
  const best = candidates.at(0);
  if (!best) return null;
  // "Ronda, Cádiz" has the wrong province, and the city of Cádiz is no approximation of Ronda.
  const isWrongArea =
    best.phrase.areaFilter !== null && isKnownName(words.slice(0, best.phrase.start));
  return isWrongArea ? null : best.interpretation;
}
