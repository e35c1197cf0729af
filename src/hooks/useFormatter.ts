import { useSyncExternalStore } from 'react';

import type { Formatter } from '@/services/i18n/formatter';

import { useStores } from './useStores';

/** The only source of translated text and formatted values in components. */
export function useFormatter(): Formatter {
  const { formatter } = useStores();
  return useSyncExternalStore(formatter.subscribe, formatter.getState);
}
