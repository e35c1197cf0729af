import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import { findMissingDestination } from './missingDestination';

test.each([
  ['Palma', '2027-08-02', 'total'],
  ['Maó', '2027-08-02', 'total'],
  ['Las Palmas', '2027-08-02', 'total'],
  ['Lampedusa', '2027-08-02', 'total'],
  ['Faro', '2027-08-02', 'total'],
  ['Seoul', '2035-09-02', 'total'],
  ['Toulouse', '2028-01-26', 'annular'],
])('%s on %s has no town within 500 km for the %s phase', (text, eclipseId, centralType) => {
  expect(findMissingDestination(getEclipse(eclipseId), findLocation(text))).toEqual({
    centralType,
    radiusKm: 500,
  });
});

test.each([
  ['is good', 'Tarifa', '2027-08-02'],
  ['has a destination', 'Sevilla', '2027-08-02'],
  ['is over 1,000 km from the path', 'London', '2027-08-02'],
  ['is outside the penumbra', 'Madrid', '2027-02-06'],
  ['is under an eclipse that is partial everywhere', 'Chicago', '2029-01-14'],
])('the result is null for a location that %s', (_title, text, eclipseId) => {
  expect(findMissingDestination(getEclipse(eclipseId), findLocation(text))).toBeNull();
});
