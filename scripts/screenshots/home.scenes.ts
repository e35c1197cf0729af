import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { findLocation } from '../../dev/sampleLocations';
import { POSITION_TIMEOUT_MS } from '@/services/stores/positionStore';

import type { Scene } from './scene';

const savedPlaces = ['Tarifa', 'Luxor', 'Madrid', '36.83, -4.42', '36.77703, -4.99905'].map(
  (text) => ({ location: findLocation(text) }),
);

function requestPosition(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('button', { name: t('home.useLocation') }).click();
}

export const scenes: Scene[] = [
  { name: 'home-empty' },
  { name: 'home-places', savedPlaces },
  {
    name: 'home-2028',
    savedPlaces: ['Barcelona', 'Castellón', 'Sevilla', 'Maó'].map((text, index) => ({
      location: findLocation(text),
      alertsEnabled: index === 0,
    })),
    scenario: { time: '2027-12-01T10:00:00Z' },
  },
  { name: 'home-yesterday', savedPlaces, scenario: { time: '2027-08-02T22:30:00Z' } },
  {
    name: 'eclipses-no-place',
    routes: [{ name: 'Eclipses', params: { eclipseId: '2027-02-06' } }],
  },
  {
    name: 'eclipses-place',
    savedPlaces,
    routes: [{ name: 'Eclipses', params: { eclipseId: '2027-08-02' } }],
  },
  { name: 'home-final-week', savedPlaces, scenario: { time: '2027-07-28T10:00:00Z' } },
  { name: 'home-tomorrow', savedPlaces, scenario: { time: '2027-08-01T10:00:00Z' } },
  { name: 'home-today', savedPlaces, scenario: { time: '2027-08-02T08:20:00Z' } },
  {
    name: 'home-partial',
    savedPlaces,
    runSteps: (page) => page.getByRole('button', { name: /^14 .* 2029/ }).click(),
  },
  {
    name: 'home-hybrid',
    savedPlaces,
    runSteps: (page) => page.getByRole('button', { name: /^14 .* 2031/ }).click(),
  },
  { name: 'home-finished', savedPlaces, scenario: { time: '2036-01-01T12:00:00Z' } },
  { name: 'home-locating', scenario: { position: null }, runSteps: requestPosition },
  {
    name: 'home-location-off',
    scenario: { isLocationServiceEnabled: false },
    runSteps: requestPosition,
  },
  {
    name: 'home-location-timeout',
    scenario: { position: null },
    async runSteps(page, t) {
      await page.clock.install();
      await requestPosition(page, t);
      await page.getByText(t('home.locating')).waitFor();
      await page.clock.fastForward(POSITION_TIMEOUT_MS);
      await page.getByText(t('position.timeout.title')).waitFor();
    },
  },
  {
    name: 'home-places-list',
    savedPlaces,
    scenario: { time: '2027-07-28T10:00:00Z' },
    runSteps: (page, t) => page.getByText(t('common.verdict.limit')).scrollIntoViewIfNeeded(),
  },
  { name: 'home-distant-eclipse', savedPlaces: [{ location: findLocation('Tokyo') }] },
  { name: 'home-location-denied', scenario: { locationPermission: 'denied' } },
];
