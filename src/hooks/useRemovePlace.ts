import type { SavedPlace } from '@/db/savedPlaces';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';
import { findAlertOfferPlace } from '@/services/places/savedPlaceRules';

import { useFormatter } from './useFormatter';
import { useShowPlaceLimit } from './useShowPlaceLimit';
import { useStores } from './useStores';

/** Deletes a saved place, says so if the other places have no alerts, and offers to undo it. */
export function useRemovePlace(): (savedPlace: SavedPlace) => void {
  const format = useFormatter();
  const { t } = format;
  const { toast, userData } = useStores();
  const showPlaceLimit = useShowPlaceLimit();

  return (savedPlace) => {
    const { deletePlace, restorePlace } = userData.getState();
    deletePlace(savedPlace.id);
    const hadLastAlerts = savedPlace.alertsEnabled && findAlertOfferPlace(userData.getState());
    toast.showToast({
      message: t(hadLastAlerts ? 'places.removedLastAlerts' : 'places.removed', {
        label: formatSavedPlaceTitle(format, savedPlace),
      }),
      action: {
        label: t('places.undo'),
        onPress() {
          if (!restorePlace(savedPlace)) showPlaceLimit();
        },
      },
    });
  };
}
