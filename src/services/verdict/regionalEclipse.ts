import memoize from 'memoize';

import { getEclipseOverview } from '@/db/eclipseOverviews';
import type { Eclipse } from '@/db/eclipses';
import { getTimeZoneTown } from '@/db/timeZoneTowns';

import type { VerdictLocation } from './circumstances';
import { findNotableEclipse } from './eclipseSchedule';

export interface RegionalEclipse {
  eclipse: Eclipse;
  /** The largest town of the time zone. */
  location: VerdictLocation & { countryCode: string };
  /** Whether the central path crosses that town's country. */
  isCentral: boolean;
}

const getTimeZoneLocation = memoize((timeZone: string): RegionalEclipse['location'] | null => {
  const town = getTimeZoneTown(timeZone);
  return town && { ...town, elevationM: 0, municipalityCode: null };
});

/** The next eclipse seen from the phone's `timeZone`, which needs no location permission. */
export function findRegionalEclipse(
  timeZone: string | null,
  nowMs: number,
): RegionalEclipse | null {
  const location = timeZone === null ? null : getTimeZoneLocation(timeZone);
  const eclipse = location && findNotableEclipse(location, nowMs);
  if (!location || !eclipse) return null;
  const isCrossed = getEclipseOverview(eclipse.id).countryCodes.includes(location.countryCode);
  return { eclipse, location, isCentral: eclipse.type !== 'partial' && isCrossed };
}
