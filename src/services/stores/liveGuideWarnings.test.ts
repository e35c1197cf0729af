import { createGuideSample } from '../../../dev/guideSamples';
import { SAMPLE_POSITIONS } from '../../../dev/scenario';
import {
  APPROACH_MS,
  endMs,
  GLASSES_OFF,
  GLASSES_ON,
  savedTarifa,
  startConfirmed,
  startInTarifa,
  startMs,
  startRunning,
  tarifa,
} from '../../../test/tarifaPhone';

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

  test('"glasses off" is revoked where the watch gives no fixes to drive the ticks', async () => {
    const phone = await startConfirmed(tarifa.peakMs);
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

  test("restores the saved place's end alert when the guide is stopped", async () => {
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

  test('stays when the guide is stopped after "glasses off"', async () => {
    const phone = await startRunning(tarifa.peakMs);
    phone.stores.liveGuide.stopGuide();
    await phone.advanceTime();
    expect(phone.getEndAlerts()).toMatchObject([{ kind: 'filterReminder' }]);
  });

  test('leaves the end alert scheduled when the system rejects it', async () => {
    const phone = await startInTarifa(APPROACH_MS, {}, { savedPlaces: savedTarifa });
    jest.spyOn(phone.alertScheduler, 'scheduleAlert').mockRejectedValue(new Error('Rejected'));
    await phone.startGuide();
    expect(phone.getEndAlerts()).toMatchObject([{ kind: 'totalityEnd' }]);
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

  test('return when the app is left outside the path with time to travel there', async () => {
    const scenario = { position: SAMPLE_POSITIONS.madrid };
    const phone = await startInTarifa(startMs - 3_600_000, scenario, { savedPlaces });
    await phone.changeScenario({ isForeground: false });
    expect(getStartAlertLatitudes(phone)).toEqual([savedPlaces[0].location.latitude]);
  });

  test('stay withdrawn when the app is left outside the path just before totality', async () => {
    const scenario = { position: SAMPLE_POSITIONS.madrid };
    const phone = await startInTarifa(startMs - 60_000, scenario, { savedPlaces });
    await phone.changeScenario({ isForeground: false });
    expect(getStartAlertLatitudes(phone)).toEqual([]);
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

  test('persists across a restart without reception', async () => {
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
