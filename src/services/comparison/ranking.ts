import { isOvercast } from '@/services/forecast/forecastSummary';
import type { LocationSummary } from '@/services/verdict/locationSummary';

import type { RowCloud } from './rowCloud';

/** Best first. No difference in duration or cloud moves a place above one of a better tier. */
const TIERS = ['central', 'nearLimit', 'partial', 'overcast', 'hidden', 'notVisible'] as const;

export type Tier = (typeof TIERS)[number];

interface Rankable {
  summary: LocationSummary;
  cloud: RowCloud | null;
}

export type Ranked<Value> = Value & {
  tier: Tier;
  /** Compares places of one tier; higher is better. */
  score: number;
};

function getClearSkyTier({ verdict, symbolVerdict, view, seenDurationS }: LocationSummary): Tier {
  if (verdict === 'none') return 'notVisible';
  if (view === 'hidden') return 'hidden';
  if (seenDurationS > 0) return 'central';
  return symbolVerdict === 'limit' ? 'nearLimit' : 'partial';
}

function getTier({ summary, cloud }: Rankable): Tier {
  const tier = getClearSkyTier(summary);
  const isSkyOvercast = cloud?.source === 'forecast' && isOvercast(cloud.forecast.blockingPercent);
  return isSkyOvercast && tier !== 'hidden' ? 'overcast' : tier;
}

/** The size of the eclipse in the unit of its tier: seconds of the central phase, or magnitude. */
function getExtent(summary: LocationSummary): number {
  const { computedCentralPhase, visible } = summary.circumstances;
  if (summary.seenDurationS > 0) return summary.seenDurationS;
  if (getClearSkyTier(summary) === 'partial') return visible?.magnitude ?? 0;
  return computedCentralPhase?.durationS ?? 0;
}

/** Higher is better, element by element. Unlike official figures, these describe the exact location. */
export function getClearSkyKey(summary: LocationSummary): number[] {
  const magnitude = summary.circumstances.visible?.magnitude ?? 0;
  return [-TIERS.indexOf(getClearSkyTier(summary)), getExtent(summary), magnitude];
}

/** Compares keys of one length, ascending, by their first unequal element. */
export function compareKeys<Element>(first: Element[], second: Element[]): number {
  const index = first.findIndex((element, elementIndex) => element !== second[elementIndex]);
  if (index < 0) return 0;
  return first[index] < second[index] ? -1 : 1;
}

/** The median of the known values, which does not bias the rank of a place without data. */
function getAssumedClearPercent(candidates: Rankable[]): number {
  const percents = candidates.flatMap(({ cloud }) => (cloud ? [cloud.clearPercent] : []));
  if (percents.length === 0) return 100;
  return percents.sort((first, second) => first - second)[Math.floor(percents.length / 2)];
}

function getRankKey({ summary, cloud, tier, score }: Ranked<Rankable>): number[] {
  const [clearSkyTier, ...extents] = getClearSkyKey(summary);
  const totalPercent = cloud?.source === 'forecast' ? cloud.forecast.totalPercent : 0;
  const { latitude, longitude } = summary.location;
  return [
    -TIERS.indexOf(tier),
    clearSkyTier,
    score,
    -totalPercent,
    ...extents,
    latitude,
    longitude,
  ];
}

/**
 * Sorts best first. The score is the chance of a clear sky times the square root of the extent,
 * because seeing a central phase at all matters more than its length: four minutes under an even
 * chance equal one minute under a clear sky.
 */
export function rankCandidates<Value extends Rankable>(candidates: Value[]): Ranked<Value>[] {
  const assumedClearPercent = getAssumedClearPercent(candidates);
  return candidates
    .map((candidate) => {
      const clearPercent = candidate.cloud?.clearPercent ?? assumedClearPercent;
      const score = clearPercent * Math.sqrt(getExtent(candidate.summary));
      const row = { ...candidate, tier: getTier(candidate), score };
      return { row, key: getRankKey(row) };
    })
    .sort((first, second) => compareKeys(second.key, first.key))
    .map(({ row }) => row);
}
