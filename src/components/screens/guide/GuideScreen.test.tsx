import { screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createGuideLaunch,
  createGuideSample,
  getSampleInterval,
} from '../../../../dev/guideSamples';
import { SAMPLE_POSITIONS, type Scenario } from '../../../../dev/scenario';
import { changeAppState } from '../../../../test/changeAppState';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { runClock } from '../../../../test/runClock';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);
const APPROACH_MS = startMs - 8 * MS_PER_MINUTE;

function openGuide(timeMs: number, scenario: Partial<Scenario> = {}) {
  return renderApp(createGuideLaunch(tarifa, timeMs, scenario));
}

function expectInstruction(text: string | RegExp) {
  expect(within(screen.getByTestId('instruction')).getByText(text)).toBeOnTheScreen();
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('a total location', () => {
  it('says when the guide starts if it is opened too early', async () => {
    await openGuide(tarifa.startMs - 5 * MS_PER_HOUR);
    expect(screen.getByText('The live guide starts at 08:40')).toBeOnTheScreen();
  });

  it('counts down to the first contact', async () => {
    await openGuide(tarifa.startMs - 5 * MS_PER_MINUTE + 500);
    expect(screen.getByLabelText('Eclipse begins in 5 minutes')).toHaveTextContent(/5:00/);
  });

  it('counts down to "glasses on" during totality', async () => {
    await openGuide(endMs - 139 * MS_PER_SECOND);
    expect(screen.getByLabelText('Glasses back on in 2 minutes 19 seconds')).toBeOnTheScreen();
  });

  it('says "glasses off" at the start of the interval and not before', async () => {
    await openGuide(startMs - 700);
    await advanceTime(699);
    expectInstruction('Glasses on');
    await advanceTime(1);
    expectInstruction('Glasses off');
  });

  it('says "glasses on" in the millisecond that the interval ends', async () => {
    await openGuide(endMs - 300);
    await advanceTime(299);
    expectInstruction('Glasses ready');
    await advanceTime(1);
    expectInstruction('Glasses on now');
  });

  it('says that the eclipse is over after the last contact', async () => {
    await openGuide(tarifa.endMs + MS_PER_MINUTE);
    expect(screen.getByText('The eclipse is over')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    const app = await openGuide(APPROACH_MS);
    expect(app.screenWakeLock.isHeld()).toBe(true);
  });
});

describe('a location with no safe moment', () => {
  it.each([
    ['Madrid', /never fully covered here/],
    ['36.77703, -4.99905', /on the limit of the path/],
    ['34.665, -5.5', /through the Moon’s valleys/],
    ['36.83, -4.42', /This spot is outside the path/],
    ['36.783, -2.243', /Officially a partial eclipse/],
  ])('keeps the glasses on at the maximum in %s and explains why', async (text, explanation) => {
    const sample = createGuideSample(text);
    await renderApp(createGuideLaunch(sample, sample.peakMs));
    expectInstruction('Glasses on');
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('ends at sunset in Barcelona', async () => {
    const barcelona = createGuideSample('Barcelona', '2028-01-26');
    await renderApp(createGuideLaunch(barcelona, barcelona.endMs + MS_PER_SECOND));
    expect(screen.getByText('The Sun has set')).toBeOnTheScreen();
  });

  it('has no guide for an eclipse that is not visible', async () => {
    await renderApp(createGuideLaunch({ ...tarifa, eclipseId: '2028-07-22' }, APPROACH_MS));
    expect(screen.getByText('Not visible from here')).toBeOnTheScreen();
  });
});

describe('presence', () => {
  it('keeps the glasses on without a fix', async () => {
    await openGuide(tarifa.peakMs, { position: null });
    expectInstruction(/until your position is confirmed/);
  });

  it('says "glasses off" after "I am here"', async () => {
    await openGuide(tarifa.peakMs, { position: null });
    await pressButton('I am here');
    expectInstruction('Glasses off');
  });

  it('uses the shorter interval after "I am here"', async () => {
    await openGuide(endMs - 2 * MS_PER_SECOND, { position: null });
    await pressButton('I am here');
    expectInstruction('Glasses on now');
  });

  it('does not offer "I am here" where only a fix leaves an interval', async () => {
    const sample = createGuideSample('34.70, -5.5');
    await renderApp(createGuideLaunch(sample, sample.peakMs, { position: null }));
    expectInstruction(/only GPS can confirm/);
    expect(screen.queryByRole('button', { name: 'I am here' })).toBeNull();
  });

  it('warns before "I am here" when the location came from an approximate fix', async () => {
    const sample = { ...tarifa, location: { ...tarifa.location, accuracyM: 3000 } };
    await renderApp(createGuideLaunch(sample, APPROACH_MS, { position: null }));
    expect(screen.getByText(/This spot may be 3.0 km out/)).toBeOnTheScreen();
  });

  it('overrides "I am here" with a coarse fix from elsewhere', async () => {
    const app = await openGuide(tarifa.peakMs, { position: null });
    await pressButton('I am here');
    await app.changeScenario({ position: SAMPLE_POSITIONS.approximate });
    expectInstruction('Glasses on');
    expect(screen.getByText(/You are not at this spot/)).toBeOnTheScreen();
  });

  it('offers the times for the actual position', async () => {
    await openGuide(tarifa.peakMs, { position: SAMPLE_POSITIONS.madrid });
    await pressButton('Get times for my position');
    expect(screen.getByText('Live · GPS confirms this spot')).toBeOnTheScreen();
    expectInstruction(/never fully covered here/);
  });

  it('asks for the location permission only when the user taps', async () => {
    const app = await openGuide(tarifa.peakMs, { locationPermission: 'undetermined' });
    expect(await app.locationProvider.getPermissionStatus()).toBe('undetermined');
    await pressButton('Use GPS');
    await advanceTime();
    expectInstruction('Glasses off');
  });
});

describe('a resume or a clock jump', () => {
  it('removes "glasses off" before the app is suspended', async () => {
    await openGuide(tarifa.peakMs);
    changeAppState('inactive');
    expectInstruction('Glasses on');
  });

  it('restores "glasses off" on a resume inside the interval', async () => {
    await openGuide(tarifa.peakMs);
    changeAppState('background');
    changeAppState('active');
    expectInstruction('Glasses off');
  });

  it('shows "glasses on" on a resume after the interval, before any timer runs', async () => {
    await openGuide(tarifa.peakMs);
    changeAppState('background');
    jest.setSystemTime(Date.now() + 10 * MS_PER_MINUTE);
    changeAppState('active');
    expectInstruction('Glasses on');
  });

  it('follows a clock that is set back within one tick', async () => {
    await openGuide(tarifa.peakMs);
    jest.setSystemTime(Date.now() - 10 * MS_PER_MINUTE);
    await advanceTime(MS_PER_SECOND);
    expectInstruction('Glasses on');
  });
});

describe('the safety sheet', () => {
  it('appears a minute before a contact, beside the countdown and the instruction', async () => {
    await openGuide(tarifa.startMs - 61 * MS_PER_SECOND);
    expect(screen.queryByText('Protect your eyes')).toBeNull();
    await runClock(2 * MS_PER_SECOND);
    expect(screen.getByText(/certified ISO 12312-2 filters/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expectInstruction('Glasses on');
  });

  it('dismisses itself', async () => {
    await openGuide(tarifa.startMs - 17 * MS_PER_SECOND);
    expect(screen.getByText('Protect your eyes')).toBeOnTheScreen();
    await runClock(3 * MS_PER_SECOND);
    expect(screen.queryByText('Protect your eyes')).toBeNull();
  });

  it('returns for the next contact after it was closed', async () => {
    const app = await openGuide(startMs - 30 * MS_PER_SECOND);
    await pressButton('Close');
    expect(screen.queryByText('Protect your eyes')).toBeNull();
    await app.changeScenario({ time: new Date(endMs - 30 * MS_PER_SECOND).toISOString() });
    expect(screen.getByText(/back on at the first sunlight/)).toBeOnTheScreen();
  });

  it('says that an annular eclipse has no safe moment', async () => {
    const seville = createGuideSample('Sevilla', '2028-01-26');
    await renderApp(createGuideLaunch(seville, seville.startMs - 30 * MS_PER_SECOND));
    expect(screen.getByText(/no safe moment\. Use ISO 12312-2/)).toBeOnTheScreen();
  });
});

describe('the filter reminder', () => {
  it('is scheduled before totality, for 15 s before the interval ends', async () => {
    const app = await openGuide(APPROACH_MS);
    expect(app.alertScheduler.getScheduledAlerts()).toMatchObject([
      { kind: 'filterReminder', fireAtMs: expect.closeTo(endMs - 15 * MS_PER_SECOND, -1) },
    ]);
  });

  it('is replaced by "keep this screen open" when notifications are denied', async () => {
    await openGuide(tarifa.peakMs, { notificationPermission: 'denied' });
    expectInstruction('Glasses off');
    expect(screen.getByText('Keep this screen open')).toBeOnTheScreen();
  });

  it('is scheduled once the user allows notifications', async () => {
    const app = await openGuide(APPROACH_MS, { notificationPermission: 'undetermined' });
    await pressButton('Allow notifications');
    expect(app.alertScheduler.getScheduledAlerts()).toHaveLength(1);
    expect(screen.queryByText('Keep this screen open')).toBeNull();
  });

  it('leads to the exact-alarm setting when only that is missing', async () => {
    const app = await openGuide(APPROACH_MS, { hasExactAlarmPermission: false });
    await pressButton('Allow notifications');
    expect(app.alertScheduler.openedSettingsPages).toEqual(['exactAlarms']);
  });

  it('withholds "glasses off" until an unresponsive scheduler times out', async () => {
    const app = await openGuide(tarifa.peakMs, { position: null });
    jest.spyOn(app.alertScheduler, 'scheduleAlert').mockReturnValue(new Promise(() => undefined));
    await pressButton('I am here');
    expectInstruction('Glasses on');
    await runClock(2 * MS_PER_SECOND);
    expectInstruction('Glasses off');
  });
});
