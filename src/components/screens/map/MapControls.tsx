import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocationAccess } from '@/hooks/usePosition';
import { FLOATING_CONTROLS_HEIGHT, type MapCamera } from '@/services/map/mapView';
import type { MapViewport } from '@/services/map/screenFraming';

import { ScaleBar } from './ScaleBar';

export const CONTROL_MARGIN = 12;

interface MapControlsProps {
  cameraStore: StoreApi<MapCamera>;
  viewport: MapViewport;
  utcOffsetMinutes: number;
  onOpenLegend(): void;
  /** Without it the button is hidden. */
  onPlay?(): void;
  onShowWholePath(): void;
  onLocate(): void;
}

/** The scale bar and the buttons that float above the bottom panel. */
export function MapControls({
  cameraStore,
  viewport,
  utcOffsetMinutes,
  onOpenLegend,
  onPlay,
  onShowWholePath,
  onLocate,
}: MapControlsProps): ReactElement {
  const { t } = useFormatter();
  const canLocate = useLocationAccess() !== 'denied';
  return (
    <View style={styles.controls}>
      <ScaleBar cameraStore={cameraStore} viewport={viewport} utcOffsetMinutes={utcOffsetMinutes} />
      {onPlay && (
        <IconButton icon="play" label={t('map.playback.open')} hasBackground onPress={onPlay} />
      )}
      <IconButton
        icon="layers-outline"
        label={t('map.legend.title')}
        hasBackground
        onPress={onOpenLegend}
      />
      <IconButton icon="scan" label={t('map.wholePath')} hasBackground onPress={onShowWholePath} />
      {canLocate && (
        <IconButton icon="navigate" label={t('map.myPosition')} hasBackground onPress={onLocate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    // The space below the controls is left for the renderer's credits.
    height: FLOATING_CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    paddingHorizontal: CONTROL_MARGIN,
    pointerEvents: 'box-none',
  },
});
