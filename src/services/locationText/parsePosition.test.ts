import fc from 'fast-check';
import { encode } from 'pluscodes';
import { fromLatLon } from 'utm';

import { TARIFA_POINT } from '../../../test/locations';
import { computeDistanceKm, type GeoPoint } from '@/utils/geodesy';

import { parsePosition } from './parsePosition';

const SYDNEY = { latitude: -33.8688, longitude: 151.2093 };

/** South of 36° N, so it lies in another one-degree cell than `TARIFA_POINT`. */
const TANGIER = { latitude: 35.7673, longitude: -5.7998 };

function findLocality(name: string) {
  if (name.includes('Tarifa')) return TARIFA_POINT;
  return name === 'Tangier' ? TANGIER : null;
}

function computeErrorM(text: string, expectedPoint: GeoPoint, find = findLocality) {
  return computeDistanceKm(parsePosition(text, find).point, expectedPoint) * 1000;
}

const landPoint = fc.record({
  latitude: fc.integer({ min: -790_000, max: 830_000 }).map((units) => units / 10_000),
  longitude: fc.integer({ min: -1_799_000, max: 1_799_000 }).map((units) => units / 10_000),
});

describe('plus codes', () => {
  test.each([
    '8C8P297W+P6',
    '8c8p297w+p6',
    '8C8P297W+P6G',
    'Plus code: 8C8P297W+P6.',
    '297W+P6 Tarifa',
    '297W+P6G Tarifa',
    '297W+P6, 11380 Tarifa, Cádiz',
    'Tarifa, 297W+P6',
    '8P297W+P6 Tarifa',
    '297W+P6 Tangier',
  ])('%s is within 15 m of Tarifa', (text) => {
    expect(computeErrorM(text, TARIFA_POINT)).toBeLessThan(15);
  });

  test.each([
    ['297W+P6', 'plusCodeWithoutLocality', '297W+P6'],
    ['297W+P6 Atlantis', 'unknownLocality', 'Atlantis'],
    ['XX8P297W+P6', 'invalidPlusCode', 'XX8P297W+P6'],
  ])('%s is rejected as %s', (text, reason, value) => {
    expect(parsePosition(text, findLocality)).toEqual({ kind: 'invalid', reason, value });
  });

  test('a code of eight digits is the centre of its 275 m cell', () => {
    expect(computeErrorM('8C8P297W+', { latitude: 36.01375, longitude: -5.60375 })).toBeLessThan(1);
  });

  test('a short code round-trips from a locality up to 0.4° away', () => {
    const offsetDeg = fc.integer({ min: -40, max: 40 }).map((units) => units / 100);
    fc.assert(
      fc.property(landPoint, offsetDeg, offsetDeg, (point, northDeg, eastDeg) => {
        fc.pre(Math.abs(point.longitude) < 179);
        const town = { latitude: point.latitude + northDeg, longitude: point.longitude + eastDeg };
        expect(computeErrorM(`${encode(point).slice(4)} Town`, point, () => town)).toBeLessThan(15);
      }),
    );
  });
});

describe('UTM', () => {
  test.each([
    '30S 265289 3988672',
    '30s 265289, 3988672',
    '30N 265289 3988672',
    '30 S 0265289E 3988672N',
    '30 S 265289.12 m E 3988672.50 m N',
    '30S 265289mE 3988672mN',
    'UTM ETRS89 huso 30N X: 265.289 Y: 3.988.672',
    'Zone 30 North E 265289 N 3988672',
    '265289 3988672 30S',
    'Tarifa 30S 265289 3988672',
  ])('%s is within 2 m of Tarifa', (text) => {
    expect(computeErrorM(text, TARIFA_POINT)).toBeLessThan(2);
  });

  test.each(['56H 334369 6250948', '56S 334369 6250948'])('%s is within 2 m of Sydney', (text) => {
    expect(computeErrorM(text, SYDNEY)).toBeLessThan(2);
  });

  test.each([
    ['265289 3988672', 'utmWithoutZone'],
    ['Huso 30 X: 265289 Y: 3988672', 'utmWithoutZone'],
    ['ED50 30S 265289 3988672', 'unsupportedFormat'],
    ['61S 265289 3988672', 'invalidUtm'],
    ['30U 265289 3988672', 'invalidUtm'],
    ['30S 065289 3988672', 'invalidUtm'],
  ])('%s is rejected as %s', (text, reason) => {
    expect(parsePosition(text, findLocality)).toMatchObject({ reason });
  });

  test('a position round-trips in every zone and band', () => {
    fc.assert(
      fc.property(landPoint, (point) => {
        const { zoneNum, zoneLetter, easting, northing } = fromLatLon(
          point.latitude,
          point.longitude,
        );
        const northingText = northing.toFixed(0).padStart(7, '0');
        const text = `${zoneNum}${zoneLetter} ${easting.toFixed(0)} ${northingText}`;
        expect(computeErrorM(text, point)).toBeLessThan(10);
      }),
    );
  });
});

test.each(['11380', 'CP 11380', '2000', '1000-001', 'SW1A 1AA'])('%s is a postcode', (text) => {
  expect(parsePosition(text, findLocality)).toMatchObject({ reason: 'postcode' });
});

test.each(['30STE6528988672', '///filled.count.soap'])('%s is an unsupported format', (text) => {
  expect(parsePosition(text, findLocality)).toMatchObject({ reason: 'unsupportedFormat' });
});
