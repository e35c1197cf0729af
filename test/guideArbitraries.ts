import fc from 'fast-check';

import type { Eclipse } from '../src/db/eclipses';
import type { Observer } from '../src/services/eclipse/types';
import {
  computeViewingConditions,
  type ViewingConditions,
} from '../src/services/safety/filterInstruction';
import type { VerdictLocation } from '../src/services/verdict/circumstances';
import {
  anywhereArbitrary,
  CENTRAL_ECLIPSES,
  createNearbyArbitrary,
  createNearLimitArbitrary,
  getLinePoints,
} from './eclipseArbitraries';

export interface GuideSpot {
  eclipse: Eclipse;
  location: VerdictLocation;
  conditions: ViewingConditions;
}

/** Málaga, Almería, Madrid, Tarifa and Seville; pairing them with any spot yields mismatches. */
const MUNICIPALITY_CODES = ['29067', '04013', '28079', '11035', '41091'];

function createGuideSpot(
  eclipse: Eclipse,
  observer: Observer,
  municipalityCode: string | null,
): GuideSpot {
  const location = { ...observer, timeZone: 'Europe/Madrid', municipalityCode };
  return { eclipse, location, conditions: computeViewingConditions(eclipse, location) };
}

const nearCentreLineArbitrary = fc.oneof(
  ...CENTRAL_ECLIPSES.filter((eclipse) => getLinePoints(eclipse, 'centreLine').length > 0).map(
    (eclipse) =>
      createNearbyArbitrary(getLinePoints(eclipse, 'centreLine'), 60).map((observer) => ({
        eclipse,
        observer,
      })),
  ),
);

/** Spots of every verdict, concentrated inside the paths and around their limits. */
export const guideSpotArbitrary: fc.Arbitrary<GuideSpot> = fc
  .tuple(
    fc.oneof(
      { arbitrary: nearCentreLineArbitrary, weight: 3 },
      { arbitrary: createNearLimitArbitrary(15), weight: 3 },
      { arbitrary: anywhereArbitrary, weight: 1 },
    ),
    fc.option(fc.constantFrom(...MUNICIPALITY_CODES), { freq: 2 }),
  )
  .map(([{ eclipse, observer }, code]) => createGuideSpot(eclipse, observer, code));
