import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';
import { Formatter } from '@/services/i18n/formatter';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import { computeBearingDeg } from '@/utils/geodesy';

import { buildSunLine } from './sunLine';

const barcelona = findLocation('Barcelona');

function buildLine(eclipseId: string) {
  const summary = getLocationSummary(getEclipse(eclipseId), barcelona);
  return buildSunLine(new Formatter('en', true), summary);
}

it('runs from the pin along the azimuth of the Sun', () => {
  const [longitude, latitude] = buildLine('2028-01-26')!.geometry.coordinates[0].at(-1)!;
  expect(computeBearingDeg(barcelona, { latitude, longitude })).toBeCloseTo(245, 0);
});

it('names the azimuth', () => {
  expect(buildLine('2028-01-26')?.label).toMatch(/^To the Sun, WSW 24[45]\.\d°$/);
});

it('is null where the eclipse is not visible', () => {
  expect(buildLine('2028-07-22')).toBeNull();
});
