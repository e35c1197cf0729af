import type { AlertStatus } from '@/services/alerts/alertStatus';

import { useFocusedStore } from './useFocusedStore';
import { useStores } from './useStores';

/** The outcome of the latest reconciliation; null before the first. */
export function useAlertStatus(): AlertStatus | null {
  return useFocusedStore(useStores().alerts, (status) => status);
}
