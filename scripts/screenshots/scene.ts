import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { LaunchOptions } from '../../dev/launchOptions';

/** One state of one screen. Each `*.scenes.ts` file in this directory exports `scenes`. */
export interface Scene extends LaunchOptions {
  name: string;
  /** Taps and typing that lead to the state; `t` translates into the screenshot's language. */
  runSteps?(page: Page, t: TFunction): Promise<void>;
}
