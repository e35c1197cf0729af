/** Letters that Unicode does not decompose, and the spelling that a keyboard without them uses. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ǝ: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  ٱ: 'ا', // Alef wasla to alef.
  ة: 'ه', // Teh marbuta to heh.
  ى: 'ي', // Alef maksura to yeh.
  ی: 'ي', // Farsi yeh to yeh.
  ک: 'ك', // Keheh to kaf.
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Apostrophes, and the signs that stand for ayn and hamza in romanised names. */
export const APOSTROPHES = /['`´‘’ʹʻʼʽʾʿ′]/g;

/** Combining marks, invisible formatting characters and the Arabic tatweel. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640]/gu;

/** The Catalan l·l, also as it is typed with a full stop or a bullet. */
const GEMINATE_L_DOT = /l[·.•‧](?=l)/g;

const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/**
 * Reduces a name or a query to lowercase words without diacritics, joined by single spaces.
 * Apostrophes join ("Xi'an" gives "xian"); all other punctuation separates.
 */
export function normalizeSearchText(text: string): string {
  return (
    text
      // Before decomposition, which turns the acute accent into a space and a combining mark.
      .replace(APOSTROPHES, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(APOSTROPHES, '')
      .replace(IGNORED_CHARACTERS, '')
      .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
      .replace(GEMINATE_L_DOT, 'l')
      .replace(SEPARATORS, ' ')
      .trim()
  );
}
