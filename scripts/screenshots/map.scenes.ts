import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { findLocation } from '../../dev/sampleLocations';
import { SAMPLE_POSITIONS } from '../../dev/scenario';
import { scrollToElement } from '../browser/appPage';
import type { Route } from '@/services/navigation/routes';

import type { Scene } from './scene';

const CAMERA_TRANSITION_MS = 1500;

const savedPlaces = ['Tarifa', 'Sevilla', 'Luxor'].map((name) => ({
  location: findLocation(name),
}));

function createRoutes(eclipseId: string, locationText?: string): Route[] {
  const location = locationText === undefined ? undefined : findLocation(locationText);
  return [{ name: 'Map', params: { eclipseId, location } }];
}

async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

async function moveCamera(page: Page, buttonName: string): Promise<void> {
  await tapButton(page, buttonName);
  await page.waitForTimeout(CAMERA_TRANSITION_MS);
}

async function pausePlaybackHalfway(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, t('map.playback.open'));
  await page.getByRole('slider', { name: t('map.playback.slider') }).tap();
}

export const scenes: Scene[] = [
  { name: 'map-hint', savedPlaces, routes: [{ name: 'Map', params: {} }] },
  {
    name: 'map-preview-skyline',
    routes: [
      {
        name: 'PlaceDetail',
        params: { eclipseId: '2028-01-26', location: findLocation('Barcelona') },
      },
    ],
    runSteps: (page, t) => scrollToElement(page, page.getByRole('button', { name: t('map.open') })),
  },
  { name: 'map-card-total', routes: createRoutes('2027-08-02', '36.1375, -5.846') },
  { name: 'map-card-annular', routes: createRoutes('2028-01-26', 'Barcelona') },
  { name: 'map-card-open-view', routes: createRoutes('2028-01-26', 'Sevilla') },
  { name: 'map-card-partly-hidden', routes: createRoutes('2028-01-26', 'Castellón') },
  { name: 'map-card-low-sun', routes: createRoutes('2026-08-12', 'Palma') },
  { name: 'map-card-at-sea', routes: createRoutes('2027-08-02', '36.05, -4.6') },
  { name: 'map-card-partial', routes: createRoutes('2027-08-02', 'Madrid') },
  { name: 'map-card-limit', routes: createRoutes('2027-08-02', '36.77703, -4.99905') },
  { name: 'map-card-mismatch-outside', routes: createRoutes('2027-08-02', '36.83, -4.42') },
  { name: 'map-card-mismatch-inside', routes: createRoutes('2027-08-02', '36.783, -2.243') },
  { name: 'map-card-not-visible', routes: createRoutes('2027-02-06', 'Luxor') },
  { name: 'map-card-partial-eclipse', routes: createRoutes('2029-01-14', 'Chicago') },
  {
    name: 'map-card-12-hour',
    settings: { use24h: false },
    routes: createRoutes('2027-08-02', 'Tarifa'),
  },
  {
    name: 'map-whole-path',
    savedPlaces,
    routes: createRoutes('2027-08-02'),
    runSteps: (page, t) => moveCamera(page, t('map.wholePath')),
  },
  {
    name: 'map-playback',
    routes: createRoutes('2027-08-02', 'Cádiz'),
    runSteps: pausePlaybackHalfway,
  },
  {
    name: 'map-playback-whole-path',
    routes: createRoutes('2027-08-02'),
    async runSteps(page, t) {
      await moveCamera(page, t('map.wholePath'));
      await pausePlaybackHalfway(page, t);
    },
  },
  {
    name: 'map-legend',
    routes: createRoutes('2028-01-26', 'Cádiz'),
    runSteps: (page, t) => tapButton(page, t('map.legend.title')),
  },
  {
    name: 'map-legend-partial-offline',
    scenario: { hasMapToken: true },
    routes: createRoutes('2029-01-14'),
    runSteps: (page, t) => tapButton(page, t('map.legend.title')),
  },
  {
    name: 'map-position',
    routes: createRoutes('2027-08-02'),
    runSteps: (page, t) => tapButton(page, t('map.myPosition')),
  },
  {
    name: 'map-position-approximate',
    scenario: { position: SAMPLE_POSITIONS.approximate },
    routes: createRoutes('2027-08-02'),
    runSteps: (page, t) => moveCamera(page, t('map.myPosition')),
  },
  { name: 'map-offline', scenario: { hasMapToken: true }, routes: createRoutes('2027-08-02') },
  {
    name: 'map-offline-collapsed',
    scenario: { hasMapToken: true },
    routes: createRoutes('2027-08-02'),
    runSteps: (page, t) => page.getByRole('button', { name: t('map.offline.title') }).waitFor(),
  },
  {
    name: 'map-position-locating',
    scenario: { position: null },
    routes: createRoutes('2027-08-02'),
    runSteps: (page, t) => tapButton(page, t('map.myPosition')),
  },
  {
    name: 'map-position-unavailable',
    scenario: { isLocationServiceEnabled: false },
    routes: createRoutes('2027-08-02'),
    runSteps: (page, t) => tapButton(page, t('map.myPosition')),
  },
];
