import {
  findNearestElevationM,
  findNearestPlace,
  type NearestPlace,
  type Place,
} from '@/db/gazetteer';
import { findNearbyMunicipalities, getMunicipalityName } from '@/db/municipalities';
import type { ObserverLocation } from '@/db/observerLocation';
import { findTimeZone } from '@/db/timeZones';
import { type GeoPoint, isValidPoint } from '@/utils/geodesy';

export interface FixDetails {
  elevationM: number | null;
  accuracyM: number | null;
}

const TITLE_RADIUS_KM = 50;
const ELEVATION_RADIUS_KM = 10;

/** The municipality polygons omit some seafronts, and their borders are off by up to 800 m. */
const MUNICIPALITY_MARGIN_KM = 1;

/** This close to the centre of a town, the town's municipality is likelier than the polygon's. */
const TOWN_CENTRE_RADIUS_KM = 0.4;

const SPANISH_TIME_ZONES = ['Europe/Madrid', 'Africa/Ceuta', 'Atlantic/Canary'];

type Elevation = Pick<ObserverLocation, 'elevationM' | 'elevationSource'>;

function estimateElevation(point: GeoPoint): Elevation {
  const elevationM = findNearestElevationM(point, ELEVATION_RADIUS_KM);
  return elevationM === null
    ? { elevationM: 0, elevationSource: 'default' }
    : { elevationM, elevationSource: 'estimate' };
}

function resolveElevation(
  point: GeoPoint,
  elevationM: number | null,
  elevationSource: 'fix' | 'gazetteer',
): Elevation {
  return elevationM === null ? estimateElevation(point) : { elevationM, elevationSource };
}

function findMunicipalityCode(point: GeoPoint, nearestTown: NearestPlace | null): string | null {
  const codes = findNearbyMunicipalities(point, MUNICIPALITY_MARGIN_KM).map(({ code }) => code);
  const isInTownCentre = nearestTown !== null && nearestTown.distanceKm <= TOWN_CENTRE_RADIUS_KM;
  const townCode = isInTownCentre ? nearestTown.place.municipalityCode : null;
  return codes.find((code) => code === townCode) ?? codes[0] ?? null;
}

function describeMunicipality(
  municipalityCode: string | null,
): Pick<ObserverLocation, 'municipalityCode' | 'municipalityName'> {
  return {
    municipalityCode,
    municipalityName: municipalityCode === null ? null : getMunicipalityName(municipalityCode),
  };
}

function describePlace({ name, regionName, countryCode, kind }: Place): ObserverLocation['place'] {
  return { name, regionName, countryCode, kind };
}

/** The place keeps its own municipality and time zone, whichever polygon its point lies in. */
export function createPlaceLocation(place: Place): ObserverLocation {
  return {
    latitude: place.latitude,
    longitude: place.longitude,
    ...resolveElevation(place, place.elevationM, 'gazetteer'),
    timeZone: place.timeZone,
    ...describeMunicipality(place.municipalityCode),
    kind: 'place',
    place: describePlace(place),
    accuracyM: null,
  };
}

/** Describes a map tap, typed coordinates or, with `fix`, a measured position. */
export function resolveCoordinates(point: GeoPoint, fix?: FixDetails): ObserverLocation {
  const { latitude, longitude } = point;
  if (!isValidPoint(point)) {
    throw new RangeError(`point is out of range: latitude ${latitude}, longitude ${longitude}`);
  }
  const nearestTown = findNearestPlace(point, TITLE_RADIUS_KM, (row) => !row.isDistrict);
  const timeZone = findTimeZone(point);
  // Zone borders are far more precise than municipal ones, so the zone decides what is Spain.
  const isInSpain = SPANISH_TIME_ZONES.includes(timeZone);
  return {
    latitude,
    longitude,
    ...resolveElevation(point, fix?.elevationM ?? null, 'fix'),
    timeZone,
    ...describeMunicipality(isInSpain ? findMunicipalityCode(point, nearestTown) : null),
    kind: 'coordinates',
    place: nearestTown && describePlace(nearestTown.place),
    accuracyM: fix?.accuracyM ?? null,
  };
}

/** Describes the position of the phone. */
export function resolveFix(fix: GeoPoint & FixDetails): ObserverLocation {
  return resolveCoordinates(fix, fix);
}
