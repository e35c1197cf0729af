import { screen } from '@testing-library/react-native';

import type { LaunchOptions } from '../../../../dev/launchOptions';
import { TARIFA } from '../../../../test/alertFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { runClock } from '../../../../test/runClock';
import type { Route } from '@/services/navigation/routes';

const DAY_BEFORE = '2027-08-01T17:00:00Z';
const routes: Route[] = [{ name: 'Checklist', params: { eclipseId: '2027-08-02' } }];

function renderChecklist(options: LaunchOptions = {}) {
  return renderApp({
    savedPlaces: [{ location: TARIFA, alertsEnabled: true }],
    routes,
    ...options,
    scenario: { time: DAY_BEFORE, ...options.scenario },
  });
}

test('Home opens it on the day before', async () => {
  await renderChecklist({ routes: [] });
  await pressButton(/Ready for the eclipse/);
  expect(screen.getByText('Check your eclipse glasses')).toBeOnTheScreen();
});

test('the check of the filters is stored', async () => {
  const app = await renderChecklist();
  await pressButton('I have checked them');
  await app.restartApp(routes);
  expect(screen.getByText('All set')).toBeOnTheScreen();
});

test("an earlier eclipse's check of the filters does not count", async () => {
  await renderChecklist({ settings: { checkedFilterEclipseId: '2026-08-12' } });
  expect(screen.getByText('1 thing to check')).toBeOnTheScreen();
});

test('it detects a wrong clock from the position fixes', async () => {
  await renderChecklist({ scenario: { clockErrorS: 60 } });
  await runClock(10_000);
  expect(screen.getByText(/clock is .*fast/)).toBeOnTheScreen();
});

test('it requests the location permission', async () => {
  await renderChecklist({ scenario: { locationPermission: 'undetermined' } });
  await pressButton('Allow location');
  expect(screen.getByText('Precise location is on')).toBeOnTheScreen();
});

test('it opens the Do Not Disturb settings', async () => {
  const app = await renderChecklist({ scenario: { notificationSound: 'doNotDisturb' } });
  await pressButton('Open settings');
  expect(app.alertScheduler.openedSettingsPages).toEqual(['doNotDisturb']);
});

test('it detects a change of Do Not Disturb without a foreground event', async () => {
  const { alertScheduler } = await renderChecklist();
  alertScheduler.getSoundStatus = async () => 'doNotDisturb';
  await runClock(5000);
  expect(screen.getByText('Do Not Disturb is on')).toBeOnTheScreen();
});

test('it mentions the silent switch of an iPhone', async () => {
  await renderChecklist();
  expect(screen.getByText(/out of silent mode/)).toBeOnTheScreen();
});

test('it turns alerts on for the primary place', async () => {
  const app = await renderChecklist({ savedPlaces: [{ location: TARIFA }] });
  await pressButton('Turn them on for Tarifa');
  expect(app.alertScheduler.getScheduledAlerts()).toHaveLength(4);
});
