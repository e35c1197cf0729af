import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';

import type { Locator, Page } from 'playwright-core';

import type { LaunchOptions } from '../../dev/launchOptions';
import { findLocation } from '../../dev/sampleLocations';
import { type AppPage, scrollToElement } from '../../scripts/browser/appPage';
import { i18nByLanguage } from '@/services/i18n/i18n';
import { MS_PER_MINUTE } from '@/utils/time';

import { startBrowserSession } from './browserSession';

type TextMatcher = string | RegExp;

const SMALL_PHONE = { width: 360, height: 640 };
const english = i18nByLanguage.en.t;
const spanish = i18nByLanguage.es.t;

const openApp = startBrowserSession();
let app: AppPage;
let page: Page;

async function closeApp(): Promise<void> {
  await page.close();
  assert.deepEqual(app.problems, []);
}

afterEach(closeApp);

/** Null options start the ordinary dev entry, which has the scenario panel. */
async function launchApp(options: LaunchOptions | null): Promise<void> {
  app = await openApp(options, SMALL_PHONE);
  page = app.page;
}

/** Screens lower in the stack stay mounted, but hidden. */
function getText(text: TextMatcher): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

function getButton(name: TextMatcher): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

async function expectTexts(...texts: TextMatcher[]): Promise<void> {
  for (const text of texts) await getText(text).waitFor();
}

/** Waits until the whole element is on screen, with nothing clipping it. */
async function expectInViewport(locator: Locator): Promise<void> {
  await page.waitForFunction(
    (element) => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      const y = (top + bottom) / 2;
      return [left + 1, right - 1].every((x) => element.contains(document.elementFromPoint(x, y)));
    },
    (await locator.elementHandle())!,
  );
}

async function tapButtons(...names: TextMatcher[]): Promise<void> {
  for (const name of names) await getButton(name).tap();
}

async function openSearchResult(query: string, rowName: RegExp): Promise<void> {
  await page.getByRole('textbox').fill(query);
  await tapButtons(rowName);
}

describe('a family choosing a town for 2027', () => {
  const towns = ['Cádiz', 'Tarifa', 'Tangier'];
  const savedPlaces = towns.map((town) => ({ location: findLocation(town) }));

  it('goes from first launch to the town with the longest totality', async () => {
    await launchApp({ settings: { hasCompletedFirstLaunch: false } });
    await expectTexts('Use only certified filters');
    await tapButtons('I understand', 'Search a town');

    await openSearchResult('cadiz', /^Cádiz City · Spain/);
    await expectTexts('Total', 'Official municipal verdict', '2 min 54 s', '10:45:26');
    await tapButtons('Save place', 'Back');
    await openSearchResult('tarifa', /^Tarifa Town · Cádiz/);
    await expectTexts('4 min 39 s');
    await tapButtons('Save place', 'Back');
    await openSearchResult('tangier', /^Tangier .*Morocco/);
    await expectTexts('Computed', /local time, UTC\+0$/);
    await tapButtons('Save place', 'Back', 'Back');

    await expectTexts('204', 'Monday 2 August 2027');
    await tapButtons('Compare');
    await page.getByTestId('recommendation').getByText('Tangier').waitFor();
  });

  it('switches on the alerts of a town and rehearses its eclipse', async () => {
    await launchApp({ savedPlaces });
    await tapButtons(/^Tarifa/);
    await scrollToElement(page, getText(english('alerts.place.switch')));
    await page.getByRole('switch').tap();
    await expectTexts(english('alerts.place.scheduled', { count: 5 }));

    await tapButtons(new RegExp(`^${english('guide.rehearsal.rowTitle')}`));
    await tapButtons(english('guide.rehearsal.start'));
    await getButton(english('guide.rehearsal.stop')).waitFor();
  });

  it('reads the cloud forecast in the final week', async () => {
    await launchApp({ savedPlaces, scenario: { time: '2027-07-28T10:00:00Z' } });
    await tapButtons(/^Cádiz/, 'Cloud');
    await expectTexts('Mostly clear', 'Totality 10:45', /36\.5° N, 6\.3° W/);
  });
});

describe('a family in Málaga choosing a beach for 2027', () => {
  it('compares a beach with home and sends it to a relative, who pastes the message', async () => {
    await launchApp({});
    await tapButtons('Search a town');
    await openSearchResult('malaga', /^Málaga City · Spain/);
    await expectTexts('Total', '1 min 51 s');
    await tapButtons('Save place', 'Back');
    await openSearchResult('playa de bolonia', /^Bolonia Beach/);
    await tapButtons('Save place', 'Back', 'Back', 'Compare');
    await expectTexts('2 min 40 s more than Málaga, 140 km away');
    await tapButtons(/^Bolonia Beach/, 'Share');
    const message = await getText(/In Umbrario: /).innerText();
    await closeApp();

    await launchApp({});
    await tapButtons('Search a town');
    await openSearchResult(message, /^Bolonia Beach/);
    await expectTexts('Bolonia Beach', 'Total', '4 min 31 s', '10:45:03');
  });
});

