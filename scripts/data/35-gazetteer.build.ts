// Builds the gazetteer and its search index. Reads the generated countries and municipalities.
import { buildSearchIndex } from './gazetteer/buildSearchIndex';
import { mergeExtracts } from './gazetteer/mergeExtracts';
import { buildRegionTable, packGazetteer } from './gazetteer/packGazetteer';
import type { SourcePlace } from './gazetteer/sourcePlace';
import { buildSpanishPlaces } from './gazetteer/spanishPlaces';
import { buildWorldPlaces } from './gazetteer/worldPlaces';
import { writeGeneratedJson } from './generatedFiles';
import { readGeoNamesRows, readRecentGeoNamesRows } from './geoNames';

/** Ranks Cádiz and València above their larger namesakes abroad. */
const SPAIN_POPULATION_WEIGHT = 5;

function getWeightedPopulation({ population, countryCode }: SourcePlace): number {
  return countryCode === 'ES' ? population * SPAIN_POPULATION_WEIGHT : population;
}

function compareSearchOrder(first: SourcePlace, second: SourcePlace): number {
  return (
    Number(first.isDistrict) - Number(second.isDistrict) ||
    getWeightedPopulation(second) - getWeightedPopulation(first)
  );
}

const rows = mergeExtracts(readGeoNamesRows(), readRecentGeoNamesRows());
const places = [
  ...buildSpanishPlaces(rows.filter(({ countryCode }) => countryCode === 'ES')),
  ...buildWorldPlaces(rows.filter(({ countryCode }) => countryCode !== 'ES')),
].sort(compareSearchOrder);

const regionTable = buildRegionTable(places);
writeGeneratedJson('gazetteer.json', packGazetteer(places, regionTable));
writeGeneratedJson('searchIndex.json', buildSearchIndex(places, regionTable));
console.log(`  ${places.length} places`);
