import memoize from 'memoize';

import { loadSearchIndex } from '@/db/searchIndex';
import { isWithinEditDistance } from '@/utils/editDistance';

import { isGenericWord } from './genericWords';
import { findAreaFilter } from './qualifiers';

export const MIN_CORRECTED_WORD_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

/** These bound the work for one keystroke. */
const MAX_MISSPELT_WORD_COUNT = 3;
const MAX_CORRECTION_COUNT = 3;

interface RankedTerm {
  term: string;
  /** The position among the terms of the same initial, from 0 for the likeliest to 1. */
  rank: number;
}

function compareRanks(first: RankedTerm, second: RankedTerm): number {
  return first.rank - second.rank;
}

/** One bit for each distinct letter of `word`. Letters of different scripts share bits. */
function computeLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}

function hasAtMostBits(mask: number, bitCount: number): boolean {
  return mask === 0 || (bitCount > 0 && hasAtMostBits(mask & (mask - 1), bitCount - 1));
}

const getTermsByInitial = memoize((initial: string) => {
  const terms = (loadSearchIndex().vocabulary[initial] ?? '').split('\n').filter(Boolean);
  return { terms, letterMasks: terms.map(computeLetterMask) };
});

function findTerm(term: string): RankedTerm | null {
  const terms = loadSearchIndex().vocabulary[term[0]] ?? '';
  const offset = terms.indexOf(`\n${term}\n`);
  return offset === -1 ? null : { term, rank: offset / terms.length };
}

function findTermsWithSameInitial(word: string, editCount: number): RankedTerm[] {
  const { terms, letterMasks } = getTermsByInitial(word[0]);
  const wordMask = computeLetterMask(word);
  const rankedTerms: RankedTerm[] = [];
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index];
    // An edit changes the length by at most 1, and removes at most one letter from the mask.
    if (term.length > word.length + editCount || term.length < word.length - editCount) continue;
    if (!hasAtMostBits(wordMask & ~letterMasks[index], editCount)) continue;
    if (isWithinEditDistance(word, term, editCount)) {
      rankedTerms.push({ term, rank: index / terms.length });
    }
  }
  return rankedTerms;
}

function findTermsEndingWith(terms: string, ending: string): RankedTerm[] {
  const rankedTerms: RankedTerm[] = [];
  const pattern = `${ending}\n`;
  for (
    let offset = terms.indexOf(pattern);
    offset !== -1;
    offset = terms.indexOf(pattern, offset + 1)
  ) {
    const term = terms.slice(terms.lastIndexOf('\n', offset) + 1, offset + ending.length);
    rankedTerms.push({ term, rank: offset / terms.length });
  }
  return rankedTerms;
}

/** The first letter is wrong, missing, superfluous or swapped with the second. */
function findTermsWithOtherInitial(word: string): RankedTerm[] {
  return [
    ...Object.values(loadSearchIndex().vocabulary).flatMap((terms) =>
      findTermsEndingWith(terms, word.slice(1)),
    ),
    findTerm(word[1] + word[0] + word.slice(2)) ?? [],
  ]
    .flat()
    .filter(({ term }) => term[0] !== word[0] && isWithinEditDistance(word, term, 1));
}

/** Returns the terms one edit from `word`, else those two edits from it, likeliest first. */
function findSimilarTerms(word: string): RankedTerm[] {
  const terms = [...findTermsWithSameInitial(word, 1), ...findTermsWithOtherInitial(word)];
  if (terms.length === 0 && word.length >= MIN_LENGTH_FOR_TWO_EDITS) {
    terms.push(...findTermsWithSameInitial(word, 2));
  }
  return terms.sort(compareRanks);
}

/** The name of a region or country is never corrected, even if the vocabulary lacks it. */
function isMisspelt(word: string): boolean {
  return (
    word.length >= MIN_CORRECTED_WORD_LENGTH &&
    !isGenericWord(word) &&
    !findTerm(word) &&
    !findAreaFilter(word, 'exact')
  );
}

function listWordCorrections(words: string[]): string[] {
  const misspeltWords = [...new Set(words)].filter(isMisspelt);
  if (misspeltWords.length > MAX_MISSPELT_WORD_COUNT) return [];
  const replacementsByWord = misspeltWords
    .map((word) => findSimilarTerms(word).map((rankedTerm) => ({ word, ...rankedTerm })))
    .filter((replacements) => replacements.length > 0);
  const replacementSets = replacementsByWord
    .flat()
    .sort(compareRanks)
    .map((replacement) => [replacement]);
  if (replacementsByWord.length > 1)
    replacementSets.unshift(replacementsByWord.map(([best]) => best));

  return replacementSets.map((replacements) =>
    words
      .map((word) => replacements.find((replacement) => replacement.word === word)?.term ?? word)
      .join(' '),
  );
}

/**
 * Returns respellings of `words`, likeliest first. Comparing the whole text as well corrects a
 * short word ("torre del amr") and a word that is valid in other names ("sahara de los atunes").
 */
export function listCorrections(words: string[]): string[][] {
  const text = words.join(' ');
  const isComparable = words.length > 1 && text.length >= MIN_CORRECTED_WORD_LENGTH;
  const wholeNames = isComparable ? findSimilarTerms(text).map(({ term }) => term) : [];
  const corrections = wholeNames.length > 0 ? wholeNames : listWordCorrections(words);
  return corrections.slice(0, MAX_CORRECTION_COUNT).map((correction) => correction.split(' '));
}
