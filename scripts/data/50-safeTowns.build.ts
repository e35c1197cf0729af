import { getEclipses } from '../../src/db/eclipses';
import { findLargestPlaces } from '../../src/db/gazetteer';
import { WORLD_BOUNDS } from '../../src/db/gazetteerFormat';
import type { SafeTownRow } from '../../src/db/safeTowns';
import { isSafeTown } from '../../src/services/verdict/safeTown';
import { writeGeneratedJson } from './generatedFiles';

const places = findLargestPlaces(WORLD_BOUNDS, Infinity);

const entries = getEclipses().map((eclipse) => [
  eclipse.id,
  places
    .filter((place) => isSafeTown(eclipse, place))
    .map(({ id, latitude, longitude }): SafeTownRow => [id, latitude, longitude]),
]);

writeGeneratedJson('safeTowns.json', Object.fromEntries(entries));
