// Renders the PNG files in assets/ from the logo. Run it after changing src/theme/logo.ts.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { LOGO_PATHS, LOGO_STROKE_WIDTH } from 'src/theme/logo';
import { colorsByScheme } from 'src/theme/tokens';

import { chromiumLaunchOptions } from '../testing/chromium';
import { ROOT_DIRECTORY } from './projectPaths';

const { accentFill, onAccentFill } = colorsByScheme.dark;

// `margin` is in the logo's units. Android masks the adaptive and splash icons to a circle.
const ICONS = [
  { fileName: 'icon.png', size: 1024, margin: 0, cornerRadius: 0, stroke: onAccentFill },
  { fileName: 'adaptive-icon.png', size: 1024, margin: 20, stroke: onAccentFill },
  { fileName: 'splash-icon.png', size: 1024, margin: 10, cornerRadius: 16, stroke: onAccentFill },
  { fileName: 'notification-icon.png', size: 96, margin: -6, stroke: 'white' },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const { fileName, size, margin, cornerRadius, stroke } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const extent = 64 + 2 * margin;
    await page.setContent(`<body style="margin:0">
      <svg style="display:block" viewBox="${-margin} ${-margin} ${extent} ${extent}">
        ${cornerRadius === undefined ? '' : `<rect width="64" height="64" rx="${cornerRadius}" fill="${accentFill}"/>`}
        <path d="${LOGO_PATHS.join(' ')}" fill="none" stroke="${stroke}"
          stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>`);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
