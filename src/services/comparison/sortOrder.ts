import type { View } from '@/services/verdict/locationSummary';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import type { ComparisonRow } from './comparison';
import { compareKeys, getClearSkyKey } from './ranking';

export type Column = 'place' | 'duration' | 'view' | 'cloud' | 'distance';

/** Null selects the ranking. A column that is not reversed has its best value first. */
export type SortOrder = { column: Column; isReversed: boolean } | null;

const VIEW_ORDER: Record<View, number> = { clear: 0, lowSun: 1, partlyHidden: 2, hidden: 3 };

/** Ascending keys, best first. Null where the row has no such value. */
const SORT_KEY_GETTERS: Record<Column, (row: ComparisonRow) => (number | string)[] | null> = {
  place: ({ title }) => [normalizeSearchText(title)],
  duration: ({ summary }) =>
    summary.circumstances.visible && getClearSkyKey(summary).map((value) => -value),
  view: ({ summary: { circumstances, view } }) =>
    circumstances.visible && [VIEW_ORDER[view ?? 'clear'], -circumstances.visible.peak.altitudeDeg],
  cloud: ({ cloud }) =>
    cloud && [-cloud.clearPercent, cloud.source === 'forecast' ? cloud.forecast.totalPercent : 0],
  distance: ({ distanceKm }) => [distanceKm],
};

/** Rows without a value come last in both directions, and equal rows keep their rank. */
export function sortComparisonRows(rankedRows: ComparisonRow[], order: SortOrder): ComparisonRow[] {
  if (!order) return rankedRows;
  return rankedRows
    .map((row) => ({ row, key: SORT_KEY_GETTERS[order.column](row) }))
    .sort(({ key: first }, { key: second }) => {
      if (!first || !second) return Number(!first) - Number(!second);
      return order.isReversed ? compareKeys(second, first) : compareKeys(first, second);
    })
    .map(({ row }) => row);
}

/**
 * The order after a press on the header of `column`. A second press reverses it. The `place` header
 * cycles through the ranking and both orders of the names.
 */
export function getNextSortOrder(current: SortOrder, column: Column): SortOrder {
  const isCurrent = current?.column === column;
  if (column === 'place' && current && (!isCurrent || current.isReversed)) return null;
  return { column, isReversed: isCurrent && !current.isReversed };
}
