import { parseLabel, truncateLabel } from './placeLabel';

describe.each([
  ['a Latin letter', 'a'],
  ['a letter with a combining accent', 'n\u0303'],
  ['an Arabic letter with a vowel mark', 'قُ'],
  ['a Devanagari syllable', 'कि'],
  ['an astral Han character', '𠮷'],
  ['a flag', '🇪🇸'],
  ['a family emoji', '👨‍👩‍👧‍👦'],
])('%s', (_, character) => {
  test('fits 40 times', () => {
    const label = character.repeat(40);
    expect(parseLabel(label)).toEqual({ label, length: 40, error: null });
  });

  test('does not fit 41 times', () => {
    expect(parseLabel(character.repeat(41)).error).toBe('tooLong');
  });

  test('is never split by truncation', () => {
    expect(truncateLabel(character.repeat(41))).toBe(`${character.repeat(39)}…`);
  });
});

test.each(['', '   ', '\n\t', '\u200B\u200D', '\u3164'])(
  'the invisible text %j is empty',
  (text) => {
    expect(parseLabel(text).error).toBe('empty');
  },
);

test('pasted text is trimmed and joined into one line', () => {
  expect(parseLabel('  Playa de\r\n  Bolonia\u0000 ').label).toBe('Playa de Bolonia');
});

test('truncation keeps a label that fits', () => {
  expect(truncateLabel('a'.repeat(40))).toBe('a'.repeat(40));
});
