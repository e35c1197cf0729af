import type { ObserverLocation } from '../../db/observerLocation';
import type { SavedPlace } from '../../db/savedPlaces';
import { useAppState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { formatLocationTitle } from '../../services/i18n/labels';
import { useShowPlaceLimit } from './useShowPlaceLimit';

/** Saves a spot under its own title. At the place limit it tells the user and returns null. */
export function useSavePlace(): (location: ObserverLocation) => SavedPlace | null {
  const format = useFormatter();
  const savePlace = useAppState((state) => state.savePlace);
  const showPlaceLimit = useShowPlaceLimit();
  return (location) => {
    const savedPlace = savePlace(location, formatLocationTitle(format, location));
    if (!savedPlace) showPlaceLimit();
    return savedPlace;
  };
}
