// Other ways to type a name. Each function takes and returns text from `normalizeSearchText`.

/** Articles, prepositions and conjunctions of Spanish, Catalan and Galician names. */
const LINKING_WORD_PATTERN = / (?:de|del|dels|da|do|la|las|les|los|el|y|i)(?= )/g;

const EXPANSIONS_BY_ABBREVIATION = new Map([
  ['ft', ['fort']],
  ['mt', ['mount', 'mont']],
  ['pto', ['puerto']],
  ['s', ['san', 'sant', 'sao']],
  ['st', ['saint', 'sant', 'sankt']],
  ['sta', ['santa']],
  ['ste', ['sainte']],
  ['sto', ['santo']],
  ['vva', ['villanueva']],
]);

/** "jerez de la frontera" gives "jerez frontera". The first and the last word always stay. */
export function removeLinkingWords(name: string): string {
  return name.replace(LINKING_WORD_PATTERN, '');
}

/** Bounds the work for a query that consists of abbreviations. */
const MAX_SPELLING_COUNT = 4;

/**
 * Returns `name` and its spellings without abbreviations: "sta cruz" also gives "santa cruz". The
 * last word is never expanded, since it may be the start of a longer one.
 */
export function expandAbbreviations(name: string): string[] {
  const words = name.split(' ');
  let spellings = [words[words.length - 1]];
  for (const word of words.slice(0, -1).reverse()) {
    const endings = spellings;
    spellings = (EXPANSIONS_BY_ABBREVIATION.get(word) ?? [word])
      .flatMap((expansion) => endings.map((ending) => `${expansion} ${ending}`))
      .slice(0, MAX_SPELLING_COUNT);
  }
  return [...new Set([name, ...spellings])];
}
