import { getEclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Route } from '@/services/navigation/routes';
import { computeUnfilteredInterval } from '@/services/safety/unfilteredInterval';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { TimeInterval } from '@/utils/time';

import type { LaunchOptions } from './launchOptions';
import { findLocation } from './sampleLocations';
import type { Scenario } from './scenario';

/** A location and an eclipse that is visible from it. Times are in whole milliseconds. */
export interface GuideSample {
  location: ObserverLocation;
  eclipseId: string;
  startMs: number;
  peakMs: number;
  endMs: number;
}

export function createGuideSample(searchText: string, eclipseId = '2027-08-02'): GuideSample {
  const location = findLocation(searchText);
  const { visible } = getCircumstances(getEclipse(eclipseId), location);
  if (!visible) throw new Error(`Eclipse ${eclipseId} is not visible from "${searchText}"`);
  return {
    location,
    eclipseId,
    startMs: Math.ceil(visible.interval.startMs),
    peakMs: Math.ceil(visible.peak.timeMs),
    endMs: Math.ceil(visible.interval.endMs),
  };
}

/** The interval for a user with a position fix, in whole milliseconds. */
export function getSampleInterval({ eclipseId, location }: GuideSample): TimeInterval {
  const interval = computeUnfilteredInterval(
    getEclipse(eclipseId),
    location,
    'positionFix',
    location.elevationM,
  );
  if (!interval) throw new Error(`No unfiltered interval at latitude ${location.latitude}`);
  return { startMs: Math.ceil(interval.startMs), endMs: Math.ceil(interval.endMs) };
}

/** Opens `routeName` at `timeMs`, with the phone at the location unless `scenario` says otherwise. */
export function createGuideLaunch(
  { location, eclipseId }: GuideSample,
  timeMs: number,
  scenario: Partial<Scenario> = {},
  routeName: 'Guide' | 'Rehearsal' | 'PlaceDetail' = 'Guide',
): LaunchOptions {
  const { latitude, longitude, elevationM } = location;
  const route: Route = { name: routeName, params: { location, eclipseId } };
  return {
    routes: [route],
    scenario: {
      time: new Date(timeMs).toISOString(),
      position: { latitude, longitude, elevationM, accuracyM: 8 },
      ...scenario,
    },
  };
}
