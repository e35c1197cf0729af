// Eclipse Predictions by Fred Espenak, NASA's GSFC (Five Millennium Canon of Solar Eclipses).
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Catalogue } from '@astronomy-bundle/solar-eclipse/catalogue';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { BesselianElements, Eclipse, GreatestEclipse } from '@/db/eclipses';
import {
  computeShadowAxis,
  getReferenceTimeMs,
} from '@/services/eclipse/besselianElements';
import { computeAxisPoint } from '@/services/eclipse/earthSurface';
import { findRoot } from '@/services/eclipse/findRoot';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { solveShadowInterval } from '@/services/eclipse/shadowCone';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@/utils/time';

import { DATA_DIRECTORY, writeGeneratedJson } from './generatedFiles';

const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

const deltaTRowSchema = z.object({
  eclipse_id: z.iso.date(),
  type: z.enum(['total', 'annular', 'hybrid', 'partial']),
  delta_t_s: z.coerce.number(),
});

const quadraticSchema = z.tuple([z.number(), z.number(), z.number()]);
const cubicSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

function readElements(eclipseId: string, deltaTS: number): BesselianElements {
  const source = Catalogue.getBesselianElements(eclipseId);
  // `t0Jde` is the time of greatest eclipse, and the reference hour can fall on an adjacent day.
  const greatestMs = (source.t0Jde - UNIX_EPOCH_JULIAN_DAY) * MS_PER_DAY;
  const timeOfDayMs = source.t0Hours * MS_PER_HOUR;
  return {
    t0Ms: Math.round((greatestMs - timeOfDayMs) / MS_PER_DAY) * MS_PER_DAY + timeOfDayMs,
    deltaTS,
    x: cubicSchema.parse(source.x),
    y: cubicSchema.parse(source.y),
    d: quadraticSchema.parse(source.d),
    mu: quadraticSchema.parse(source.mu),
    l1: quadraticSchema.parse(source.l1),
    l2: quadraticSchema.parse(source.l2),
    tanF1: source.tanF1,
    tanF2: source.tanF2,
  };
}

/** Greatest eclipse is the minimum of x² + y². */
function solveGreatestTimeMs(elements: BesselianElements): number {
  const computeSlope = (timeMs: number): number => {
    const { x, y, xRate, yRate } = computeShadowAxis(elements, timeMs);
    return x * xRate + y * yRate;
  };
  const referenceTimeMs = getReferenceTimeMs(elements);
  return findRoot(computeSlope, referenceTimeMs - MS_PER_HOUR, referenceTimeMs + MS_PER_HOUR, 1);
}

function computeGreatestEclipse(besselianElements: BesselianElements): GreatestEclipse {
  const timeMs = Math.round(solveGreatestTimeMs(besselianElements));
  const point = computeAxisPoint(computeShadowAxis(besselianElements, timeMs));
  const geometry = computeLocalGeometry({ besselianElements }, { ...point, elevationM: 0 });
  if (!geometry) throw new Error(`No eclipse at greatest eclipse, timeMs ${timeMs}`);
  const central = geometry.visibleCentralInterval;
  return {
    timeMs,
    latitude: Number(point.latitude.toFixed(4)),
    longitude: Number(point.longitude.toFixed(4)),
    durationS: central && Number(((central.endMs - central.startMs) / MS_PER_SECOND).toFixed(1)),
    magnitude: Number(geometry.magnitude.toFixed(4)),
  };
}

function buildEclipse(row: z.infer<typeof deltaTRowSchema>): Eclipse {
  const besselianElements = readElements(row.eclipse_id, row.delta_t_s);
  const greatest = computeGreatestEclipse(besselianElements);
  const { startMs, endMs } = solveShadowInterval(besselianElements, greatest.timeMs, 'penumbra');
  return {
    id: row.eclipse_id,
    type: row.type,
    besselianElements,
    firstContactMs: Math.round(startMs),
    lastContactMs: Math.round(endMs),
    greatest,
  };
}

const rows = deltaTRowSchema
  .array()
  .parse(parse(readFileSync(path.join(DATA_DIRECTORY, 'delta_t.csv')), { columns: true }));
writeGeneratedJson(
  'eclipses.json',
  rows.map(buildEclipse).sort((first, second) => first.greatest.timeMs - second.greatest.timeMs),
);
