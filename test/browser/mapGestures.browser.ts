import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';

import type { Page } from 'playwright-core';

import { findLocation } from '../../dev/sampleLocations';
import type { AppPage } from '../../scripts/browser/appPage';
import { type TouchPoint, TouchScreen } from '../../scripts/browser/touchScreen';
import { type GeoPoint, RADIANS_PER_DEGREE, wrapDegrees } from '@/utils/geodesy';

import { startBrowserSession } from './browserSession';

/** Longer than the map's inertia and its slowest animation. */
const SETTLE_MS = 1500;
const COORDINATES_PATTERN = /(\d+\.\d+)°\s([NS]), (\d+\.\d+)°\s([EW])/;
const STRAIT = { latitude: 35.9, longitude: -5.6 };
/** Clear of the controls, the notice and the card. */
const TARGET = { x: 290, y: 230 };

const openApp = startBrowserSession();
let app: AppPage;
let page: Page;
let touchScreen: TouchScreen;

/** Opens the map with a pin at `start` and a saved place half a degree east of it. */
async function openMap(start: GeoPoint, eclipseId = '2027-08-02') {
  const createLocation = (offsetDeg: number) =>
    findLocation(`${start.latitude}, ${wrapDegrees(start.longitude + offsetDeg).toFixed(4)}`);
  app = await openApp({
    scenario: { locationPermission: 'denied' },
    savedPlaces: [{ location: createLocation(0.5) }],
    routes: [{ name: 'Map', params: { eclipseId, location: createLocation(0) } }],
  });
  page = app.page;
  touchScreen = await TouchScreen.attachToPage(page);
  await page.waitForTimeout(SETTLE_MS);
}

async function getMarkerPoint(kind: 'pin' | 'savedPlace'): Promise<TouchPoint> {
  const box = await page.getByTestId(`map-marker-${kind}`).last().boundingBox();
  assert.ok(box, `The map has no ${kind} marker`);
  // The pin's box starts at its tip; a disc's is centred on its point.
  return kind === 'pin' ? box : { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function getPointsPerDegree(): Promise<number> {
  return ((await getMarkerPoint('savedPlace')).x - (await getMarkerPoint('pin')).x) / 0.5;
}

/** The coordinates of a screen point, from the markers and the Mercator formula alone. */
async function predictCoordinates(pinLocation: GeoPoint, point: TouchPoint): Promise<GeoPoint> {
  const pin = await getMarkerPoint('pin');
  const pointsPerDegree = await getPointsPerDegree();
  const northing =
    Math.asinh(Math.tan(pinLocation.latitude * RADIANS_PER_DEGREE)) +
    ((pin.y - point.y) / pointsPerDegree) * RADIANS_PER_DEGREE;
  return {
    latitude: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    longitude: wrapDegrees(pinLocation.longitude + (point.x - pin.x) / pointsPerDegree),
  };
}

function assertNear(actual: number, expected: number, tolerance: number) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `Expected ${expected} ± ${tolerance}, but got ${actual}`,
  );
}

/** The tolerance of 0.005° is less than a point at the opening zoom. */
async function assertShownCoordinates(expected: GeoPoint) {
  await page.waitForTimeout(SETTLE_MS);
  const text = await page
    .getByText(COORDINATES_PATTERN)
    .filter({ visible: true })
    .last()
    .innerText();
  const [, latitude, northOrSouth, longitude, eastOrWest] = COORDINATES_PATTERN.exec(text) ?? [];
  assertNear(Number(latitude) * (northOrSouth === 'S' ? -1 : 1), expected.latitude, 0.005);
  assertNear(Number(longitude) * (eastOrWest === 'W' ? -1 : 1), expected.longitude, 0.005);
}

async function dragMap(starts: TouchPoint[], ends: TouchPoint[]) {
  await touchScreen.dragFingers(starts, ends);
  await page.waitForTimeout(SETTLE_MS);
}

function getFingers({ x, y }: TouchPoint, span: number): TouchPoint[] {
  return [
    { x, y: y - span / 2 },
    { x, y: y + span / 2 },
  ];
}

function spreadFingers(focus: TouchPoint) {
  return dragMap(getFingers(focus, 120), getFingers(focus, 300));
}

