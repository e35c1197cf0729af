import type { PlaceKind } from '@/db/gazetteerFormat';
import { isLinkingWord } from '@/utils/nameVariants';

import { findRequestedKind, isGenericWord, isOptionalWord } from './genericWords';
import type { NameQuery, PlaceFilter } from './nameMatches';
import { findAreaFilter, findQualifierFilter, MAX_QUALIFIER_WORD_COUNT } from './qualifiers';

/** One way to divide a query into a name and the words around it. */
export interface Interpretation extends NameQuery {
  /** The kind that a word outside the name asks for: "playa", "airport". */
  kind: PlaceKind | null;
}

/** What the words on one side of the name mean. */
interface Context {
  filters: PlaceFilter[];
  /** For an optional word that is also an area: Faro, Medina, Centro. */
  optionalFilters: PlaceFilter[];
  kind: PlaceKind | null;
}

const EMPTY_CONTEXT: Context = { filters: [], optionalFilters: [], kind: null };

/** A shorter optional word that names an area is a country code by chance: "de", "in", "la". */
const MIN_OPTIONAL_AREA_LENGTH = 3;

const MIN_LATER_PREFIX_LENGTH = 4;

function addOptionalWord(context: Context, word: string, isLastWord: boolean): Context {
  const canBeArea = isLastWord || word.length >= MIN_OPTIONAL_AREA_LENGTH;
  const filter = canBeArea ? findAreaFilter(word, 'exact') : null;
  return {
    filters: context.filters,
    optionalFilters: filter ? [...context.optionalFilters, filter] : context.optionalFilters,
    kind: findRequestedKind(word) ?? context.kind,
  };
}

/**
 * Reads `words` from one end as qualifiers and optional words. Element `count` of the result is the
 * meaning of the `count` words at that end, or null if any of them has none.
 */
function parseContexts(words: string[], side: 'start' | 'end'): (Context | null)[] {
  const contexts: (Context | null)[] = [EMPTY_CONTEXT];

  function extendContext(parsedCount: number, count: number): Context | null {
    const context = contexts[parsedCount];
    if (!context) return null;
    const phrase =
      side === 'start'
        ? words.slice(parsedCount, count)
        : words.slice(words.length - count, words.length - parsedCount);
    const isAtQueryEnd = side === 'end' && parsedCount === 0;
    if (phrase.length === 1 && isOptionalWord(phrase[0])) {
      return addOptionalWord(context, phrase[0], isAtQueryEnd);
    }
    const filter = findQualifierFilter(phrase.join(' '), isAtQueryEnd ? 'prefix' : 'exact');
    return filter && { ...context, filters: [...context.filters, filter] };
  }

  for (let count = 1; count < words.length; count++) {
    let context: Context | null = null;
    // The longest phrase is tried first: "costa del sol" is one qualifier.
    for (let length = Math.min(count, MAX_QUALIFIER_WORD_COUNT); length > 0 && !context; length--) {
      context = extendContext(count - length, count);
    }
    contexts.push(context);
  }
  return contexts;
}

/** True if the words from `start` to `end` are too unspecific to be matched as a prefix. */
function requiresExactMatch(words: string[], start: number, end: number): boolean {
  return (
    // "playa" in "playa Tarifa" does not stand for every beach near Tarifa.
    words.slice(start, end).every(isGenericWord) ||
    // "de malaga" in "centro de Málaga" is not the end of another name.
    (start > 0 && isLinkingWord(words[start])) ||
    // "med" in "Tanger Med" begins a name near Tangier only by chance.
    (start > 0 && words.slice(start, end).join(' ').length < MIN_LATER_PREFIX_LENGTH) ||
    // "el eido" is a misspelling of El Ejido rather than the start of "Eidos".
    (start === 1 && isLinkingWord(words[0]))
  );
}

function* combineContexts(
  words: string[],
  [start, end]: [number, number],
  head: Context,
  tail: Context,
): Generator<Interpretation> {
  const filters = [...head.filters, ...tail.filters];
  const optionalFilters = [...head.optionalFilters, ...tail.optionalFilters];
  const name = words.slice(start, end).join(' ');
  const isExactOnly = requiresExactMatch(words, start, end);
  if (optionalFilters.length > 0) {
    yield { name, filters: [...filters, ...optionalFilters], isExactOnly: true, kind: null };
  }
  yield { name, filters, isExactOnly, kind: head.kind ?? tail.kind };
}

/**
 * Yields the interpretations in which every word has a meaning, likeliest first. The first
 * `leadingWordCount` words, which precede a comma, are the likeliest name.
 */
export function* iterateInterpretations(
  words: string[],
  leadingWordCount = words.length,
): Generator<Interpretation> {
  const wholeName = {
    name: words.join(' '),
    filters: [],
    isExactOnly: false,
    kind: null,
  };
  const hasComma = leadingWordCount < words.length;
  if (!hasComma) yield wholeName;

  const tails = parseContexts(words, 'end');
  const tailAfterComma = hasComma ? tails[words.length - leadingWordCount] : null;
  if (tailAfterComma)
    yield* combineContexts(words, [0, leadingWordCount], EMPTY_CONTEXT, tailAfterComma);
  // The comma may be part of the name: "Saus, Camallera i Llampaies".
  if (hasComma) yield wholeName;

  const heads = parseContexts(words, 'start');
  for (const [start, head] of heads.entries()) {
    for (let end = words.length; head && end > start; end--) {
      const tail = tails[words.length - end];
      const isYielded = start === 0 && (end === words.length || end === leadingWordCount);
      const hasName = !words.slice(start, end).every(isLinkingWord);
      if (tail && !isYielded && hasName) yield* combineContexts(words, [start, end], head, tail);
    }
  }
}
