import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedPlace } from '../../db/savedPlaces';
import { useAppState, usePrimaryPlace } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import { parseLabel } from '../../services/places/placeLabel';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { LabelField } from './LabelField';
import { FailedWriteNotice } from './StorageNotice';
import { useRemovePlace } from './useRemovePlace';

interface SavedPlaceSheetProps {
  savedPlace: SavedPlace;
  onClose(): void;
}

/**
 * Renames a saved place, makes it primary or removes it. Every way of closing the sheet saves a
 * valid name; an invalid one keeps the sheet open until it is corrected or explicitly discarded.
 */
export function SavedPlaceSheet({ savedPlace, onClose }: SavedPlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const updatePlace = useAppState((state) => state.updatePlace);
  const updateSettings = useAppState((state) => state.updateSettings);
  const removePlace = useRemovePlace();
  const isPrimary = usePrimaryPlace()?.id === savedPlace.id;
  const [text, setText] = useState(savedPlace.label);
  const { label, error } = parseLabel(text);

  function submitLabel(): void {
    if (error) return;
    if (label !== savedPlace.label) updatePlace(savedPlace.id, { label });
    onClose();
  }

  function makePrimary(): void {
    haptics.playTick();
    updateSettings({ primaryPlaceId: savedPlace.id });
  }

  function removeAndClose(): void {
    onClose();
    removePlace(error ? savedPlace : { ...savedPlace, label });
  }

  return (
    <Sheet
      title={t('places.sheet.title')}
      onClose={submitLabel}
      footer={
        error ? (
          <Button variant="secondary" label={t('places.sheet.keepName')} onPress={onClose} />
        ) : (
          <Button label={t('common.done')} onPress={submitLabel} />
        )
      }
    >
      <LabelField text={text} onTextChange={setText} onSubmit={submitLabel} />
      <FailedWriteNotice />
      <ListCard>
        <ListRow
          title={t(isPrimary ? 'places.sheet.isPrimary' : 'places.sheet.makePrimary')}
          subtitle={t('places.sheet.primaryHint')}
          leading={<Icon name={isPrimary ? 'star' : 'star-outline'} color="accent" />}
          onPress={isPrimary ? undefined : makePrimary}
        />
        <ListRow
          title={t('places.sheet.remove')}
          titleColor="danger"
          leading={<Icon name="trash-outline" color="danger" />}
          onPress={removeAndClose}
        />
      </ListCard>
    </Sheet>
  );
}
