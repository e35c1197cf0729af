import { after, before } from 'node:test';

import type { Browser } from 'playwright-core';

import type { LaunchOptions } from '../../dev/launchOptions';
import { launchChromium, openApp } from '../../scripts/browser/appPage';
import { type DevServer, startDevServer } from '../../scripts/browser/devServer';

/** Runs Metro and Chromium for the calling test file. Returns a function that opens the app. */
export function startBrowserSession() {
  let server: DevServer;
  let browser: Browser;

  before(async () => {
    server = await startDevServer();
    browser = await launchChromium();
  });

  after(async () => {
    server.stopServer();
    await browser.close();
  });

  return (options: LaunchOptions | null, viewport?: { width: number; height: number }) =>
    openApp(browser, server.url, options, viewport);
}
