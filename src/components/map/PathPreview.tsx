import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useElementSize } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import { useLoadedEclipse } from '@/hooks/useLoadedEclipse';
import { useTheme } from '@/hooks/useTheme';
import type { MapMarker, MapSize } from '@/services/map/mapView';
import { getPathPreviewCamera } from '@/services/map/offline/previewCameras';
import { buildPathPreviewFrame } from '@/services/map/offline/staticFrames';
import { getLocationSummary } from '@/services/verdict/locationSummary';

import { StaticMap } from './offline/StaticMap';

const HEIGHT = 132;
const PILL_MARGIN = 10;
const PILL_HEIGHT = 36;
/** The width that labels leave free for the pill, in any language. */
const PILL_CLEARANCE = 180;

interface PathPreviewProps {
  eclipse: Eclipse;
  location: ObserverLocation | null;
  onPress(): void;
}

function PreviewPicture({
  eclipse,
  location,
  size,
}: Omit<PathPreviewProps, 'onPress'> & { size: MapSize }): ReactElement {
  const format = useFormatter();
  const markers: MapMarker[] = location
    ? [
        {
          id: 'pin',
          kind: 'pin',
          point: location,
          verdict: getLocationSummary(eclipse, location).symbolVerdict,
        },
      ]
    : [];
  const { width, height } = size;
  const staticFrame = buildPathPreviewFrame({
    eclipse,
    camera: getPathPreviewCamera(eclipse, location, size),
    size,
    format,
    markers,
    coveredBoxes: [[width - PILL_CLEARANCE, height - PILL_MARGIN - PILL_HEIGHT, width, height]],
  });
  return <StaticMap {...staticFrame} markers={markers} />;
}

/** Home's card: a picture of the path that opens the map. */
export function PathPreview({ eclipse, location, onPress }: PathPreviewProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const [size, handleLayout] = useElementSize();
  const drawnEclipse = useLoadedEclipse(eclipse, 'preview');
  return (
    <Card>
      <Touchable
        aria-label={t('map.open')}
        onPress={onPress}
        onLayout={handleLayout}
        style={{ height: HEIGHT, backgroundColor: colors.mapSea }}
      >
        {size && drawnEclipse && (
          <PreviewPicture eclipse={drawnEclipse} location={location} size={size} />
        )}
        <View
          style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {t('map.open')}
          </AppText>
          <Icon name="chevron-forward" size={14} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    end: PILL_MARGIN,
    bottom: PILL_MARGIN,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 14,
    paddingEnd: 10,
    borderRadius: PILL_HEIGHT / 2,
    borderWidth: 1,
  },
});
