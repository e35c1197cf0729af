import type { ObserverLocation } from '../../db/observerLocation';

export function SavePlaceButton(_props: { location: ObserverLocation }): null {
  return null;
}
