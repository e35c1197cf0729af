import {
  AngleFromSun,
  Body,
  EquatorFromVector,
  GeoVector,
  Illumination,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';

import { getEclipses } from '@/db/eclipses';
import type { PlanetName, PlanetPosition } from '@/db/planets';
import { normalizeDegrees } from '@/utils/geodesy';

import { writeGeneratedJson } from './generatedFiles';

const BODIES: Record<PlanetName, Body> = {
  mercury: Body.Mercury,
  venus: Body.Venus,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

/** The sky of totality is as bright as deep twilight, so fainter planets take too long to find. */
const FAINTEST_MAGNITUDE = 0;
/** Closer than this, a planet is not distinguishable from the corona. */
const MIN_ELONGATION_DEG = 1.5;
const DEGREES_PER_HOUR = 15;

function roundAngle(angleDeg: number): number {
  return Number(angleDeg.toFixed(2));
}

function computePosition(name: PlanetName, date: Date): PlanetPosition {
  const vectorOfDate = RotateVector(Rotation_EQJ_EQD(date), GeoVector(BODIES[name], date, true));
  const { ra, dec } = EquatorFromVector(vectorOfDate);
  return {
    name,
    greenwichHourAngleDeg: roundAngle(
      normalizeDegrees((SiderealTime(date) - ra) * DEGREES_PER_HOUR),
    ),
    declinationDeg: roundAngle(dec),
    elongationDeg: roundAngle(AngleFromSun(BODIES[name], date)),
  };
}

function listBrightPlanets(date: Date): PlanetPosition[] {
  return (Object.keys(BODIES) as PlanetName[])
    .map((name) => ({ name, magnitude: Illumination(BODIES[name], date).mag }))
    .filter(({ magnitude }) => magnitude <= FAINTEST_MAGNITUDE)
    .sort((first, second) => first.magnitude - second.magnitude)
    .map(({ name }) => computePosition(name, date))
    .filter(({ elongationDeg }) => elongationDeg >= MIN_ELONGATION_DEG);
}

writeGeneratedJson(
  'planets.json',
  Object.fromEntries(
    getEclipses()
      .filter(({ type }) => type === 'total' || type === 'hybrid')
      .map(({ id, greatest }) => [id, listBrightPlanets(new Date(greatest.timeMs))]),
  ),
);
