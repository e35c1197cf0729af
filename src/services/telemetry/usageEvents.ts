import type { SavedPlace } from '@/db/savedPlaces';
import type { Settings } from '@/db/settings';
import type { UserData } from '@/db/userData';
import type { RouteName } from '@/services/navigation/routes';

const TRACKED_SETTINGS = [
  'alertKinds',
  'use24h',
  'language',
  'theme',
  'isVoiceEnabled',
  'primaryPlaceId',
] as const satisfies (keyof Settings)[];

/** Every event that the app sends. No property is free text, so none can carry a location. */
export type UsageEvent =
  | { name: 'app_opened'; savedPlaceCount: number }
  | { name: 'first_launch_completed' }
  | { name: 'screen_viewed'; screen: RouteName }
  | { name: 'place_saved'; savedPlaceCount: number }
  | { name: 'places_removed'; savedPlaceCount: number }
  | { name: 'place_renamed' }
  | { name: 'place_alerts_changed'; isEnabled: boolean }
  | { name: 'setting_changed'; setting: (typeof TRACKED_SETTINGS)[number] };

function getSettingEvents(previous: Settings, current: Settings): UsageEvent[] {
  if (current.hasCompletedFirstLaunch && !previous.hasCompletedFirstLaunch) {
    return [{ name: 'first_launch_completed' }];
  }
  return TRACKED_SETTINGS.filter((setting) => previous[setting] !== current[setting]).map(
    (setting) => ({ name: 'setting_changed', setting }),
  );
}

function getPlaceEvents(previous: SavedPlace[], current: SavedPlace[]): UsageEvent[] {
  const savedPlaceCount = current.length;
  if (savedPlaceCount > previous.length) return [{ name: 'place_saved', savedPlaceCount }];
  if (savedPlaceCount < previous.length) return [{ name: 'places_removed', savedPlaceCount }];

  // An edit keeps the order of the list, so the same index is the same place.
  return current.flatMap(({ customLabel, alertsEnabled }, index): UsageEvent[] => {
    if (customLabel !== previous[index].customLabel) return [{ name: 'place_renamed' }];
    if (alertsEnabled === previous[index].alertsEnabled) return [];
    return [{ name: 'place_alerts_changed', isEnabled: alertsEnabled }];
  });
}

/** The events that describe one change of the user's data. */
export function getChangeEvents(previous: UserData, current: UserData): UsageEvent[] {
  return [
    ...getSettingEvents(previous.settings, current.settings),
    ...getPlaceEvents(previous.savedPlaces, current.savedPlaces),
  ];
}
