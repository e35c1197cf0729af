import { getCountryName } from './countries';

test('a country has a name in each language', () => {
  const names = (['en', 'es', 'fr'] as const).map((language) => getCountryName('MA', language));
  expect(names).toEqual(['Morocco', 'Marruecos', 'Maroc']);
});

test('an unknown code is returned unchanged', () => {
  expect(getCountryName('ZZ', 'en')).toBe('ZZ');
});
