import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapCamera } from '../../../services/map/mapView';
import { IconButton } from '../../ui/IconButton';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { ScaleBar } from './ScaleBar';

export const CONTROL_MARGIN = 12;
/** Below the controls, each renderer draws its credits: text at the right or a logo at the left. */
const CREDIT_HEIGHT = 20;
export const CONTROLS_HEIGHT = MIN_TOUCH_SIZE + CREDIT_HEIGHT;

interface MapControlsProps {
  camera: MapCamera;
  offsetLabel?: string;
  /** A button without its handler is hidden. */
  onPlay?(): void;
  onShowWholePath(): void;
  onLocate?(): void;
}

/** The scale bar and the buttons that float above the bottom panel. */
export function MapControls({
  camera,
  offsetLabel,
  onPlay,
  onShowWholePath,
  onLocate,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <ScaleBar camera={camera} offsetLabel={offsetLabel} />
      <View style={styles.buttons}>
        {onPlay && (
          <IconButton icon="play" label={t('map.playback.open')} hasBackground onPress={onPlay} />
        )}
        <IconButton
          icon="scan"
          label={t('map.wholePath')}
          hasBackground
          onPress={onShowWholePath}
        />
        {onLocate && (
          <IconButton
            icon="navigate"
            label={t('map.myPosition')}
            hasBackground
            onPress={onLocate}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: CONTROL_MARGIN,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
});
