import { getCountryName } from './countries';

test('a country has a name in each language', () => {
  expect([getCountryName('MA', 'en'), getCountryName('MA', 'es')]).toEqual([
    'Morocco',
    'Marruecos',
  ]);
});

test('an unknown code is returned unchanged', () => {
  expect(getCountryName('ZZ', 'en')).toBe('ZZ');
});
