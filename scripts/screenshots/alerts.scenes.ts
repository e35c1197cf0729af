import { findLocation } from '../../dev/sampleLocations';
import { scrollToElement } from '../browser/appPage';

import type { Scene } from './scene';

const madrid = findLocation('Madrid');
const tarifa = findLocation('Tarifa');
const savedTarifa = [{ location: tarifa, alertsEnabled: true }];
const tarifaDetail: Scene['routes'] = [{ name: 'PlaceDetail', params: { location: tarifa } }];

/** More total places than the limit of pending alerts allows. */
const MANY_TOWNS =
  'Tarifa Cádiz Ceuta Melilla Algeciras Marbella Estepona Barbate Tangier Tétouan Oran Luxor Sfax Benghazi';

const scrollToAlerts: Scene['runSteps'] = (page, t) =>
  scrollToElement(page, page.getByRole('heading', { name: t('alerts.title'), exact: true }));

export const scenes: Scene[] = [
  { name: 'alerts-unsaved', routes: tarifaDetail, runSteps: scrollToAlerts },
  {
    name: 'alerts-scheduled',
    savedPlaces: savedTarifa,
    routes: tarifaDetail,
    runSteps: scrollToAlerts,
  },
  {
    name: 'alerts-other-eclipse',
    savedPlaces: savedTarifa,
    settings: { use24h: false },
    routes: [{ name: 'PlaceDetail', params: { location: tarifa, eclipseId: '2028-01-26' } }],
    runSteps: scrollToAlerts,
  },
  {
    name: 'alerts-denied',
    savedPlaces: savedTarifa,
    scenario: { notificationPermission: 'denied' },
    routes: tarifaDetail,
  },
  {
    name: 'alerts-denied-section',
    savedPlaces: savedTarifa,
    scenario: { notificationPermission: 'denied' },
    routes: tarifaDetail,
    runSteps: scrollToAlerts,
  },
  {
    name: 'alerts-denied-below-notice',
    savedPlaces: [{ location: madrid, alertsEnabled: true }],
    scenario: { notificationPermission: 'denied' },
    routes: [{ name: 'PlaceDetail', params: { location: madrid } }],
  },
  {
    name: 'alerts-inexact-section',
    savedPlaces: savedTarifa,
    scenario: { hasExactAlarmPermission: false },
    routes: tarifaDetail,
    runSteps: scrollToAlerts,
  },
  {
    name: 'alerts-not-asked',
    savedPlaces: savedTarifa,
    scenario: { notificationPermission: 'undetermined' },
  },
  {
    name: 'alerts-inexact',
    savedPlaces: savedTarifa,
    scenario: { hasExactAlarmPermission: false },
  },
  {
    name: 'alerts-over-limit',
    savedPlaces: MANY_TOWNS.split(' ').map((town) => ({
      location: findLocation(town),
      alertsEnabled: true,
    })),
  },
  {
    name: 'alerts-silent',
    savedPlaces: savedTarifa,
    scenario: { notificationSound: 'silentChannel' },
  },
  {
    name: 'alerts-offer',
    savedPlaces: [...savedTarifa, { location: findLocation('Luxor') }],
    async runSteps(page, t) {
      await page.getByRole('button', { name: t('places.editNamed', { label: 'Tarifa' }) }).click();
      await page.getByRole('button', { name: t('places.sheet.remove') }).click();
      await page.getByText(t('alerts.none.title'), { exact: true }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'alerts-follow-guide',
    savedPlaces: savedTarifa,
    scenario: { time: '2027-08-02T07:00:00Z' },
    routes: tarifaDetail,
    runSteps: scrollToAlerts,
  },
  {
    name: 'alerts-test',
    routes: [{ name: 'Settings' }],
    runSteps: (page, t) => page.getByRole('button', { name: t('alerts.test.send') }).click(),
  },
];
