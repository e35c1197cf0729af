import { createSeededStorage } from '../../../dev/launchOptions';
import { createFakeWidgetPublisher } from '../../../dev/standIns/fakeWidgetPublisher';
import { createSchedulerFixture, TARIFA } from '../../../test/alertFixtures';

import { refreshAlertsAndWidget } from './refreshAlertsAndWidget';

async function createFixture() {
  const { scenario, clock, scheduler } = createSchedulerFixture();
  const services = {
    alertScheduler: scheduler,
    clock,
    createId: () => 'id',
    storage: await createSeededStorage({
      savedPlaces: [{ location: TARIFA, alertsEnabled: true }],
    }),
    widgetPublisher: createFakeWidgetPublisher(),
  };
  const refresh = (languageCode = 'en') => refreshAlertsAndWidget(services, [languageCode]);
  return { ...services, scenario, refresh };
}

test('it schedules the next eclipse once the previous one is past', async () => {
  const { alertScheduler, scenario, refresh } = await createFixture();
  await refresh();
  scenario.setState({ time: '2027-08-03T03:00:00Z' });
  expect(await refresh()).toBe(true);
  expect(alertScheduler.getScheduledAlerts().map(({ target }) => target?.eclipseId)).toEqual(
    Array(3).fill('2028-01-26'),
  );
});

test("it publishes the widget in the system's language", async () => {
  const { widgetPublisher, refresh } = await createFixture();
  await refresh('es');
  expect(widgetPublisher.timeline.getState()[0].caption).toBe('días para el eclipse');
});

test.each(['getAllKeys', 'getItem'] as const)(
  'a failure of storage.%s leaves the alerts and the widget as they were',
  async (method) => {
    const { alertScheduler, storage, widgetPublisher, refresh } = await createFixture();
    await refresh();
    jest.spyOn(storage, method).mockRejectedValue(new Error('The phone is locked'));
    expect(await refresh()).toBe(false);
    expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);
    expect(widgetPublisher.timeline.getState()[0].title).toBe('Tarifa');
  },
);

test('a failure of the widget is reported and does not affect the alerts', async () => {
  const { alertScheduler, widgetPublisher, refresh } = await createFixture();
  widgetPublisher.publishTimeline = () => Promise.reject(new Error('Refused'));
  expect(await refresh()).toBe(false);
  expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);
});
