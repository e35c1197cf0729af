import type { Scenario } from '../../../dev/scenario';
import {
  createSchedulerFixture,
  createTotalLocations,
  createUserData,
  ENGLISH,
  TARIFA,
} from '../../../test/alertFixtures';
import { getEclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import {
  computeUnfilteredInterval,
  getUnfilteredInterval,
} from '@/services/safety/unfilteredInterval';

import { ensureFilterReminder, type FilterReminderRequest } from './filterReminder';
import { reconcileAlerts } from './reconcileAlerts';

const ECLIPSE = getEclipse('2027-08-02');
const INTERVAL = getUnfilteredInterval(ECLIPSE, TARIFA)!;

function createFixture(overrides?: Partial<Scenario>) {
  const { clock, scheduler } = createSchedulerFixture({ time: '2027-08-02T08:44Z', ...overrides });
  return {
    scheduler,
    ensureReminder: (request: Partial<FilterReminderRequest> = {}) =>
      ensureFilterReminder({
        scheduler,
        format: ENGLISH,
        placeTitle: 'Tarifa',
        location: TARIFA,
        eclipseId: ECLIPSE.id,
        unfilteredInterval: INTERVAL,
        nowMs: clock.getTimeMs(),
        ...request,
      }),
    schedulePlaceAlerts: (location: ObserverLocation) =>
      reconcileAlerts({
        scheduler,
        clock,
        format: ENGLISH,
        userData: createUserData([location]),
        isUserDataComplete: true,
      }),
    getReminders: () =>
      scheduler.getScheduledAlerts().filter(({ kind }) => kind === 'filterReminder'),
  };
}

test('it schedules "glasses on" 15 s before the interval ends', async () => {
  const { ensureReminder, getReminders } = createFixture();
  expect(await ensureReminder()).toBe(true);
  expect(getReminders()).toMatchObject([
    { title: 'Glasses on now · Tarifa', fireAtMs: Math.round(INTERVAL.endMs) - 15_000 },
  ]);
});

test('a second call schedules nothing', async () => {
  const { scheduler, ensureReminder } = createFixture();
  await ensureReminder();
  await ensureReminder();
  expect(scheduler.calls).toHaveLength(1);
});

test("the place's own end alert serves as the reminder", async () => {
  const { ensureReminder, schedulePlaceAlerts, getReminders } = createFixture();
  await schedulePlaceAlerts(TARIFA);
  expect(await ensureReminder()).toBe(true);
  expect(getReminders()).toEqual([]);
});

test('an end alert is too late for the shorter interval of a confirmed position', async () => {
  const { ensureReminder, schedulePlaceAlerts, getReminders } = createFixture();
  await schedulePlaceAlerts(TARIFA);
  const unfilteredInterval = computeUnfilteredInterval(ECLIPSE, TARIFA, 'userConfirmation', null)!;
  await ensureReminder({ unfilteredInterval });
  expect(getReminders()).toHaveLength(1);
});

test('the end alert of another location does not serve', async () => {
  const { ensureReminder, schedulePlaceAlerts, getReminders } = createFixture();
  await schedulePlaceAlerts(createTotalLocations(2)[1]);
  await ensureReminder();
  expect(getReminders()).toHaveLength(1);
});

test('with less than 15 s left, the reminder fires halfway to the end', async () => {
  const { ensureReminder, getReminders } = createFixture();
  await ensureReminder({ nowMs: INTERVAL.endMs - 8000 });
  expect(getReminders()[0].fireAtMs).toBe(Math.round(INTERVAL.endMs) - 4000);
});

test.each<[string, Partial<Scenario>]>([
  ['notifications are denied', { notificationPermission: 'denied' }],
  ['the user has not been asked', { notificationPermission: 'undetermined' }],
  ['alarms are inexact', { hasExactAlarmPermission: false }],
  ['the interval is over', { time: '2027-08-02T09:00Z' }],
])('no reminder is promised when %s', async (_description, scenario) => {
  expect(await createFixture(scenario).ensureReminder()).toBe(false);
});

test('no reminder is promised when the scheduler fails', async () => {
  const { scheduler, ensureReminder } = createFixture();
  scheduler.failingMethods.add('scheduleAlert');
  expect(await ensureReminder()).toBe(false);
});
