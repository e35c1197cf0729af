import { createGuideLaunch, createGuideSample, getSampleInterval } from '../../../dev/guideSamples';
import { SAMPLE_POSITIONS } from '../../../dev/scenario';
import { startPhone } from '../../../test/guidePhone';
import { computeDestination } from '@/utils/geodesy';

const GLASSES_OFF = 'Glasses off, if the Sun is fully covered.';
const GLASSES_ON = 'Glasses on! Glasses on now.';

const tarifa = createGuideSample('Tarifa');
const { startMs, endMs } = getSampleInterval(tarifa);
const APPROACH_MS = startMs - 480_000;
const savedTarifa = [{ location: tarifa.location, alertsEnabled: true }];

function startInTarifa(timeMs, scenario = {}, options = {}) {
  return startPhone({ ...createGuideLaunch(tarifa, timeMs, scenario), ...options });
}

async function startRunning(timeMs, scenario = {}, options = {}) {
  const phone = await startInTarifa(timeMs, scenario, options);
  phone.stores.liveGuide.openLocation(tarifa.location);
  await phone.startGuide();
  return phone;
}

async function startConfirmed(timeMs) {
  const phone = await startRunning(timeMs, { position: null });
  phone.stores.liveGuide.confirmPresence();
  await phone.advanceTime();
  return phone;
}

function createPosition(bearingDeg, distanceKm, changes = {}) {
  const point = computeDestination(tarifa.location, bearingDeg, distanceKm);
  return { ...point, elevationM: tarifa.location.elevationM, accuracyM: 8, ...changes };
}

describe('the site', () => {
  test('is absent on an ordinary day', async () => {
    const phone = await startInTarifa(startMs - 3 * 86_400_000, {}, { savedPlaces: savedTarifa });
    expect(phone.getSnapshot().guide).toBeNull();
  });

  test('needs no position watch on an ordinary day', async () => {
    const phone = await startInTarifa(startMs - 3 * 86_400_000);
    expect(phone.locationProvider.getWatchModes()).toEqual([]);
  });

  test('follows a user who moves', async () => {
    const phone = await startInTarifa(APPROACH_MS);
    const position = createPosition(0, 5);
    await phone.changeScenario({ position });
    expect(phone.getSnapshot().guide.site.location.latitude).toBe(position.latitude);
  });

  test('stays at the last fix, with glasses on, when a running guide loses reception', async () => {
    const position = createPosition(0, 5);
    const phone = await startRunning(startMs - 900_000);
    await phone.changeScenario({ position });
    await phone.changeScenario({ position: null });
    await phone.advanceTime(601_000);
    expect(phone.getSnapshot().guide).toMatchObject({
      site: { location: { latitude: position.latitude } },
      state: { instruction: 'unconfirmed' },
    });
  });

  test('has the altitude of the fix', async () => {
    const position = createPosition(0, 0, { elevationM: 3482 });
    const phone = await startInTarifa(APPROACH_MS, { position });
    expect(phone.getSnapshot().guide.site.altitudeM).toBe(3482);
  });

  test('is the primary place, with glasses on, while the position is unknown', async () => {
    const options = { savedPlaces: savedTarifa };
    const phone = await startInTarifa(tarifa.peakMs, { position: null }, options);
    expect(phone.getInstruction()).toBe('unconfirmed');
  });
});

describe('the session', () => {
  test('does not speak before it is started', async () => {
    const phone = await startInTarifa(APPROACH_MS);
    await phone.advanceTo(startMs - 61_000);
    expect(phone.getSpokenTexts()).toEqual([]);
  });

  test('starts by itself a minute before the interval', async () => {
    const phone = await startInTarifa(startMs - 62_000);
    await phone.advanceTo(startMs - 59_000);
    expect(phone.getSnapshot().isRunning).toBe(true);
  });

  test('does not start by itself in the background', async () => {
    const phone = await startInTarifa(startMs - 62_000);
    await phone.changeScenario({ isForeground: false });
    await phone.advanceTo(tarifa.peakMs);
    expect(phone.getSpokenTexts()).toEqual([]);
  });

  test('does not start by itself after the user stopped it', async () => {
    const phone = await startRunning(startMs - 62_000);
    phone.stores.liveGuide.stopGuide();
    await phone.advanceTo(tarifa.peakMs);
    expect(phone.getInstruction()).toBe('cannotRevoke');
  });

  test('says "glasses on" when it is stopped during "glasses off"', async () => {
    const phone = await startRunning(tarifa.peakMs);
    phone.stores.liveGuide.stopGuide();
    expect(phone.getSpokenTexts().at(-1)).toBe(GLASSES_ON);
  });

  test('continues after a restart', async () => {
    const phone = await startRunning(APPROACH_MS);
    await phone.restartProcess();
    expect(phone.locationProvider.getWatchModes()).toEqual(['background']);
  });

  test('does not say "glasses on" for a restart during "glasses off"', async () => {
    const phone = await startRunning(tarifa.peakMs);
    await phone.restartProcess();
    expect(phone.getSpokenTexts()).toEqual([GLASSES_OFF, GLASSES_OFF]);
  });

  test('announces the end of the eclipse', async () => {
    const phone = await startRunning(tarifa.endMs - 2000);
    await phone.advanceTime(2000);
    expect(phone.getSpokenTexts().at(-1)).toBe('The eclipse is over.');
  });

  test('releases the background watch and the display when the eclipse ends', async () => {
    const phone = await startRunning(tarifa.endMs - 2000);
    await phone.advanceTime(2000);
    expect(phone.locationProvider.getWatchModes()).not.toContain('background');
    expect(phone.screenWakeLock.isHeld()).toBe(false);
  });

  test('leaves no position in storage after the eclipse', async () => {
    const phone = await startRunning(tarifa.peakMs);
    await phone.changeScenario({ time: '2027-08-02T13:00:00Z' });
    expect(await phone.storage.getAllKeys()).not.toContain('liveGuide/current');
  });

  test('starts unmuted although an earlier eclipse was muted', async () => {
    const phone = await startRunning(tarifa.peakMs, {}, { settings: { isVoiceEnabled: false } });
    expect(phone.getSpokenTexts()).toEqual([GLASSES_OFF]);
  });
});

