import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';

export function LiveBanner(_props: { eclipse: Eclipse; location: ObserverLocation }): null {
  return null;
}
