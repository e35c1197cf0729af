import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { ObserverLocation } from '@/db/observerLocation';
import { type SavedPlace, savedPlaceCollection } from '@/db/savedPlaces';
import { type Settings, SETTINGS_RECORD_ID, settingsCollection } from '@/db/settings';
import { RecordStorage, type StorageStatus } from '@/db/storage/recordStorage';
import { loadUserData, sortSavedPlaces, type UserData } from '@/db/userData';
import { truncateLabel } from '@/services/places/placeLabel';
import { findSavedPlace, MAX_SAVED_PLACE_COUNT } from '@/services/places/savedPlaceRules';
import type { Services } from '@/services/services';

/** The user's data. Each action changes the state at once and queues its write. */
export interface UserDataState extends UserData {
  records: RecordStorage;
  storageStatus: StorageStatus;
  updateSettings(changes: Partial<Settings>): void;
  /** Returns the existing place for a location that is already saved, and null at the place limit. */
  savePlace(location: ObserverLocation, label: string): SavedPlace | null;
  /** Puts a deleted place back. Returns what `savePlace` would. */
  restorePlace(savedPlace: SavedPlace): SavedPlace | null;
  updatePlace(id: string, changes: Partial<Pick<SavedPlace, 'label' | 'alertsEnabled'>>): void;
  deletePlace(id: string): void;
  /** Also deletes damaged records and their backups, since they hold positions. */
  deleteAllPlaces(): void;
}

export type UserDataStore = StoreApi<UserDataState>;

export async function loadUserDataStore({
  storage,
  clock,
  createId,
}: Pick<Services, 'storage' | 'clock' | 'createId'>): Promise<UserDataStore> {
  let store: UserDataStore | undefined;
  const records = new RecordStorage(storage, () => {
    const storageStatus = records.getStatus();
    if (!shallow(storageStatus, store?.getState().storageStatus))
      store?.setState({ storageStatus });
  });
  const userData = await loadUserData(records, createId);

  store = createStore<UserDataState>((set, get) => {
    function putPlace(savedPlace: SavedPlace): void {
      const otherPlaces = get().savedPlaces.filter(({ id }) => id !== savedPlace.id);
      set({ savedPlaces: sortSavedPlaces([...otherPlaces, savedPlace]) });
      void records.writeRecord(savedPlaceCollection, savedPlace.id, savedPlace);
    }

    function addPlace(savedPlace: SavedPlace): SavedPlace | null {
      const { savedPlaces } = get();
      const existingPlace = findSavedPlace(savedPlaces, savedPlace.location);
      if (existingPlace) return existingPlace;
      if (savedPlaces.length >= MAX_SAVED_PLACE_COUNT) return null;
      putPlace(savedPlace);
      return savedPlace;
    }

    return {
      ...userData,
      records,
      storageStatus: records.getStatus(),
      updateSettings(changes) {
        const settings = { ...get().settings, ...changes };
        set({ settings });
        void records.writeRecord(settingsCollection, SETTINGS_RECORD_ID, settings);
      },
      savePlace(location, label) {
        const newestPlace = get().savedPlaces.at(-1);
        return addPlace({
          id: createId(),
          label: truncateLabel(label),
          location,
          alertsEnabled: newestPlace === undefined,
          // The list is ordered by this value, so it increases even if the clock is set back.
          createdAtMs: Math.max(clock.getTimeMs(), (newestPlace?.createdAtMs ?? 0) + 1),
        });
      },
      restorePlace: addPlace,
      updatePlace(id, changes) {
        const savedPlace = get().savedPlaces.find((candidate) => candidate.id === id);
        if (savedPlace) putPlace({ ...savedPlace, ...changes });
      },
      deletePlace(id) {
        set({ savedPlaces: get().savedPlaces.filter((savedPlace) => savedPlace.id !== id) });
        void records.deleteRecord(savedPlaceCollection, id);
      },
      deleteAllPlaces() {
        const { savedPlaces } = get();
        set({ savedPlaces: [] });
        for (const { id } of savedPlaces) void records.deleteRecord(savedPlaceCollection, id);
        void records.purgeDamagedRecords(settingsCollection);
      },
    };
  });
  return store;
}
