import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_CONTROLS_HEIGHT, type MapViewProps } from '@/services/map/mapView';
import type { MapViewport } from '@/services/map/screenFraming';

import { useElementSize } from './useElementSize';

/** Typical heights, which frame the first camera before any layout event. */
const ESTIMATED_HEIGHTS = { topBar: 52, pinCard: 190, hint: 50 };

interface MapLayout {
  /** What the top bar and the bottom panel cover. */
  coveredInsets: MapViewProps['coveredInsets'];
  /** Its bottom inset also holds the floating buttons. */
  viewport: MapViewport;
  handleTopLayout(event: LayoutChangeEvent): void;
  handleBottomLayout(event: LayoutChangeEvent): void;
}

export function useMapLayout(hasInitialPin: boolean): MapLayout {
  const { width, height } = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const [topSize, handleTopLayout] = useElementSize();
  const [bottomSize, handleBottomLayout] = useElementSize();
  const top = safeArea.top + (topSize?.height ?? ESTIMATED_HEIGHTS.topBar);
  const bottom =
    bottomSize?.height ?? safeArea.bottom + ESTIMATED_HEIGHTS[hasInitialPin ? 'pinCard' : 'hint'];

  const size = { width, height };
  const coveredInsets = { top, bottom };
  const viewport = { size, insets: { top, bottom: bottom + FLOATING_CONTROLS_HEIGHT } };
  return { coveredInsets, viewport, handleTopLayout, handleBottomLayout };
}
