import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';

export function LocationMap(_props: {
  eclipse: Eclipse;
  location: ObserverLocation;
  safeTown: ObserverLocation | null;
  onPress(): void;
}): null {
  return null;
}
