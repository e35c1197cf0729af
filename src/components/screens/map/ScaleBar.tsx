import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { MapCamera } from '@/services/map/mapView';
import { computeScaleBar } from '@/services/map/scaleBar';
import type { MapViewport } from '@/services/map/screenFraming';
import { applyOpacity } from '@/services/theme/colors';

const MAX_BAR_WIDTH = 96;

interface ScaleBarProps {
  /** Outside React state, so that a pinch renders the bar alone. */
  cameraStore: StoreApi<MapCamera>;
  viewport: MapViewport;
  /** The offset of every time on the map. */
  utcOffsetMinutes: number;
}

export function ScaleBar({ cameraStore, viewport, utcOffsetMinutes }: ScaleBarProps): ReactElement {
  const format = useFormatter();
  const { t } = format;
  const { colors } = useTheme();
  const scale = computeScaleBar(useStore(cameraStore), viewport, MAX_BAR_WIDTH);
  const offset = format.formatUtcOffset(utcOffsetMinutes);
  const timesLabel = t('map.timesIn', { offset });
  return (
    <View style={[styles.container, { backgroundColor: applyOpacity(colors.surface, 0.9) }]}>
      <AppText
        aria-label={
          scale ? `${t('map.scale', { distance: scale.label })}. ${timesLabel}` : timesLabel
        }
        variant="captionStrong"
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {scale ? `${scale.label} · ${offset}` : offset}
      </AppText>
      {scale && (
        <View style={[styles.bar, { width: scale.width, borderColor: colors.textSecondary }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    marginEnd: 'auto',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  text: { fontSize: 11, lineHeight: 16 },
  bar: { height: 5, marginBottom: 2, borderWidth: 1.5, borderTopWidth: 0 },
});
