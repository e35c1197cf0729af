import { MADRID, TARIFA } from '../../../test/alertFixtures';
import { getEclipse } from '@/db/eclipses';
import type { DeliverySettings } from '@/services/alerts/deliveryProblem';

import {
  buildChecklist,
  type ChecklistInputs,
  countReadyItems,
  isChecklistOffered,
} from './checklist';

const DELIVERY_SETTINGS: DeliverySettings = {
  permission: 'granted',
  canScheduleExactAlerts: true,
  soundStatus: 'audible',
};

function listProblems(inputs: Partial<ChecklistInputs>, settings: Partial<DeliverySettings> = {}) {
  const checklist = buildChecklist({
    clockErrorMs: null,
    locationAccess: 'granted',
    deliverySettings: { ...DELIVERY_SETTINGS, ...settings },
    areAlertsDisabled: false,
    areFiltersChecked: true,
    ...inputs,
  });
  return Object.fromEntries(Object.entries(checklist).filter(([, problem]) => problem !== null));
}

test.each<[Partial<ChecklistInputs>, object]>([
  [{}, {}],
  [{ clockErrorMs: 60_000 }, { clock: 60_000 }],
  [{ locationAccess: 'approximate' }, { position: 'approximate' }],
  [{ areAlertsDisabled: true }, { notifications: 'alertsDisabled' }],
  [{ areFiltersChecked: false }, { filters: 'unchecked' }],
  [{ deliverySettings: null }, { notifications: 'failed', sound: 'noNotifications' }],
])('the inputs %j give the problems %j', (inputs, expectedProblems) => {
  expect(listProblems(inputs)).toEqual(expectedProblems);
});

test.each<[Partial<DeliverySettings>, object]>([
  [{ permission: 'denied' }, { notifications: 'denied', sound: 'noNotifications' }],
  [{ soundStatus: 'doNotDisturb' }, { sound: 'doNotDisturb' }],
  [
    { canScheduleExactAlerts: false, soundStatus: 'silentChannel' },
    { notifications: 'inexact', sound: 'silentChannel' },
  ],
])('the notification settings %j give the problems %j', (settings, expectedProblems) => {
  expect(listProblems({}, settings)).toEqual(expectedProblems);
});

test('an item without a problem counts as ready', () => {
  const checklist = {
    clock: null,
    position: 'denied',
    notifications: null,
    sound: null,
    filters: 'unchecked',
  } as const;
  expect(countReadyItems(checklist)).toBe(3);
});

test.each([
  ['2027-07-31T21:59:00Z', false],
  ['2027-07-31T22:00:00Z', true],
  ['2027-08-02T10:00:00Z', true],
  ['2027-08-02T10:02:00Z', false],
])('in Tarifa at %s the checklist is offered: %s', (time, isOffered) => {
  expect(isChecklistOffered(getEclipse('2027-08-02'), TARIFA, Date.parse(time))).toBe(isOffered);
});

test('it is not offered for an eclipse that the location does not see', () => {
  const nowMs = Date.parse('2028-07-21T12:00:00Z');
  expect(isChecklistOffered(getEclipse('2028-07-22'), MADRID, nowMs)).toBe(false);
});
