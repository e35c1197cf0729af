import { type SavedPlace, savedPlaceCollection } from './savedPlaces';
import {
  createDefaultSettings,
  type Settings,
  SETTINGS_RECORD_ID,
  settingsCollection,
} from './settings';
import type { RecordStorage } from './storage/recordStorage';

export interface UserData {
  settings: Settings;
  /** Oldest first. */
  savedPlaces: SavedPlace[];
}

export function sortSavedPlaces(savedPlaces: SavedPlace[]): SavedPlace[] {
  return [...savedPlaces].sort((first, second) => first.createdAtMs - second.createdAtMs);
}

export async function loadUserData(
  records: RecordStorage,
  createId: () => string,
): Promise<UserData> {
  const settings = await records.readRecord(settingsCollection, SETTINGS_RECORD_ID);
  const savedPlaces = await records.readRecords(savedPlaceCollection);
  return {
    settings: settings ?? createDefaultSettings(createId()),
    savedPlaces: sortSavedPlaces(savedPlaces),
  };
}
