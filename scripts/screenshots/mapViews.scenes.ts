import type { Page } from 'playwright-core';

import { findLocation } from '../../dev/sampleLocations';
import { TouchScreen } from '../browser/touchScreen';
import { getEclipses } from '@/db/eclipses';

import type { Scene } from './scene';

/** Longer than any animation of the camera. */
const SETTLE_MS = 1500;

async function zoomOnPin(page: Page, doubleTapCount: number): Promise<void> {
  const touchScreen = await TouchScreen.attachToPage(page);
  for (let index = 0; index < doubleTapCount; index++) {
    const pinBox = await page.getByTestId('map-marker-pin').boundingBox();
    if (!pinBox) throw new Error('The map shows no pin');
    await touchScreen.tapPoint({ x: pinBox.x, y: pinBox.y }, 2);
    await page.waitForTimeout(SETTLE_MS);
  }
}

function createPlaceScene(
  name: string,
  eclipseId: string,
  locationText: string,
  doubleTapCount = 0,
): Scene {
  return {
    name: `view-${name}`,
    routes: [{ name: 'Map', params: { eclipseId, location: findLocation(locationText) } }],
    runSteps: (page) => zoomOnPin(page, doubleTapCount),
  };
}

export const scenes: Scene[] = [
  { name: 'view-strait', routes: [{ name: 'Map', params: { eclipseId: '2027-08-02' } }] },
  { name: 'view-spain-2026', routes: [{ name: 'Map', params: { eclipseId: '2026-08-12' } }] },
  { name: 'view-spain-2028', routes: [{ name: 'Map', params: { eclipseId: '2028-01-26' } }] },
  { name: 'view-alaska', routes: [{ name: 'Map', params: { eclipseId: '2033-03-30' } }] },
  createPlaceScene('malaga-town', '2027-08-02', 'Málaga', 3),
  createPlaceScene('luxor', '2027-08-02', 'Luxor'),
  createPlaceScene('cadiz-town', '2027-08-02', 'Cádiz', 3),
  createPlaceScene('catalonia', '2028-01-26', 'Barcelona'),
  createPlaceScene('mallorca', '2028-01-26', 'Palma'),
  createPlaceScene('mallorca-town', '2028-01-26', 'Sóller', 2),
  createPlaceScene('sydney', '2028-07-22', 'Sydney'),
  ...getEclipses().map(({ id }): Scene => ({
    name: `whole-path-${id}`,
    routes: [{ name: 'Map', params: { eclipseId: id } }],
    async runSteps(page, t) {
      await page.getByRole('button', { name: t('map.wholePath') }).tap();
      await page.waitForTimeout(SETTLE_MS);
    },
  })),
];
