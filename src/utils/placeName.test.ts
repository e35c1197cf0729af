import { getLocalizedName } from './placeName';

test('a name is returned in the requested language', () => {
  expect(getLocalizedName({ en: 'Luxor', es: 'Lúxor', fr: 'Louxor' }, 'fr')).toBe('Louxor');
});

test('a missing French name falls back to the English one', () => {
  expect(getLocalizedName({ en: 'Luxor', es: 'Lúxor' }, 'fr')).toBe('Luxor');
});
