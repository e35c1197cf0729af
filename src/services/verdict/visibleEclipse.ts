import type { Eclipse } from '@/db/eclipses';
import { computeApparentAltitudeDeg } from '@/services/eclipse/horizon';
import type { LocalGeometry } from '@/services/eclipse/localGeometry';
import { computeSkyState } from '@/services/eclipse/skyState';
import type { SunPosition } from '@/services/eclipse/sunPosition';
import { CONTACT_NAMES, type ContactName, type Observer } from '@/services/eclipse/types';

import type { CentralPhase, EventName, PeakMoment, VisibleEclipse, VisibleEvent } from './types';

/** Only a listed totality may read 100%. */
const MAX_PARTIAL_PERCENT = 99.9;

const OUTER_CONTACT_NAMES: ContactName[] = ['c1', 'max', 'c4'];

function createEvent(name: EventName, position: SunPosition): VisibleEvent {
  return {
    name,
    timeMs: position.timeMs,
    altitudeDeg: Math.max(0, computeApparentAltitudeDeg(position.altitudeDeg)),
    azimuthDeg: position.azimuthDeg,
  };
}

function findNearestEvent(events: VisibleEvent[], timeMs: number): VisibleEvent {
  return events.reduce((nearest, event) =>
    Math.abs(event.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs) ? event : nearest,
  );
}

/** Whether the deepest visible moment is the maximum, or a sunrise or sunset that replaces it. */
export function getPeakMoment({ peak: { name } }: VisibleEclipse): PeakMoment {
  return name === 'sunrise' || name === 'sunset' ? name : 'max';
}

/** Rounds a fraction down to a percentage with one decimal. */
export function computeObscurationPercent(obscuration: number, isTotalityListed: boolean): number {
  return Math.min(
    Math.floor(obscuration * 1000) / 10,
    isTotalityListed ? 100 : MAX_PARTIAL_PERCENT,
  );
}

/** Clips `geometry`, which has at least one visible interval, to the horizon. */
export function computeVisibleEclipse(
  eclipse: Eclipse,
  observer: Observer,
  geometry: LocalGeometry,
  centralPhase: CentralPhase | null,
): VisibleEclipse {
  const { contacts, sunrise, sunset, visibleIntervals } = geometry;
  const events: VisibleEvent[] = [];
  const belowHorizonContacts: ContactName[] = [];

  for (const name of centralPhase ? CONTACT_NAMES : OUTER_CONTACT_NAMES) {
    const contact = contacts[name];
    if (!contact) continue;
    const isVisible = visibleIntervals.some(
      ({ startMs, endMs }) => contact.timeMs >= startMs && contact.timeMs <= endMs,
    );
    if (isVisible) events.push(createEvent(name, contact));
    else belowHorizonContacts.push(name);
  }
  if (sunrise) events.push(createEvent('sunrise', sunrise));
  if (sunset) events.push(createEvent('sunset', sunset));
  events.sort((first, second) => first.timeMs - second.timeMs);

  const firstEvent = events[0];
  const lastEvent = events[events.length - 1];
  const peak = findNearestEvent(events, contacts.max.timeMs);
  const coverage = peak.name === 'max' ? geometry : computeSkyState(eclipse, observer, peak.timeMs);
  return {
    interval: { startMs: firstEvent.timeMs, endMs: lastEvent.timeMs },
    events,
    peak,
    belowHorizonContacts,
    endsAtSunset: lastEvent.name === 'sunset',
    magnitude: coverage.magnitude,
    obscurationPercent: computeObscurationPercent(
      coverage.obscuration,
      centralPhase?.type === 'total',
    ),
  };
}
