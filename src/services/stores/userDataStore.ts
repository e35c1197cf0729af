import { createStore, type StoreApi } from 'zustand';

import { type Settings, SETTINGS_RECORD_ID, settingsCollection } from '@/db/settings';
import type { RecordStorage } from '@/db/storage/recordStorage';
import {
  areSettingsUnread,
  areSettingsUnusable,
  loadUserData,
  sortSavedPlaces,
  type UserData,
} from '@/db/userData';
import type { Services } from '@/services/services';

import { createSavedPlaceActions, type SavedPlaceActions } from './savedPlaceActions';

/** The user's data. Each action changes the state at once and queues its write. */
export interface UserDataState extends UserData, SavedPlaceActions {
  /** `settings` are defaults that replace an unreadable or newer record, and are never stored. */
  areSettingsTemporary: boolean;
  updateSettings(changes: Partial<Settings>): void;
  /** Loads the settings and places whose read failed. Changes to those settings are discarded. */
  retryFailedReads(): Promise<void>;
}

export type UserDataStore = StoreApi<UserDataState>;

export async function loadUserDataStore(
  services: Pick<Services, 'clock' | 'createId'>,
  records: RecordStorage,
): Promise<UserDataStore> {
  const userData = await loadUserData(records, services.createId);
  /** Every place that was ever in the state, so that a retry cannot restore a deleted one. */
  const knownPlaceIds = new Set<string>();
  const store = createStore<UserDataState>((setState, getState) => ({
    ...userData,
    areSettingsTemporary: areSettingsUnread(records),
    ...createSavedPlaceActions(services, records, { getState, setState }),
    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      setState({ settings });
      void records.writeRecord(settingsCollection, SETTINGS_RECORD_ID, settings);
    },
    async retryFailedReads() {
      if (records.getStatus().failedReadCount === 0) return;
      const wereSettingsUnusable = areSettingsUnusable(records);
      const stored = await loadUserData(records, services.createId);
      const newPlaces = stored.savedPlaces.filter(({ id }) => !knownPlaceIds.has(id));
      setState(({ settings, savedPlaces }) => ({
        settings:
          wereSettingsUnusable && !areSettingsUnusable(records) ? stored.settings : settings,
        areSettingsTemporary: areSettingsUnread(records),
        savedPlaces: sortSavedPlaces([...savedPlaces, ...newPlaces]),
      }));
    },
  }));

  function recordPlaceIds({ savedPlaces }: UserData): void {
    for (const { id } of savedPlaces) knownPlaceIds.add(id);
  }
  recordPlaceIds(userData);
  store.subscribe(recordPlaceIds);
  return store;
}
