import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse, getEclipses } from '@/db/eclipses';
import { findNearestPlace, getPlace } from '@/db/gazetteer';
import { getTownLandmassId } from '@/db/landmasses';
import { getSafeTownRows } from '@/db/safeTowns';


import { findSafeTownDurationS } from './safeTownRule';

const findPlace = (text) => findNearestPlace(findLocation(text), 1).place;

test('Tarifa is safe in 2027, with 279 s', () => {
  expect(findSafeTownDurationS(getEclipse('2027-08-02'), findPlace('Tarifa'))).toBeCloseTo(279, 0);
});

test.each([
  ['has 999 people', { population: 999 }],
  ['is Spanish and has an unknown population', { population: 0 }],
  ['is a city district', { isDistrict: true }],
  ['is in a municipality that is officially partial', { municipalityCode: '41091' }],
  ['is 4 km inside the limit', { latitude: 36.75, longitude: -4.99905, elevationM: 0 }],
])('a place that %s is not safe', (_title, changes) => {
  const place = { ...findPlace('Tarifa'), ...changes };

  expect(findSafeTownDurationS(getEclipse('2027-08-02'), place)).toBeNull();
});

test('a town outside Spain whose population is unknown is safe', () => {
  const place = { ...findPlace('Tangier'), population: 0 };

  expect(findSafeTownDurationS(getEclipse('2027-08-02'), place)).not.toBeNull();
});

test.each([
  ['is behind hills', 'Jaén', '2028-01-26'],
  ['is clipped by sunset', 'Ciutadella', '2028-01-26'],
  ['is under 2° high with an unknown skyline', 'Maó', '2026-08-12'],
])('a town whose central phase %s is not safe', (_title, text, eclipseId) => {
  expect(findSafeTownDurationS(getEclipse(eclipseId), findPlace(text))).toBeNull();
});

test('the generated rows agree with the present gazetteer and rule', () => {
  const staleRows = getEclipses().flatMap((eclipse) =>
    getSafeTownRows(eclipse.id).filter(([placeId, latitude, , durationS, , landmassId]) => {
      const place = getPlace(placeId);
      return (
        place.latitude !== latitude ||
        getTownLandmassId(placeId) !== landmassId ||
        Math.abs(findSafeTownDurationS(eclipse, place) - durationS) > 0.01
      );
    }),
  );

  expect(staleRows).toEqual([]);
});
