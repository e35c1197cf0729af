import fc from 'fast-check';

import type { Scenario } from '../../../dev/scenario';
import {
  BARCELONA,
  createSavedPlace,
  createSchedulerFixture,
  createTotalLocations,
  createUserData,
  ENGLISH,
  MADRID,
  SPANISH,
  TARIFA,
} from '../../../test/alertFixtures';
import { ALERT_KINDS, type AlertKind } from '@/db/settings';
import type { UserData } from '@/db/userData';
import type { Alert } from '@/services/adapters/alertScheduler';

import { computeExpectedAlerts } from './expectedAlerts';
import { reconcileAlerts, type ReconcileRequest } from './reconcileAlerts';

const TARIFA_DATA = createUserData([TARIFA]);
const NO_PLACES = createUserData([]);

function createFixture(overrides?: Partial<Scenario>) {
  const { scenario, clock, scheduler } = createSchedulerFixture(overrides);
  const runReconciliation = (userData: UserData, request: Partial<ReconcileRequest> = {}) =>
    reconcileAlerts({
      scheduler,
      clock,
      format: ENGLISH,
      userData,
      guideTarget: null,
      isPlaceUnusable: () => false,
      isPlaceUnstored: () => false,
      ...request,
    });
  return { scenario, clock, scheduler, runReconciliation };
}

function createOtherAlert(kind: Alert['kind']): Alert {
  return { id: kind, kind, fireAtMs: Date.UTC(2030, 0), title: '', body: '', target: null };
}

test('a second reconciliation changes nothing', async () => {
  const { scheduler, runReconciliation } = createFixture();
  await runReconciliation(TARIFA_DATA);
  await runReconciliation(TARIFA_DATA);
  expect(scheduler.calls).toHaveLength(5);
});

test('overlapping reconciliations leave the alerts of the last call', async () => {
  const { scheduler, runReconciliation } = createFixture();
  await Promise.all([runReconciliation(TARIFA_DATA), runReconciliation(NO_PLACES)]);
  expect(scheduler.getScheduledAlerts()).toEqual([]);
});

test('a change of language rewrites the alerts', async () => {
  const { scheduler, runReconciliation } = createFixture();
  await runReconciliation(TARIFA_DATA);
  await runReconciliation(TARIFA_DATA, { format: SPANISH });
  expect(scheduler.getScheduledAlerts()[0].title).toBe('Place 0: eclipse mañana');
});

test('it never prompts for the permission', async () => {
  const { runReconciliation } = createFixture({ notificationPermission: 'undetermined' });
  expect((await runReconciliation(TARIFA_DATA)).deliveryProblem).toBe('undetermined');
});

test('alerts are scheduled again once exact alarms are allowed', async () => {
  const { scenario, scheduler, runReconciliation } = createFixture({
    hasExactAlarmPermission: false,
  });
  await runReconciliation(TARIFA_DATA);
  scenario.setState({ hasExactAlarmPermission: true });
  await runReconciliation(TARIFA_DATA);
  expect(scheduler.calls).toHaveLength(10);
});

test('the filter reminder and the test alert are never cancelled', async () => {
  const { scheduler, runReconciliation } = createFixture();
  await scheduler.scheduleAlert(createOtherAlert('filterReminder'));
  await scheduler.scheduleAlert(createOtherAlert('test'));
  await runReconciliation(NO_PLACES);
  expect(scheduler.getScheduledAlerts()).toHaveLength(2);
});

test('a full schedule leaves slots for the filter reminder and the test alert', async () => {
  const { scheduler, runReconciliation } = createFixture();
  await runReconciliation(
    createUserData(createTotalLocations(70), { alertKinds: ['totalityEnd'] }),
  );
  await scheduler.scheduleAlert(createOtherAlert('filterReminder'));
  await scheduler.scheduleAlert(createOtherAlert('test'));
  expect(scheduler.getScheduledAlerts()).toHaveLength(64);
});

test('an alert that is due but not yet delivered is not cancelled', async () => {
  const { scheduler, runReconciliation } = createFixture();
  await runReconciliation(TARIFA_DATA);
  const endAlert = scheduler.getScheduledAlerts()[4];
  await runReconciliation(TARIFA_DATA, { clock: { getTimeMs: () => endAlert.fireAtMs + 500 } });
  expect(scheduler.getScheduledAlerts()).toContain(endAlert);
});

