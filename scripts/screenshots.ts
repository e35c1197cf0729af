// Writes every screen and state to screenshots/, in both themes, every language and two sizes.
// Usage: npm run screenshots [-- NAME_PREFIX... --language es --theme light --size tall]
// `--font-scale 2` enlarges the text as the phone's accessibility setting does.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';
import type { Browser, ViewportSize } from 'playwright-core';

import { i18nByLanguage } from '@/services/i18n/i18n';
import { type Language, LANGUAGES } from '@/utils/language';

import { launchChromium, openApp } from './browser/appPage';
import { startDevServer } from './browser/devServer';
import { applyFontScale, type SafeAreaInsets, setSafeAreaInsets } from './browser/phoneEmulation';
import type { Scene } from './screenshots/scene';

const SCENE_DIRECTORY = path.join(__dirname, 'screenshots');
const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const THEMES = ['dark', 'light'] as const;
const NO_INSETS = { top: 0, bottom: 0 };
/** `keyboard` is what a 300-point keyboard leaves of `small`; `tall` shows a whole scrolling screen. */
const SIZES: Record<string, { viewport: ViewportSize; insets: SafeAreaInsets }> = {
  small: { viewport: { width: 360, height: 640 }, insets: NO_INSETS },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  keyboard: { viewport: { width: 360, height: 340 }, insets: NO_INSETS },
  tall: { viewport: { width: 360, height: 1500 }, insets: NO_INSETS },
};
const SETTLE_MS = 500;
const PAGE_CONCURRENCY = 2;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', multiple: true, default: [...LANGUAGES] },
    theme: { type: 'string', multiple: true, default: [...THEMES] },
    size: { type: 'string', multiple: true, default: ['large', 'small'] },
    'font-scale': { type: 'string', default: '1' },
  },
});
const fontScale = Number(options['font-scale']);

function validateOptions(): void {
  if (!(fontScale >= 1)) {
    throw new Error(`--font-scale must be a number of at least 1, got ${options['font-scale']}`);
  }
  const unknownSize = options.size.find((size) => !(size in SIZES));
  if (unknownSize !== undefined) {
    throw new Error(`--size must be one of ${Object.keys(SIZES).join(', ')}, got ${unknownSize}`);
  }
}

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
  size: string,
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
    SIZES[size].viewport,
  );
  const session = await page.context().newCDPSession(page);
  await setSafeAreaInsets(session, SIZES[size].insets);
  await runSteps?.(page, i18nByLanguage[language].t);
  await page.waitForLoadState('networkidle');
  const scaleSuffix = fontScale > 1 ? `.x${fontScale}` : '';
  for (const theme of THEMES.filter((candidate) => options.theme.includes(candidate))) {
    await page.emulateMedia({ colorScheme: theme });
    await page.waitForTimeout(SETTLE_MS);
    if (fontScale > 1) {
      await applyFontScale(page, fontScale);
      await page.waitForTimeout(SETTLE_MS);
    }
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${language}.${theme}.${size}${scaleSuffix}.png`),
    });
  }
  await page.close();
  return problems;
}

async function captureScenes(): Promise<void> {
  validateOptions();
  const scenes = await loadScenes();
  const languages = LANGUAGES.filter((language) => options.language.includes(language));
  const server = await startDevServer();
  const browser = await launchChromium();
  const limit = pLimit(PAGE_CONCURRENCY);

  async function reportScene(scene: Scene, language: Language, size: string): Promise<void> {
    const problems = await captureScene(browser, server.url, scene, language, size).catch(
      (error: Error) => [error.message],
    );
    console.log([`${scene.name}.${language}.${size}`, ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  }

  await Promise.all(
    scenes.flatMap((scene) =>
      languages.flatMap((language) =>
        options.size.map((size) => limit(reportScene, scene, language, size)),
      ),
    ),
  );
  await browser.close();
  server.stopServer();
}

void captureScenes();
