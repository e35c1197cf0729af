import { createStore, type StoreApi } from 'zustand';

import { type Settings, SETTINGS_RECORD_ID, settingsCollection } from '@/db/settings';
import type { RecordStorage } from '@/db/storage/recordStorage';
import { loadUserData, type UserData } from '@/db/userData';
import type { Services } from '@/services/services';

import { createSavedPlaceActions, type SavedPlaceActions } from './savedPlaceActions';

/** The user's data. Each action changes the state at once and queues its write. */
export interface UserDataState extends UserData, SavedPlaceActions {
  updateSettings(changes: Partial<Settings>): void;
}

export type UserDataStore = StoreApi<UserDataState>;

export async function loadUserDataStore(
  services: Pick<Services, 'clock' | 'createId'>,
  records: RecordStorage,
): Promise<UserDataStore> {
  const userData = await loadUserData(records, services.createId);
  return createStore<UserDataState>((setState, getState) => ({
    ...userData,
    ...createSavedPlaceActions(services, records, { getState, setState }),
    updateSettings(changes) {
      const settings = { ...getState().settings, ...changes };
      setState({ settings });
      void records.writeRecord(settingsCollection, SETTINGS_RECORD_ID, settings);
    },
  }));
}
