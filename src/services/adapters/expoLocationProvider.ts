import * as Location from 'expo-location';

import type { LocationProvider, PositionFix } from './locationProvider';

const WATCH_INTERVAL_MS = 5000;

function createPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  // Without an altitude, Android reports 0 m with accuracy 0 and iOS a negative accuracy.
  const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
  const hasAccuracy = (coords.accuracy ?? 0) > 0;
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    elevationM: hasAltitude ? coords.altitude : null,
    accuracyM: hasAccuracy ? coords.accuracy : null,
    timeMs: timestamp,
  };
}

export const expoLocationProvider: LocationProvider = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  // Accuracy.High uses the satellites; lower levels need a network.
  getCurrentFix: async () =>
    createPositionFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  watchFixes(listener) {
    const pendingSubscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: WATCH_INTERVAL_MS,
        distanceInterval: 0,
        // Screens start a watch by themselves, so it must never open Android's dialog.
        mayShowUserSettingsDialog: false,
      },
      (location) => listener(createPositionFix(location)),
      // A refused watch reports no fixes, which callers already handle as "no position".
    ).catch(() => null);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
