import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SkyControls } from '@/components/sky/SkyControls';
import { SkyPanel } from '@/components/sky/SkyPanel';
import { Card } from '@/components/ui/Card';
import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import { useSkyTimeline } from '@/hooks/useSkyTimeline';
import { ThemeContext } from '@/hooks/useTheme';
import { darkTheme } from '@/services/theme/colors';
import {
  getLocationSummary,
  isViewObstructed,
  type LocationSummary,
} from '@/services/verdict/locationSummary';
import type { VisibleEclipse } from '@/services/verdict/types';

const SKY_HEIGHTS = { regular: 160, compact: 112, minimal: 72 };
const MAX_COMPACT_WINDOW_HEIGHT = 700;

interface SkyCardProps {
  eclipse: Eclipse;
  location: ObserverLocation;
  visible: VisibleEclipse;
  /** Shown beside the time. */
  children: ReactNode;
}

/**
 * On a short screen the sky shrinks, so that the verdict and its notice fit in the first view. It
 * shrinks further where a sentence follows the verdict: near a limit, and for a clear skyline.
 */
function selectSkyHeight(windowHeight: number, { symbolVerdict, view }: LocationSummary): number {
  if (windowHeight > MAX_COMPACT_WINDOW_HEIGHT) return SKY_HEIGHTS.regular;
  return view === 'clear' || (symbolVerdict === 'limit' && !isViewObstructed(view))
    ? SKY_HEIGHTS.minimal
    : SKY_HEIGHTS.compact;
}

/** The sky drawing with its time slider. */
export function SkyCard({ eclipse, location, visible, children }: SkyCardProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const { timeline, fraction, liveScene } = useSkyTimeline(eclipse, location, visible);
  const summary = getLocationSummary(eclipse, location);
  const height = selectSkyHeight(windowHeight, summary);
  return (
    <Card style={styles.card}>
      <ThemeContext value={darkTheme}>
        <View aria-hidden style={[styles.sky, { height }]}>
          <SkyPanel timeline={timeline} liveScene={liveScene} summary={summary} height={height} />
        </View>
      </ThemeContext>
      <SkyControls timeline={timeline} fraction={fraction} circumstances={summary.circumstances}>
        {children}
      </SkyControls>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: darkTheme.colors.background },
  sky: { overflow: 'hidden', pointerEvents: 'none' },
});
