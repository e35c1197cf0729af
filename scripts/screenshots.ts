// Writes every screen and state to screenshots/, in both themes, both languages and two sizes.
// Usage: npm run screenshots [-- NAME_PREFIX... --language es --theme light --size tall]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';
import type { Browser } from 'playwright-core';

import { i18nByLanguage } from '../src/services/i18n/i18n';
import { type Language, LANGUAGES } from '../src/utils/language';
import { launchChromium, openApp } from './browser/appPage';
import { startDevServer } from './browser/devServer';
import type { Scene } from './screenshots/scene';

const SCENE_DIRECTORY = path.join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const THEMES = ['dark', 'light'] as const;
/** `tall` is not a phone: it shows the whole of a scrolling screen. */
const VIEWPORTS: Record<string, { width: number; height: number }> = {
  small: { width: 360, height: 640 },
  large: { width: 430, height: 932 },
  tall: { width: 360, height: 1500 },
};
const SETTLE_MS = 500;
const PAGE_CONCURRENCY = 2;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', multiple: true, default: [...LANGUAGES] },
    theme: { type: 'string', multiple: true, default: [...THEMES] },
    size: { type: 'string', multiple: true, default: ['large', 'small'] },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const fileNames = readdirSync(SCENE_DIRECTORY).filter((name) => name.endsWith('.scenes.ts'));
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((name) => import(path.join(SCENE_DIRECTORY, name))),
  );
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(
      ({ name }) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

async function captureScene(
  browser: Browser,
  serverUrl: string,
  scene: Scene,
  language: Language,
): Promise<string[]> {
  const { name, runSteps, scenario, settings, ...launchOptions } = scene;
  const { page, problems } = await openApp(
    browser,
    serverUrl,
    {
      ...launchOptions,
      scenario: { isClockRunning: false, ...scenario },
      settings: { ...settings, language },
    },
    VIEWPORTS[options.size[0]],
  );
  await runSteps?.(page, i18nByLanguage[language].t);
  await page.waitForLoadState('networkidle');
  for (const size of options.size) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const theme of THEMES.filter((candidate) => options.theme.includes(candidate))) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${language}.${theme}.${size}.png`),
      });
    }
  }
  await page.close();
  return problems;
}

async function captureScenes(): Promise<void> {
  const scenes = await loadScenes();
  const languages = LANGUAGES.filter((language) => options.language.includes(language));
  const server = await startDevServer();
  const browser = await launchChromium();
  const limit = pLimit(PAGE_CONCURRENCY);

  async function reportScene(scene: Scene, language: Language): Promise<void> {
    const problems = await captureScene(browser, server.url, scene, language).catch(
      (error: Error) => [error.message],
    );
    console.log([`${scene.name}.${language}`, ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  }

  await Promise.all(
    scenes.flatMap((scene) => languages.map((language) => limit(reportScene, scene, language))),
  );
  await browser.close();
  server.stopServer();
}

void captureScenes();
