import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { findAlertOfferPlace } from '@/services/places/savedPlaceRules';
import type { Action } from '@/services/stores/toastStore';

import { useFormatter } from './useFormatter';
import { useUserData } from './useUserData';

/** Turns alerts on for the primary place. Null without places, and while any place has alerts. */
export function useAlertOfferAction(): Action | null {
  const format = useFormatter();
  const savedPlace = useUserData(findAlertOfferPlace);
  const updatePlace = useUserData((state) => state.updatePlace);
  return (
    savedPlace && {
      label: format.t('alerts.none.offer', { place: formatSavedPlaceTitle(format, savedPlace) }),
      onPress: () => updatePlace(savedPlace.id, { alertsEnabled: true }),
    }
  );
}
