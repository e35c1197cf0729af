import { act, fireEvent, screen } from '@testing-library/react-native';

import type { LaunchOptions } from '../../dev/launchOptions';
import { createTotalLocations, MADRID, TARIFA } from '../alertFixtures';
import { advanceTime, pressButton, renderApp } from '../renderApp';
import type { Route } from '@/services/navigation/routes';

const TARIFA_DETAIL: Route[] = [{ name: 'PlaceDetail', params: { location: TARIFA } }];
const SAVED_TARIFA: LaunchOptions = { savedPlaces: [{ location: TARIFA, alertsEnabled: true }] };

async function toggleSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

test('acceptance check 5: saving a total location schedules five alerts', async () => {
  const { alertScheduler } = await renderApp({ routes: TARIFA_DETAIL });
  await pressButton('Save place');

  const alerts = alertScheduler.getScheduledAlerts();
  expect(alerts.map(({ kind, fireAtMs }) => [kind, new Date(fireAtMs).toISOString()])).toEqual([
    ['dayBefore', expect.stringContaining('2027-08-01T07:40')],
    ['hourBefore', expect.stringContaining('2027-08-02T06:40')],
    ['tenMinBefore', expect.stringContaining('2027-08-02T07:30')],
    ['totalityStart', expect.stringContaining('2027-08-02T08:45')],
    ['totalityEnd', expect.stringContaining('2027-08-02T08:49')],
  ]);
});

test('acceptance check 5: the five alerts are listed with their local dates and times', async () => {
  const { alertScheduler } = await renderApp({ routes: TARIFA_DETAIL });
  await pressButton('Save place');

  expect(screen.getByText('5 alerts scheduled')).toBeOnTheScreen();
  for (const { fireAtMs } of alertScheduler.getScheduledAlerts()) {
    const localTime = new Date(fireAtMs + 2 * 3_600_000 + 500).toISOString().slice(11, 19);
    expect(screen.getAllByText(localTime)).not.toHaveLength(0);
  }
  expect(screen.getByText('Local time, UTC+2')).toBeOnTheScreen();
  expect(screen.getByText('Sun 1 Aug')).toBeOnTheScreen();
  expect(screen.getAllByText('Mon 2 Aug')).toHaveLength(3);
});

test('acceptance check 6: deleting the place leaves no alert', async () => {
  const { alertScheduler } = await renderApp({ ...SAVED_TARIFA, routes: TARIFA_DETAIL });
  expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);

  await pressButton('Edit saved place');
  await pressButton(/Remove from my places/);
  expect(alertScheduler.getScheduledAlerts()).toEqual([]);
  expect(screen.queryByText('The day before')).not.toBeOnTheScreen();
});

test('acceptance check 6: deleting the place removes it from Home', async () => {
  await renderApp({ ...SAVED_TARIFA, routes: TARIFA_DETAIL });
  await pressButton('Edit saved place');
  await pressButton(/Remove from my places/);
  await pressButton('Back');
  expect(screen.getByText(/No places yet/)).toBeOnTheScreen();
});

test('acceptance check 7: with permission denied, a banner appears and nothing is scheduled', async () => {
  const { alertScheduler } = await renderApp({
    scenario: { notificationPermission: 'undetermined', promptAnswer: 'denied' },
    routes: TARIFA_DETAIL,
  });
  await pressButton('Save place');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(alertScheduler.calls).toEqual([]);
});

test('acceptance check 7: the banner opens the notification settings', async () => {
  const { alertScheduler } = await renderApp({
    ...SAVED_TARIFA,
    scenario: { notificationPermission: 'denied' },
  });
  await pressButton('Open settings');

  expect(alertScheduler.openedSettingsPages).toEqual(['notifications']);
});

