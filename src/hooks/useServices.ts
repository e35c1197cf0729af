import type { Services } from '@/services/services';

import { useStores } from './useStores';

export function useServices(): Services {
  return useStores().services;
}
