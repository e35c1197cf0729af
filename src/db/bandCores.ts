import { decode } from '@googlemaps/polyline-codec';
import type { MultiPolygon } from 'geojson';
import memoize from 'memoize';

import bandCoreLoaders from '../../data/generated/bandCores';

/** Each core's rings, as encoded polylines of [longitude, latitude] pairs. */
export type EncodedBandCores = string[][];

/**
 * Nested strips around the centre line, widest first. Translucent fills of them add up to a
 * gradient, which neither renderer can bend along a curve. A partial eclipse has none.
 */
export const getBandCores = memoize((eclipseId: string): MultiPolygon[] => {
  const cores = (bandCoreLoaders.get(eclipseId)?.() ?? []) as EncodedBandCores;
  return cores.map((rings) => ({
    type: 'MultiPolygon',
    coordinates: rings.map((ring) => [decode(ring)]),
  }));
});
