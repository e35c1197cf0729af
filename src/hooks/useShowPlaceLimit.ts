import { MAX_SAVED_PLACE_COUNT } from '@/services/places/savedPlaceRules';

import { useFormatter } from './useFormatter';
import { useShowToast } from './useShowToast';

export function useShowPlaceLimit(): () => void {
  const { t } = useFormatter();
  const showToast = useShowToast();
  return () => showToast({ message: t('places.limitReached', { limit: MAX_SAVED_PLACE_COUNT }) });
}
