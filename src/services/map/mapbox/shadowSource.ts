import type { Feature, FeatureCollection } from 'geojson';

import type { MapShadow } from '@/services/map/mapView';
import { traceOutline } from '@/services/map/traceOutline';

/** The fill and the outline of each shadow that is on the ground, told apart by `kind`. */
export function buildShadowSource(shadow: MapShadow | null): FeatureCollection {
  const features = (['penumbra', 'umbra'] as const).flatMap((kind): Feature[] => {
    const polygon = shadow?.[kind];
    if (!polygon) return [];
    return [
      { type: 'Feature', geometry: polygon, properties: { kind } },
      { type: 'Feature', geometry: traceOutline(polygon), properties: { kind: `${kind}Outline` } },
    ];
  });
  return { type: 'FeatureCollection', features };
}
