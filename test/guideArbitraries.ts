import fc from 'fast-check';

import type { Eclipse } from '@/db/eclipses';
import type { ObserverLocation } from '@/db/observerLocation';
import type { Observer } from '@/services/eclipse/types';
import { getCircumstances } from '@/services/verdict/circumstances';
import type { Circumstances } from '@/services/verdict/types';

import {
  anywhereArbitrary,
  CENTRAL_ECLIPSES,
  createNearbyArbitrary,
  createNearLimitArbitrary,
  getLinePoints,
} from './eclipseArbitraries';

export interface GuideLocation {
  eclipse: Eclipse;
  location: ObserverLocation;
  circumstances: Circumstances;
}

/** Málaga, Almería, Madrid, Tarifa and Seville; pairing them with any location yields mismatches. */
const MUNICIPALITY_CODES = ['29067', '04013', '28079', '11035', '41091'];

function createGuideLocation(
  eclipse: Eclipse,
  observer: Observer,
  municipalityCode: string | null,
): GuideLocation {
  const location: ObserverLocation = {
    ...observer,
    elevationSource: 'fix',
    timeZone: 'Europe/Madrid',
    municipalityCode,
    municipalityName: null,
    kind: 'coordinates',
    place: null,
    accuracyM: 8,
  };
  return { eclipse, location, circumstances: getCircumstances(eclipse, location) };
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

/** Locations of every verdict, concentrated inside the paths and around their limits. */
export const guideLocationArbitrary: fc.Arbitrary<GuideLocation> = fc
  .tuple(
    fc.oneof(
      { arbitrary: nearCentreLineArbitrary, weight: 3 },
      { arbitrary: createNearLimitArbitrary(15), weight: 3 },
      { arbitrary: anywhereArbitrary, weight: 1 },
    ),
    fc.option(fc.constantFrom(...MUNICIPALITY_CODES), { freq: 2 }),
  )
  .map(([{ eclipse, observer }, code]) => createGuideLocation(eclipse, observer, code));