describe('offline map gestures', () => {
  afterEach(async () => {
    await page.close();
    assert.deepEqual(app.problems, []);
  });

  it('pins the tapped coordinates', async () => {
    await openMap(STRAIT);
    const expected = await predictCoordinates(STRAIT, TARGET);
    await touchScreen.tapPoint(TARGET);
    await assertShownCoordinates(expected);
  });

  it('opens Place Detail for the long-pressed coordinates', async () => {
    await openMap(STRAIT);
    const expected = await predictCoordinates(STRAIT, TARGET);
    await touchScreen.holdPoint(TARGET);
    await page.getByText('Eclipse begins').first().waitFor();
    await assertShownCoordinates(expected);
  });

  it('moves the ground with a dragging finger', async () => {
    await openMap(STRAIT);
    const pin = await getMarkerPoint('pin');
    await dragMap([{ x: 100, y: 250 }], [{ x: 220, y: 340 }]);
    const movedPin = await getMarkerPoint('pin');
    // The drag starts only after the touch slop.
    assertNear(movedPin.x - pin.x, 120, 16);
    assertNear(movedPin.y - pin.y, 90, 16);
  });

  it('keeps moving after a fling', async () => {
    await openMap(STRAIT);
    const pin = await getMarkerPoint('pin');
    await touchScreen.flingFinger({ x: 320, y: 250 }, { x: 120, y: 250 });
    await page.waitForTimeout(SETTLE_MS);
    // 200 points by the finger, and 625 points per second for about a quarter of a second.
    assertNear(pin.x - (await getMarkerPoint('pin')).x, 340, 40);
  });

  it('scales the map by the spread of a pinch', async () => {
    await openMap(STRAIT);
    const focus = { x: 110, y: 330 };
    // The first movement takes up the slop before a pinch is recognised.
    await touchScreen.pressFingers(getFingers(focus, 60));
    await touchScreen.moveFingers(getFingers(focus, 60), getFingers(focus, 160));
    await page.waitForTimeout(SETTLE_MS);
    const scaleBefore = await getPointsPerDegree();
    await touchScreen.moveFingers(getFingers(focus, 160), getFingers(focus, 320));
    await touchScreen.liftFingers();
    await page.waitForTimeout(SETTLE_MS);
    assertNear((await getPointsPerDegree()) / scaleBefore, 2, 0.05);
  });

  it('updates the scale bar while the fingers of a pinch are still down', async () => {
    await openMap(STRAIT);
    const focus = { x: 110, y: 330 };
    const scaleLabel = page.getByLabel(/^Scale: /);
    const distanceBefore = await scaleLabel.innerText();
    await touchScreen.pressFingers(getFingers(focus, 60));
    await touchScreen.moveFingers(getFingers(focus, 60), getFingers(focus, 320));
    await page.waitForTimeout(SETTLE_MS);
    assert.notEqual(await scaleLabel.innerText(), distanceBefore);
    await touchScreen.liftFingers();
  });

  it('zooms about the fingers of a pinch', async () => {
    await openMap(STRAIT);
    const focus = { x: 110, y: 330 };
    const focusBefore = await predictCoordinates(STRAIT, focus);
    await spreadFingers(focus);
    const focusAfter = await predictCoordinates(STRAIT, focus);
    assertNear(focusAfter.longitude, focusBefore.longitude, 0.03);
    assertNear(focusAfter.latitude, focusBefore.latitude, 0.03);
  });

  it('doubles the scale about a double-tap and leaves the pin', async () => {
    await openMap(STRAIT);
    const focusBefore = await predictCoordinates(STRAIT, TARGET);
    const scaleBefore = await getPointsPerDegree();
    await touchScreen.tapPoint(TARGET, 2);
    await assertShownCoordinates(STRAIT);
    assertNear((await getPointsPerDegree()) / scaleBefore, 2, 0.01);
    assertNear((await predictCoordinates(STRAIT, TARGET)).longitude, focusBefore.longitude, 0.005);
  });

  it('pins the right coordinates after a pan and a pinch', async () => {
    await openMap(STRAIT);
    await dragMap([{ x: 250, y: 250 }], [{ x: 150, y: 330 }]);
    await spreadFingers({ x: 200, y: 330 });
    const expected = await predictCoordinates(STRAIT, TARGET);
    await touchScreen.tapPoint(TARGET);
    await assertShownCoordinates(expected);
  });

  it('keeps the drawing aligned with the markers in the middle of a drag', async () => {
    await openMap(STRAIT);
    const getTownOffsetX = async () => {
      const labelBox = await page.getByText('Tangier', { exact: true }).last().boundingBox();
      return (labelBox?.x ?? NaN) - (await getMarkerPoint('pin')).x;
    };
    const offsetBefore = await getTownOffsetX();
    await touchScreen.pressFingers([{ x: 100, y: 250 }]);
    await touchScreen.moveFingers([{ x: 100, y: 250 }], [{ x: 140, y: 250 }]);
    assertNear(await getTownOffsetX(), offsetBefore, 1);
    await touchScreen.liftFingers();
  });

  it('pans across the antimeridian', async () => {
    const start = { latitude: -38.6, longitude: 179.2 };
    await openMap(start, '2035-03-09');
    await dragMap([{ x: 330, y: 250 }], [{ x: 80, y: 250 }]);
    const expected = await predictCoordinates(start, TARGET);
    assert.ok(expected.longitude < 0);
    await touchScreen.tapPoint(TARGET);
    await assertShownCoordinates(expected);
  });
});
