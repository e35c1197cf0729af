import { getPlace } from '@/db/gazetteer';

import { findMatchedName } from './matchedName';
import { searchPlaces } from './searchPlaces';

function findShownName(text: string, englishName: string, language = 'en') {
  const match = searchPlaces(text).find(({ placeId }) => getPlace(placeId).name.en === englishName);
  return findMatchedName(getPlace(match.placeId), match, language);
}

test('a place that is found by its own name shows no other', () => {
  expect(findShownName('tari', 'Tarifa')).toBeNull();
});

test('a shortened form of its own name is no other name', () => {
  expect(findShownName('puerto santa maria', 'El Puerto de Santa María')).toBeNull();
});

test('an alternate name is shown whole and with its accents', () => {
  expect(findShownName('maho', 'Maó')).toBe('Mahón');
});

test('an Arabic name is shown as it is spelt', () => {
  expect(findShownName('طنجه', 'Tangier')).toBe('طنجة');
});

test('a whole name is preferred to a longer name that ends with it', () => {
  expect(findShownName('قنا', 'Qena')).toBe('قنا');
});

test('a match on a later word shows the whole name', () => {
  expect(findShownName('vedra', "Cala d'Hort")).toBe('Es Vedrà');
});

test('a name without a stored spelling is capitalised', () => {
  expect(findShownName('san fer', 'Carolina')).toBe('San Fernando de la Carolina');
});

test('a translation is shown in another language', () => {
  expect(findShownName('londres', 'London')).toBe('Londres');
});

test('a translation that is the title is not repeated', () => {
  expect(findShownName('londres', 'London', 'es')).toBeNull();
});

test('the English name is shown when the title is a translation', () => {
  expect(findShownName('london', 'London', 'es')).toBe('London');
});
