import { findLocation } from '../dev/sampleLocations';
import { createScenarioStore, type Scenario } from '../dev/scenario';
import { createFakeAlertScheduler } from '../dev/standIns/fakeAlertScheduler';
import { createFakeClock } from '../dev/standIns/fakeClock';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SavedPlace } from '@/db/savedPlaces';
import { createDefaultSettings, type Settings } from '@/db/settings';
import type { UserData } from '@/db/userData';
import { Formatter } from '@/services/i18n/formatter';

import { NEAR_LIMIT_2026_TEXT } from './locations';

export const JANUARY_2027 = '2027-01-10T12:00:00Z';
export const ENGLISH = new Formatter('en', true);
export const SPANISH = new Formatter('es', true);

export const TARIFA = findLocation('Tarifa');
export const MADRID = findLocation('Madrid');
export const BARCELONA = findLocation('Barcelona');

/** Total on 2026-08-12, but too close to the limit for an unfiltered interval. */
export const BRIEF_TOTALITY_2026 = {
  ...findLocation(NEAR_LIMIT_2026_TEXT),
  municipalityCode: null,
};

/** Distinct locations near the centre line of 2027, each with five alerts. */
export function createTotalLocations(count: number): ObserverLocation[] {
  return Array.from({ length: count }, (_, index) => ({
    ...TARIFA,
    longitude: TARIFA.longitude + index / 100,
  }));
}

export function createSavedPlace(location: ObserverLocation, index = 0): SavedPlace {
  const id = `place-${index}`;
  return { id, customLabel: `Place ${index}`, location, alertsEnabled: true, createdAtMs: index };
}

/** One saved place with alerts for each location, named "Place 0", "Place 1" and so on. */
export function createUserData(
  locations: ObserverLocation[],
  settings: Partial<Settings> = {},
): UserData {
  return {
    settings: { ...createDefaultSettings('install-id'), ...settings },
    savedPlaces: locations.map(createSavedPlace),
  };
}

/** A fake scheduler on a stopped clock. */
export function createSchedulerFixture(overrides: Partial<Scenario> = {}) {
  const scenario = createScenarioStore({ time: JANUARY_2027, isClockRunning: false, ...overrides });
  const clock = createFakeClock(scenario);
  return { scenario, clock, scheduler: createFakeAlertScheduler(scenario, clock) };
}