describe('"I am here"', () => {
  test('survives a restart', async () => {
    const phone = await startConfirmed(tarifa.peakMs);
    await phone.restartProcess();
    expect(phone.getInstruction()).toBe('totality');
  });

  test('says "glasses on" when it is undone during "glasses off"', async () => {
    const phone = await startConfirmed(tarifa.peakMs);
    phone.stores.liveGuide.undoConfirmation();
    expect(phone.getSpokenTexts().at(-1)).toBe(GLASSES_ON);
  });

  test('is refused 11 minutes after a distant fix, also after a restart', async () => {
    const phone = await startInTarifa(APPROACH_MS - 660_000, { position: SAMPLE_POSITIONS.madrid });
    await phone.changeScenario({ position: null });
    await phone.advanceTime(660_000);
    await phone.restartProcess();
    phone.stores.liveGuide.openLocation(tarifa.location);
    phone.stores.liveGuide.confirmPresence();
    expect(phone.getSnapshot().guide.site.conditions.source).toBe('assumed');
  });
});

describe('in the background', () => {
  test('the voice says "glasses off" and "glasses on"', async () => {
    const phone = await startRunning(startMs - 5000);
    await phone.changeScenario({ isForeground: false });
    await phone.advanceTo(endMs);
    expect(phone.getSpokenTexts()).toEqual(expect.arrayContaining([GLASSES_OFF, GLASSES_ON]));
  });

  test('fixes drive the ticks while timers are stopped', async () => {
    const phone = await startRunning(endMs - 20_000);
    await phone.changeScenario({ isForeground: false });
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
    await phone.advanceTo(endMs + 1000);
    setTimeoutSpy.mockRestore();
    expect(phone.getSpokenTexts().at(-1)).toBe(GLASSES_ON);
  });

  test.each([
    { notificationPermission: 'denied' },
    { hasExactAlarmPermission: false },
    { notificationSound: 'soundOff' },
    { notificationSound: 'doNotDisturb' },
    { notificationSound: 'silentChannel' },
  ])('"glasses off" is revoked for %j', async (scenario) => {
    const phone = await startRunning(tarifa.peakMs, scenario);
    await phone.changeScenario({ isForeground: false });
    expect(phone.getSpokenTexts()).toEqual([GLASSES_OFF, GLASSES_ON]);
  });

  test('"glasses off" is revoked without a background watch', async () => {
    const phone = await startRunning(tarifa.peakMs, { locationPermission: 'denied' });
    phone.stores.liveGuide.confirmPresence();
    await phone.advanceTime();
    await phone.changeScenario({ isForeground: false });
    expect(phone.getSpokenTexts().slice(-2)).toEqual([GLASSES_OFF, GLASSES_ON]);
  });

  test('"glasses off" is withheld while the voice is muted', async () => {
    const phone = await startRunning(startMs - 5000);
    phone.stores.userData.getState().updateSettings({ isVoiceEnabled: false });
    await phone.changeScenario({ isForeground: false });
    await phone.advanceTo(tarifa.peakMs);
    expect(phone.getInstruction()).toBe('cannotRevoke');
  });

  test('"glasses off" is withheld after the speech engine failed', async () => {
    const phone = await startRunning(startMs - 15_000);
    jest.spyOn(phone.speechSynthesizer, 'speakText').mockResolvedValue('failed');
    await phone.changeScenario({ isForeground: false });
    await phone.advanceTo(startMs + 1000);
    expect(phone.getInstruction()).toBe('cannotRevoke');
  });

  test('a process that resumes after the interval says only "glasses on"', async () => {
    const phone = await startRunning(tarifa.peakMs);
    await phone.changeScenario({ isForeground: false });
    phone.suspendProcess(300_000);
    await phone.advanceTime(3000);
    expect(phone.getSpokenTexts()).toEqual([GLASSES_OFF, GLASSES_ON]);
  });

  test('a killed process leaves the reminder', async () => {
    const phone = await startRunning(tarifa.peakMs);
    phone.killProcess();
    await phone.advanceTime(5000);
    expect(phone.getEndAlerts()).toMatchObject([{ kind: 'filterReminder' }]);
  });
});

