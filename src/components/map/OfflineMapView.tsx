import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../services/map/mapView';
import { useTheme } from '../ui/theme';
import { useElementSize } from '../ui/useElementSize';
import { InteractiveMap } from './offline/InteractiveMap';
import { MapCredit } from './offline/MapCredit';

/** The renderer that draws from bundled data alone. */
export function OfflineMapView(props: MapViewProps): ReactElement {
  const { t } = useTranslation();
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
