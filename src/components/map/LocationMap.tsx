import { type ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useElementSize } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatLocationTitle } from '@/services/i18n/labels';
import type { MapSize } from '@/services/map/camera';
import type { MapMarker } from '@/services/map/mapView';
import { getLocationMapCamera } from '@/services/map/offline/previewCameras';
import { buildLocationMapFrame } from '@/services/map/offline/staticFrames';
import { getScreenPoint } from '@/services/map/offline/viewport';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { getCreditBox, MapCredit } from './offline/MapCredit';
import { StaticMap } from './offline/StaticMap';

const HEIGHT = 200;
const CREDIT_INSET = 2;

interface LocationMapProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  safeTown: ObserverLocation | null;
  onPress(): void;
}

function LocationPicture({
  eclipse,
  location,
  safeTown,
  size,
}: Omit<LocationMapProps, 'onPress'> & { size: MapSize }): ReactElement {
  const format = useFormatter();
  const { colors } = useTheme();
  const createMarker = (kind: MapMarker['kind'], point: ObserverLocation): MapMarker => ({
    id: kind,
    kind,
    point,
    label: point.kind === 'place' ? formatLocationTitle(format, point) : undefined,
    verdict: getLocationSummary(eclipse, point).symbolVerdict,
  });
  const markers = [
    ...(safeTown ? [createMarker('safeTown', safeTown)] : []),
    createMarker('pin', location),
  ];
  const staticFrame = buildLocationMapFrame({
    eclipse,
    camera: getLocationMapCamera(eclipse, location, safeTown, size),
    size,
    format,
    markers,
    connector: safeTown ? [location, safeTown] : undefined,
    coveredBoxes: [getCreditBox(size, CREDIT_INSET)],
  });
  const start = getScreenPoint(staticFrame.frame.viewport, location);
  const end = safeTown && getScreenPoint(staticFrame.frame.viewport, safeTown);

  return (
    <StaticMap {...staticFrame} markers={markers}>
      {end && (
        <Line
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
          stroke={colors.textPrimary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[0.1, 5.5]}
        />
      )}
    </StaticMap>
  );
}

/** Place Detail's picture of the location, its nearer limit and its safe town. It opens the map. */
export function LocationMap({ onPress, ...pictureProps }: LocationMapProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const [size, handleLayout] = useElementSize();
  return (
    <Touchable
      aria-label={t('map.open')}
      onPress={onPress}
      onLayout={handleLayout}
      style={{ height: HEIGHT, backgroundColor: colors.mapLand }}
    >
      {size && <LocationPicture {...pictureProps} size={size} />}
      <MapCredit bottomInset={CREDIT_INSET} />
    </Touchable>
  );
}
