import { i18nByLanguage, resolveLanguage } from './i18n';

test.each([
  [['es', 'en'], 'es'],
  [['fr', 'es'], 'es'],
  [['ca'], 'es'],
  [['en', 'es'], 'en'],
  [['ar', null], 'en'],
])('system languages %j resolve to %s', (codes, expected) => {
  expect(resolveLanguage('system', codes)).toBe(expected);
});

test('a chosen language overrides the system', () => {
  expect(resolveLanguage('en', ['es'])).toBe('en');
});

test('interpolated text stays text', () => {
  const name = '<b>$t(common.back) {{name}} $&';
  expect(i18nByLanguage.en.t('common.near', { name })).toBe(`Near ${name}`);
});
