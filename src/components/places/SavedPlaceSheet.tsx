import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { SavedPlace } from '@/db/savedPlaces';
import { useFormatter } from '@/hooks/useFormatter';
import { useRemovePlace } from '@/hooks/useRemovePlace';
import { useServices } from '@/hooks/useServices';
import { useUserData, usePrimaryPlace } from '@/hooks/useUserData';
import { formatLocationTitle } from '@/services/i18n/labels';
import { parseLabel, truncateLabel } from '@/services/places/placeLabel';
import { formatSavedPlaceTitle } from '@/services/places/placeTitle';

import { LabelField } from './LabelField';
import { FailedWriteNotice } from './StorageNotice';

interface SavedPlaceSheetProps {
  savedPlace: SavedPlace;
  onClose(): void;
}

/**
 * Renames a saved place, makes it primary, sets its alerts or removes it. Every way of closing the sheet saves a
 * valid name; an invalid one keeps the sheet open until it is corrected or explicitly discarded.
 */
export function SavedPlaceSheet({ savedPlace, onClose }: SavedPlaceSheetProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { haptics } = useServices();
  const updatePlace = useUserData((state) => state.updatePlace);
  const updateSettings = useUserData((state) => state.updateSettings);
  const removePlace = useRemovePlace();
  const isPrimary = usePrimaryPlace()?.id === savedPlace.id;
  const [initialText] = useState(truncateLabel(formatSavedPlaceTitle(format, savedPlace)));
  const [text, setText] = useState(initialText);
  const { label, error } = parseLabel(text);
  const hasNewLabel = !error && label !== initialText;
  // Typing the location's own title makes the name follow the language again.
  const customLabel = label === formatLocationTitle(format, savedPlace.location) ? null : label;

  function submitLabel(): void {
    if (error) return;
    if (hasNewLabel) updatePlace(savedPlace.id, { customLabel });
    onClose();
  }

  function makePrimary(): void {
    haptics.playTick();
    updateSettings({ primaryPlaceId: savedPlace.id });
  }

  function removeAndClose(): void {
    onClose();
    removePlace(hasNewLabel ? { ...savedPlace, customLabel } : savedPlace);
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
        <SwitchRow
          title={t('alerts.place.switch')}
          leading={<Icon name="notifications-outline" color="textSecondary" />}
          value={savedPlace.alertsEnabled}
          onValueChange={(alertsEnabled) => updatePlace(savedPlace.id, { alertsEnabled })}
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
