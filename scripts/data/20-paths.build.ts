import { encode } from '@googlemaps/polyline-codec';

import type { CoarsePathLines } from '@/db/coarsePathLines';
import type { EncodedPathFeature } from '@/db/eclipsePaths';
import { getEclipses } from '@/db/eclipses';
import { encodeGeometry } from '@/db/encodedGeometry';
import type { GeoPoint } from '@/utils/geodesy';

import { writeGeneratedJson } from './generatedFiles';
import { buildEclipsePath } from './paths/buildEclipsePath';
import { tracePathLines } from './paths/pathLines';

/** A segment's error grows with the square of its length, here from 25 m to 900 m. */
const COARSE_VERTEX_STRIDE = 6;

function encodeCoarseLine(line: GeoPoint[]): string {
  return encode(
    line
      .filter((_, index) => index % COARSE_VERTEX_STRIDE === 0 || index === line.length - 1)
      .map(({ latitude, longitude }) => [latitude, longitude]),
  );
}

const coarseLines: CoarsePathLines = {};
for (const eclipse of getEclipses()) {
  const lines = eclipse.type === 'partial' ? null : tracePathLines(eclipse);
  const features = buildEclipsePath(eclipse, lines).features.map(
    ({ properties, geometry }): EncodedPathFeature => ({
      properties,
      geometry: encodeGeometry(geometry),
    }),
  );
  writeGeneratedJson(`paths/${eclipse.id}.json`, features);
  if (lines) {
    coarseLines[eclipse.id] = {
      northLimit: encodeCoarseLine(lines.northLimit),
      centreLine: encodeCoarseLine(lines.centreLine),
      southLimit: encodeCoarseLine(lines.southLimit),
    };
  }
}
writeGeneratedJson('coarsePathLines.json', coarseLines);
