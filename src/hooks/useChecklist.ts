import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { buildChecklist, type Checklist, isChecklistOffered } from '@/services/checklist/checklist';
import { findAlertOfferPlace } from '@/services/places/savedPlaceRules';
import { MS_PER_MINUTE } from '@/utils/time';

import { useAlertStatus } from './useAlertStatus';
import { useClockErrorMs } from './useClockCheck';
import { useFocusedStore } from './useFocusedStore';
import { useLocationAccess } from './usePosition';
import { useStores } from './useStores';
import { useUserData } from './useUserData';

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
