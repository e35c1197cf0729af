import { randomUUID } from 'node:crypto';

import { createSeededStorage, type LaunchOptions } from '../dev/launchOptions';
import { createScenarioStore } from '../dev/scenario';
import { createStandIns } from '../dev/standIns/createStandIns';
import type { ObserverLocation } from '@/db/observerLocation';
import { RecordStorage } from '@/db/storage/recordStorage';
import { createClockStore } from '@/services/stores/clockStore';
import { createForecastStore } from '@/services/stores/forecastStore';
import { loadUserDataStore } from '@/services/stores/userDataStore';

/** The forecast store on stand-ins. Its clock is Jest's fake system time. */
export async function createForecastFixture(
  savedLocations: ObserverLocation[] = [],
  storageItems: LaunchOptions['storageItems'] = {},
) {
  const scenario = createScenarioStore();
  const savedPlaces = savedLocations.map((location) => ({ location }));
  const storage = await createSeededStorage({ savedPlaces, storageItems });
  const services = createStandIns(scenario, storage, randomUUID);

  async function startStores() {
    const records = new RecordStorage(services.storage);
    const userData = await loadUserDataStore(services, records);
    const context = { services, addDisposer: jest.fn() };
    const store = createForecastStore(context, userData, createClockStore(services), records);
    await jest.advanceTimersByTimeAsync(0);
    return { userData, store };
  }

  const fixture = {
    ...(await startStores()),
    scenario,
    client: services.forecastClient,
    async restartStores() {
      Object.assign(fixture, await startStores());
    },
    async getStorageKeys(prefix: string) {
      await jest.advanceTimersByTimeAsync(0);
      return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    },
  };
  return fixture;
}
