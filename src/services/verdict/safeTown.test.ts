import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse, getEclipses } from '@/db/eclipses';
import { findNearestPlace, getPlace } from '@/db/gazetteer';
import { getSafeTownRows } from '@/db/safeTowns';

import { findNearestSafeTown, isSafeTown } from './safeTown';

const findTown = (text, eclipseId = '2027-08-02') =>
  findNearestSafeTown(getEclipse(eclipseId), findLocation(text));

test.each([
  ['on the limit', '36.77703, -4.99905', '2027-08-02'],
  ['officially total but outside the path', '36.83, -4.42', '2027-08-02'],
  ['officially partial but inside the path', '36.783, -2.243', '2027-08-02'],
  ['partial', 'Madrid', '2027-08-02'],
  ['past the sunset end', 'Maó', '2028-01-26'],
])(
  'for a location that is %s, the result equals a search of the whole gazetteer',
  (_title, text, eclipseId) => {
    const expected = findNearestPlace(findLocation(text), 500, ({ id }) =>
      isSafeTown(getEclipse(eclipseId), getPlace(id)),
    );
    expect(findTown(text, eclipseId).location.place.name).toEqual(expected.place.name);
  },
);

test('a town outside Spain whose population is unknown can be the nearest', () => {
  expect(findTown('34.4, -4.4').location.place.name.en).toBe('Ajdir');
});

test('a Spanish municipality whose population is unknown is not safe', () => {
  const { place } = findNearestPlace(findLocation('Benadalid'), 1);
  expect(isSafeTown(getEclipse('2027-08-02'), place)).toBe(false);
});

test('a total location gets no safe town', () => {
  expect(findTown('Tarifa')).toBeNull();
});

test('a partial location more than 500 km from the path gets no safe town', () => {
  expect(findTown('Bilbao')).toBeNull();
});

test('a town whose annularity is clipped by sunset is not safe', () => {
  const { place } = findNearestPlace(findLocation('Barcelona'), 1);
  expect(isSafeTown(getEclipse('2028-01-26'), place)).toBe(false);
});

test('the generated list agrees with the present gazetteer and solver', () => {
  const staleRows = getEclipses().flatMap((eclipse) =>
    getSafeTownRows(eclipse.id).filter(([placeId, latitude]) => {
      const place = getPlace(placeId);
      return place.latitude !== latitude || !isSafeTown(eclipse, place);
    }),
  );
  expect(staleRows).toEqual([]);
});
