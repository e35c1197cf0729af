// Builds the gazetteer and its search index. Reads the generated eclipses and municipalities.
import { buildSearchIndex } from './gazetteer/buildSearchIndex';
import { mergeExtracts } from './gazetteer/mergeExtracts';
import { buildRegionTable, packGazetteer } from './gazetteer/packGazetteer';
import { buildPointsOfInterest } from './gazetteer/pointsOfInterest';
import { getWeightedPopulation } from './gazetteer/sourcePlace';
import { buildSpanishPlaces } from './gazetteer/spanishPlaces';
import { buildWorldPlaces } from './gazetteer/worldPlaces';
import { writeGeneratedJson } from './generatedFiles';
import { readGeoNamesRows, readRecentGeoNamesRows } from './geoNames';

const rows = mergeExtracts(readGeoNamesRows(), readRecentGeoNamesRows());
const populatedPlaces = [
  ...buildSpanishPlaces(rows.filter(({ countryCode }) => countryCode === 'ES')),
  ...buildWorldPlaces(rows.filter(({ countryCode }) => countryCode !== 'ES')),
].sort((first, second) => getWeightedPopulation(second) - getWeightedPopulation(first));
const places = [
  ...populatedPlaces.filter(({ kind }) => kind !== 'district'),
  ...buildPointsOfInterest(populatedPlaces),
  ...populatedPlaces.filter(({ kind }) => kind === 'district'),
];

const regionTable = buildRegionTable(places);
writeGeneratedJson('gazetteer.json', packGazetteer(places, regionTable));
writeGeneratedJson('searchIndex.json', buildSearchIndex(places, regionTable));
console.log(`  ${places.length} places`);
