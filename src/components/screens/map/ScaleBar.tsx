import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { MapCamera } from '@/services/map/mapView';
import { computeScaleBar } from '@/services/map/scaleBar';
import { applyOpacity } from '@/services/theme/colors';

const MAX_BAR_WIDTH = 100;

interface ScaleBarProps {
  /** Outside React state, so that a pinch renders the bar alone. */
  cameraStore: StoreApi<MapCamera>;
  /** The offset of the time marks, such as "UTC+2"; absent while none are drawn. */
  offsetLabel?: string;
}

export function ScaleBar({ cameraStore, offsetLabel }: ScaleBarProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { width, label } = computeScaleBar(useStore(cameraStore), MAX_BAR_WIDTH);
  return (
    <View style={[styles.container, { backgroundColor: applyOpacity(colors.surface, 0.85) }]}>
      <View style={styles.labels}>
        <AppText
          aria-label={t('map.scale', { distance: label })}
          variant="captionStrong"
          maxFontSizeMultiplier={1.2}
          style={styles.text}
        >
          {label}
        </AppText>
        {offsetLabel !== undefined && (
          <AppText
            aria-label={t('map.timesIn', { offset: offsetLabel })}
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={styles.text}
          >
            {offsetLabel}
          </AppText>
        )}
      </View>
      <View style={[styles.bar, { width, borderColor: colors.textSecondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: 8,
    paddingTop: 3,
    paddingBottom: 6,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: 10 },
  text: { fontSize: 11, lineHeight: 16 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