test('a notification in an unknown format is cancelled', async () => {
  const { scheduler, runReconciliation } = createFixture();
  scheduler.getPendingAlerts = async () => [{ id: 'old', alert: null, needsRescheduling: true }];
  await runReconciliation(NO_PLACES);
  expect(scheduler.calls).toEqual([{ method: 'cancelAlert', id: 'old' }]);
});

describe('after a failed storage read', () => {
  test('the alerts of a place that was not loaded are kept', async () => {
    const { scheduler, runReconciliation } = createFixture();
    await runReconciliation(TARIFA_DATA);
    await runReconciliation(NO_PLACES, { isPlaceUnusable: () => true });
    expect(scheduler.getScheduledAlerts()).toHaveLength(5);
  });

  test('a place that was loaded still follows the settings', async () => {
    const { scheduler, runReconciliation } = createFixture();
    await runReconciliation(TARIFA_DATA);
    await runReconciliation(createUserData([TARIFA], { alertKinds: [] }), {
      isPlaceUnusable: () => true,
    });
    expect(scheduler.getScheduledAlerts()).toEqual([]);
  });
});

test.each(['getPendingAlerts', 'scheduleAlert', 'cancelAlert'] as const)(
  'a failure of %s is reported and not thrown',
  async (method) => {
    const { scheduler, runReconciliation } = createFixture();
    await runReconciliation(TARIFA_DATA);
    scheduler.failingMethods.add(method);
    const status = await runReconciliation(createUserData([MADRID]));
    expect(status.hasFailure).toBe(true);
  },
);

describe('after any sequence of changes and scheduler failures', () => {
  const LOCATIONS = [MADRID, BARCELONA, ...createTotalLocations(18)];
  const TIMES = [
    '2027-01-10T12:00Z',
    '2027-08-01T12:00Z',
    '2027-08-02T08:46Z',
    '2027-08-03T01:00Z',
  ];
  const indexArbitrary = fc.nat(LOCATIONS.length - 1);

  /** Each step changes any of the inputs, and then reconciles while some methods fail. */
  const stepArbitrary = fc.record({
    savedIndexes: fc.uniqueArray(indexArbitrary, { maxLength: 20, size: 'max' }),
    deletedIndexes: fc.uniqueArray(indexArbitrary, { maxLength: 5 }),
    disabledIndex: indexArbitrary,
    primaryIndex: indexArbitrary,
    alertKinds: fc.oneof(fc.constant<AlertKind[]>([...ALERT_KINDS]), fc.subarray([...ALERT_KINDS])),
    format: fc.constantFrom(ENGLISH, SPANISH),
    phone: fc.record({
      time: fc.constantFrom(...TIMES),
      notificationPermission: fc.constantFrom('granted', 'granted', 'denied'),
      hasExactAlarmPermission: fc.boolean(),
    }),
    failingMethods: fc.subarray(['getPendingAlerts', 'scheduleAlert', 'cancelAlert'] as const),
  });

  test('one reconciliation leaves exactly the expected alerts', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async (steps) => {
        const { scenario, clock, scheduler, runReconciliation } = createFixture();
        const savedIndexes = new Set<number>();
        let userData = NO_PLACES;
        for (const step of steps) {
          step.savedIndexes.forEach((index) => savedIndexes.add(index));
          step.deletedIndexes.forEach((index) => savedIndexes.delete(index));
          userData = {
            settings: {
              ...userData.settings,
              alertKinds: step.alertKinds,
              primaryPlaceId: `place-${step.primaryIndex}`,
            },
            savedPlaces: [...savedIndexes].map((index) => ({
              ...createSavedPlace(LOCATIONS[index], index),
              alertsEnabled: index !== step.disabledIndex,
            })),
          };
          scenario.setState(step.phone);
          step.failingMethods.forEach((method) => scheduler.failingMethods.add(method));
          await runReconciliation(userData, { format: step.format });
          scheduler.failingMethods.clear();
        }

        const { format, phone } = steps[steps.length - 1];
        await runReconciliation(userData, { format });
        const expectedAlerts = computeExpectedAlerts(userData, format, clock.getTimeMs())
          .places.flatMap(({ alerts }) => alerts)
          .filter(() => phone.notificationPermission === 'granted');
        const indexById = (alerts: Alert[]) => new Map(alerts.map((alert) => [alert.id, alert]));
        expect(indexById(scheduler.getScheduledAlerts())).toEqual(indexById(expectedAlerts));
      }),
      { numRuns: 50 },
    );
  });
});
