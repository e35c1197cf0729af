import { screen } from '@testing-library/react-native';

import { findLocation } from '../../../../dev/sampleLocations';
import type { Scenario } from '../../../../dev/scenario';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { Formatter } from '@/services/i18n/formatter';

/** Long enough for the filter to settle on a new pose. */
const SETTLE_MS = 2000;

async function renderCompass(
  scenario: Partial<Scenario> = {},
  placeName = 'Tarifa',
  eclipseId = '2027-08-02',
) {
  const location = findLocation(placeName);
  const app = await renderApp({
    scenario: { headingDeg: 62, ...scenario },
    routes: [{ name: 'Compass', params: { location, eclipseId } }],
  });
  await advanceTime(100);
  return {
    ...app,
    async movePhone(changes: Partial<Scenario>) {
      await app.changeScenario(changes);
      await advanceTime(SETTLE_MS);
    },
  };
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('guidance', () => {
  test.each([
    [62, 'Turn 33° right'],
    [140, 'Turn 45° left'],
    [95, 'Straight ahead'],
  ])('facing %d° reads "%s"', async (headingDeg, expectedText) => {
    await renderCompass({ headingDeg });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the heading is the same with the phone upright', async () => {
    await renderCompass({ tiltDeg: 90 });
    expect(screen.getByText('Facing ENE 62° · Sun at E 95°')).toBeOnTheScreen();
  });

  test('choosing a contact moves the target', async () => {
    await renderCompass();
    await pressButton('Eclipse ends');
    await advanceTime(100);
    expect(screen.getByText('Turn 47° right')).toBeOnTheScreen();
    expect(screen.getByText('53° high')).toBeOnTheScreen();
  });

  test.each([
    ['Tarifa', '2027-08-02', 'Totality begins'],
    ['Barcelona', '2028-01-26', 'Ring begins'],
  ])('C2 in %s on %s is labelled "%s"', async (placeName, eclipseId, expectedLabel) => {
    await renderCompass({}, placeName, eclipseId);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('contacts below the horizon cannot be chosen', async () => {
    await renderCompass({}, 'Barcelona', '2028-01-26');
    expect(screen.getByRole('button', { name: 'Ends at sunset' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Eclipse ends' })).toBeNull();
  });

  test('the tilt follows the phone', async () => {
    const { movePhone } = await renderCompass();
    await movePhone({ tiltDeg: 37 });
    expect(screen.getByText(/^Phone tilt 37°/)).toBeOnTheScreen();
  });

  test('alignment plays one tick', async () => {
    const { haptics, movePhone } = await renderCompass();
    await movePhone({ headingDeg: 95 });
    expect(haptics.playedEffects).toEqual(['tick']);
  });

  test('a phone at rest causes no re-render', async () => {
    await renderCompass();
    const formatAzimuth = jest.spyOn(Formatter.prototype, 'formatAzimuth');
    await advanceTime(SETTLE_MS);
    expect(formatAzimuth).not.toHaveBeenCalled();
  });
});

describe('position', () => {
  test.each(['denied', 'undetermined'] as const)(
    'with location permission %s, the declination at the location corrects the heading',
    async (locationPermission) => {
      await renderCompass({ locationPermission, headingDeg: 0 }, 'Luxor');
      expect(screen.getByText(/^Facing N 4°/)).toBeOnTheScreen();
    },
  );

  test('the screen never prompts for location', async () => {
    const { locationProvider } = await renderCompass({ locationPermission: 'undetermined' });
    expect(await locationProvider.getPermissionStatus()).toBe('undetermined');
  });

  test('a user far from the location is told to check the skyline there', async () => {
    await renderCompass({}, 'Cádiz');
    expect(screen.getByText(/^You are 8\d km from this spot/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('granting the motion permission starts the compass', async () => {
    await renderCompass({ motionPermission: 'undetermined' });
    await pressButton('Allow motion sensors');
    await advanceTime(100);
    expect(screen.getByText('Turn 33° right')).toBeOnTheScreen();
  });

  test('denying the motion permission offers the settings', async () => {
    const { linking } = await renderCompass({
      motionPermission: 'undetermined',
      promptAnswer: 'denied',
    });
    await pressButton('Allow motion sensors');
    await pressButton('Open settings');
    expect(linking.settingsOpenCount).toBe(1);
  });

  test('a permission granted in the settings starts the compass on return', async () => {
    const { movePhone } = await renderCompass({ motionPermission: 'denied' });
    await movePhone({ motionPermission: 'granted' });
    expect(screen.getByText('Turn 33° right')).toBeOnTheScreen();
  });

  test('a disturbed field replaces the guidance with the figure eight', async () => {
    await renderCompass({ magnetometer: 'disturbed' });
    expect(screen.getByText('Move phone in a figure eight')).toBeOnTheScreen();
    expect(screen.queryByText(/^Turn/)).toBeNull();
  });

  test.each([
    ['a disturbed field', { magnetometer: 'disturbed' }],
    ['a phone on its side', { tiltDeg: 90, rollDeg: 90 }],
    ['no sample yet', { magnetometer: 'silent' }],
  ] as const)('the Sun’s bearing is shown with %s', async (_, scenario) => {
    await renderCompass(scenario);
    expect(screen.getByText('Sun at E 95°')).toBeOnTheScreen();
  });

  test('a sensor that sends nothing for 2 s is replaced by the numbers', async () => {
    await renderCompass({ magnetometer: 'silent' });
    await advanceTime(2000);
    expect(screen.getByText('The compass is not responding')).toBeOnTheScreen();
  });

  test('a sensor that stops is replaced by the numbers within 4 s', async () => {
    const { changeScenario } = await renderCompass();
    await changeScenario({ magnetometer: 'silent' });
    await advanceTime(4000);
    expect(screen.getByText('E 95°')).toBeOnTheScreen();
  });

  test('the dial returns with the first sample after a timeout', async () => {
    const { changeScenario } = await renderCompass({ magnetometer: 'silent' });
    await advanceTime(2000);
    await changeScenario({ magnetometer: 'calibrated' });
    await advanceTime(100);
    expect(screen.getByText('Turn 33° right')).toBeOnTheScreen();
  });

  test('the bearing of a Sun below 10° has one decimal', async () => {
    await renderCompass({}, 'Madrid', '2026-08-12');
    expect(screen.getByText(/Sun at WNW 283\.\d°$/)).toBeOnTheScreen();
  });

  test('the skyline is not marked for a contact in another direction', async () => {
    await renderCompass({}, 'Barcelona', '2028-01-26');
    await pressButton('Eclipse begins');
    expect(screen.queryByText(/^Skyline/)).toBeNull();
  });

  test('without a magnetometer only the numbers appear', async () => {
    await renderCompass({ magnetometer: 'missing' });
    expect(screen.getByText('E 95°')).toBeOnTheScreen();
    expect(screen.getByText('38° high')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Compass dial/)).toBeNull();
  });

  test.each([
    ['Luxor', '2027-08-02', 'Almost overhead'],
    ['Madrid', '2026-08-12', 'You need a clear horizon'],
    ['Barcelona', '2028-01-26', 'Hills hide the ring here'],
    ['Barcelona', '2028-01-26', 'Skyline 1.2° high'],
    ['Sevilla', '2028-01-26', 'Open view'],
    ['Madrid', '2027-02-06', 'Not visible from here'],
    ['Tarifa', '2027-08-02', 'Never look at the Sun without certified filters.'],
  ])('%s on %s shows "%s"', async (placeName, eclipseId, expectedText) => {
    await renderCompass({}, placeName, eclipseId);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('focus', () => {
  test('the sensors run only until the screen is left', async () => {
    const { headingProvider } = await renderCompass();
    expect(headingProvider.isWatching()).toBe(true);
    await pressButton('Back');
    expect(headingProvider.isWatching()).toBe(false);
  });

  test('the sensors do not run while another screen has focus', async () => {
    const params = { location: findLocation('Tarifa'), eclipseId: '2027-08-02' };
    const { headingProvider } = await renderApp({
      routes: [
        { name: 'Compass', params },
        { name: 'Forecast', params },
      ],
    });
    expect(headingProvider.isWatching()).toBe(false);
  });

  test('the display stays awake only until the screen is left', async () => {
    const { screenWakeLock } = await renderCompass();
    expect(screenWakeLock.isHeld()).toBe(true);
    await pressButton('Back');
    expect(screenWakeLock.isHeld()).toBe(false);
  });
});
