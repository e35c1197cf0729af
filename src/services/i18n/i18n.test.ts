import { i18nByLanguage, resolveLanguage } from './i18n';

function parseLocales(languageTags: string[]) {
  return languageTags.map((languageTag) => {
    const [languageCode, regionCode = null] = languageTag.split('-');
    return { languageCode, regionCode };
  });
}

test.each([
  [['es-ES', 'en-GB'], 'es'],
  [['de-DE', 'es-ES'], 'es'],
  [['ca-ES'], 'es'],
  [['en-GB', 'es-ES'], 'en'],
  [['fr-FR', 'es-ES'], 'fr'],
  [['ar-EG', 'fr-FR'], 'fr'],
  [['ar-MA', 'es-ES'], 'es'],
  [['ar-TN', 'en-GB'], 'en'],
  [['ar-MA'], 'fr'],
  [['kab-DZ'], 'fr'],
  [['ar-EG'], 'en'],
  [['ar'], 'en'],
])('system locales %j resolve to %s', (languageTags, expected) => {
  expect(resolveLanguage('system', parseLocales(languageTags))).toBe(expected);
});

test('a chosen language overrides the system', () => {
  expect(resolveLanguage('en', parseLocales(['es-ES']))).toBe('en');
});

test.each([
  [0, '0 lieu'],
  [1, '1 lieu'],
  [2, '2 lieux'],
])('a French count of %i reads "%s"', (count, expected) => {
  expect(i18nByLanguage.fr.t('compare.placeCount', { count })).toBe(expected);
});

test('interpolated text stays text', () => {
  const name = '<b>$t(common.back) {{name}} $&';
  expect(i18nByLanguage.en.t('common.near', { name })).toBe(`Near ${name}`);
});
