import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import { computePinSummary } from './pinSummary';

function summarise(eclipseId: string, locationText: string) {
  return computePinSummary(getEclipse(eclipseId), findLocation(locationText));
}

describe('computePinSummary', () => {
  it('points south from Cádiz to the 2027 centre line, which lasts about two minutes longer', () => {
    const { centreLine } = summarise('2027-08-02', 'Cádiz');
    expect(centreLine?.bearingDeg).toBeCloseTo(180, -1);
    expect(centreLine?.gainS).toBeGreaterThan(100);
    expect(centreLine?.gainS).toBeLessThan(130);
  });

  it('finds no distance and no gain on the centre line', () => {
    const { centreLine } = summarise('2027-08-02', '25.80, 32.75');
    expect(centreLine?.distanceKm).toBeLessThan(5);
    expect(centreLine?.gainS).toBeCloseTo(0, 0);
  });

  it('has a duration but no gain for a pin without a central phase', () => {
    const { centreLine } = summarise('2027-08-02', 'Madrid');
    expect(centreLine?.durationS).toBeGreaterThan(280);
    expect(centreLine?.gainS).toBeNull();
  });

  it.each([
    ['a partial eclipse', '2029-01-14', 'Chicago'],
    ['a pin that sees nothing', '2027-08-02', 'Sydney'],
    ['a pin beyond the sunset end', '2028-01-26', 'Cagliari'],
  ])('has no centre line for %s', (_, eclipseId, locationText) => {
    expect(summarise(eclipseId, locationText).centreLine).toBeNull();
  });
});
