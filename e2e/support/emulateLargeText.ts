import type {Page} from '@playwright/test';

import {FONT_SIZES, getMaxFontScale} from '@/theme/tokens';

const LARGE_TEXT_CSS = Object.entries(FONT_SIZES)
  .map(([sizeName, [fontSize, lineHeight]]) => {
    const scale = getMaxFontScale(sizeName);
    return `.text-${sizeName} {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  })
  .join('\n');

/** Scales text as the largest system text size does. It ignores a component's own lower limit. */
export async function emulateLargeText(page: Page): Promise<void> {
  await page.addInitScript(css => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, LARGE_TEXT_CSS);
}
