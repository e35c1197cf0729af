import memoize from 'memoize';

import type { GeoPoint } from '@/utils/geodesy';

/** The largest town of a time zone. */
export interface TimeZoneTown extends GeoPoint {
  countryCode: string;
  /** The name in the bundled UTC offsets, which can differ from the phone's name for the zone. */
  timeZone: string;
}

const loadTimeZoneTowns = memoize((): Record<string, TimeZoneTown | undefined> =>
  require('../../data/generated/timeZoneTowns.json'),
);

/** Null for a zone without a town, such as `UTC`. */
export function getTimeZoneTown(timeZone: string): TimeZoneTown | null {
  return loadTimeZoneTowns()[timeZone] ?? null;
}
