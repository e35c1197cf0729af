import type { Feature, FeatureCollection, Geometry } from 'geojson';

import { getBandCores } from '@/db/bandCores';
import { getEclipsePath, getPathFeatures, type PathFeatureKind } from '@/db/eclipsePaths';
import type { Formatter } from '@/services/i18n/formatter';
import { formatPathLabel } from '@/services/map/pathLabels';
import { traceOutline } from '@/services/map/traceOutline';
import { MS_PER_MINUTE } from '@/utils/time';

export interface PathSourceProperties {
  kind: PathFeatureKind | 'bandOutline' | 'bandCore';
  label: string | null;
  /** For a time mark, minutes since the epoch; its divisors decide the zooms that show the mark. */
  epochMinute?: number;
}

type PathSourceFeature = Feature<Geometry, PathSourceProperties>;

/** The bundled path of `eclipseId` with the properties that the Mapbox layers read. */
export function buildPathSource(
  eclipseId: string,
  format: Formatter,
  utcOffsetMinutes: number,
): FeatureCollection<Geometry, PathSourceProperties> {
  const path = getEclipsePath(eclipseId);
  const features = path.features.map(({ geometry, properties }): PathSourceFeature => ({
    type: 'Feature',
    geometry,
    properties: {
      kind: properties.kind,
      label: formatPathLabel(format, properties, utcOffsetMinutes),
      ...(properties.kind === 'timeMark' && { epochMinute: properties.timeMs / MS_PER_MINUTE }),
    },
  }));
  const outlines = getPathFeatures(path, 'pathPolygon').map(({ geometry }): PathSourceFeature => ({
    type: 'Feature',
    geometry: traceOutline(geometry),
    properties: { kind: 'bandOutline', label: null },
  }));
  const cores = getBandCores(eclipseId).map((geometry): PathSourceFeature => ({
    type: 'Feature',
    geometry,
    properties: { kind: 'bandCore', label: null },
  }));
  return { type: 'FeatureCollection', features: [...features, ...outlines, ...cores] };
}
