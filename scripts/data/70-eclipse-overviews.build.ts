// The countries, the longest duration and the globe of each eclipse.
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { EclipseOverview } from '@/db/eclipseOverviews';
import { getEclipsePath, getPathFeatures, type PathFeatureOfKind } from '@/db/eclipsePaths';
import { type Eclipse, getEclipses } from '@/db/eclipses';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { MS_PER_SECOND } from '@/utils/time';

import { writeGeneratedJson } from './generatedFiles';
import { readGeoNamesRows, readPackageFile } from './geoNames';
import { type CountryPoint, findCrossedCountries } from './overviews/crossedCountries';
import { buildGlobePaths } from './overviews/globePaths';

/** Their outlines include overseas territories that have codes of their own. */
const COMPOSITE_COUNTRY_CODES = ['FR', 'NL', 'NO'];

function readAtlas(fileName: string): Topology<Record<'countries' | 'land', GeometryCollection>> {
  return JSON.parse(readPackageFile(`world-atlas/${fileName}`).toString());
}

/** Outlines cover the land that has no town, such as Antarctica and Greenland's ice. */
function readOutlinePoints(): CountryPoint[] {
  const atlas = readAtlas('countries-50m.json');
  return feature(atlas, atlas.objects.countries).features.flatMap(({ id, geometry }) => {
    // CLDR maps an ISO 3166-1 numeric code to its alpha-2 code.
    const countryCode = id === undefined ? undefined : new Intl.Locale(`und-${id}`).region;
    if (countryCode === undefined || COMPOSITE_COUNTRY_CODES.includes(countryCode)) return [];
    const shape = geometry as Polygon | MultiPolygon;
    const rings = shape.type === 'Polygon' ? shape.coordinates : shape.coordinates.flat();
    return rings.flat().map(([longitude, latitude]) => ({ latitude, longitude, countryCode, population: 0 }));
  });
}

function computeLongestDurationS(eclipse: Eclipse, centreLines: PathFeatureOfKind<'centreLine'>[]): number | null {
  const durationsS = centreLines
    .flatMap(({ geometry }) => geometry.coordinates.flat())
    .map(([longitude, latitude]) => {
      const interval = computeLocalGeometry(eclipse, { latitude, longitude, elevationM: 0 })?.visibleCentralInterval;
      return interval ? Math.round((interval.endMs - interval.startMs) / MS_PER_SECOND) : 0;
    });
  return durationsS.length > 0 ? Math.max(...durationsS) : null;
}

const countryPoints = [
  ...readGeoNamesRows().map(({ latitude, longitude, countryCode, population }) => ({ latitude, longitude, countryCode, population: population ?? 0 })),
  ...readOutlinePoints(),
];
const landAtlas = readAtlas('land-110m.json');
const land = feature(landAtlas, landAtlas.objects.land);

function buildOverview(eclipse: Eclipse): EclipseOverview {
  const path = getEclipsePath(eclipse.id);
  const centreLines = getPathFeatures(path, 'centreLine');
  const features = centreLines.length > 0 ? centreLines : getPathFeatures(path, 'obscurationContour');
  return {
    ...findCrossedCountries(eclipse, countryPoints),
    longestDurationS: computeLongestDurationS(eclipse, centreLines),
    globe: buildGlobePaths(land, { type: 'FeatureCollection', features }),
  };
}

writeGeneratedJson('eclipseOverviews.json', Object.fromEntries(getEclipses().map((eclipse) => [eclipse.id, buildOverview(eclipse)])));
