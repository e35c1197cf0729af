// Packs the polygons and the official names of the Spanish municipalities.
import { buildPolygonIndex } from './buildPolygonIndex';
import { writeGeneratedJson } from './generatedFiles';
import { readMunicipalities } from './readMunicipalities';

const SPAIN_BOUNDS = { west: -18.5, south: 27.5, east: 4.5, north: 44 };
const CELL_SIZE_DEG = 0.25;

const municipalities = readMunicipalities();
const polygons = municipalities.flatMap(({ code, polygons: parts }) =>
  parts.map((rings) => ({ label: Number(code), rings })),
);
writeGeneratedJson(
  'municipalityPolygons.json',
  buildPolygonIndex(polygons, SPAIN_BOUNDS, CELL_SIZE_DEG),
);
writeGeneratedJson('municipalityNames.json', {
  records: `\n${municipalities.map(({ code, name }) => `${code} ${name}\n`).sort().join('')}`,
});
console.log(`  ${municipalities.length} municipalities`);
