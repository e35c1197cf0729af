import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { UserData } from '@/db/userData';
import { useReconcileAlerts, useRequestAlertPermission } from '@/hooks/useAlertStatus';
import { useOpenTappedAlert } from '@/hooks/useOpenTappedAlert';
import { useSyncEffect } from '@/hooks/useSyncEffect';
import { useUserData, useUserDataStore } from '@/hooks/useUserData';

function countPlacesWithAlerts({ savedPlaces }: UserData): number {
  return savedPlaces.filter(({ alertsEnabled }) => alertsEnabled).length;
}

/** Keeps the system's scheduled alerts in sync with the user's data, and opens a tapped one. */
export function AlertSync(): null {
  const userDataStore = useUserDataStore();
  const requestPermission = useRequestAlertPermission();
  const alertInputs = useUserData(
    useShallow(({ savedPlaces, settings }) => [
      savedPlaces,
      settings.alertKinds,
      settings.primaryPlaceId,
    ]),
  );

  useSyncEffect(useReconcileAlerts(), alertInputs);
  useOpenTappedAlert();

  // The prompt follows the user's own action, and never appears at start-up.
  useEffect(
    () =>
      userDataStore.subscribe((state, previous) => {
        if (countPlacesWithAlerts(state) > countPlacesWithAlerts(previous))
          void requestPermission();
      }),
    [userDataStore, requestPermission],
  );
  return null;
}
