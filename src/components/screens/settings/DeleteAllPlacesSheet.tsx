import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../../hooks/useAppState';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useShowToast } from '../../ui/Toast';

export function DeleteAllPlacesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const savedPlaceCount = useAppState((state) => state.savedPlaces.length);
  const deleteAllPlaces = useAppState((state) => state.deleteAllPlaces);
  const showToast = useShowToast();

  function confirmDeletion(): void {
    onClose();
    deleteAllPlaces();
    showToast({ message: t('settings.deleteAll.done') });
  }

  return (
    <Sheet
      title={t('settings.deleteAll.question')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('settings.deleteAll.confirm')}
            onPress={confirmDeletion}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('settings.deleteAll.message', { count: savedPlaceCount })}
      </AppText>
    </Sheet>
  );
}
