import fc from 'fast-check';

import {
  ALL_LAYERS,
  createViewport,
  mapViewArbitrary,
  PHONE_SIZE,
} from '../../../../test/mapArbitraries';
import { getEclipse } from '@/db/eclipses';
import { Formatter } from '@/services/i18n/formatter';
import { getPopulatedPathCamera } from '@/services/map/camera';
import type { MapMarker } from '@/services/map/mapView';

import { type LabelOptions, layOutFrameLabels } from './frameLabels';
import { type MapLabel, measureLabel } from './labelLayout';
import { createLineObstacles, isCrossingLine } from './lineObstacles';
import { buildMapFrame } from './mapFrame';
import type { Viewport } from './viewport';
import { unprojectCamera } from './worldCamera';

type Rectangle = [x: number, y: number][];

const ECLIPSE_ID = '2027-08-02';
const STRAIT = { latitude: 35.9, longitude: -5.4 };
const INSETS = { top: 100, bottom: 200 };

function layOutLabels(eclipseId: string, viewport: Viewport, options: Partial<LabelOptions> = {}) {
  return layOutFrameLabels(buildMapFrame(eclipseId, viewport, ALL_LAYERS), {
    format: new Formatter('en', true),
    markers: [],
    insets: INSETS,
    coveredBoxes: [],
    timeMarkUtcOffsetMinutes: 120,
    hasTowns: true,
    ...options,
  });
}

function getTexts(labels: MapLabel[], kind?: MapLabel['kind']) {
  return labels.filter((label) => !kind || label.kind === kind).map(({ text }) => text);
}

function createRectangle(x: number, y: number, width: number, height: number, angleRad = 0) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([signX, signY]): Rectangle[number] => [
    x + (signX * width * Math.cos(angleRad) - signY * height * Math.sin(angleRad)) / 2,
    y + (signX * width * Math.sin(angleRad) + signY * height * Math.cos(angleRad)) / 2,
  ]);
}

function getTextRectangle({ kind, text, x, y, angleRad }: MapLabel): Rectangle {
  const { width, height } = measureLabel(kind, text);
  return createRectangle(x, y, width, height, angleRad);
}

/** By the separating axis theorem. */
function isIntersecting(first: Rectangle, second: Rectangle): boolean {
  const axes = [first, second].flatMap(([corner, next, , previous]) =>
    [next, previous].map(([x, y]) => [x - corner[0], y - corner[1]]),
  );
  return axes.every(([axisX, axisY]) => {
    const [firstRange, secondRange] = [first, second].map((rectangle) =>
      rectangle.map(([x, y]) => x * axisX + y * axisY),
    );
    return (
      Math.max(...firstRange) > Math.min(...secondRange) &&
      Math.max(...secondRange) > Math.min(...firstRange)
    );
  });
}

