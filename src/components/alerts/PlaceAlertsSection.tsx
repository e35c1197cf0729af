import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';

export function PlaceAlertsSection(_props: { eclipse: Eclipse; location: ObserverLocation }): null {
  return null;
}
