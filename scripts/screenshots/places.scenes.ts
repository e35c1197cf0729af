import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { findLocation } from '../../dev/sampleLocations';

import type { Scene } from './scene';

const TIME = '2027-01-10T12:00:00Z';
const tarifa = findLocation('Tarifa');
const savedPlaces = [
  { location: tarifa },
  { location: findLocation('Luxor') },
  { location: findLocation('Cádiz') },
  { location: findLocation('Madrid') },
  { location: findLocation('36.77703, -4.99905'), label: 'Mirador del Guarda Forestal, El Burgo' },
  { location: findLocation('36.83, -4.42') },
  { location: findLocation('Sydney') },
];

const tarifaDetail: Omit<Scene, 'name'> = {
  scenario: { time: TIME },
  savedPlaces: [{ location: findLocation('Luxor') }, { location: tarifa }],
  routes: [{ name: 'PlaceDetail', params: { location: tarifa } }],
};
const settings: Omit<Scene, 'name'> = {
  scenario: { time: TIME },
  savedPlaces,
  routes: [{ name: 'Settings' }],
};

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

function openSavedPlaceSheet(page: Page, t: TFunction): Promise<void> {
  return clickButton(page, t('places.edit'));
}

export const scenes: Scene[] = [
  { name: 'first-launch', scenario: { time: TIME }, settings: { hasCompletedFirstLaunch: false } },
  { ...tarifaDetail, name: 'saved-place-sheet', runSteps: openSavedPlaceSheet },
  {
    ...tarifaDetail,
    name: 'saved-place-name-too-long',
    async runSteps(page, t) {
      await openSavedPlaceSheet(page, t);
      await page
        .getByRole('textbox', { name: t('places.sheet.name') })
        .fill('Playa de los Lances, junto al aparcamiento norte');
    },
  },
  {
    ...tarifaDetail,
    name: 'saved-place-removed',
    async runSteps(page, t) {
      await openSavedPlaceSheet(page, t);
      await clickButton(page, t('places.sheet.remove'));
    },
  },
  {
    ...tarifaDetail,
    name: 'storage-failed-write',
    scenario: { time: TIME, isStorageWritable: false },
    savedPlaces: [],
    runSteps: (page, t) => clickButton(page, t('places.save')),
  },
  {
    ...tarifaDetail,
    name: 'storage-failed-write-home',
    scenario: { time: TIME, isStorageWritable: false },
    savedPlaces: [],
    async runSteps(page, t) {
      await clickButton(page, t('places.save'));
      await clickButton(page, t('common.back'));
    },
  },
  {
    name: 'storage-corrupt',
    scenario: { time: TIME },
    savedPlaces: savedPlaces.slice(0, 2),
    storageItems: { 'places/corrupt': '{"version":1,"da', 'places/newer': '{"version":99}' },
  },
  { ...settings, name: 'settings' },
  {
    ...settings,
    name: 'settings-delete-all',
    runSteps: (page, t) => clickButton(page, t('settings.deleteAll.title')),
  },
  {
    ...settings,
    name: 'settings-safety',
    runSteps: (page, t) => clickButton(page, t('safety.title')),
  },
  { name: 'about', routes: [{ name: 'About' }] },
  {
    name: 'about-credits',
    routes: [{ name: 'About' }],
    runSteps: (page, t) =>
      page.getByText(t('about.credits.rotation.text')).scrollIntoViewIfNeeded(),
  },
];
