import type { FeatureCollection, Geometry } from 'geojson';

import { getEclipsePath, type PathFeatureKind } from '../../../db/eclipsePaths';
import { MS_PER_MINUTE } from '../../../utils/time';
import type { Formatter } from '../../i18n/formatter';
import { formatPathLabel } from '../pathLabels';

export interface PathSourceProperties {
  kind: PathFeatureKind;
  label: string | null;
  /** For a time mark, minutes since the epoch; its divisors decide the zooms that show the mark. */
  epochMinute?: number;
}

/** The bundled path of `eclipseId` with the properties that the Mapbox layers read. */
export function buildPathSource(
  eclipseId: string,
  format: Formatter,
  utcOffsetMinutes: number,
): FeatureCollection<Geometry, PathSourceProperties> {
  return {
    type: 'FeatureCollection',
    features: getEclipsePath(eclipseId).features.map(({ geometry, properties }) => ({
      type: 'Feature',
      geometry,
      properties: {
        kind: properties.kind,
        label: formatPathLabel(format, properties, utcOffsetMinutes),
        ...(properties.kind === 'timeMark' && { epochMinute: properties.timeMs / MS_PER_MINUTE }),
      },
    })),
  };
}
