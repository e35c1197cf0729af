import { getEclipses } from '@/db/eclipses';

import { computePopulatedRegion } from './basemap/populatedRegions';
import { writeGeneratedJson } from './generatedFiles';

writeGeneratedJson(
  'basemap/populatedRegions.json',
  Object.fromEntries(getEclipses().map((eclipse) => [eclipse.id, computePopulatedRegion(eclipse)])),
);
