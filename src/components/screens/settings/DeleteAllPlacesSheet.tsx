import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useShowToast } from '@/hooks/useShowToast';
import { useUserData } from '@/hooks/useUserData';

export function DeleteAllPlacesSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useFormatter();
  const savedPlaceCount = useUserData((state) => state.savedPlaces.length);
  const deleteAllPlaces = useUserData((state) => state.deleteAllPlaces);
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