describe('the reminder', () => {
  test('fires 10 to 11 s before the interval ends, after the spoken warning', async () => {
    const [{ fireAtMs }] = (await startRunning(APPROACH_MS)).getEndAlerts();
    expect(endMs - fireAtMs).toBeGreaterThanOrEqual(10_000);
    expect(endMs - fireAtMs).toBeLessThanOrEqual(11_000);
  });

  test("replaces the saved place's end alert", async () => {
    const phone = await startRunning(APPROACH_MS, {}, { savedPlaces: savedTarifa });
    expect(phone.getEndAlerts()).toMatchObject([{ kind: 'filterReminder' }]);
  });

  test('is withdrawn when the user leaves the path', async () => {
    const phone = await startRunning(APPROACH_MS);
    await phone.changeScenario({ position: SAMPLE_POSITIONS.madrid });
    expect(phone.getEndAlerts()).toEqual([]);
  });

  test("gives the saved place's end alert back when the guide is stopped", async () => {
    const phone = await startRunning(APPROACH_MS, {}, { savedPlaces: savedTarifa });
    phone.stores.liveGuide.stopGuide();
    await phone.advanceTime();
    expect(phone.getEndAlerts()).toMatchObject([{ kind: 'totalityEnd' }]);
  });

  test('stays when the position is lost after "glasses off"', async () => {
    const phone = await startConfirmed(tarifa.peakMs);
    phone.stores.liveGuide.undoConfirmation();
    await phone.advanceTime();
    expect(phone.getEndAlerts()).toHaveLength(1);
  });

  test('delays "glasses off" for 2 s at most when the scheduler does not respond', async () => {
    const phone = await startRunning(tarifa.peakMs, { position: null });
    jest.spyOn(phone.alertScheduler, 'scheduleAlert').mockReturnValue(new Promise(() => undefined));
    phone.stores.liveGuide.confirmPresence();
    await phone.advanceTime(1999);
    expect(phone.getInstruction()).toBe('verifying');
    await phone.advanceTime(1);
    expect(phone.getInstruction()).toBe('totality');
  });
});

describe("another saved place's totality alerts", () => {
  const savedPlaces = [{ location: createGuideSample('Málaga').location, alertsEnabled: true }];

  function getStartAlertLatitudes(phone) {
    const alerts = phone.alertScheduler.getScheduledAlerts();
    return alerts
      .filter(({ kind }) => kind === 'totalityStart')
      .map((alert) => alert.target.location.latitude);
  }

  test('are replaced by those of the position', async () => {
    const phone = await startInTarifa(APPROACH_MS, {}, { savedPlaces });
    expect(getStartAlertLatitudes(phone)).toEqual([tarifa.location.latitude]);
  });

  test('stay while the position is only assumed', async () => {
    const phone = await startRunning(APPROACH_MS, { position: null }, { savedPlaces });
    expect(getStartAlertLatitudes(phone)).toEqual([savedPlaces[0].location.latitude]);
  });
});

describe('a wrong clock', () => {
  test.each([60, 4, -4, -60])('of %d s never lets the voice say "glasses off"', async (errorS) => {
    const phone = await startRunning(startMs + 20_000, { clockErrorS: errorS });
    await phone.advanceTo(endMs);
    expect(phone.getSpokenTexts()).not.toContain(GLASSES_OFF);
  });

  test('that jumps into the interval does not let the voice say "glasses off"', async () => {
    const phone = await startRunning(startMs - 40_000);
    await phone.advanceTime(2000);
    await phone.changeScenario({ time: new Date(startMs + 22_000).toISOString(), clockErrorS: 60 });
    await phone.advanceTime(10_000);
    expect(phone.getSpokenTexts().join()).not.toMatch(/Glasses off|You may look/);
  });

  test('is remembered across a restart without reception', async () => {
    const phone = await startRunning(startMs - 10_000, { clockErrorS: 60 });
    await phone.advanceTime(2000);
    await phone.changeScenario({ position: null });
    await phone.restartProcess();
    expect(phone.getInstruction()).toBe('clockWrong');
  });

  test('is detected again before "glasses off" when the user clears valid evidence', async () => {
    const phone = await startRunning(tarifa.peakMs, { clockErrorS: 60 });
    await phone.advanceTime(2000);
    phone.stores.clockCheck.clearEvidence();
    await phone.advanceTime(10_000);
    expect(phone.getSpokenTexts()).not.toContain(GLASSES_OFF);
  });

  test('is detected from the Date header of a forecast', async () => {
    const phone = await startConfirmed(APPROACH_MS);
    await phone.changeScenario({ clockErrorS: 60 });
    const { eclipse, location } = phone.getSnapshot().guide.site;
    phone.stores.forecast.retryForecasts(eclipse, [location]);
    await phone.advanceTime(3000);
    expect(phone.getInstruction()).toBe('clockWrong');
  });
});
