import type { SavedPlace } from '@/db/savedPlaces';

import { useFormatter } from './useFormatter';
import { useShowPlaceLimit } from './useShowPlaceLimit';
import { useShowToast } from './useShowToast';
import { useUserData } from './useUserData';

/** Deletes a saved place and offers to undo it. */
export function useRemovePlace(): (savedPlace: SavedPlace) => void {
  const { t } = useFormatter();
  const deletePlace = useUserData((state) => state.deletePlace);
  const restorePlace = useUserData((state) => state.restorePlace);
  const showToast = useShowToast();
  const showPlaceLimit = useShowPlaceLimit();

  return (savedPlace) => {
    deletePlace(savedPlace.id);
    showToast({
      message: t('places.removed', { label: savedPlace.label }),
      action: {
        label: t('places.undo'),
        onPress() {
          if (!restorePlace(savedPlace)) showPlaceLimit();
        },
      },
    });
  };
}
