import { useTranslation } from 'react-i18next';

import type { SavedPlace } from '../../db/savedPlaces';
import { useAppState } from '../../hooks/useAppState';
import { useShowToast } from '../ui/Toast';
import { useShowPlaceLimit } from './useShowPlaceLimit';

/** Deletes a saved place and offers to undo it. */
export function useRemovePlace(): (savedPlace: SavedPlace) => void {
  const { t } = useTranslation();
  const deletePlace = useAppState((state) => state.deletePlace);
  const restorePlace = useAppState((state) => state.restorePlace);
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
