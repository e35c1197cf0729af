import type { CDPSession, Page } from 'playwright-core';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

/** The part of React's fiber that `applyFontScale` reads. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Emulates the status bar and the home bar. The override lasts as long as `session`. */
export async function setSafeAreaInsets(
  session: CDPSession,
  insets: SafeAreaInsets,
): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Enlarges the text that is rendered now, as a phone's font scale would. react-native-web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from each element's React
 * ancestors. `useWindowDimensions().fontScale` stays 1.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir="auto"]:not([data-scaled])').evaluateAll((elements, scale) => {
    const nestedElements = elements.flatMap((element) => [...element.querySelectorAll('span')]);
    const texts = [...elements, ...nestedElements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });

    for (const { element, fontSize, lineHeight } of texts) {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber$'),
      )?.[1];
      let maxScale: number | undefined;
      for (; fiber && maxScale === undefined; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        maxScale = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
      }
      const multiplier = Math.min(scale, maxScale ?? scale);
      element.dataset.scaled = '';
      element.style.fontSize = `${fontSize * multiplier}px`;
      if (!Number.isNaN(lineHeight)) element.style.lineHeight = `${lineHeight * multiplier}px`;
    }
  }, fontScale);
}
