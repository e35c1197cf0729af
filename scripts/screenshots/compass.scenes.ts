import { findLocation } from '../../dev/sampleLocations';
import { SAMPLE_POSITIONS, type Scenario } from '../../dev/scenario';

import type { Scene } from './scene';

function createScene(
  state: string,
  scenario: Partial<Scenario>,
  placeName = 'Tarifa',
  eclipseId = '2027-08-02',
): Scene {
  return {
    name: `compass-${state}`,
    scenario,
    routes: [{ name: 'Compass', params: { location: findLocation(placeName), eclipseId } }],
  };
}

export const scenes: Scene[] = [
  createScene('turn', { headingDeg: 62, tiltDeg: 12 }),
  createScene('aligned', { headingDeg: 96, tiltDeg: 38 }),
  createScene('disturbed', { magnetometer: 'disturbed' }),
  createScene('sideways', { tiltDeg: 90, rollDeg: 90 }),
  {
    ...createScene('timed-out', { magnetometer: 'silent' }, 'Sevilla', '2028-01-26'),
    runSteps: (page, t) => page.getByText(t('compass.access.timedOut.title')).waitFor(),
  },
  createScene('permission', { motionPermission: 'undetermined' }),
  createScene('denied', { motionPermission: 'denied' }),
  createScene('no-sensor', { magnetometer: 'missing' }, 'Barcelona', '2028-01-26'),
  createScene('overhead', { headingDeg: 320, tiltDeg: 70 }, 'Luxor'),
  createScene(
    'hidden',
    { headingDeg: 200, position: SAMPLE_POSITIONS.barcelona },
    'Barcelona',
    '2028-01-26',
  ),
  createScene('low-sun', { headingDeg: 250, tiltDeg: 3 }, 'Madrid', '2026-08-12'),
  createScene('not-visible', {}, 'Madrid', '2027-02-06'),
];
