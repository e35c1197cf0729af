import type { ObserverLocation } from '@/db/observerLocation';
import { savedPlaceCollection } from '@/db/savedPlaces';
import {
  createDefaultSettings,
  type Settings,
  SETTINGS_RECORD_ID,
  settingsCollection,
} from '@/db/settings';
import type { KeyValueStorage } from '@/db/storage/keyValueStorage';
import { RecordStorage } from '@/db/storage/recordStorage';
import type { Route } from '@/services/navigation/routes';

import type { Scenario } from './scenario';
import { createMemoryStorage } from './standIns/fakeStorage';

/** A prepared start of the app, for tests and screenshots. It is plain JSON. */
export interface LaunchOptions {
  scenario?: Partial<Scenario>;
  /** First launch is complete unless these say otherwise. */
  settings?: Partial<Settings>;
  /** Their ids are `place-0`, `place-1` and so on. Alerts are off unless enabled here. */
  savedPlaces?: { location: ObserverLocation; label?: string; alertsEnabled?: boolean }[];
  /** Raw storage items, written last. */
  storageItems?: Record<string, string>;
  /** Screens above Home. */
  routes?: Route[];
}

export async function createSeededStorage(options: LaunchOptions): Promise<KeyValueStorage> {
  const storage = createMemoryStorage();
  const records = new RecordStorage(storage);
  const settings = {
    ...createDefaultSettings('sample-install-id'),
    hasCompletedFirstLaunch: true,
    ...options.settings,
  };

  await records.writeRecord(settingsCollection, SETTINGS_RECORD_ID, settings);
  for (const [index, { location, label, alertsEnabled }] of (options.savedPlaces ?? []).entries()) {
    const id = `place-${index}`;
    await records.writeRecord(savedPlaceCollection, id, {
      id,
      customLabel: label ?? null,
      location,
      alertsEnabled: alertsEnabled ?? false,
      createdAtMs: index,
    });
  }
  for (const [key, text] of Object.entries(options.storageItems ?? {}))
    await storage.setItem(key, text);
  return storage;
}
