import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useElementSize } from '@/hooks/useElementSize';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/map/mapView';

import { InteractiveMap } from './offline/InteractiveMap';
import { MapCredit } from './offline/MapCredit';

/** The renderer that draws from bundled data alone. */
export function OfflineMapView(props: MapViewProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const [size, handleLayout] = useElementSize();
  return (
    <View
      testID="offline-map"
      accessible
      role="img"
      aria-label={t('map.title')}
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapSea, overflow: 'hidden' }]}
    >
      {size && <InteractiveMap map={props} size={size} />}
      <MapCredit bottomInset={props.coveredInsets.bottom} />
    </View>
  );
}
