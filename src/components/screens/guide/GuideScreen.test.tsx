import { screen, within } from '@testing-library/react-native';

import {
  createGuideLaunch,
  createGuideSample,
  getSampleInterval,
} from '../../../../dev/guideSamples';
import {
  EAST_ALMERIA_TEXT,
  FIX_REQUIRED_TEXT,
  NEAR_LIMIT_2026_TEXT,
  NORTH_MALAGA_TEXT,
  NORTHERN_LIMIT_TEXT,
} from '../../../../test/locations';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';

const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);
const APPROACH_MS = startMs - 480_000;

function openGuide(timeMs, scenario = {}) {
  return renderApp(createGuideLaunch(tarifa, timeMs, scenario));
}

function expectInstruction(text) {
  expect(within(screen.getByTestId('instruction')).getByText(text)).toBeOnTheScreen();
}

describe('a total location', () => {
  it('says when the guide starts if it is opened too early', async () => {
    await openGuide(tarifa.startMs - 5 * 3_600_000);
    expect(screen.getByText('The live guide starts at 08:40')).toBeOnTheScreen();
  });

  it('counts down to "glasses on" during totality', async () => {
    await openGuide(endMs - 139_000);
    expect(screen.getByLabelText('Glasses back on in 2 minutes 19 seconds')).toBeOnTheScreen();
  });

  it('says "glasses off" in the millisecond that the interval starts', async () => {
    await openGuide(startMs - 700);
    await advanceTime(699);
    expectInstruction('Glasses on');
    await advanceTime(1);
    expectInstruction('Glasses off');
  });

  it('says "glasses on" in the millisecond that the interval ends', async () => {
    await openGuide(endMs - 16_000);
    await advanceTime(15_999);
    expectInstruction('Glasses ready');
    await advanceTime(1);
    expectInstruction('Glasses on now');
  });

  it('names the bright planets during totality', async () => {
    await openGuide(tarifa.peakMs);
    expect(screen.getByText(/Venus is right beside the Sun/)).toBeOnTheScreen();
  });

  it('leads from its end to the next eclipse', async () => {
    await openGuide(tarifa.endMs + 60_000);
    await pressButton(/Next here: 26 Jan 2028/);
    expect(screen.getByRole('heading', { name: 'Annular' })).toBeOnTheScreen();
  });

  it('can be started again after it was stopped', async () => {
    await openGuide(tarifa.peakMs);
    await pressButton('Stop the guide');
    expectInstruction(/The guide is stopped/);
    await pressButton('Start the guide');
    expectInstruction('Glasses off');
  });

  it('has no guide on an ordinary day', async () => {
    await openGuide(tarifa.startMs - 30 * 86_400_000);
    expect(screen.getByText('No eclipse today')).toBeOnTheScreen();
  });
});

