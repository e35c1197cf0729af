import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { selectUtcOffsetMinutes } from '@/services/map/mapContent';

import { usePositionTimeZone } from './useMapPosition';
import { useServices } from './useServices';
import { usePrimaryPlace } from './useUserData';

/** The offset of every time on the map, in minutes. It does not depend on the camera. */
export function useMapUtcOffset(eclipse: Eclipse, pin: ObserverLocation | null): number {
  const { deviceLocale } = useServices();
  const position = usePositionTimeZone(pin === null);
  const primaryPlace = usePrimaryPlace()?.location.timeZone ?? null;
  return selectUtcOffsetMinutes(eclipse, {
    pin: pin?.timeZone ?? null,
    position,
    primaryPlace,
    phone: deviceLocale.getTimeZone(),
  });
}
