// The card, the band and the skyline layer against the summary that Place Detail shows.
import fc from 'fast-check';
import memoize from 'memoize';
import { PNG } from 'pngjs';

import { findLocation } from '../../../dev/sampleLocations';
import {
  createNearbyArbitrary,
  createNearLimitArbitrary,
  createPointArbitrary,
  getLinePoints,
} from '../../../test/eclipseArbitraries';
import { ALL_LAYERS, createViewport } from '../../../test/mapArbitraries';
import { isCentreFilled } from '../../../test/svgPathData';
import { type Eclipse, getEclipse } from '@/db/eclipses';
import { findGridCell, getCellCentre } from '@/db/skylineGrid';
import { getSkylineTilePng, type SkylineTile } from '@/db/skylineImages';
import { Formatter } from '@/services/i18n/formatter';
import { formatLocationSummary } from '@/services/i18n/summaryText';
import { resolveCoordinates } from '@/services/location/resolveLocation';
import { darkTheme, lightTheme, type Theme } from '@/services/theme/colors';
import { getMapColors } from '@/services/theme/mapColors';
import { getLocationSummary } from '@/services/verdict/locationSummary';
import type { GeoPoint } from '@/utils/geodesy';

import { buildMapFrame } from './offline/mapFrame';
import { formatPinCard } from './pinCardText';
import { findSkylineTiles } from './skylineTiles';

const format = new Formatter('en', true);
const annularEclipse = getEclipse('2028-01-26');
const TOWN_ZOOM = 10;

/** The map is drawn for sea level. */
function summariseAtSeaLevel(eclipse: Eclipse, point: GeoPoint) {
  return getLocationSummary(eclipse, { ...resolveCoordinates(point), elevationM: 0 });
}

const decodeTile = memoize(
  (tile: SkylineTile, { isDark }: Theme) =>
    PNG.sync.read(Buffer.from(getSkylineTilePng(tile, isDark), 'base64')),
  { cacheKey: ([{ id }, { isDark }]) => `${id} ${isDark}` },
);

/** `#RRGGBB`, or null where the layer is transparent. */
function readLayerColor(point: GeoPoint, theme: Theme, zoom = TOWN_ZOOM) {
  const { latitude, longitude } = point;
  const tile = findSkylineTiles(annularEclipse.id, createViewport(point, zoom)).find(
    ({ bounds: { west, south, east, north } }) =>
      longitude >= west && longitude < east && latitude >= south && latitude < north,
  );
  if (!tile) return null;
  const { west, south, east, north } = tile.bounds;
  const { width, height, data } = decodeTile(tile, theme);
  const x = Math.floor(((longitude - west) / (east - west)) * width);
  const y = Math.floor(((north - latitude) / (north - south)) * height);
  const pixel = data.subarray(4 * (y * width + x), 4 * (y * width + x + 1));
  return pixel[3] === 0 ? null : `#${pixel.toString('hex', 0, 3).toUpperCase()}`;
}

it('words the card as Place Detail words the verdict', () => {
  fc.assert(
    fc.property(createNearLimitArbitrary(60), ({ eclipse, observer }) => {
      const summary = getLocationSummary(eclipse, resolveCoordinates(observer));
      const { headline, mismatch } = formatLocationSummary(format, summary);
      expect(formatPinCard(format, summary, [])).toMatchObject(
        mismatch ? { official: mismatch.official, computed: mismatch.computed } : { headline },
      );
    }),
  );
});

it('fills the band exactly where a central phase is computed, beyond 100 m from a limit', () => {
  fc.assert(
    fc.property(createNearLimitArbitrary(30), ({ eclipse, observer }) => {
      const { limit, computedCentralPhase } = summariseAtSeaLevel(eclipse, observer).circumstances;
      fc.pre(limit !== null && Math.abs(limit.distanceKm) > 0.1);
      const frame = buildMapFrame(eclipse.id, createViewport(observer, TOWN_ZOOM), ALL_LAYERS);
      expect(isCentreFilled(frame, frame.path.pathData.band)).toBe(computedCentralPhase !== null);
    }),
  );
});

describe('the skyline layer', () => {
  const iberianLimitPoints = getLinePoints(annularEclipse, 'northLimit').filter(
    ({ latitude }) => latitude > 38,
  );

  it.each([
    ['Iberia', createPointArbitrary(36, 43, -9, 4)],
    ['Catalonia', createPointArbitrary(41, 42.4, 1, 3)],
    ['the northern limit', createNearbyArbitrary(iberianLimitPoints, 5)],
  ])('has the colour of the view at random cells of %s', (_name, pointArbitrary) => {
    const themeArbitrary = fc.constantFrom(darkTheme, lightTheme);
    fc.assert(
      fc.property(pointArbitrary, themeArbitrary, (point, theme) => {
        const centre = getCellCentre(findGridCell(point));
        const { skyline } = summariseAtSeaLevel(annularEclipse, centre);
        const expectedColor = skyline && getMapColors(theme).skyline[skyline.view];
        expect(readLayerColor(centre, theme)).toBe(expectedColor);
      }),
      { numRuns: 200 },
    );
  });

  it.each([
    ['Sevilla', 'clear'],
    ['Sóller', 'hidden'],
  ] as const)('shows %s as %s in its overview', (name, view) => {
    expect(readLayerColor(findLocation(name), darkTheme, 5)).toBe(
      getMapColors(darkTheme).skyline[view],
    );
  });

  it('has no tiles for another eclipse', () => {
    const viewport = createViewport(findLocation('Barcelona'), TOWN_ZOOM);
    expect(findSkylineTiles('2026-08-12', viewport)).toEqual([]);
  });
});
