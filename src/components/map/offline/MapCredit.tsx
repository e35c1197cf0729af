import type { BoundingBox } from 'lineclip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FONTS } from '@/components/ui/typography';
import { measureTextWidth } from '@/db/basemapGlyphs';
import { useTheme } from '@/hooks/useTheme';
import type { MapSize } from '@/services/map/mapView';
import { applyOpacity } from '@/services/theme/colors';

const CREDIT = '© OpenStreetMap · Natural Earth';
const FONT_SIZE = 9;
const LINE_HEIGHT = 14;
const MARGIN = 2;
const PADDING = 5;
const END_MARGIN = 12;

/** The area of the credit, which labels avoid. */
export function getCreditBox({ width, height }: MapSize, bottomInset: number): BoundingBox {
  const left = width - END_MARGIN - 2 * PADDING - measureTextWidth(CREDIT, FONT_SIZE, 'medium');
  return [left, height - bottomInset - MARGIN - LINE_HEIGHT, width, height - bottomInset];
}

export function MapCredit({ bottomInset }: { bottomInset: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      color="textSecondary"
      allowFontScaling={false}
      style={[
        styles.credit,
        { bottom: bottomInset + MARGIN, backgroundColor: applyOpacity(colors.surface, 0.85) },
      ]}
    >
      {CREDIT}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    end: END_MARGIN,
    paddingHorizontal: PADDING,
    borderRadius: LINE_HEIGHT / 2,
    overflow: 'hidden',
    pointerEvents: 'none',
    fontFamily: FONTS.medium,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
  },
});
