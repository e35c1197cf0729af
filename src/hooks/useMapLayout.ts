import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_CONTROLS_HEIGHT, type MapViewProps } from '@/services/map/mapView';
import type { MapViewport } from '@/services/map/screenFraming';

/** Heights at the default text size, which frame the first camera before any layout event. */
const TOP_BAR_HEIGHT = 52;
const PANEL_CONTENT_HEIGHTS = { pinCard: 171, hint: 37 };
const MIN_PANEL_BOTTOM_PADDING = 14;
/** Android's three-button bar fills the whole bottom inset. */
const NAVIGATION_BAR_GAP = 8;

interface MapLayout {
  /** What the top bar and the bottom panel cover. */
  coveredInsets: MapViewProps['coveredInsets'];
  /** Its bottom inset also holds the floating buttons. */
  viewport: MapViewport;
  handleTopLayout(event: LayoutChangeEvent): void;
  handleBottomLayout(event: LayoutChangeEvent): void;
}

export function usePanelBottomPadding(): number {
  return Math.max(MIN_PANEL_BOTTOM_PADDING, useSafeAreaInsets().bottom + NAVIGATION_BAR_GAP);
}

/** A height that a layout event replaces. An event with the same height renders nothing. */
function useMeasuredHeight(estimate: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimate);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a zero size.
    if (layout.height > 0 && Math.round(layout.height) !== height) {
      setHeight(Math.round(layout.height));
    }
  }
  return [height, handleLayout];
}

export function useMapLayout(hasInitialPin: boolean): MapLayout {
  const { width, height } = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const [topBarHeight, handleTopLayout] = useMeasuredHeight(TOP_BAR_HEIGHT);
  const [bottom, handleBottomLayout] = useMeasuredHeight(
    PANEL_CONTENT_HEIGHTS[hasInitialPin ? 'pinCard' : 'hint'] + usePanelBottomPadding(),
  );
  const top = safeArea.top + topBarHeight;
  const size = { width, height };
  return {
    coveredInsets: { top, bottom },
    viewport: { size, insets: { top, bottom: bottom + FLOATING_CONTROLS_HEIGHT } },
    handleTopLayout,
    handleBottomLayout,
  };
}
