import fc from 'fast-check';

import { normalizeSearchText } from './normalizeSearchText';

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));

test.each([
  ['  MÁLAGA ', 'malaga'],
  ['A\u00a0 Coruña', 'a coruna'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Đà Nẵng', 'da nang'],
  ['Gießen', 'giessen'],
  ['İstanbul', 'istanbul'],
  ['Vélez-Málaga', 'velez malaga'],
  ['L’Escala', 'lescala'],
  ['L´Escala', 'lescala'],
  ['Cal·ldetenes', 'calldetenes'],
  ['Cal.ldetenes', 'calldetenes'],
  ['\u200fCádiz\u200e', 'cadiz'],
  ['?!', ''],
])('"%s" becomes "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ['hamza', 'الأقصر', 'الاقصر'],
  ['teh marbuta', 'طنجة', 'طنجه'],
  ['alef maksura', 'مرسى', 'مرسي'],
  ['vowel marks', 'مَكَّة', 'مكة'],
  ['tatweel', 'جـدة', 'جدة'],
])('Arabic spellings that differ in %s are equal', (_, first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test('normalising twice changes nothing', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const normalizedText = normalizeSearchText(text);
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    }),
  );
});

test('composed and decomposed text are equal', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(normalizeSearchText(text.normalize('NFC'))).toBe(
        normalizeSearchText(text.normalize('NFD')),
      );
    }),
  );
});

test('the result has no ASCII capital, ASCII punctuation or stray space', () => {
  fc.assert(
    fc.property(fc.oneof(anyText, fc.string()), (text) => {
      expect(normalizeSearchText(text)).not.toMatch(/[!-/:-`{-~]|^ | $| {2}/);
    }),
  );
});
