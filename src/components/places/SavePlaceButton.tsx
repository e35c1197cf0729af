import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { ObserverLocation } from '@/db/observerLocation';
import { useFormatter } from '@/hooks/useFormatter';
import { useSavePlace } from '@/hooks/useSavePlace';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useSavedPlace } from '@/hooks/useUserData';

import { SavedPlaceSheet } from './SavedPlaceSheet';

/** The bookmark: it saves `location`, and once that is saved it opens the place's sheet. */
export function SavePlaceButton({ location }: { location: ObserverLocation }): ReactElement {
  const { t } = useFormatter();
  const { haptics } = useServices();
  const savedPlace = useSavedPlace(location);
  const savePlace = useSavePlace();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hideToastRef = useRef<() => void>(null);

  // The message says to go back, so it must not follow the user to the previous screen.
  useFocusEffect(() => () => hideToastRef.current?.());

  function saveLocation(): void {
    if (!savePlace(location)) return;
    haptics.playConfirmation();
    hideToastRef.current = showToast({ message: t('places.saved') });
  }

  return (
    <>
      <IconButton
        icon={savedPlace ? 'bookmark' : 'bookmark-outline'}
        label={t(savedPlace ? 'places.edit' : 'places.save')}
        color={savedPlace ? 'accent' : 'textPrimary'}
        onPress={savedPlace ? () => setIsSheetOpen(true) : saveLocation}
      />
      {savedPlace && isSheetOpen && (
        <SavedPlaceSheet savedPlace={savedPlace} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
