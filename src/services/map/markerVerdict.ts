import type { Eclipse } from '../../db/eclipses';
import { getCircumstances, type VerdictLocation } from '../verdict/circumstances';
import type { Verdict } from '../verdict/types';
import { getSymbolVerdict } from '../verdict/verdictRules';

export function getMarkerVerdict(eclipse: Eclipse, location: VerdictLocation): Verdict {
  return getSymbolVerdict(getCircumstances(eclipse, location));
}
