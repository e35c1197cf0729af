import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { SavedPlace } from '@/db/savedPlaces';
import { useFormatter } from '@/hooks/useFormatter';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';

import { SavedPlaceSheet } from './SavedPlaceSheet';

/** The control at the end of a saved place's row. It opens the place's sheet. */
export function EditPlaceButton({ savedPlace }: { savedPlace: SavedPlace }): ReactElement {
  const format = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={format.t('places.editNamed', { label: formatSavedPlaceTitle(format, savedPlace) })}
        color="textSecondary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SavedPlaceSheet savedPlace={savedPlace} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
