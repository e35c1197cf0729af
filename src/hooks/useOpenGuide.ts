import type { ObserverLocation } from '@/db/observerLocation';

import { useAppNavigation } from './useAppNavigation';

/** Returns to a guide that is already in the stack, so that there is never a second one. */
export function useOpenGuide(eclipseId: string, location: ObserverLocation): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Guide', { location, eclipseId }, { pop: true });
}
