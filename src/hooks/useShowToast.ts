import type { ToastStore } from '@/services/stores/toastStore';

import { useStores } from './useStores';

export function useShowToast(): ToastStore['showToast'] {
  return useStores().toast.showToast;
}
