import type { Eclipse } from '@/db/eclipses';
import { getBrightPlanets, type PlanetPosition } from '@/db/planets';
import { type GeoPoint, normalizeDegrees, RADIANS_PER_DEGREE } from '@/utils/geodesy';
import { MS_PER_HOUR } from '@/utils/time';

/** The sidereal rate. A planet's own motion in the hours of an eclipse is under 0.2°. */
const HOUR_ANGLE_DEG_PER_HOUR = 15.041;
const MIN_ALTITUDE_DEG = 5;
/** Totality is too short to look for more. */
const MAX_PLANET_COUNT = 2;

export interface VisiblePlanet extends Pick<PlanetPosition, 'name' | 'elongationDeg'> {
  altitudeDeg: number;
  azimuthDeg: number;
}

/** Equatorial to horizontal coordinates (Meeus, Astronomical Algorithms, chapter 13). */
function locatePlanet(planet: PlanetPosition, point: GeoPoint, elapsedMs: number): VisiblePlanet {
  const rotationDeg = (elapsedMs / MS_PER_HOUR) * HOUR_ANGLE_DEG_PER_HOUR;
  const hourAngle =
    (planet.greenwichHourAngleDeg + rotationDeg + point.longitude) * RADIANS_PER_DEGREE;
  const declination = planet.declinationDeg * RADIANS_PER_DEGREE;
  const latitude = point.latitude * RADIANS_PER_DEGREE;
  const towardsMeridian = Math.cos(declination) * Math.cos(hourAngle);
  const east = -Math.cos(declination) * Math.sin(hourAngle);
  const north = Math.cos(latitude) * Math.sin(declination) - Math.sin(latitude) * towardsMeridian;
  const up = Math.sin(latitude) * Math.sin(declination) + Math.cos(latitude) * towardsMeridian;
  return {
    name: planet.name,
    elongationDeg: planet.elongationDeg,
    altitudeDeg: Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
    azimuthDeg: normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE),
  };
}

/** The brightest planets above the horizon of `point` at `timeMs`, brightest first. */
export function findVisiblePlanets(
  eclipse: Eclipse,
  point: GeoPoint,
  timeMs: number,
): VisiblePlanet[] {
  return getBrightPlanets(eclipse.id)
    .map((planet) => locatePlanet(planet, point, timeMs - eclipse.greatest.timeMs))
    .filter(({ altitudeDeg }) => altitudeDeg >= MIN_ALTITUDE_DEG)
    .slice(0, MAX_PLANET_COUNT);
}
