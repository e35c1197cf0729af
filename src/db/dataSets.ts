import limbProfileLoaders from '../../data/generated/limbProfiles';
import openViewLoaders from '../../data/generated/openViews';
import safeTownLoaders from '../../data/generated/safeTowns';
import skylineLoaders from '../../data/generated/skyline';

/** Evaluates one bundled file. The bundler keeps the result for the module that reads it. */
export type DataLoader = () => unknown;

/** The small files that Home's first frame reads. */
export const HOME_DATA_LOADERS: DataLoader[] = [
  () => require('../../data/generated/eclipses.json'),
  () => require('../../data/generated/eclipseOverviews.json'),
  () => require('../../data/generated/officialVerdicts.json'),
  () => require('../../data/generated/coarsePathLines.json'),
  () => require('../../data/generated/countries.json'),
  () => require('../../data/generated/timeZoneTowns.json'),
  () => require('../../data/generated/utcOffsets.json'),
  () => require('../../data/generated/basemap/glyphWidths.json'),
  () => require('../../data/generated/basemap/populatedRegions.json'),
];

/** The files that the other screens read, except those of `loadMapData`. The likeliest are first. */
export const SCREEN_DATA_LOADERS: DataLoader[] = [
  () => require('../../data/generated/gazetteer.json'),
  () => require('../../data/generated/landmasses.json'),
  () => require('../../data/generated/municipalityNames.json'),
  () => require('../../data/generated/highestPlaces.json'),
  () => require('../../data/generated/planets.json'),
  ...safeTownLoaders.values(),
  ...limbProfileLoaders.values(),
  () => require('../../data/generated/searchIndex.json'),
  () => require('../../data/generated/municipalityPolygons.json'),
  () => require('../../data/generated/timeZones.json'),
  ...openViewLoaders.values(),
  ...skylineLoaders.values(),
];
