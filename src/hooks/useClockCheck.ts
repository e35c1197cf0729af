import type { Action } from '@/services/stores/toastStore';

import { useFocusedStore } from './useFocusedStore';
import { useFormatter } from './useFormatter';
import { useStores } from './useStores';

/** Positive for a fast clock. Null means no evidence of an error, which is no proof of accuracy. */
export function useClockErrorMs(): number | null {
  return useFocusedStore(useStores().clockCheck, (errorMs) => errorMs);
}

export function useClearClockAction(): Action {
  const { t } = useFormatter();
  return { label: t('guide.clock.clear'), onPress: useStores().clockCheck.clearEvidence };
}
