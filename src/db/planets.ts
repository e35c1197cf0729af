import memoize from 'memoize';

export type PlanetName = 'mercury' | 'venus' | 'mars' | 'jupiter' | 'saturn';

/** A geocentric position at the instant of greatest eclipse. */
export interface PlanetPosition {
  name: PlanetName;
  greenwichHourAngleDeg: number;
  declinationDeg: number;
  /** Angular distance from the Sun. */
  elongationDeg: number;
}

const getPlanetsByEclipseId = memoize((): Partial<Record<string, PlanetPosition[]>> =>
  require('../../data/generated/planets.json'),
);

/** The planets that can be seen during totality, brightest first. Empty for other eclipses. */
export function getBrightPlanets(eclipseId: string): PlanetPosition[] {
  return getPlanetsByEclipseId()[eclipseId] ?? [];
}
