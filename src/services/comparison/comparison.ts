import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import { getLocationSummary, type LocationSummary } from '@/services/verdict/locationSummary';
import { computeDistanceKm } from '@/utils/geodesy';

import { type Ranked, rankCandidates } from './ranking';
import type { RowCloud } from './rowCloud';

export interface Candidate {
  savedPlace: SavedPlace;
  title: string;
  /** Another place has the same title, so this one needs its coordinates beside it. */
  isTitleAmbiguous: boolean;
  summary: LocationSummary;
  cloud: RowCloud | null;
  isPrimary: boolean;
  /** From the primary place. */
  distanceKm: number;
  /** `summary.seenDurationS` as a share of the longest among all places, from 0 to 1. */
  durationFraction: number;
}

export type ComparisonRow = Ranked<Candidate>;

interface ComparisonInput {
  eclipse: Eclipse;
  savedPlaces: SavedPlace[];
  primaryPlace: SavedPlace;
  getTitle(savedPlace: SavedPlace): string;
  getCloud(summary: LocationSummary): RowCloud | null;
}

/** One row per place, best first. The order does not depend on the order of `savedPlaces`. */
export function buildComparison({
  eclipse,
  savedPlaces,
  primaryPlace,
  getTitle,
  getCloud,
}: ComparisonInput): ComparisonRow[] {
  const titles = savedPlaces.map(getTitle);
  const summaries = savedPlaces.map(({ location }) => getLocationSummary(eclipse, location));
  const longestDurationS = Math.max(...summaries.map(({ seenDurationS }) => seenDurationS));
  return rankCandidates(
    savedPlaces.map((savedPlace, index) => ({
      savedPlace,
      title: titles[index],
      isTitleAmbiguous: titles.indexOf(titles[index]) !== titles.lastIndexOf(titles[index]),
      summary: summaries[index],
      cloud: getCloud(summaries[index]),
      isPrimary: savedPlace.id === primaryPlace.id,
      distanceKm: computeDistanceKm(primaryPlace.location, savedPlace.location),
      durationFraction:
        longestDurationS > 0 ? summaries[index].seenDurationS / longestDurationS : 0,
    })),
  );
}
