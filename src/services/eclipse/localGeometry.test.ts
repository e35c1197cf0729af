import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { anywhereArbitrary, createNearLimitArbitrary } from '../../../test/eclipseArbitraries';
import { LUXOR_CENTRE_LINE } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { RADIANS_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';
import { isWithinInterval, type TimeInterval } from '@/utils/time';

import { computeLocalGeometry, type LocalGeometry } from './localGeometry';
import { computeSkyState } from './skyState';
import { CONTACT_NAMES } from './types';

/** Below this magnitude a small error in the shadow's position moves a contact by much more. */
const GRAZING_MAGNITUDE = 0.05;

function solveGeometry(
  eclipseId: string,
  latitude: number,
  longitude: number,
  elevationM = 0,
): LocalGeometry {
  const geometry = computeLocalGeometry(getEclipse(eclipseId), { latitude, longitude, elevationM });
  if (!geometry) throw new Error(`No eclipse ${eclipseId} at ${latitude}, ${longitude}`);
  return geometry;
}

function getDurationS(interval: TimeInterval | null): number {
  return interval ? (interval.endMs - interval.startMs) / 1000 : 0;
}

describe('against JPL DE421, solved without Besselian elements', () => {
  const fixturePath = path.join(__dirname, '../../../data/de421_contact_times.csv');
  const rows: Record<string, string>[] = parse(readFileSync(fixturePath), { columns: true });
  const cases = rows.map((row) => ({
    row,
    geometry: solveGeometry(row.eclipse_id, +row.latitude, +row.longitude, +row.elevation_m),
  }));

  test('the type agrees at every location', () => {
    expect(cases.map(({ geometry }) => geometry.geometricType)).toEqual(
      rows.map((row) => row.geometric_type),
    );
  });

  test.each(CONTACT_NAMES)('%s agrees within 0.5 s unless the eclipse is grazing', (name) => {
    const errorsS = cases
      .filter(({ row, geometry }) => row[`${name}_utc`] && geometry.magnitude > GRAZING_MAGNITUDE)
      .map(({ row, geometry }) => {
        const actualMs = geometry.contacts[name]?.timeMs ?? NaN;
        return Math.abs(actualMs - Date.parse(row[`${name}_utc`])) / 1000;
      });

    expect(Math.max(...errorsS)).toBeLessThanOrEqual(0.5);
  });

  test('the direction of the Sun at the maximum agrees within 0.01°', () => {
    const errorsDeg = cases.map(({ row, geometry }) => {
      const { altitudeDeg, azimuthDeg } = geometry.contacts.max;
      return Math.hypot(
        altitudeDeg - +row.max_altitude_deg,
        wrapDegrees(azimuthDeg - +row.max_azimuth_deg) * Math.cos(altitudeDeg * RADIANS_PER_DEGREE),
      );
    });

    expect(Math.max(...errorsDeg)).toBeLessThanOrEqual(0.01);
  });
});

test('a location that the penumbra misses has no geometry', () => {
  const capeTown = { latitude: -33.92, longitude: 18.42, elevationM: 0 };

  expect(computeLocalGeometry(getEclipse('2027-08-02'), capeTown)).toBeNull();
});

test('totality lasts 382.65 s on the centre line near Luxor in 2027', () => {
  const { visibleCentralInterval } = solveGeometry(
    '2027-08-02',
    LUXOR_CENTRE_LINE.latitude,
    LUXOR_CENTRE_LINE.longitude,
  );

  expect(getDurationS(visibleCentralInterval)).toBeCloseTo(382.65, 1);
});

test('the 2031 hybrid is total in the middle of its path', () => {
  expect(solveGeometry('2031-11-14', -0.6322, -137.6622).visibleType).toBe('total');
});

test('the 2031 hybrid is annular in Panama', () => {
  expect(solveGeometry('2031-11-14', 7.75, -80.5).visibleType).toBe('annular');
});

describe('the horizon', () => {
  test('sunset clips annularity in Barcelona in 2028 to 5 min 44 s', () => {
    const { visibleCentralInterval, sunset } = solveGeometry('2028-01-26', 41.3874, 2.1686);

    expect(visibleCentralInterval?.endMs).toBe(sunset?.timeMs);
    expect(Math.abs(getDurationS(visibleCentralInterval) - 344)).toBeLessThan(1);
  });

  test('annularity that begins after sunset is seen as a partial eclipse', () => {
    expect(solveGeometry('2028-01-26', 39.8885, 4.2658)).toMatchObject({
      geometricType: 'annular',
      visibleType: 'partial',
      visibleCentralInterval: null,
    });
  });

  test('an eclipse that begins after sunset is not visible', () => {
    expect(solveGeometry('2027-02-06', 25.7, 32.64)).toMatchObject({
      visibleType: 'none',
      visibleIntervals: [],
    });
  });

  test('an eclipse is visible when the Sun rises and sets between two contacts', () => {
    const { contacts, sunrise, sunset, visibleIntervals } = solveGeometry(
      '2029-01-14',
      69.554,
      -89.521,
    );

    for (const contact of [contacts.c1, contacts.max, contacts.c4]) {
      expect(contact.altitudeDeg).toBeLessThan(-0.83);
    }
    expect(visibleIntervals).toEqual([{ startMs: sunrise?.timeMs, endMs: sunset?.timeMs }]);
  });

  test('there are two visible intervals when the Sun sets and rises again', () => {
    const { contacts, sunrise, sunset, visibleIntervals } = solveGeometry(
      '2026-02-17',
      -77.1,
      -167,
    );

    expect(visibleIntervals).toEqual([
      { startMs: contacts.c1.timeMs, endMs: sunset?.timeMs },
      { startMs: sunrise?.timeMs, endMs: contacts.c4.timeMs },
    ]);
  });

  test('the visible intervals contain exactly the times with the Sun up', () => {
    const property = fc.property(anywhereArbitrary, fc.nat(99), ({ eclipse, observer }, step) => {
      const geometry = computeLocalGeometry(eclipse, observer);
      fc.pre(geometry !== null);
      const { c1, c4 } = geometry.contacts;
      const timeMs = c1.timeMs + ((c4.timeMs - c1.timeMs) * step) / 100;

      expect(geometry.visibleIntervals.some((interval) => isWithinInterval(timeMs, interval))).toBe(
        computeSkyState(eclipse, observer, timeMs).altitudeDeg > -0.83,
      );
    });
    fc.assert(property, { numRuns: 1000 });
  });
});

describe('robustness', () => {
  const observerArbitrary = fc.oneof(anywhereArbitrary, createNearLimitArbitrary(0.05));

  test('contacts are finite and in order, also on a limit, a pole or the antimeridian', () => {
    const property = fc.property(observerArbitrary, ({ eclipse, observer }) => {
      const geometry = computeLocalGeometry(eclipse, observer);
      fc.pre(geometry !== null);
      const contacts = CONTACT_NAMES.flatMap((name) => geometry.contacts[name] ?? []);
      const timesMs = contacts.map(({ timeMs }) => timeMs);

      expect(contacts.flatMap(Object.values).every(Number.isFinite)).toBe(true);
      expect(timesMs).toEqual([...timesMs].sort((first, second) => first - second));
    });
    fc.assert(property, { numRuns: 2000 });
  });

  test('a location without geometry is never inside the penumbra', () => {
    const property = fc.property(anywhereArbitrary, ({ eclipse, observer }) => {
      fc.pre(computeLocalGeometry(eclipse, observer) === null);
      const magnitudes = Array.from({ length: 73 }, (_, step) => {
        const timeMs = eclipse.greatest.timeMs + (step - 36) * 300_000;
        return computeSkyState(eclipse, observer, timeMs).magnitude;
      });

      expect(Math.max(...magnitudes)).toBeLessThan(1e-5);
    });
    fc.assert(property, { numRuns: 500 });
  });

  test('the eclipse shrinks to an instant at the edge of the penumbra', () => {
    const eclipse = getEclipse('2027-08-02');
    let [insideLatitude, outsideLatitude] = [36, 89];
    for (let iteration = 0; iteration < 50; iteration++) {
      const latitude = (insideLatitude + outsideLatitude) / 2;
      if (computeLocalGeometry(eclipse, { latitude, longitude: 10, elevationM: 0 })) {
        insideLatitude = latitude;
      } else {
        outsideLatitude = latitude;
      }
    }
    const { c1, c4 } = solveGeometry(eclipse.id, insideLatitude, 10).contacts;

    expect(c4.timeMs - c1.timeMs).toBeGreaterThanOrEqual(0);
    expect(c4.timeMs - c1.timeMs).toBeLessThan(30_000);
  });

  test('longitudes 180 and -180 give the same times', () => {
    expect(solveGeometry('2031-11-14', 10, 180).contacts.c1.timeMs).toBeCloseTo(
      solveGeometry('2031-11-14', 10, -180).contacts.c1.timeMs,
      0,
    );
  });
});
