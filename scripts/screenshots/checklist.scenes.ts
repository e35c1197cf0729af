import { findLocation } from '../../dev/sampleLocations';

import type { Scene } from './scene';

const DAY_BEFORE = '2027-08-01T17:00:00Z';
const savedPlaces = [{ location: findLocation('Tarifa'), alertsEnabled: true }];
const routes: Scene['routes'] = [{ name: 'Checklist', params: { eclipseId: '2027-08-02' } }];

export const scenes: Scene[] = [
  { name: 'checklist-home', scenario: { time: DAY_BEFORE }, savedPlaces },
  {
    name: 'checklist-ready',
    scenario: { time: DAY_BEFORE },
    settings: { checkedFilterEclipseId: '2027-08-02' },
    savedPlaces,
    routes,
  },
  {
    name: 'checklist-no-permissions',
    scenario: {
      time: DAY_BEFORE,
      locationPermission: 'undetermined',
      notificationPermission: 'undetermined',
    },
    savedPlaces,
    routes,
  },
  {
    name: 'checklist-wrong-clock-and-silent',
    scenario: {
      time: DAY_BEFORE,
      isClockRunning: true,
      clockErrorS: 60,
      notificationSound: 'doNotDisturb',
    },
    savedPlaces: [{ location: findLocation('Tarifa') }],
    routes,
    async runSteps(page, t) {
      await page.getByText(t('guide.clock.message')).waitFor();
      await page.getByText(t('alerts.problem.doNotDisturb.message')).scrollIntoViewIfNeeded();
    },
  },
];
