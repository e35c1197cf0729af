import { SAMPLE_POSITIONS } from '../../../dev/scenario';
import {
  APPROACH_MS,
  GLASSES_OFF,
  GLASSES_ON,
  savedTarifa,
  startConfirmed,
  startInTarifa,
  startMs,
  startRunning,
  tarifa,
} from '../../../test/tarifaPhone';
import { computeDestination } from '@/utils/geodesy';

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

  test('is rejected 11 minutes after a distant fix, also after a restart', async () => {
    const phone = await startInTarifa(APPROACH_MS - 660_000, { position: SAMPLE_POSITIONS.madrid });
    await phone.changeScenario({ position: null });
    await phone.advanceTime(660_000);
    await phone.restartProcess();
    phone.stores.liveGuide.openLocation(tarifa.location);
    phone.stores.liveGuide.confirmPresence();
    expect(phone.getSnapshot().guide.site.conditions.source).toBe('assumed');
  });
});
