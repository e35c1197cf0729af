import type { Circumstances, EventName, VisibleEvent } from '@/services/verdict/types';
import { type CentralContactName, getCentralContactName } from '@/services/verdict/verdictRules';
import type { TimeInterval } from '@/utils/time';

/** A bound of the unfiltered interval. */
export interface FilterChange {
  kind: 'unfilteredStart' | 'unfilteredEnd';
  timeMs: number;
}

/** A visible contact, a sunrise or sunset, or a change of filter. */
export type Milestone = FilterChange | { kind: EventKind; timeMs: number; event: VisibleEvent };

type EventKind = Exclude<EventName, 'c2' | 'c3'> | CentralContactName;

/** The event's name, with C2 and C3 resolved to the type of `centralPhase`. */
export function getEventKind(
  { name }: VisibleEvent,
  centralPhase: Circumstances['centralPhase'],
): EventKind {
  return name === 'c2' || name === 'c3' ? getCentralContactName(name, centralPhase) : name;
}

/**
 * What the guide announces, in time order. The bounds of `unfilteredInterval` replace C2 and C3,
 * and the maximum is listed only where there is no central phase.
 */
export function listMilestones(
  { visible, centralPhase }: Circumstances,
  unfilteredInterval: TimeInterval | null,
): Milestone[] {
  const eventMilestones = (visible?.events ?? [])
    .filter(({ name }) => !(centralPhase && name === 'max'))
    .filter(({ name }) => !(unfilteredInterval && (name === 'c2' || name === 'c3')))
    .map((event) => ({ kind: getEventKind(event, centralPhase), timeMs: event.timeMs, event }));
  if (!unfilteredInterval) return eventMilestones;

  // The sort is stable, so a change of filter precedes a sunrise or sunset at the same instant.
  const milestones: Milestone[] = [
    { kind: 'unfilteredStart', timeMs: unfilteredInterval.startMs },
    { kind: 'unfilteredEnd', timeMs: unfilteredInterval.endMs },
    ...eventMilestones,
  ];
  return milestones.sort((first, second) => first.timeMs - second.timeMs);
}
