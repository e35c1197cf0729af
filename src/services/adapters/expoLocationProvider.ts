import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { MAX_PRECISE_ACCURACY_M } from '@/services/location/locationAccuracy';

import type { FixListener, LocationProvider, PositionFix } from './locationProvider';
import type { PermissionStatus } from './permissionStatus';

const TASK_NAME = 'liveGuidePosition';

const WATCH_OPTIONS = {
  // iOS may serve Accuracy.High (10 m) from Wi-Fi, with sparse fixes. Android treats both alike.
  accuracy: Location.Accuracy.Highest,
  // Android stops JavaScript timers in the background, where the fixes drive the guide's ticks.
  timeInterval: 1000,
  distanceInterval: 0,
  // Screens start a watch by themselves, so it must never open Android's dialog.
  mayShowUserSettingsDialog: false,
};

function createPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  // Without an altitude, Android reports 0 m with accuracy 0 and iOS a negative accuracy.
  const altitudeAccuracyM = coords.altitudeAccuracy ?? 0;
  const hasAltitude = altitudeAccuracyM > 0 && altitudeAccuracyM <= MAX_PRECISE_ACCURACY_M;
  const hasAccuracy = (coords.accuracy ?? 0) > 0;
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    elevationM: hasAltitude ? coords.altitude : null,
    accuracyM: hasAccuracy ? coords.accuracy : null,
    timeMs: timestamp,
  };
}

function getStatus({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The call rejects when the task is not registered, which is the intended end state. */
function stopBackgroundUpdates(): Promise<void> {
  return Location.stopLocationUpdatesAsync(TASK_NAME).catch(() => undefined);
}

/** Call it once, at module scope of the entry file: the system can run the task without a view. */
export function createExpoLocationProvider(): LocationProvider {
  let backgroundListener: FixListener | null = null;

  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    // The registration outlives the process that made it.
    if (!backgroundListener) return stopBackgroundUpdates();
    // Doze delivers fixes in batches, oldest first.
    const location = data?.locations?.at(-1);
    if (location) backgroundListener(createPositionFix(location));
  });

  return {
    getPermissionStatus: async () => getStatus(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => getStatus(await Location.requestForegroundPermissionsAsync()),
    async isPrecisionAllowed() {
      const { android, ios } = await Location.getForegroundPermissionsAsync();
      return android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
    },
    isServiceEnabled: () => Location.hasServicesEnabledAsync(),
    openServiceSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    watchFixes(listener) {
      const pendingSubscription = Location.watchPositionAsync(
        WATCH_OPTIONS,
        (location) => listener(createPositionFix(location)),
        // A rejected watch reports no fixes, which callers already handle as "no position".
      ).catch(() => null);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
    async watchFixesInBackground(listener, { title, body }) {
      backgroundListener = listener;
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        ...WATCH_OPTIONS,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        // Destroying the activity shuts the speech engine down, so the service ends with it.
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          killServiceOnDestroy: true,
        },
      }).catch((error: unknown) => {
        if (backgroundListener === listener) backgroundListener = null;
        throw error;
      });
      return () => {
        if (backgroundListener !== listener) return;
        backgroundListener = null;
        void stopBackgroundUpdates();
      };
    },
  };
}
