import type { Eclipse } from '../../db/eclipses';

export function CloudCoverCredit(_props: { eclipse: Eclipse }): null {
  return null;
}
