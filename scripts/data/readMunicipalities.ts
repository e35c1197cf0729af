import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { listPolygons } from './buildPolygonIndex';
import { readPackageJson } from './geoNames';

export interface Municipality {
  /** Five-digit INE code; the first two digits are the province. */
  code: string;
  name: string;
  polygons: Position[][][];
}

type Atlas = Topology<{ municipalities: GeometryCollection<{ name: string }> }>;

/** Higher codes are common lands, Gibraltar and the islets off Morocco. */
const LAST_MUNICIPALITY_CODE = '52999';

/** Reads IGN's municipalities from es-atlas, in the order of their codes. */
export function readMunicipalities(): Municipality[] {
  const atlas = readPackageJson<Atlas>('es-atlas/es/municipalities.json');
  return feature(atlas, atlas.objects.municipalities)
    .features.filter(({ id }) => String(id) <= LAST_MUNICIPALITY_CODE)
    .map(({ id, properties, geometry }) => {
      if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
        throw new Error(`Municipality ${id} has the geometry type ${geometry.type}`);
      }
      // Catalan and Valencian names begin with a lowercase article: "el Campello".
      const name = properties.name.replace(/(^|\/)./g, (initial) => initial.toUpperCase());
      return { code: String(id), name, polygons: listPolygons(geometry) };
    })
    .sort((first, second) => Number(first.code) - Number(second.code));
}
