import type { StoreApi } from 'zustand';

import type { ObserverLocation } from '@/db/observerLocation';
import { type SavedPlace, savedPlaceCollection } from '@/db/savedPlaces';
import type { RecordStorage } from '@/db/storage/recordStorage';
import { sortSavedPlaces, type UserData } from '@/db/userData';
import { findSavedPlace, MAX_SAVED_PLACE_COUNT } from '@/services/places/savedPlaceRules';
import type { Services } from '@/services/services';

export interface SavedPlaceActions {
  /** Returns the existing place for a location that is already saved, and null at the place limit. */
  savePlace(location: ObserverLocation): SavedPlace | null;
  /** Reverses `deletePlace`. Returns what `savePlace` would. */
  restorePlace(savedPlace: SavedPlace): SavedPlace | null;
  /** Adds `savedPlace`, or replaces the place with its id. */
  putPlace(savedPlace: SavedPlace): void;
  updatePlace(
    id: string,
    changes: Partial<Pick<SavedPlace, 'customLabel' | 'alertsEnabled'>>,
  ): void;
  deletePlace(id: string): void;
  /** Also deletes corrupt records and their backups, since they hold positions. */
  deleteAllPlaces(): void;
}

interface SavedPlaceState {
  getState: StoreApi<UserData>['getState'];
  setState(changes: Partial<UserData>): void;
}

export function createSavedPlaceActions(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  records: RecordStorage,
  { getState, setState }: SavedPlaceState,
): SavedPlaceActions {
  function putPlace(savedPlace: SavedPlace): void {
    const otherPlaces = getState().savedPlaces.filter(({ id }) => id !== savedPlace.id);
    setState({ savedPlaces: sortSavedPlaces([...otherPlaces, savedPlace]) });
    void records.writeRecord(savedPlaceCollection, savedPlace.id, savedPlace);
  }

  function addPlace(savedPlace: SavedPlace): SavedPlace | null {
    const { savedPlaces } = getState();
    const existingPlace = findSavedPlace(savedPlaces, savedPlace.location);
    if (existingPlace) return existingPlace;
    if (savedPlaces.length >= MAX_SAVED_PLACE_COUNT) return null;
    putPlace(savedPlace);
    return savedPlace;
  }

  return {
    savePlace(location) {
      const newestPlace = getState().savedPlaces.at(-1);
      return addPlace({
        id: createId(),
        customLabel: null,
        location,
        alertsEnabled: newestPlace === undefined,
        // The list is ordered by this value, so it increases even if the clock is set back.
        createdAtMs: Math.max(clock.getTimeMs(), (newestPlace?.createdAtMs ?? 0) + 1),
      });
    },
    restorePlace: addPlace,
    putPlace,
    updatePlace(id, changes) {
      const savedPlace = getState().savedPlaces.find((candidate) => candidate.id === id);
      if (savedPlace) putPlace({ ...savedPlace, ...changes });
    },
    deletePlace(id) {
      setState({
        savedPlaces: getState().savedPlaces.filter((savedPlace) => savedPlace.id !== id),
      });
      void records.deleteRecord(savedPlaceCollection, id);
    },
    deleteAllPlaces() {
      const { savedPlaces } = getState();
      setState({ savedPlaces: [] });
      for (const { id } of savedPlaces) void records.deleteRecord(savedPlaceCollection, id);
      void records.purgeCorruptRecords();
    },
  };
}
