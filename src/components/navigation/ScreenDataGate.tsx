import type { ReactNode } from 'react';

import { useIsScreenDataLoaded } from '@/hooks/useIsScreenDataLoaded';

/** Holds back a screen that opens before the preloading has ended, as one from a link can. */
export function ScreenDataGate({ children }: { children: ReactNode }): ReactNode {
  return useIsScreenDataLoaded() ? children : null;
}
