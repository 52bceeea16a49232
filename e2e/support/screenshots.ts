import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

import { ROOT_DIRECTORY } from '../../dev/scripts/projectPaths';

const ANIMATION_DURATION_MS = 400;

/**
 * `TEXT_SCALE=1.5` enlarges text as the phone's accessibility setting would. The browser ignores
 * the props that limit scaling, such as `maxFontSizeMultiplier`, so they are read from React.
 */
async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    function findTextProps(element: Element): TextProps {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps ?? {};
    }

    const selector = ':is([dir="auto"], span[class], input, textarea):not([data-scaled])';
    // Measured first, because nested text inherits its size.
    const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, props: findTextProps(element) };
    });
    for (const { element, fontSize, lineHeight, props } of measurements) {
      const maxFactor = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const factor = Math.min(requestedScale, maxFactor ?? Infinity);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
    for (const { element, props } of measurements) {
      if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
        const fitRatio = (element.clientWidth - 1) / element.scrollWidth;
        element.style.fontSize = `${parseFloat(element.style.fontSize) * fitRatio}px`;
      }
    }
  }, scale);
}

/** Writes `screenshots/<name>-dark.png` and `-light.png`. Wait for the content first. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (process.env.TEXT_SCALE) await scaleText(page, Number(process.env.TEXT_SCALE));
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${colorScheme}.png`),
    });
  }
}
