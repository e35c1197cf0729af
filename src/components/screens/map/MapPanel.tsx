import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DenseText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/components/ui/metrics';
import { usePanelBottomPadding } from '@/hooks/useMapLayout';
import { useTheme } from '@/hooks/useTheme';

export const PANEL_GAP = 10;
const TOP_PADDING = 14;
const CORNER_RADIUS = 24;

/** The surface at the bottom edge of the map that holds the pin card or the playback controls. */
export function MapPanel({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = usePanelBottomPadding();
  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom,
        },
      ]}
    >
      <DenseText>{children}</DenseText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: PANEL_GAP,
    // The side borders lie off screen, so only the top edge and its corners are drawn.
    marginHorizontal: -1,
    paddingTop: TOP_PADDING,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
});
