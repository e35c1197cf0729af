import { useTranslation } from 'react-i18next';

import { MAX_SAVED_PLACE_COUNT } from '../../services/places/savedPlaceRules';
import { useShowToast } from '../ui/Toast';

export function useShowPlaceLimit(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return () => showToast({ message: t('places.limitReached', { limit: MAX_SAVED_PLACE_COUNT }) });
}
