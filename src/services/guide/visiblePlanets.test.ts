import { Body, Equator, Horizon, Observer } from 'astronomy-engine';

import { CADIZ } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';

import { findVisiblePlanets } from './visiblePlanets';

const ECLIPSE = getEclipse('2027-08-02');
const TOTALITY_DATE = new Date('2027-08-02T08:47:00Z');

test('the two brightest planets over Cádiz are Venus and Jupiter', () => {
  const planets = findVisiblePlanets(ECLIPSE, CADIZ, TOTALITY_DATE.getTime());
  expect(planets.map(({ name }) => name)).toEqual(['venus', 'jupiter']);
});

test("Jupiter's direction is within 0.5° of Astronomy Engine's topocentric one", () => {
  const observer = new Observer(CADIZ.latitude, CADIZ.longitude, 0);
  const { ra, dec } = Equator(Body.Jupiter, TOTALITY_DATE, observer, true, true);
  const { altitude, azimuth } = Horizon(TOTALITY_DATE, observer, ra, dec);
  expect(findVisiblePlanets(ECLIPSE, CADIZ, TOTALITY_DATE.getTime())[1]).toMatchObject({
    altitudeDeg: expect.closeTo(altitude, 0),
    azimuthDeg: expect.closeTo(azimuth, 0),
  });
});

test('a planet below the horizon is omitted', () => {
  const planets = findVisiblePlanets(ECLIPSE, CADIZ, Date.parse('2027-08-02T07:00:00Z'));
  expect(planets.map(({ name }) => name)).toEqual(['venus', 'mercury']);
});