describe('a photographer planning the sunset ring of 2028', () => {
  it('finds an open view near Barcelona and where to look from it', async () => {
    await launchApp({});
    await tapButtons(/^26 Jan 2028/, 'Search a town');
    await openSearchResult('barcelona', /^Barcelona City · Spain/);
    await expectTexts('Annular', '5 min 46 s', 'Hills hide the ring here');

    await tapButtons(/^Sitges/);
    await expectTexts(/^No hills are in the way/, '6 min 20 s');
    await expectTexts('There is no safe moment');

    await tapButtons('Cloud');
    await expectTexts('Forecast opens on 19 Jan 2028');
    await tapButtons('Check the view');
    await expectTexts(/Sun at WSW 24\d\.\d°$/, '0.4° high', 'Open view');
  });

  it('changes the eclipse in Mallorca and finds an open view from the map', async () => {
    await launchApp({});
    await tapButtons('Search a town');
    await openSearchResult('mallorca', /^Palma /);
    await expectTexts('Partial');
    await tapButtons(/^Change eclipse/, /26 Jan 2028/);
    await expectTexts('Annular', 'Hills hide the ring here');

    await tapButtons('Map');
    await expectTexts('Behind hills', /^Nearest open view/);
    await tapButtons(english('map.card.seeTimes'), /^Can Pastilla/);
    await expectTexts(/^No hills are in the way/, '5 min 04 s');
  });
});

describe('an observer on eclipse day, in Spanish and offline', () => {
  function launchAtTime(time: string): Promise<void> {
    return launchApp({
      settings: { language: 'es' },
      savedPlaces: [{ location: findLocation('Tarifa'), alertsEnabled: true }],
      scenario: { time, connectivity: 'offline' },
    });
  }

  it('has the times and the map, and is told that the forecast needs a connection', async () => {
    await launchAtTime('2027-08-02T05:00:00Z');
    await expectTexts('Hoy');
    await tapButtons('Mi ubicación');
    await expectTexts('36,0139° N, 5,6070° O', 'Total', 'Inicio de la totalidad');
    await tapButtons(spanish('detail.action.forecast'));
    await expectTexts('La previsión necesita conexión');
    await tapButtons('Atrás', 'Mapa');
    await expectTexts(spanish('map.card.seeTimes'));
  });

  it('follows the live guide through totality', async () => {
    await launchAtTime('2027-08-02T08:20:00Z');
    await page.getByTestId('live-banner').tap();
    await expectTexts(spanish('guide.subtitle.positionFix'), spanish('guide.instruction.filtered'));

    await page.clock.setSystemTime(Date.now() + 26 * MS_PER_MINUTE);
    await expectTexts(spanish('guide.instruction.unfiltered'));

    await page.clock.setSystemTime(Date.now() + 40 * MS_PER_MINUTE);
    await expectTexts(spanish('guide.countdown.c4'), spanish('guide.instruction.filtered'));
  });
});

describe('a French speaker in Tangier on eclipse day, offline', () => {
  it('saves the town, then follows the live guide through totality', async () => {
    const { latitude, longitude } = findLocation('Tangier');
    await launchApp({
      scenario: {
        time: '2027-08-02T08:20:00Z',
        connectivity: 'offline',
        languageCode: 'fr',
        timeZone: 'Africa/Casablanca',
        position: { latitude, longitude, elevationM: 20, accuracyM: 8 },
      },
    });
    await tapButtons('Rechercher');
    await openSearchResult('tanger', /^Tanger Ville/);
    await expectTexts(/Maroc$/, 'Totale', 'Début de la totalité');
    await tapButtons('Enregistrer le lieu', 'Retour', 'Retour');
    await expectTexts('Jour J', 'Lundi 2 août 2027');

    await page.getByTestId('live-banner').filter({ visible: true }).tap();
    await expectTexts('Position confirmée par GPS', 'Portez vos lunettes');

    await page.clock.setSystemTime(Date.now() + 26 * MS_PER_MINUTE);
    await expectTexts('Sans lunettes');

    await page.clock.setSystemTime(Date.now() + 40 * MS_PER_MINUTE);
    await expectTexts('Fin de l’éclipse dans', 'Portez vos lunettes');
  });
});

describe('Home', () => {
  it('scrolls the strip to a next eclipse that is years away', async () => {
    await launchApp({ savedPlaces: [{ location: findLocation('Tokyo') }] });
    await expectInViewport(getText('1 Jun 2030'));
  });

  it('leads to Settings, where the language changes, and on to About', async () => {
    await launchApp({});
    await tapButtons('Settings', 'Español', /^Acerca de Umbrario/);
    await expectTexts(spanish('about.tagline'));
  });
});

describe('the ordinary dev launch', () => {
  it('follows the clock of the scenario panel', async () => {
    await launchApp(null);
    await tapButtons('I understand', 'Scenario', 'After 2027', 'Close');
    await expectTexts('Wednesday 26 January 2028');
  });

  it('keeps a saved place across a restart', async () => {
    await launchApp(null);
    await tapButtons('I understand', 'Use my location', 'Save place');
    await getButton('Edit saved place').waitFor();
    await page.reload();
    await expectTexts('Your places', 'Near Tarifa');
  });
});
