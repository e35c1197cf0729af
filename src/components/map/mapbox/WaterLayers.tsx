import { FillLayer, LineLayer } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { getMapStyle } from '@/components/map/mapStyle';
import { useTheme } from '@/hooks/useTheme';

/** The base styles' lowest water layer. A layer below it covers the land, but no road or label. */
export const WATERWAY_LAYER_ID = 'waterway';

/** Paints the base style's grey water blue. */
export function WaterLayers(): ReactElement {
  const { river, bandSea } = getMapStyle(useTheme());
  return (
    <>
      <LineLayer id={WATERWAY_LAYER_ID} existing style={{ lineColor: river.color }} />
      <FillLayer id="water" existing style={{ fillColor: bandSea }} />
    </>
  );
}