describe('the notification permission', () => {
  const undeterminedOptions: LaunchOptions = {
    ...SAVED_TARIFA,
    scenario: { notificationPermission: 'undetermined' },
  };

  test('is not requested at start-up', async () => {
    const { alertScheduler } = await renderApp(undeterminedOptions);
    expect(await alertScheduler.getPermissionStatus()).toBe('undetermined');
  });

  test('is requested by the button of its notice', async () => {
    const { alertScheduler } = await renderApp(undeterminedOptions);
    await pressButton('Allow notifications');
    expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);
  });

  test('granted in the system settings restores the alerts', async () => {
    const { alertScheduler, changeScenario } = await renderApp({
      ...SAVED_TARIFA,
      scenario: { notificationPermission: 'denied' },
    });
    await changeScenario({ notificationPermission: 'granted' });
    expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  test('can be reached from the alert switch when it is denied', async () => {
    const { alertScheduler } = await renderApp({
      ...SAVED_TARIFA,
      scenario: { notificationPermission: 'denied' },
      routes: TARIFA_DETAIL,
    });
    await pressButton(/until you allow notifications/);
    expect(alertScheduler.openedSettingsPages).toEqual(['notifications']);
  });

  test('shows no banner while no place has alerts', async () => {
    await renderApp({
      savedPlaces: [{ location: TARIFA }],
      scenario: { notificationPermission: 'denied' },
    });
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('a notice', () => {
  test('leads to the exact-alarm permission', async () => {
    const { alertScheduler } = await renderApp({
      ...SAVED_TARIFA,
      scenario: { hasExactAlarmPermission: false },
    });
    expect(screen.getByText('Alerts may arrive late')).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(alertScheduler.openedSettingsPages).toEqual(['exactAlarms']);
  });

  test('offers a retry after a scheduling failure', async () => {
    const { alertScheduler } = await renderApp({ routes: TARIFA_DETAIL });
    alertScheduler.failingMethods.add('scheduleAlert');
    await pressButton('Save place');
    expect(screen.getByText('They could not be scheduled')).toBeOnTheScreen();

    alertScheduler.failingMethods.clear();
    await pressButton(/Your phone refused the change/);
    expect(screen.getByText('5 alerts scheduled')).toBeOnTheScreen();
  });

  test('names the places that the limit omitted', async () => {
    await renderApp({
      savedPlaces: createTotalLocations(14).map((location, index) => ({
        location,
        label: `Place ${index}`,
        alertsEnabled: true,
      })),
    });
    expect(screen.getByText(/^Left out: Place 12, Place 13\./)).toBeOnTheScreen();
  });
});

describe('Place Detail', () => {
  test('saves an unsaved location when its alerts are turned on', async () => {
    const { alertScheduler } = await renderApp({
      savedPlaces: [{ location: MADRID }],
      routes: TARIFA_DETAIL,
    });
    await toggleSwitch('Alerts for this place');
    expect(screen.getByRole('button', { name: 'Edit saved place' })).toBeOnTheScreen();
    expect(alertScheduler.getScheduledAlerts()).toHaveLength(5);
  });

  test('cancels the alerts when they are turned off', async () => {
    const { alertScheduler } = await renderApp({ ...SAVED_TARIFA, routes: TARIFA_DETAIL });
    await toggleSwitch('Alerts for this place');
    expect(alertScheduler.getScheduledAlerts()).toEqual([]);
  });

  test('says which eclipse the alerts are for when it shows another', async () => {
    await renderApp({
      ...SAVED_TARIFA,
      routes: [{ name: 'PlaceDetail', params: { location: TARIFA, eclipseId: '2028-01-26' } }],
    });
    expect(screen.getByText(/next eclipse here, on 2 Aug 2027/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('turns off one kind of alert', async () => {
    const { alertScheduler } = await renderApp({ ...SAVED_TARIFA, routes: [{ name: 'Settings' }] });
    await toggleSwitch('The day before');
    expect(alertScheduler.getScheduledAlerts().map(({ kind }) => kind)).toEqual([
      'hourBefore',
      'tenMinBefore',
      'totalityStart',
      'totalityEnd',
    ]);
  });

  test('sends a test alert', async () => {
    const { alertScheduler } = await renderApp({ routes: [{ name: 'Settings' }] });
    await pressButton(/Send a test alert/);
    expect(alertScheduler.getScheduledAlerts()).toMatchObject([{ kind: 'test' }]);
  });

  test('explains a test alert that is not allowed', async () => {
    await renderApp({
      scenario: { notificationPermission: 'denied' },
      routes: [{ name: 'Settings' }],
    });
    await pressButton(/Send a test alert/);
    expect(screen.getByText('Notifications are not allowed.')).toBeOnTheScreen();
  });
});

test('the alerts move to the next eclipse while the app stays open', async () => {
  const { alertScheduler } = await renderApp({
    ...SAVED_TARIFA,
    scenario: { time: '2027-08-02T23:59:30Z' },
  });
  await advanceTime(31_000);
  await advanceTime();
  expect(alertScheduler.getScheduledAlerts()[0].target?.eclipseId).toBe('2028-01-26');
});

describe('a tap on a notification', () => {
  test('opens its place', async () => {
    const { alertScheduler } = await renderApp(SAVED_TARIFA);
    act(() => alertScheduler.tapAlert(alertScheduler.getScheduledAlerts()[0]));
    await advanceTime();
    expect(screen.getByText('5 alerts scheduled')).toBeOnTheScreen();
  });

  test('opens its place when it launches the app', async () => {
    const previousApp = await renderApp(SAVED_TARIFA);
    const { alertScheduler } = previousApp;
    screen.unmount();
    alertScheduler.tapAlert(alertScheduler.getScheduledAlerts()[0]);
    await renderApp(SAVED_TARIFA, { alertScheduler });
    expect(screen.getByText('5 alerts scheduled')).toBeOnTheScreen();
  });

  test('does not cover the live guide of its place', async () => {
    const { alertScheduler } = await renderApp({
      ...SAVED_TARIFA,
      scenario: { time: '2027-08-02T08:47:00Z' },
      routes: [{ name: 'Guide', params: { location: TARIFA, eclipseId: '2027-08-02' } }],
    });
    act(() => alertScheduler.tapAlert(alertScheduler.getScheduledAlerts()[0]));
    await advanceTime();
    expect(screen.queryByText('Alerts for this place')).not.toBeOnTheScreen();
  });
});
