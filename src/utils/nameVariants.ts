// Other ways to type a name. Each function takes and returns text from `normalizeSearchText`.

/** Articles, prepositions and conjunctions of Iberian, French, English and Arabic names. */
const LINKING_WORDS = new Set(
  'al d da de del dels des do du el es i l la las le les los of the y'.split(' '),
);

/** The Arabic article has two common romanisations, which count as forms of each other. */
const EXPANSIONS_BY_ABBREVIATION = new Map([
  ['al', ['el']],
  ['el', ['al']],
  ['ft', ['fort']],
  ['mt', ['mount', 'mont']],
  ['pta', ['punta']],
  ['pto', ['puerto']],
  ['s', ['san', 'sant', 'sao']],
  ['st', ['saint', 'sant', 'sankt']],
  ['sta', ['santa']],
  ['ste', ['sainte']],
  ['sto', ['santo']],
  ['vva', ['villanueva']],
]);

export function isLinkingWord(word: string): boolean {
  return LINKING_WORDS.has(word);
}

/** "jerez de la frontera" gives "jerez frontera". The first and the last word always stay. */
export function removeLinkingWords(name: string): string {
  return name
    .split(' ')
    .filter(
      (word, index, words) => index === 0 || index === words.length - 1 || !isLinkingWord(word),
    )
    .join(' ');
}

/** "san fernando de la carolina" gives "San Fernando de la Carolina". */
export function capitalizeKey(name: string): string {
  return name
    .split(' ')
    .map((word, index) =>
      index > 0 && isLinkingWord(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
    )
    .join(' ');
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
