import { encode } from '@googlemaps/polyline-codec';

import type { CoarsePathLines } from '@/db/coarsePathLines';
import type { EncodedPathFeature } from '@/db/eclipsePaths';
import { getEclipses } from '@/db/eclipses';
import type { GeoPoint } from '@/utils/geodesy';

import { writeGeneratedDirectory, writeGeneratedJson } from './generatedFiles';
import { buildEclipsePath } from './paths/buildEclipsePath';
import { encodeGeometry } from './paths/encodeGeometry';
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

const featuresByEclipseId: Record<string, EncodedPathFeature[]> = {};
const coarseLines: CoarsePathLines = {};
for (const eclipse of getEclipses()) {
  const lines = eclipse.type === 'partial' ? null : tracePathLines(eclipse);
  featuresByEclipseId[eclipse.id] = buildEclipsePath(eclipse, lines).features.map(
    ({ properties, geometry }): EncodedPathFeature => ({
      properties,
      geometry: encodeGeometry(geometry),
    }),
  );
  if (lines) {
    coarseLines[eclipse.id] = {
      northLimit: encodeCoarseLine(lines.northLimit),
      centreLine: encodeCoarseLine(lines.centreLine),
      southLimit: encodeCoarseLine(lines.southLimit),
    };
  }
}
writeGeneratedDirectory('paths', featuresByEclipseId);
writeGeneratedJson('coarsePathLines.json', coarseLines);
