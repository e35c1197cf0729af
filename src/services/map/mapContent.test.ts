import { findLocation } from '../../../dev/sampleLocations';
import { getEclipse } from '@/db/eclipses';

import { buildMarkers, resolveTap, selectUtcOffsetMinutes } from './mapContent';

const eclipse = getEclipse('2027-08-02');
const cadiz = findLocation('Cádiz');
const luxor = findLocation('Luxor');
const savedPlace = {
  id: 'a',
  customLabel: 'Roof',
  location: cadiz,
  alertsEnabled: false,
  createdAtMs: 0,
};

describe('buildMarkers', () => {
  it('replaces the marker of a pinned saved place with a labelled pin', () => {
    expect(buildMarkers(eclipse, { savedPlaces: [savedPlace], pin: cadiz, fix: null })).toEqual([
      { id: 'pin', kind: 'pin', point: cadiz, label: 'Roof', verdict: 'total' },
    ]);
  });

  it('does not colour a location outside the path as total', () => {
    const pin = findLocation('36.83, -4.42');
    expect(buildMarkers(eclipse, { savedPlaces: [], pin, fix: null })[0].verdict).toBe('limit');
  });
});

describe('resolveTap', () => {
  it('keeps the elevation and the accuracy of a tapped position fix', () => {
    const fix = { latitude: 36.5, longitude: -5, elevationM: 321, accuracyM: 9, timeMs: 0 };
    const tapPoint = { latitude: 36.51, longitude: -5 };
    expect(resolveTap(tapPoint, 6, { savedPlaces: [], pin: null, fix })).toMatchObject({
      latitude: 36.5,
      elevationM: 321,
      accuracyM: 9,
    });
  });
});

describe('selectUtcOffsetMinutes', () => {
  const tunisia = { latitude: 34.7, longitude: 10, zoom: 6 };

  it('prefers the pin', () => {
    expect(selectUtcOffsetMinutes(eclipse, luxor, cadiz, tunisia)).toBe(180);
  });

  it('uses the primary place without a pin', () => {
    expect(selectUtcOffsetMinutes(eclipse, null, cadiz, tunisia)).toBe(120);
  });

  it('uses the centre of the view if the primary place misses the eclipse', () => {
    expect(selectUtcOffsetMinutes(eclipse, null, findLocation('Sydney'), tunisia)).toBe(60);
  });

  it('uses UTC for a view of many time zones', () => {
    expect(selectUtcOffsetMinutes(eclipse, null, null, { ...tunisia, zoom: 1 })).toBe(0);
  });
});
