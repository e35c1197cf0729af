import { createScenarioStore } from '../../../dev/scenario';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { createMemoryStorage } from '../../../dev/standIns/fakeStorage';

import { createPositionStore } from './positionStore';

const NOTIFICATION = { title: 'Live guide', body: 'Running' };

beforeEach(() => jest.useFakeTimers());

async function createStore(overrides = {}) {
  const scenario = createScenarioStore({ time: '2027-01-10T12:00:00Z', ...overrides });
  const services = createStandIns(scenario, createMemoryStorage(), () => 'id');
  const store = createPositionStore({ services, addDisposer: () => undefined });
  await jest.advanceTimersByTimeAsync(0);

  async function changeScenario(changes, durationMs = 0) {
    scenario.setState(changes);
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  return { store, changeScenario, provider: services.locationProvider, linking: services.linking };
}

describe('access', () => {
  test.each([
    [{}, 'granted'],
    [{ locationPermission: 'undetermined' }, 'undetermined'],
    [{ locationPermission: 'denied' }, 'denied'],
    [{ isPreciseLocationAllowed: false }, 'approximate'],
    [{ isLocationServiceEnabled: false, locationPermission: 'denied' }, 'serviceOff'],
  ])('for %j is %s', async (scenario, expectedAccess) => {
    expect((await createStore(scenario)).store.getState().access).toBe(expectedAccess);
  });

  test('is read again on a foreground event', async () => {
    const { store, changeScenario } = await createStore({ locationPermission: 'denied' });
    await changeScenario({ locationPermission: 'granted' });
    expect(store.getState().access).toBe('granted');
  });

  test('is requested by a prompt while it is undetermined', async () => {
    const { store } = await createStore({ locationPermission: 'undetermined' });
    await store.requestAccess();
    expect(store.getState().access).toBe('granted');
  });

  test('is requested in the app settings once it is denied', async () => {
    const { store, linking } = await createStore({ locationPermission: 'denied' });
    await store.requestAccess();
    expect(linking.settingsOpenCount).toBe(1);
  });

  test('is requested in the location settings while the service is off', async () => {
    const { store, provider } = await createStore({ isLocationServiceEnabled: false });
    await store.requestAccess();
    expect(provider.serviceSettingsOpenCount).toBe(1);
  });
});

describe('the watch', () => {
  test('is shared by all leases', async () => {
    const { store, provider } = await createStore();
    store.acquireWatch();
    store.acquireWatch();
    expect(provider.getWatchModes()).toEqual(['foreground']);
  });

  test('stops with the last lease', async () => {
    const { store, provider } = await createStore();
    [store.acquireWatch(), store.acquireWatch()].forEach((release) => release());
    expect(provider.getWatchModes()).toEqual([]);
  });

  test('stops in the background without a background lease', async () => {
    const { store, provider, changeScenario } = await createStore();
    store.acquireWatch();
    await changeScenario({ isForeground: false });
    expect(provider.getWatchModes()).toEqual([]);
  });

  test('is replaced by one background watch for a background lease', async () => {
    const { store, provider, changeScenario } = await createStore();
    store.acquireWatch();
    store.acquireBackgroundWatch(NOTIFICATION);
    await changeScenario({ isForeground: false });
    expect(provider.getWatchModes()).toEqual(['background']);
  });

  test('that the system rejected starts in the background mode on a foreground event', async () => {
    const { store, changeScenario } = await createStore({ isForeground: false });
    store.acquireBackgroundWatch(NOTIFICATION);
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().isBackgroundWatchActive).toBe(false);
    await changeScenario({ isForeground: true });
    expect(store.getState().isBackgroundWatchActive).toBe(true);
  });

  test('restarts after two minutes without a fix', async () => {
    const { store, provider } = await createStore({ position: null });
    const watchFixes = jest.spyOn(provider, 'watchFixes');
    store.acquireWatch();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(watchFixes).toHaveBeenCalledTimes(2);
  });
});

describe('a fix', () => {
  test.each([
    [29_000, true],
    [30_000, false],
  ])('after %d ms without reception has isFixLive %s', async (durationMs, expected) => {
    const { store, changeScenario } = await createStore();
    store.acquireWatch();
    await jest.advanceTimersByTimeAsync(0);
    await changeScenario({ position: null }, durationMs);
    expect(store.getState()).toMatchObject({ fix: { accuracyM: 8 }, isFixLive: expected });
  });

  test('from the cache is not live', async () => {
    const { store } = await createStore({ clockErrorS: 3600 });
    store.acquireWatch();
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().isFixLive).toBe(false);
  });
});

describe('requestFix', () => {
  async function getStatus(store, durationMs, controller = new AbortController()) {
    const pendingResult = store.requestFix(controller.signal);
    await jest.advanceTimersByTimeAsync(durationMs);
    return (await pendingResult).status;
  }

  test.each([
    [{ locationPermission: 'undetermined' }, 'located'],
    [{ locationPermission: 'undetermined', promptAnswer: 'denied' }, 'denied'],
    [{ isLocationServiceEnabled: false }, 'serviceOff'],
    [{ position: null }, 'timeout'],
    [{ clockErrorS: 3600 }, 'located'],
  ])('for %j resolves to %s', async (scenario, expectedStatus) => {
    expect(await getStatus((await createStore(scenario)).store, 60_000)).toBe(expectedStatus);
  });

  test('accepts a cold fix after 45 s', async () => {
    const { store, changeScenario } = await createStore({ position: null });
    const position = { latitude: 36, longitude: -5.6, elevationM: null, accuracyM: 8 };
    setTimeout(() => changeScenario({ position }), 45_000);
    expect(await getStatus(store, 45_000)).toBe('located');
  });

  test('releases the watch when it is aborted', async () => {
    const { store, provider } = await createStore({ position: null });
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 1000);
    await getStatus(store, 1000, controller);
    expect(provider.getWatchModes()).toEqual([]);
  });
});
