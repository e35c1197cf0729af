import { type ReactElement, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { UserData } from '../../db/userData';
import { useReconcileAlerts, useRequestAlertPermission } from '../../hooks/useAlertStatus';
import { useAppState, useAppStore } from '../../hooks/useAppState';
import { useSyncEffect } from '../../hooks/useSyncEffect';
import { GuideVoice } from '../guide/GuideVoice';
import { useOpenTappedAlert } from './useOpenTappedAlert';

function countPlacesWithAlerts({ savedPlaces }: UserData): number {
  return savedPlaces.filter(({ alertsEnabled }) => alertsEnabled).length;
}

/** The warnings that no screen owns: the system's alerts, a tap on one, and the guide's voice. */
export function AlertSync(): ReactElement {
  const appStore = useAppStore();
  const requestPermission = useRequestAlertPermission();
  const alertInputs = useAppState(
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
      appStore.subscribe((state, previous) => {
        if (countPlacesWithAlerts(state) > countPlacesWithAlerts(previous))
          void requestPermission();
      }),
    [appStore, requestPermission],
  );
  return <GuideVoice />;
}
