import { execFileSync } from 'node:child_process';

import { type Browser, chromium, type Locator, type Page } from 'playwright-core';

import type { LaunchOptions } from '../../dev/launchOptions';

/** Metro builds the bundle during the first page load. */
const LOAD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;
const SCROLL_SETTLE_MS = 150;

export interface AppPage {
  page: Page;
  /** Console errors, uncaught exceptions and requests to any other origin. */
  problems: string[];
}

/** Launches the Chromium that CHROMIUM_PATH names, else the one on PATH. */
export function launchChromium(args: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args });
}

function buildLaunchUrl(serverUrl: string, options: LaunchOptions | null): string {
  if (!options) return serverUrl;
  const scenario = { time: '2027-01-10T12:00:00Z', ...options.scenario };
  return `${serverUrl}/#launch=${encodeURIComponent(JSON.stringify({ ...options, scenario }))}`;
}

/**
 * Opens the dev entry as a touch phone, and resolves once the app has drawn a button.
 * Null `options` give the ordinary launch, with persistent storage and the scenario panel.
 */
export async function openApp(
  browser: Browser,
  serverUrl: string,
  options: LaunchOptions | null,
  viewport = { width: 390, height: 844 },
): Promise<AppPage> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`exception: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`console: ${message.text()}`);
  });
  await page.route(
    (url) => url.origin !== new URL(serverUrl).origin,
    (route) => {
      problems.push(`request: ${route.request().url()}`);
      return route.abort();
    },
  );

  // Without Metro's sockets, an edit to the source cannot reload a page that is in use.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

  await page.goto(buildLaunchUrl(serverUrl, options));
  await page
    .getByRole('button')
    .filter({ visible: true })
    .first()
    .waitFor()
    .catch((error: Error) => {
      throw new Error(`The app did not render: ${[...problems, error.message].join('\n')}`);
    });
  return { page, problems };
}

/** Scrolls down a screen that mounts its sections on demand, until `locator` is at the top. */
export async function scrollToElement(page: Page, locator: Locator): Promise<void> {
  const placeholder = page.getByTestId('unmounted-sections').filter({ visible: true });
  while ((await placeholder.count()) > 0) {
    await placeholder.evaluateAll((elements) => elements.at(0)?.scrollIntoView());
    await page.waitForTimeout(SCROLL_SETTLE_MS);
  }
  await locator.evaluate((element) => element.scrollIntoView());
}
