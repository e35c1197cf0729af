import type { PopulatedRegion } from '@/db/basemapRegions';
import type { Eclipse } from '@/db/eclipses';
import { findLargestPlaces, type Place } from '@/db/gazetteer';
import { WORLD_BOUNDS } from '@/db/gazetteerFormat';
import { computeLocalGeometry } from '@/services/eclipse/localGeometry';
import { findNearestLinePoint } from '@/services/eclipse/nearestLinePoint';
import { computeLimitDistance } from '@/services/eclipse/pathDistance';
import { getCircumstances } from '@/services/verdict/circumstances';
import { computeDistanceKm, type GeoPoint } from '@/utils/geodesy';

const CANDIDATE_COUNT = 300;
/** The app's main audience, whose part of a path is preferred to a more populous one. */
const PREFERRED_COUNTRY_CODE = 'ES';
const CLUSTER_RADIUS_KM = 600;
const FRAMED_POPULATION_FRACTION = 0.9;
/** The least radius, as a multiple of the distance from the centre line to a limit. */
const BAND_MARGIN_FACTOR = 1.3;
const MIN_RADIUS_KM = 150;
/** Without a town in a central path, the view holds several obscuration contours. */
const WIDE_RADIUS_KM = 2000;
/** A partial eclipse is centred on the largest town with this fraction of the best obscuration. */
const MIN_OBSCURATION_RATIO = 0.75;
const MIN_CONTOUR_PERCENT = 10;

const places = findLargestPlaces(WORLD_BOUNDS, Infinity);

function sumPopulation(cluster: Place[]): number {
  return cluster.reduce((sum, { population }) => sum + population, 0);
}

function findLargestCluster(candidates: Place[]): Place[] {
  return candidates
    .slice(0, CANDIDATE_COUNT)
    .map((centre) =>
      candidates.filter((place) => computeDistanceKm(centre, place) <= CLUSTER_RADIUS_KM),
    )
    .reduce((largest, cluster) =>
      sumPopulation(cluster) > sumPopulation(largest) ? cluster : largest,
    );
}

/** The distance from `centre` within which `FRAMED_POPULATION_FRACTION` of the cluster lives. */
function computeFramedRadiusKm(centre: GeoPoint, cluster: Place[]): number {
  let remainingPopulation = sumPopulation(cluster) * FRAMED_POPULATION_FRACTION;
  const outermostPlace = [...cluster]
    .sort((first, second) => computeDistanceKm(centre, first) - computeDistanceKm(centre, second))
    .find(({ population }) => (remainingPopulation -= population) <= 0);
  return outermostPlace ? computeDistanceKm(centre, outermostPlace) : 0;
}

/** `point` itself for a partial eclipse and beyond the ends of the visible line. */
function projectOnCentreLine(eclipse: Eclipse, point: GeoPoint): GeoPoint {
  const nearest = findNearestLinePoint(eclipse, { ...point, elevationM: 0 }, 'centreLine');
  return nearest && !nearest.isLineEnd ? nearest.point : point;
}

function frameCluster(eclipse: Eclipse, cluster: Place[]): PopulatedRegion {
  return cluster
    .slice(0, CANDIDATE_COUNT)
    .map((place) => projectOnCentreLine(eclipse, place))
    .map(({ latitude, longitude }) => {
      const centre = { latitude, longitude, elevationM: 0 };
      const halfWidthKm = computeLimitDistance(eclipse, centre)?.distanceKm ?? 0;
      const radiusKm = Math.max(
        computeFramedRadiusKm(centre, cluster),
        halfWidthKm * BAND_MARGIN_FACTOR,
        MIN_RADIUS_KM,
      );
      return { latitude, longitude, radiusKm };
    })
    .reduce((smallest, region) => (region.radiusKm < smallest.radiusKm ? region : smallest));
}

function findBestPartialPlace(eclipse: Eclipse): GeoPoint {
  const percents = places.map(
    (place) =>
      getCircumstances(eclipse, { ...place, elevationM: 0, municipalityCode: null }).visible
        ?.obscurationPercent ?? 0,
  );
  const bestPercent = percents.reduce((highest, percent) => Math.max(highest, percent));
  const index = percents.findIndex((percent) => percent >= bestPercent * MIN_OBSCURATION_RATIO);
  return bestPercent >= MIN_CONTOUR_PERCENT ? places[index] : eclipse.greatest;
}

function findRegion(eclipse: Eclipse): PopulatedRegion {
  const placesInPath = places.filter(
    (place) => computeLocalGeometry(eclipse, { ...place, elevationM: 0 })?.visibleCentralInterval,
  );
  if (placesInPath.length === 0) {
    const centre = eclipse.type === 'partial' ? findBestPartialPlace(eclipse) : eclipse.greatest;
    return { ...centre, radiusKm: WIDE_RADIUS_KM };
  }
  const preferredPlaces = placesInPath.filter(
    ({ countryCode }) => countryCode === PREFERRED_COUNTRY_CODE,
  );
  return frameCluster(
    eclipse,
    findLargestCluster(preferredPlaces.length > 0 ? preferredPlaces : placesInPath),
  );
}

export function computePopulatedRegion(eclipse: Eclipse): PopulatedRegion {
  const { latitude, longitude, radiusKm } = findRegion(eclipse);
  return {
    latitude: Number(latitude.toFixed(3)),
    longitude: Number(longitude.toFixed(3)),
    radiusKm: Math.round(radiusKm),
  };
}
