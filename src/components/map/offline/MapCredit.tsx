import type { BoundingBox } from 'lineclip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { measureTextWidth } from '../../../db/basemapGlyphs';
import type { MapSize } from '../../../services/map/camera';
import { AppText } from '../../ui/AppText';
import { FONTS } from '../../ui/theme';

const CREDIT = '© OpenStreetMap · Natural Earth';
const FONT_SIZE = 9;
const LINE_HEIGHT = 16;
const RIGHT_MARGIN = 16;

/** The area of the credit, which labels avoid. */
export function getCreditBox({ width, height }: MapSize, bottomInset: number): BoundingBox {
  const left = width - RIGHT_MARGIN - measureTextWidth(CREDIT, FONT_SIZE, 'medium');
  return [left, height - bottomInset - LINE_HEIGHT, width, height - bottomInset];
}

export function MapCredit({ bottomInset }: { bottomInset: number }): ReactElement {
  return (
    <AppText
      color="textSecondary"
      allowFontScaling={false}
      style={[styles.credit, { bottom: bottomInset }]}
    >
      {CREDIT}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: RIGHT_MARGIN,
    fontFamily: FONTS.medium,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
  },
});
