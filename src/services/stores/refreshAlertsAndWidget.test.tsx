import { TARIFA } from '../../../test/alertFixtures';
import { createTestStores } from '../../../test/renderWithStores';

import { createStores } from './createStores';
import { refreshAlertsAndWidget } from './refreshAlertsAndWidget';

async function createFixture() {
  const { scenario, standIns, stores } = await createTestStores({
    savedPlaces: [{ location: TARIFA, alertsEnabled: true }],
  });
  stores.dispose();

  /** Runs the task in a new process, in which no timer fires. */
  async function runTask() {
    const taskStores = await createStores(standIns);
    const isRefreshed = await refreshAlertsAndWidget(taskStores);
    taskStores.dispose();
    return isRefreshed;
  }
  return { ...standIns, scenario, runTask };
}

test('it schedules the next eclipse once the previous one is past', async () => {
  const { alertScheduler, scenario, runTask } = await createFixture();
  await runTask();
  scenario.setState({ time: '2027-08-03T03:00:00Z' });
  expect(await runTask()).toBe(true);
  expect(alertScheduler.getScheduledAlerts().map(({ target }) => target?.eclipseId)).toEqual(
    Array(3).fill('2028-01-26'),
  );
});

test("it publishes the widget in the system's language", async () => {
  const { widgetPublisher, scenario, runTask } = await createFixture();
  scenario.setState({ languageCode: 'es' });
  await runTask();
  expect(widgetPublisher.timeline.getState()[0].caption).toBe('días para el eclipse');
});

test.each(['getAllKeys', 'getItem'] as const)(
  'a failure of storage.%s leaves the alerts and the widget unchanged',
  async (method) => {
    const { alertScheduler, storage, widgetPublisher, runTask } = await createFixture();
    await runTask();
    jest.spyOn(storage, method).mockRejectedValue(new Error('The phone is locked'));
    expect(await runTask()).toBe(false);
    expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);
    expect(widgetPublisher.timeline.getState()[0].title).toBe('Tarifa');
  },
);

test('a failure of the scheduler is reported', async () => {
  const { alertScheduler, runTask } = await createFixture();
  alertScheduler.failingMethods.add('getPendingAlerts');
  expect(await runTask()).toBe(false);
});

test('a failure of the widget is reported and does not affect the alerts', async () => {
  const { alertScheduler, widgetPublisher, runTask } = await createFixture();
  widgetPublisher.publishTimeline = () => Promise.reject(new Error('Rejected'));
  expect(await runTask()).toBe(false);
  expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);
});
