import { useFocusEffect } from '@react-navigation/native';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { buildChecklist, type Checklist, isChecklistOffered } from '@/services/checklist/checklist';
import { findAlertOfferPlace } from '@/services/places/savedPlaceRules';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/time';

import { useAlertStatus } from './useAlertStatus';
import { useClockErrorMs } from './useClockCheck';
import { useFocusedStore } from './useFocusedStore';
import { useLocationAccess } from './usePosition';
import { useStores } from './useStores';
import { useUserData } from './useUserData';

const POLL_INTERVAL_MS = 5 * MS_PER_SECOND;

/** Null until the phone's permissions have been read. */
export function useChecklist(eclipseId: string): Checklist | null {
  const clockErrorMs = useClockErrorMs();
  const locationAccess = useLocationAccess();
  const alertStatus = useAlertStatus();
  const areAlertsDisabled = useUserData((userData) => findAlertOfferPlace(userData) !== null);
  const areFiltersChecked = useUserData(
    ({ settings }) => settings.checkedFilterEclipseId === eclipseId,
  );
  if (!locationAccess || !alertStatus) return null;
  const { deliverySettings } = alertStatus;
  return buildChecklist({
    clockErrorMs,
    locationAccess,
    deliverySettings,
    areAlertsDisabled,
    areFiltersChecked,
  });
}

export function useIsChecklistOffered(
  eclipse: Eclipse,
  location: ObserverLocation | null,
): boolean {
  return useFocusedStore(useStores().clock.getTicker(MS_PER_MINUTE), (nowMs) =>
    isChecklistOffered(eclipse, location, nowMs),
  );
}

/** Android's quick settings change Do Not Disturb without a foreground event. */
export function useDeliverySettingsPolling(): void {
  const { alerts, clock } = useStores();
  useFocusEffect(() => clock.getTicker(POLL_INTERVAL_MS).subscribe(alerts.reconcileSchedule));
}
