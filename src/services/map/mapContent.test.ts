import { findLocation } from '../../../dev/sampleLocations';
import { createSavedPlace } from '../../../test/alertFixtures';
import { NORTH_MALAGA } from '../../../test/locations';
import { getEclipse } from '@/db/eclipses';
import { findDestinations } from '@/services/destinations/findDestinations';
import { Formatter } from '@/services/i18n/formatter';
import { resolveCoordinates } from '@/services/location/resolveLocation';

import {
  buildMarkers,
  buildPositionMarker,
  resolveTap,
  selectUtcOffsetMinutes,
} from './mapContent';

const format = new Formatter('en', true);
const eclipse = getEclipse('2027-08-02');
const cadiz = findLocation('Cádiz');
const destinations = findDestinations(eclipse, cadiz);
const NO_SOURCES = { savedPlaces: [], pin: null, destinations: [] };
const FIX = { latitude: 36.5, longitude: -5, elevationM: 321, accuracyM: 9, timeMs: 0 };

describe('buildMarkers', () => {
  it('replaces the marker of a pinned saved place with a labelled pin', () => {
    const sources = { ...NO_SOURCES, savedPlaces: [createSavedPlace(cadiz)], pin: cadiz };
    expect(buildMarkers(format, eclipse, sources)).toEqual([
      { id: 'pin', kind: 'pin', point: cadiz, label: 'Place 0', verdict: 'total' },
    ]);
  });

  it('does not colour a location outside the path as total', () => {
    const pin = resolveCoordinates(NORTH_MALAGA);
    expect(buildMarkers(format, eclipse, { ...NO_SOURCES, pin })[0].verdict).toBe('limit');
  });

  it('marks a destination that is a saved place once', () => {
    const savedPlaces = [createSavedPlace(destinations[0].location)];
    const markers = buildMarkers(format, eclipse, { savedPlaces, pin: cadiz, destinations });
    expect(markers.map(({ kind }) => kind)).toEqual([
      'savedPlace',
      'destination',
      'destination',
      'pin',
    ]);
  });

  it('gives a pin from an approximate position its circle', () => {
    const pin = resolveCoordinates(FIX, { elevationM: null, accuracyM: 3000 });
    expect(buildMarkers(format, eclipse, { ...NO_SOURCES, pin })[0].accuracyM).toBe(3000);
  });
});

describe('buildPositionMarker', () => {
  it.each([
    [99, undefined],
    [100, 100],
  ])('gives a fix accurate to %d m the circle %s', (accuracyM, expected) => {
    expect(buildPositionMarker({ ...FIX, accuracyM }, true).accuracyM).toBe(expected);
  });
});

describe('resolveTap', () => {
  it('keeps the elevation and the accuracy of a tapped position fix', () => {
    expect(resolveTap({ latitude: 36.51, longitude: -5 }, 6, NO_SOURCES, FIX)).toMatchObject({
      latitude: 36.5,
      elevationM: 321,
      accuracyM: 9,
    });
  });

  it('returns a tapped destination', () => {
    const { location } = destinations[0];
    const point = { latitude: location.latitude + 0.01, longitude: location.longitude };
    expect(resolveTap(point, 6, { ...NO_SOURCES, destinations }, null)).toBe(location);
  });
});

describe('selectUtcOffsetMinutes', () => {
  it.each([
    ['Africa/Cairo', 'Europe/Madrid', 'Africa/Tunis', 'Asia/Tokyo', 180],
    [null, 'Europe/Madrid', 'Africa/Tunis', 'Asia/Tokyo', 120],
    [null, null, 'Africa/Tunis', 'Asia/Tokyo', 60],
    [null, null, null, 'Asia/Tokyo', 540],
    [null, null, null, 'Unknown/Zone', 0],
    [null, null, null, null, 0],
  ])(
    'for pin %s, position %s, primary place %s and phone %s is %d',
    (pin, position, primaryPlace, phone, expected) => {
      expect(selectUtcOffsetMinutes(eclipse, { pin, position, primaryPlace, phone })).toBe(
        expected,
      );
    },
  );
});
