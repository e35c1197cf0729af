import {
  classifyAltitude,
  computeAzimuthRange,
  computeRemoteDistanceKm,
  selectGaugeRangeDeg,
} from './sunTarget';

const LOCATION = { latitude: 36, longitude: -5.6 };

test.each([
  [0, 'low'],
  [9.9, 'low'],
  [37, 'medium'],
  [82, 'overhead'],
])('an altitude of %d° is %s', (altitudeDeg, expectedClass) => {
  expect(classifyAltitude(altitudeDeg)).toBe(expectedClass);
});

test.each([
  ['clockwise', [85, 95, 109], { startDeg: 85, sweepDeg: 24 }],
  ['anticlockwise across north', [20, 0, 335], { startDeg: -25, sweepDeg: 45 }],
  ['more than a half turn', [85, 180, 275], { startDeg: 85, sweepDeg: 190 }],
])('the azimuth range follows a Sun that moves %s', (_, azimuthsDeg, expectedRange) => {
  const events = azimuthsDeg.map((azimuthDeg) => ({ azimuthDeg }));
  expect(computeAzimuthRange(events)).toEqual(expectedRange);
});

test.each([
  [37, null, 90],
  [0.2, 1.2, 4],
  [7.1, null, 10],
  [0.2, 14, 30],
  [0.2, 35, 90],
])(
  'a Sun at %d° with a skyline of %s has a gauge to %d°',
  (altitudeDeg, skylineDeg, expectedDeg) => {
    expect(selectGaugeRangeDeg(altitudeDeg, skylineDeg)).toBe(expectedDeg);
  },
);

test('a phone 11 km away is remote', () => {
  const position = { ...LOCATION, latitude: 36.1, accuracyM: 10 };
  expect(computeRemoteDistanceKm(LOCATION, position)).toBeCloseTo(11.1, 1);
});

test('a coarse fix that could be at the location is not remote', () => {
  const position = { ...LOCATION, latitude: 36.03, accuracyM: 3000 };
  expect(computeRemoteDistanceKm(LOCATION, position)).toBeNull();
});
