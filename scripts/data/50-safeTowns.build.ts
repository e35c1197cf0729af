import { getEclipses } from '@/db/eclipses';
import { findLargestPlaces } from '@/db/gazetteer';
import { WORLD_BOUNDS } from '@/db/gazetteerFormat';
import type { SafeTownRow } from '@/db/safeTowns';
import { isSafeTown } from '@/services/verdict/safeTown';

import { writeGeneratedJson } from './generatedFiles';

const places = findLargestPlaces(WORLD_BOUNDS, Infinity);

const entries = getEclipses().map((eclipse) => [
  eclipse.id,
  places
    .filter((place) => isSafeTown(eclipse, place))
    .map(({ id, latitude, longitude }): SafeTownRow => [id, latitude, longitude]),
]);

writeGeneratedJson('safeTowns.json', Object.fromEntries(entries));
