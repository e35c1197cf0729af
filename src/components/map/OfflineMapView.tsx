import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../services/map/mapView';
import { useTheme } from '../ui/theme';

export function OfflineMapView(_props: MapViewProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapSea }]} />;
}
