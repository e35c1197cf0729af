import type { Eclipse } from '../../db/eclipses';
import { getCircumstances, type VerdictLocation } from '../verdict/circumstances';
import type { Verdict } from '../verdict/types';

/** A marker has one colour, so a mismatch takes the colour of an uncertain verdict. */
export function getMarkerVerdict(eclipse: Eclipse, location: VerdictLocation): Verdict {
  const { verdict, mismatch } = getCircumstances(eclipse, location);
  return mismatch ? 'limit' : verdict;
}