describe('a location with no safe moment', () => {
  it.each([
    ['Madrid', '2027-08-02', /never fully covered here/],
    [NORTHERN_LIMIT_TEXT, '2027-08-02', /on the limit of the path/],
    [NEAR_LIMIT_2026_TEXT, '2026-08-12', /through the Moon’s valleys/],
    [NORTH_MALAGA_TEXT, '2027-08-02', /This spot is outside the path/],
    [EAST_ALMERIA_TEXT, '2027-08-02', /Officially a partial eclipse/],
  ])('keeps the glasses on in %s on %s and says why', async (text, eclipseId, explanation) => {
    const sample = createGuideSample(text, eclipseId);
    await renderApp(createGuideLaunch(sample, sample.peakMs));
    expectInstruction('Glasses on');
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('warns that hills hide the annularity in Barcelona', async () => {
    const barcelona = createGuideSample('Barcelona', '2028-01-26');
    await renderApp(createGuideLaunch(barcelona, barcelona.startMs));
    expect(screen.getAllByText(/hills/i)).not.toHaveLength(0);
  });

  it('has no guide for an eclipse that is not visible', async () => {
    const madrid = createGuideSample('Madrid');
    await renderApp(createGuideLaunch(madrid, Date.parse('2027-02-06T15:00:00Z')));
    expect(screen.getByText('Not visible from here')).toBeOnTheScreen();
  });
});

describe('without a fix', () => {
  it('says "glasses off" after "I am here"', async () => {
    await openGuide(tarifa.peakMs, { position: null });
    expectInstruction(/until your position is confirmed/);
    await pressButton('I am here');
    expectInstruction('Glasses off');
  });

  it('does not offer "I am here" where only a fix leaves an interval', async () => {
    const sample = createGuideSample(FIX_REQUIRED_TEXT);
    await renderApp(createGuideLaunch(sample, sample.peakMs, { position: null }));
    expectInstruction(/only GPS can confirm/);
    expect(screen.queryByRole('button', { name: 'I am here' })).toBeNull();
  });

  it('asks for the location permission only when the user taps', async () => {
    await openGuide(tarifa.peakMs, { locationPermission: 'undetermined' });
    expectInstruction('Glasses on');
    await pressButton('Allow location');
    expectInstruction('Glasses off');
  });
});

describe('the background', () => {
  it('leaves no "glasses off" in the last frame', async () => {
    const app = await openGuide(tarifa.peakMs);
    await app.changeScenario({ isForeground: false });
    expectInstruction('Glasses on');
  });

  it('is followed by "glasses off" on a return inside the interval', async () => {
    const app = await openGuide(tarifa.peakMs);
    await app.changeScenario({ isForeground: false });
    await app.changeScenario({ isForeground: true });
    expectInstruction('Glasses off');
  });

  it('is offered while the voice and the reminder work', async () => {
    await openGuide(APPROACH_MS);
    expect(screen.getByText('You can lock the phone')).toBeOnTheScreen();
  });

  it.each([
    [{ notificationPermission: 'denied' }, /Notifications are off/],
    [{ hasExactAlarmPermission: false }, /Alarms & reminders/],
    [{ notificationSound: 'doNotDisturb' }, /Do Not Disturb is on/],
  ])('is replaced by "keep this screen open" and its cause for %j', async (scenario, cause) => {
    await openGuide(APPROACH_MS, scenario);
    expect(screen.getByText('Keep this screen open')).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  it('is replaced by "keep this screen open" after a voice failure', async () => {
    const app = await openGuide(startMs - 301_000);
    jest.spyOn(app.speechSynthesizer, 'speakText').mockResolvedValue('failed');
    await advanceTime(2000);
    expect(screen.getByText('Keep this screen open')).toBeOnTheScreen();
    expect(screen.getByText(/The voice is not working/)).toBeOnTheScreen();
  });

  it('is offered once the user allows notifications', async () => {
    await openGuide(APPROACH_MS, { notificationPermission: 'undetermined' });
    await pressButton('Allow notifications');
    expect(screen.getByText('You can lock the phone')).toBeOnTheScreen();
  });

  it('has no permission prompt during totality', async () => {
    await openGuide(tarifa.peakMs, { notificationPermission: 'undetermined' });
    expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
  });
});

describe('a wrong clock', () => {
  it('is named with its error', async () => {
    await openGuide(startMs + 20_000, { clockErrorS: 60 });
    await advanceTime(2000);
    expect(screen.getByText('This phone’s clock is 1 minute fast')).toBeOnTheScreen();
  });

  it('allows "glasses off" once it is corrected and the evidence is cleared', async () => {
    const app = await openGuide(tarifa.peakMs, { clockErrorS: 60 });
    await advanceTime(2000);
    await app.changeScenario({ clockErrorS: 0 });
    await pressButton('I have corrected the clock');
    await advanceTime(1000);
    expectInstruction('Glasses off');
  });
});

describe('the safety panel', () => {
  it('appears a minute before a contact, beside the countdown', async () => {
    await openGuide(tarifa.startMs - 59_000);
    expect(screen.getByText(/certified ISO 12312-2 filters/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('returns for the next contact after it was closed', async () => {
    const app = await openGuide(startMs - 30_000);
    await pressButton('Close');
    expect(screen.queryByText('Protect your eyes')).toBeNull();
    await app.changeScenario({ time: new Date(endMs - 30_000).toISOString() });
    expect(screen.getByText(/back on at the first sunlight/)).toBeOnTheScreen();
  });

  it('says that an annular eclipse has no safe moment', async () => {
    const seville = createGuideSample('Sevilla', '2028-01-26');
    await renderApp(createGuideLaunch(seville, seville.startMs - 30_000));
    expect(screen.getByText(/no safe moment\. Use ISO 12312-2/)).toBeOnTheScreen();
  });
});
