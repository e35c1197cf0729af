import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ObserverLocation } from '../../db/observerLocation';
import { useSavedPlace } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../ui/IconButton';
import { useShowToast } from '../ui/Toast';
import { SavedPlaceSheet } from './SavedPlaceSheet';
import { useSavePlace } from './useSavePlace';

/** The bookmark: it saves `location`, and once that is saved it opens the place's sheet. */
export function SavePlaceButton({ location }: { location: ObserverLocation }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const savedPlace = useSavedPlace(location);
  const savePlace = useSavePlace();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hideToastRef = useRef<() => void>(null);

  // The message says to go back, so it must not follow the user to the previous screen.
  useFocusEffect(useCallback(() => () => hideToastRef.current?.(), []));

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
