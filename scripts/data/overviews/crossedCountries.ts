import type { EclipseOverview } from '@/db/eclipseOverviews';
import type { Eclipse } from '@/db/eclipses';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { GeoPoint } from '@/utils/geodesy';

const MAIN_COUNTRY_COUNT = 7;
const MIN_MAIN_POPULATION_SHARE = 0.001;
/** A partial eclipse lists the countries that see this share of the deepest obscuration on land. */
const MIN_OBSCURATION_RATIO = 0.6;

/** A town, or a vertex of a country's outline with population 0. */
export interface CountryPoint extends GeoPoint {
  countryCode: string;
  population: number;
}

interface CrossedPoint extends CountryPoint {
  timeMs: number;
}

function findCentralPoints(eclipse: Eclipse, points: CountryPoint[]): CrossedPoint[] {
  return points.flatMap((point) => {
    const interval = computeLocalGeometry(eclipse, { ...point, elevationM: 0 })?.visibleCentralInterval;
    return interval ? [{ ...point, timeMs: interval.startMs }] : [];
  });
}

function findDeepestPoints(eclipse: Eclipse, points: CountryPoint[]): CrossedPoint[] {
  const visiblePoints = points.flatMap((point) => {
    const location = { ...point, elevationM: 0, timeZone: 'Etc/GMT', municipalityCode: null };
    const { visible } = getCircumstances(eclipse, location);
    return visible ? [{ ...point, timeMs: visible.peak.timeMs, percent: visible.obscurationPercent }] : [];
  });
  const deepestPercent = visiblePoints.reduce((deepest, { percent }) => Math.max(deepest, percent), 0);
  return visiblePoints.filter(({ percent }) => percent >= deepestPercent * MIN_OBSCURATION_RATIO);
}

export function findCrossedCountries(
  eclipse: Eclipse,
  points: CountryPoint[],
): Pick<EclipseOverview, 'countryCodes' | 'mainCountryCodes'> {
  const findPoints = eclipse.type === 'partial' ? findDeepestPoints : findCentralPoints;
  const crossedPoints = findPoints(eclipse, points).sort((first, second) => first.timeMs - second.timeMs);

  const populationByCode = new Map<string, number>();
  for (const { countryCode, population } of crossedPoints) {
    populationByCode.set(countryCode, (populationByCode.get(countryCode) ?? 0) + population);
  }
  const countryCodes = [...populationByCode.keys()];
  const totalPopulation = crossedPoints.reduce((sum, { population }) => sum + population, 0);
  const mostPopulousCodes = [...populationByCode]
.filter(([, population]) => population >= totalPopulation * MIN_MAIN_POPULATION_SHARE)
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAIN_COUNTRY_COUNT)
    .map(([countryCode]) => countryCode);
  return { countryCodes, mainCountryCodes: countryCodes.filter((code) => mostPopulousCodes.includes(code)) };
}
