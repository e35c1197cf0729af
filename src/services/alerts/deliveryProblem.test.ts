import type { Scenario } from '../../../dev/scenario';
import { createSchedulerFixture } from '../../../test/alertFixtures';

import { findDeliveryProblem } from './deliveryProblem';

test.each<[Partial<Scenario>, string | null]>([
  [{}, null],
  [{ notificationPermission: 'denied', notificationSound: 'soundOff' }, 'denied'],
  [{ notificationPermission: 'undetermined' }, 'undetermined'],
  [{ hasExactAlarmPermission: false }, 'inexact'],
  [{ notificationSound: 'soundOff' }, 'soundOff'],
  [{ notificationSound: 'doNotDisturb' }, 'doNotDisturb'],
  [{ notificationSound: 'silentChannel' }, 'silentChannel'],
])('the settings %j give the problem %s', async (scenario, expectedProblem) => {
  const { scheduler } = createSchedulerFixture(scenario);
  expect(await findDeliveryProblem(scheduler)).toBe(expectedProblem);
});

test('a rejected query is a problem', async () => {
  const { scheduler } = createSchedulerFixture();
  scheduler.getSoundStatus = () => Promise.reject(new Error('Injected fault'));
  expect(await findDeliveryProblem(scheduler)).toBe('failed');
});
