import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { SoundStatus } from '@/services/adapters/alertScheduler';
import {
  type DeliveryProblem,
  type DeliverySettings,
  listDeliveryProblems,
} from '@/services/alerts/deliveryProblem';
import type { LocationAccess } from '@/services/location/locationAccess';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getDaysUntilEclipse } from '@/services/verdict/countdown';

export const CHECKLIST_ITEMS = ['clock', 'position', 'notifications', 'sound', 'filters'] as const;

export type ChecklistItem = (typeof CHECKLIST_ITEMS)[number];

export interface ChecklistInputs {
  /** Null without evidence that the clock is wrong. */
  clockErrorMs: number | null;
  locationAccess: LocationAccess;
  deliverySettings: DeliverySettings | null;
  /** Places are saved, and none has alerts. */
  areAlertsDisabled: boolean;
  areFiltersChecked: boolean;
}

/** The problem of each item, or null when it is ready. */
export interface Checklist {
  /** The clock's error in milliseconds. */
  clock: number | null;
  position: Exclude<LocationAccess, 'granted'> | null;
  notifications: DeliveryProblem | 'alertsDisabled' | null;
  sound: Exclude<SoundStatus, 'audible'> | 'noNotifications' | null;
  filters: 'unchecked' | null;
}

function findSoundProblem(settings: DeliverySettings | null): Checklist['sound'] {
  if (settings?.permission !== 'granted') return 'noNotifications';
  return settings.soundStatus === 'audible' ? null : settings.soundStatus;
}

export function buildChecklist(inputs: ChecklistInputs): Checklist {
  const { deliverySettings, locationAccess } = inputs;
  const sound = findSoundProblem(deliverySettings);
  const deliveryProblem = listDeliveryProblems(deliverySettings).find(
    (problem) => problem !== sound,
  );
  return {
    clock: inputs.clockErrorMs,
    position: locationAccess === 'granted' ? null : locationAccess,
    notifications: deliveryProblem ?? (inputs.areAlertsDisabled ? 'alertsDisabled' : null),
    sound,
    filters: inputs.areFiltersChecked ? null : 'unchecked',
  };
}

export function countReadyItems(checklist: Checklist): number {
  return CHECKLIST_ITEMS.filter((item) => checklist[item] === null).length;
}

/** From the start of the day before, at `location`, until the eclipse ends there. */
export function isChecklistOffered(
  eclipse: Eclipse,
  location: ObserverLocation | null,
  nowMs: number,
): boolean {
  const endMs = location
    ? getCircumstances(eclipse, location).visible?.interval.endMs
    : eclipse.lastContactMs;
  return endMs !== undefined && nowMs < endMs && getDaysUntilEclipse(eclipse, location, nowMs) <= 1;
}