describe('layOutFrameLabels', () => {
  it('names Cádiz rather than its smaller neighbour at regional zoom', () => {
    const viewport = createViewport({ latitude: 36, longitude: -5.8 }, 5.9);
    expect(getTexts(layOutLabels(ECLIPSE_ID, viewport))).toContain('Cádiz');
  });

  it('keeps the label of the 99% contour away from Sevilla, which sees 98%', () => {
    const labels = layOutLabels(
      ECLIPSE_ID,
      createViewport({ latitude: 36.3, longitude: -5.6 }, 6.2),
    );
    const [contour, town] = ['99%', 'Sevilla'].map((text) =>
      labels.find((label) => label.text === text),
    );
    expect(Math.abs(contour.x - town.dot.x)).toBeGreaterThan(70);
  });

  it('keeps the name of Jerez off the dot of Cádiz', () => {
    const viewport = createViewport({ latitude: 35.9, longitude: -6.2 }, 6.1);
    expect(getTexts(layOutLabels(ECLIPSE_ID, viewport))).toEqual(
      expect.arrayContaining(['Jerez de la Frontera', 'Cádiz']),
    );
  });

  it('keeps the time marks off a sloping centre line', () => {
    const viewport = createViewport({ latitude: 25.7, longitude: 32.6 }, 6);
    const { features } = buildMapFrame(ECLIPSE_ID, viewport, ALL_LAYERS).path;
    const obstacles = createLineObstacles(
      features.flatMap(({ shape, lines }) => (shape === 'centreLine' ? lines : [])),
    );
    const crossingResults = layOutLabels(ECLIPSE_ID, viewport)
      .filter(({ kind }) => kind === 'timeMark')
      .map((label) => {
        const { width, height } = measureLabel(label.kind, label.text);
        return isCrossingLine(label, width, height, obstacles);
      });
    expect(new Set(crossingResults)).toEqual(new Set([false]));
  });

  it('never lets a text overlap another text, a dot or the pin', () => {
    fc.assert(
      fc.property(mapViewArbitrary, ({ eclipseId, viewport }) => {
        const pin: MapMarker = { id: 'pin', kind: 'pin', point: unprojectCamera(viewport.camera) };
        const labels = layOutLabels(eclipseId, viewport, { markers: [pin] });
        const obstacles = [
          ...labels.map(getTextRectangle),
          ...labels.flatMap(({ dot }) => (dot ? [createRectangle(dot.x, dot.y, 6, 6)] : [])),
          createRectangle(PHONE_SIZE.width / 2, PHONE_SIZE.height / 2 - 16, 26, 32),
        ];
        const collidingLabels = labels.filter((_, index) =>
          obstacles.slice(index + 1).some((other) => isIntersecting(obstacles[index], other)),
        );
        expect(collidingLabels).toEqual([]);
      }),
    );
  });

  it('keeps every text on the screen and outside the insets', () => {
    fc.assert(
      fc.property(mapViewArbitrary, ({ eclipseId, viewport }) => {
        const hiddenCorners = layOutLabels(eclipseId, viewport)
          .flatMap(getTextRectangle)
          .filter(
            ([x, y]) =>
              x < 0 ||
              x > PHONE_SIZE.width ||
              y < INSETS.top ||
              y > PHONE_SIZE.height - INSETS.bottom,
          );
        expect(hiddenCorners).toEqual([]);
      }),
    );
  });

  it('names both limits and the centre line at the Strait of Gibraltar', () => {
    expect(getTexts(layOutLabels(ECLIPSE_ID, createViewport(STRAIT, 6)))).toEqual(
      expect.arrayContaining(['Northern limit', 'Centre line', 'Southern limit', '4 min']),
    );
  });

  it.each(['2026-08-12', '2027-02-06', '2030-11-25', '2033-03-30', '2035-03-09'])(
    'names a town in the opening view of %s',
    (eclipseId) => {
      const camera = getPopulatedPathCamera(getEclipse(eclipseId), PHONE_SIZE, INSETS);
      const labels = layOutLabels(eclipseId, createViewport(camera, camera.zoom));
      expect([...getTexts(labels, 'city'), ...getTexts(labels, 'town')]).not.toEqual([]);
    },
  );

  it('names towns in the language of the app', () => {
    const format = new Formatter('es', true);
    expect(getTexts(layOutLabels(ECLIPSE_ID, createViewport(STRAIT, 6), { format }))).toContain(
      'Tánger',
    );
  });

  it('adds smaller towns as the map zooms in', () => {
    const isTarifaShown = (zoom: number) =>
      getTexts(layOutLabels(ECLIPSE_ID, createViewport(STRAIT, zoom))).includes('Tarifa');
    expect([4, 9].map(isTarifaShown)).toEqual([false, true]);
  });

  it('spaces the time marks 30 minutes apart on a world view', () => {
    const labels = layOutLabels(ECLIPSE_ID, createViewport({ latitude: 25, longitude: 25 }, 1));
    expect(getTexts(labels, 'timeMark').join(' ')).toMatch(/^(\d\d:[03]0 ?)+$/);
  });

  it('labels the limit strip once it is wide enough', () => {
    const viewport = createViewport({ latitude: 36.8, longitude: -4.42 }, 10.5);
    expect(getTexts(layOutLabels(ECLIPSE_ID, viewport), 'limitStrip')).toEqual(['On the limit']);
  });

  it('names a town once when a labelled marker is on it', () => {
    const point = { latitude: 36.01393, longitude: -5.60695 };
    const markers: MapMarker[] = [{ id: 'home', kind: 'savedPlace', point, label: 'Tarifa' }];
    const texts = getTexts(layOutLabels(ECLIPSE_ID, createViewport(STRAIT, 8.5), { markers }));
    expect(texts.filter((text) => text === 'Tarifa')).toHaveLength(1);
  });
});
