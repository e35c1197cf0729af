import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useElementSize } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import { useLoadedEclipse } from '@/hooks/useLoadedEclipse';
import { useTheme } from '@/hooks/useTheme';
import { findDestinations } from '@/services/destinations/findDestinations';
import { buildMarkers } from '@/services/map/mapContent';
import { type MapSize, SKYLINE_KEY_HEIGHT } from '@/services/map/mapView';
import { getLocationMapCamera } from '@/services/map/offline/previewCameras';
import { buildLocationMapFrame } from '@/services/map/offline/staticFrames';
import { isSkylineInView } from '@/services/map/skylineTiles';

import { getCreditBox, MapCredit } from './offline/MapCredit';
import { StaticMap } from './offline/StaticMap';
import { SkylineKey } from './SkylineKey';

const HEIGHT = 200;
const CREDIT_INSET = 2;

interface LocationMapProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  onPress(): void;
}

function LocationPicture({
  eclipse,
  location,
  size,
}: Omit<LocationMapProps, 'onPress'> & { size: MapSize }): ReactElement {
  const format = useFormatter();
  const destinations = findDestinations(eclipse, location);
  const markers = buildMarkers(format, eclipse, { savedPlaces: [], pin: location, destinations });
  const camera = getLocationMapCamera(
    eclipse,
    location,
    destinations.at(0)?.location ?? null,
    size,
  );
  const hasKey = isSkylineInView(eclipse.id, camera, size);
  const staticFrame = buildLocationMapFrame({
    eclipse,
    camera,
    size,
    format,
    markers,
    coveredBoxes: [
      getCreditBox(size, CREDIT_INSET),
      [0, 0, size.width, hasKey ? SKYLINE_KEY_HEIGHT : 0],
    ],
  });
  return (
    <>
      <StaticMap {...staticFrame} markers={markers} />
      {hasKey && <SkylineKey />}
    </>
  );
}

/** Place Detail's picture of the location, its nearer limit and its destinations. It opens the map. */
export function LocationMap({ eclipse, location, onPress }: LocationMapProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const [size, handleLayout] = useElementSize();
  const drawnEclipse = useLoadedEclipse(eclipse, 'full');
  return (
    <Touchable
      aria-label={t('map.open')}
      onPress={onPress}
      onLayout={handleLayout}
      style={{ height: HEIGHT, backgroundColor: colors.mapLand }}
    >
      {size && drawnEclipse && (
        <LocationPicture eclipse={drawnEclipse} location={location} size={size} />
      )}
      <MapCredit bottomInset={CREDIT_INSET} />
    </Touchable>
  );
}
