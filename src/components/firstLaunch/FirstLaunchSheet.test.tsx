import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

function renderFirstLaunch() {
  return renderApp({ settings: { hasCompletedFirstLaunch: false } });
}

test('the sheet lists the six safety rules', async () => {
  await renderFirstLaunch();

  for (const rule of [
    /ISO 12312-2 on your eclipse glasses/,
    'Sunglasses are not safe',
    'Annular or partial: no safe moment',
    'Cameras and binoculars need their own filter',
    'Discard damaged filters',
    'Supervise children',
  ]) {
    expect(screen.getByText(rule)).toBeOnTheScreen();
  }
});

test('the sheet returns after a restart while it is unacknowledged', async () => {
  const app = await renderFirstLaunch();

  await app.restartApp();

  expect(screen.getByText('Welcome to Umbrario')).toBeOnTheScreen();
});

test('the sheet stays closed after a restart once it is acknowledged', async () => {
  const app = await renderFirstLaunch();
  await pressButton('I understand');

  await app.restartApp();

  expect(screen.queryByText('Welcome to Umbrario')).toBeNull();
});

test('nothing is reported while the sheet is open', async () => {
  const app = await renderFirstLaunch();

  await advanceTime(60_000);

  expect(screen.getByRole('switch', { name: 'Usage reports' })).toBeChecked();
  expect(app.telemetry.deliveredReports).toEqual([]);
});

test('reporting starts when the sheet is closed', async () => {
  const app = await renderFirstLaunch();

  await pressButton('I understand');

  expect(app.telemetry.deliveredReports).toMatchObject([
    { event: { name: 'first_launch_completed' } },
  ]);
});

test('no report is sent after reports are disabled on the sheet, also after a restart', async () => {
  const app = await renderFirstLaunch();
  fireEvent.press(screen.getByRole('switch', { name: 'Usage reports' }));

  await pressButton('I understand');
  await app.restartApp([{ name: 'Settings' }]);

  expect(app.telemetry.deliveredReports).toEqual([]);
});

test('a tap outside the sheet does not accept it', async () => {
  await renderFirstLaunch();

  fireEvent.press(screen.getByTestId('sheetBackdrop'));

  expect(screen.getByText('Welcome to Umbrario')).toBeOnTheScreen();
});

test('the Android back button does not accept the sheet', async () => {
  await renderFirstLaunch();

  fireEvent(screen.getByText('Welcome to Umbrario'), 'requestClose');

  expect(screen.getByText('Welcome to Umbrario')).toBeOnTheScreen();
});
