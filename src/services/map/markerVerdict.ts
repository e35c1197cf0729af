import type { Eclipse } from '@/db/eclipses';
import { getCircumstances, type VerdictLocation } from '@/services/verdict/circumstances';
import type { Verdict } from '@/services/verdict/types';
import { getSymbolVerdict } from '@/services/verdict/verdictRules';

export function getMarkerVerdict(eclipse: Eclipse, location: VerdictLocation): Verdict {
  return getSymbolVerdict(getCircumstances(eclipse, location));
}
