import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { darkTheme } from '@/services/theme/colors';

/** The outline stays within this distance above and below the skyline's altitude. */
export const RIDGE_AMPLITUDE = 8;

const HALF_WIDTH = 320;

/** Only the altitude at the Sun is known, so the outline is level there and decorative elsewhere. */
const RIDGE_PATH =
  'M-320 2C-280 -8 -250 -7 -215 1S-170 -2 -148 -6S-112 -1 -92 2S-60 0 -40 0H40' +
  'C58 0 70 5 92 4S122 -7 146 -6S190 4 225 2S285 -9 320 -3V9H-320Z';

/** The edge of the hills, for the top of the ground. */
export function Ridge(): ReactElement {
  return (
    <Svg
      width="100%"
      height={2 * RIDGE_AMPLITUDE + 1}
      viewBox={`${-HALF_WIDTH} ${-RIDGE_AMPLITUDE} ${2 * HALF_WIDTH} ${2 * RIDGE_AMPLITUDE + 1}`}
      preserveAspectRatio="xMidYMin slice"
      style={{ marginTop: -2 * RIDGE_AMPLITUDE }}
    >
      <Path d={RIDGE_PATH} fill={darkTheme.colors.background} />
    </Svg>
  );
}
