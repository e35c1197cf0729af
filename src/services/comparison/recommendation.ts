import { isViewObstructed } from '@/services/verdict/locationSummary';

import type { ComparisonRow } from './comparison';

/** Smaller differences do not decide. 165 past days resolve a clear share to about 10 points. */
const MIN_DURATION_LEAD_S = 10;
const MIN_OBSCURATION_LEAD_PERCENT = 1;
const MIN_CLEAR_LEAD_PERCENT = 10;

/** A place that leads in duration and trails in cloud, or the reverse, needs this score ratio. */
const MIN_TRADE_OFF_RATIO = 1.1;

export type WinReason =
  'duration' | 'obscuration' | 'cloud' | 'view' | 'onlyCentral' | 'onlyVisible';

export type NoWinReason = 'tie' | 'nearLimit' | 'centralOvercast' | 'overcast' | 'hidden';

/** The reason is a statement about `row`, in comparison with `rival`. */
export type Recommendation = { row: ComparisonRow; rival: ComparisonRow } & (
  | { hasWinner: true; reason: WinReason; isLongest: boolean }
  | { hasWinner: false; reason: NoWinReason }
);

function getObscurationPercent({ summary }: ComparisonRow): number {
  return summary.circumstances.visible?.obscurationPercent ?? 0;
}

function getListedDurationS({ summary }: ComparisonRow): number {
  return summary.circumstances.centralPhase?.durationS ?? 0;
}

function hasExtentLead(row: ComparisonRow, rival: ComparisonRow): boolean {
  return row.tier === 'partial'
    ? getObscurationPercent(row) - getObscurationPercent(rival) >= MIN_OBSCURATION_LEAD_PERCENT
    : row.summary.seenDurationS - rival.summary.seenDurationS >= MIN_DURATION_LEAD_S;
}

function hasCloudLead({ cloud }: ComparisonRow, { cloud: rivalCloud }: ComparisonRow): boolean {
  if (!cloud || !rivalCloud) return false;
  return cloud.clearPercent - rivalCloud.clearPercent >= MIN_CLEAR_LEAD_PERCENT;
}

function isDecisive(row: ComparisonRow, runnerUp: ComparisonRow): boolean {
  if (row.tier !== runnerUp.tier) return true;
  const hasLead = hasExtentLead(row, runnerUp) || hasCloudLead(row, runnerUp);
  const hasDeficit = hasExtentLead(runnerUp, row) || hasCloudLead(runnerUp, row);
  return hasLead && (!hasDeficit || row.score >= runnerUp.score * MIN_TRADE_OFF_RATIO);
}

function findWinReason(row: ComparisonRow, rival: ComparisonRow): WinReason | null {
  if (rival.tier === 'notVisible') return 'onlyVisible';
  if (row.tier === 'central' && getListedDurationS(rival) === 0) return 'onlyCentral';
  const isExtentLarger = hasExtentLead(row, rival);
  const hasViewLead = isViewObstructed(rival.summary.view) && !isViewObstructed(row.summary.view);
  if (hasViewLead && (isExtentLarger || rival.tier === 'hidden')) return 'view';
  if (isExtentLarger) return row.tier === 'central' ? 'duration' : 'obscuration';
  return hasCloudLead(row, rival) ? 'cloud' : null;
}

/**
 * The places to explain the choice against, most relevant first: one that lists a longer central
 * phase, then the next best with any central phase, then the next best.
 */
function listRivals([row, ...otherRows]: ComparisonRow[]): ComparisonRow[] {
  const longerRow = otherRows.find(
    (other) => getListedDurationS(other) - getListedDurationS(row) >= MIN_DURATION_LEAD_S,
  );
  const centralRow = otherRows.find((other) => getListedDurationS(other) > 0);
  return [longerRow, centralRow ?? otherRows[0]].filter((rival) => rival !== undefined);
}

/** `rows` are best first. Null with fewer than two rows, or when no row sees the eclipse. */
export function recommendPlace(rows: ComparisonRow[]): Recommendation | null {
  if (rows.length < 2) return null;
  const [row, runnerUp] = rows;
  if (row.tier === 'notVisible') return null;
  const noWinner = { hasWinner: false, row, rival: runnerUp } as const;
  if (row.tier === 'overcast' || row.tier === 'hidden') return { ...noWinner, reason: row.tier };

  const centralRow = rows.find(({ summary }) => summary.seenDurationS > 0);
  if (centralRow && centralRow !== row)
    return { ...noWinner, rival: centralRow, reason: 'centralOvercast' };
  if (row.tier === 'nearLimit') return { ...noWinner, reason: 'nearLimit' };

  for (const rival of isDecisive(row, runnerUp) ? listRivals(rows) : []) {
    const reason = findWinReason(row, rival);
    if (reason)
      return { hasWinner: true, row, rival, reason, isLongest: row.durationFraction === 1 };
  }
  return { ...noWinner, reason: 'tie' };
}
