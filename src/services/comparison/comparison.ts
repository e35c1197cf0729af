import type { Eclipse } from '@/db/eclipses';
import type { SavedPlace } from '@/db/savedPlaces';
import { getCircumstances } from '@/services/verdict/circumstances';
import { getLocationSummary, type LocationSummary } from '@/services/verdict/locationSummary';
import type { Circumstances } from '@/services/verdict/types';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

export const SORT_KEYS = ['duration', 'start', 'altitude', 'limit', 'name'] as const;

export type SortKey = (typeof SORT_KEYS)[number];

export interface SortOrder {
  key: SortKey;
  isDescending: boolean;
}

export const DEFAULT_SORT_ORDER: SortOrder = { key: 'duration', isDescending: true };

export interface ComparisonRow {
  savedPlace: SavedPlace;
  summary: LocationSummary;
  circumstances: Circumstances;
  /** From 0 to 1: the share of the longest central phase, or the obscuration if no row has one. */
  barFraction: number;
}

export interface Comparison {
  /** In the order of DEFAULT_SORT_ORDER. */
  rows: ComparisonRow[];
  /** The longest central phase, else the deepest eclipse. Null if no place sees the eclipse. */
  bestRow: ComparisonRow | null;
}

/** Null where the row has no such value. */
const SORT_VALUE_GETTERS: Record<SortKey, (row: ComparisonRow) => number | string | null> = {
  // Obscuration is at most 100, so any central phase ranks above every partial eclipse.
  duration: ({ circumstances: { centralPhase, visible } }) =>
    centralPhase ? 100 + centralPhase.durationS : (visible?.obscurationPercent ?? null),
  start: ({ circumstances }) => circumstances.visible?.interval.startMs ?? null,
  altitude: ({ circumstances }) => circumstances.visible?.peak.altitudeDeg ?? null,
  limit: ({ circumstances }) => circumstances.limit?.distanceKm ?? null,
  name: ({ savedPlace }) => normalizeSearchText(savedPlace.label),
};

/** Rows without a value come last in both directions, and equal rows keep their order. */
export function sortComparisonRows(
  rows: ComparisonRow[],
  { key, isDescending }: SortOrder,
): ComparisonRow[] {
  return rows
    .map((row) => ({ row, value: SORT_VALUE_GETTERS[key](row) }))
    .sort(({ value: first }, { value: second }) => {
      if (first === second) return 0;
      if (first === null) return 1;
      if (second === null) return -1;
      const ascendingOrder = first < second ? -1 : 1;
      return isDescending ? -ascendingOrder : ascendingOrder;
    })
    .map(({ row }) => row);
}

/** Choosing the current key reverses it. Another key starts with its most useful value first. */
export function getNextSortOrder(current: SortOrder, key: SortKey): SortOrder {
  if (key === current.key) return { key, isDescending: !current.isDescending };
  return { key, isDescending: key !== 'start' && key !== 'name' };
}

export function buildComparison(eclipse: Eclipse, savedPlaces: SavedPlace[]): Comparison {
  const results = savedPlaces.map((savedPlace) => ({
    savedPlace,
    summary: getLocationSummary(eclipse, savedPlace.location),
    circumstances: getCircumstances(eclipse, savedPlace.location),
  }));
  const longestDurationS = Math.max(
    ...results.map(({ circumstances }) => circumstances.centralPhase?.durationS ?? 0),
  );

  function getBarFraction({ centralPhase, visible }: Circumstances): number {
    return longestDurationS > 0
      ? (centralPhase?.durationS ?? 0) / longestDurationS
      : (visible?.obscurationPercent ?? 0) / 100;
  }

  const rows = sortComparisonRows(
    results.map((result) => ({ ...result, barFraction: getBarFraction(result.circumstances) })),
    DEFAULT_SORT_ORDER,
  );
  return { rows, bestRow: rows.find(({ circumstances }) => circumstances.visible) ?? null };
}
