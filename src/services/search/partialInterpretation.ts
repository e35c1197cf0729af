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
function createAreaFilter(name: Phrase, phrases: Phrase[]): PlaceFilter {
  const filters = phrases
    .filter(
      (phrase) =>
        phrase === name ||
        phrase.start >= name.end ||
        (phrase.start === 0 && phrase.end === name.start),
    )
    .flatMap(({ areaFilter }) => areaFilter ?? []);
  return (id) => filters.every((filter) => filter(id));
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
    const isAllowed = createAreaFilter(phrase, phrases);
    const interpretation = { name: phrase.text, isAllowed, isExactOnly: true, kind };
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
  return candidates.at(0)?.interpretation ?? null;
}
