import type { Eclipse } from '../../db/eclipses';
import type { ObserverLocation } from '../../db/observerLocation';

export function PathPreview(_props: {
  eclipse: Eclipse;
  location: ObserverLocation | null;
  onPress(): void;
}): null {
  return null;
}
