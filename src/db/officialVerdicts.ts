import memoize from 'memoize';

import { findSortedRecord } from '@/utils/findSortedRecord';

export interface OfficialVerdict {
  verdict: 'total' | 'annular' | 'partial' | 'limit';
  /** Rounded down to 0.1; null where the source has no figure. */
  obscurationPercent: number | null;
}

/**
 * One string per eclipse id, with a semicolon on both sides of each record, ascending. A record is
 * the municipality code, the verdict's initial and the obscuration if any: `;01001t;28079p99.9;`.
 */
export type OfficialVerdictData = Record<string, string>;

const MUNICIPALITY_CODE_LENGTH = 5;
const VERDICT_BY_INITIAL: Record<string, OfficialVerdict['verdict']> = {
  t: 'total',
  a: 'annular',
  p: 'partial',
  l: 'limit',
};

const loadData = memoize((): OfficialVerdictData =>
  require('../../data/generated/officialVerdicts.json'),
);

/** Returns the verdict derived from IGN for a five-digit INE code, or null if there is no row. */
export function getOfficialVerdict(
  eclipseId: string,
  municipalityCode: string,
): OfficialVerdict | null {
  if (municipalityCode.length !== MUNICIPALITY_CODE_LENGTH) return null;
  const record = findSortedRecord(loadData()[eclipseId] ?? '', ';', municipalityCode);
  if (record === null) return null;

  const obscurationText = record.slice(1);
  return {
    verdict: VERDICT_BY_INITIAL[record[0]],
    obscurationPercent: obscurationText === '' ? null : Number(obscurationText),
  };
}
