import { findLocation } from '../../../dev/sampleLocations';
import { createSavedPlace, ENGLISH, SPANISH } from '../../../test/alertFixtures';

import { formatSavedPlaceTitle } from './placeTitle';

const savedPlace = createSavedPlace(findLocation('36.03, -5.61'));

function listTitles(customLabel: string | null) {
  return [ENGLISH, SPANISH].map((format) =>
    formatSavedPlaceTitle(format, { ...savedPlace, customLabel }),
  );
}

test('an unedited title follows the language', () => {
  expect(listTitles(null)).toEqual(['Near Tarifa', 'Cerca de Tarifa']);
});

test('a typed title is the same in every language', () => {
  expect(listTitles('Our beach')).toEqual(['Our beach', 'Our beach']);
});
