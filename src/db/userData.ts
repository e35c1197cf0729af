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

/** True while the settings in use are defaults that replace an unreadable, corrupt or newer record. */
export function areSettingsUnusable(records: RecordStorage): boolean {
  return records.isRecordUnusable(settingsCollection, SETTINGS_RECORD_ID);
}

/** False for a corrupt record, which the next write replaces. */
export function areSettingsUnread(records: RecordStorage): boolean {
  return records.isRecordUnread(settingsCollection, SETTINGS_RECORD_ID);
}

async function loadSettings(records: RecordStorage, createId: () => string): Promise<Settings> {
  const settings = await records.readRecord(settingsCollection, SETTINGS_RECORD_ID);
  if (settings) return settings;
  const defaults = createDefaultSettings(createId());
  // An unusable record may hold an opt-out, which the default must not override.
  return areSettingsUnusable(records) ? { ...defaults, analyticsEnabled: false } : defaults;
}

export async function loadUserData(
  records: RecordStorage,
  createId: () => string,
): Promise<UserData> {
  return {
    settings: await loadSettings(records, createId),
    savedPlaces: sortSavedPlaces(await records.readRecords(savedPlaceCollection)),
  };
}
