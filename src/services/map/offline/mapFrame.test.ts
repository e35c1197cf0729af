import fc from 'fast-check';
import lineclip from 'lineclip';

import { ALL_LAYERS, createViewport, mapViewArbitrary } from '../../../../test/mapArbitraries';
import { isCentreFilled, parseRings } from '../../../../test/svgPathData';

import { buildBackdropFrame, buildMapFrame, countFrameVertices } from './mapFrame';

const ECLIPSE_ID = '2027-08-02';
const MALAGA = { latitude: 36.72, longitude: -4.42 };

function isSeaAt(latitude: number, longitude: number, zoom: number): boolean {
  const frame = buildMapFrame(
    ECLIPSE_ID,
    createViewport({ latitude, longitude }, zoom),
    ALL_LAYERS,
  );
  return isCentreFilled(frame, frame.basemap.pathData.sea, frame.basemap.scale);
}

describe('buildMapFrame', () => {
  describe.each([1.5, 4.5, 7, 11])('at zoom %d', (zoom) => {
    it.each([
      ['Madrid', 40.42, -3.7],
      ['Luxor', 25.7, 32.64],
      ['Chukotka, beyond the antimeridian', 66.8, -177.3],
      ['the Antarctic plateau', -80.1, 60.2],
    ])('draws %s as land', (_name, latitude, longitude) => {
      expect(isSeaAt(latitude, longitude, zoom)).toBe(false);
    });

    it.each([
      ['the Bay of Biscay', 45.2, -5.1],
      ['the Pacific at the antimeridian', 10.1, 179.99],
      ['the Arctic Ocean', 86.1, 40.2],
    ])('draws %s as sea', (_name, latitude, longitude) => {
      expect(isSeaAt(latitude, longitude, zoom)).toBe(true);
    });
  });

  it('strokes no tile boundary as coast in the open ocean', () => {
    // Two boundaries cross here, since tiles come from halving the world.
    const viewport = createViewport({ latitude: 0, longitude: -135 }, 6);
    const { pathData, scale } = buildMapFrame(ECLIPSE_ID, viewport, ALL_LAYERS).basemap;
    const strokesInView = parseRings(pathData.coast ?? '')
      .filter((line) => line.length > 1)
      .flatMap((line) => lineclip.polyline(line, [0, 0, 430 / scale, 932 / scale]));
    expect(pathData.sea).toBeDefined();
    expect(strokesInView).toEqual([]);
  });

  it.each([
    ['Málaga', MALAGA, true],
    ['Antequera', { latitude: 37.02, longitude: -4.56 }, false],
  ])('fills the band over %s only if the path covers it', (_name, point, expected) => {
    const frame = buildMapFrame(ECLIPSE_ID, createViewport(point, 9), ALL_LAYERS);
    expect(isCentreFilled(frame, frame.path.pathData.band)).toBe(expected);
  });

  it.each([
    [7, false],
    [9, true],
  ])('draws the limit strip only at town zoom (zoom %d)', (zoom, expected) => {
    const { path } = buildMapFrame(ECLIPSE_ID, createViewport(MALAGA, zoom), ALL_LAYERS);
    expect('limitStrip' in path.pathData).toBe(expected);
  });

  it('omits the layers that are switched off', () => {
    const layers = {
      durationContours: false,
      obscurationContours: false,
      timeMarks: false,
      skyline: false,
    };
    const { path } = buildMapFrame(ECLIPSE_ID, createViewport(MALAGA, 6), layers);
    expect(Object.keys(path.pathData).sort()).toEqual([
      'band',
      'bandOutline',
      'centreLine',
      'limit',
    ]);
  });

  it.each([
    ['the centre line', { latitude: 35.7, longitude: -5.6 }, 9],
    ['Barbate', { latitude: 36.19, longitude: -5.92 }, 5],
    ['Sevilla', { latitude: 37.39, longitude: -5.98 }, 0],
  ])('covers %s (%j) with %d gradient strips', (_name, point, expected) => {
    const frame = buildMapFrame(ECLIPSE_ID, createViewport(point, 7), ALL_LAYERS);
    const strips = frame.path.corePathData!.filter((pathData) => isCentreFilled(frame, pathData));
    expect(strips).toHaveLength(expected);
  });

  it('draws no outline across the band at the antimeridian', () => {
    const viewport = createViewport({ latitude: -40.3, longitude: 180 }, 6);
    const { bandOutline = '' } = buildMapFrame('2035-03-09', viewport, ALL_LAYERS).path.pathData;
    const verticalLengths = parseRings(bandOutline).flatMap((line) =>
      line
        .slice(1)
        .map(([x, y], index) => (x === line[index][0] ? Math.abs(y - line[index][1]) : 0)),
    );
    expect(Math.max(...verticalLengths)).toBeCloseTo(0, 0);
  });

  it('holds at most 20,000 vertices with its backdrop', () => {
    fc.assert(
      fc.property(mapViewArbitrary, ({ eclipseId, viewport }) => {
        const vertexCount =
          countFrameVertices(buildMapFrame(eclipseId, viewport, ALL_LAYERS)) +
          countFrameVertices(buildBackdropFrame(eclipseId, viewport));
        expect(vertexCount).toBeLessThanOrEqual(20_000);
      }),
      { numRuns: 300 },
    );
  });
});
