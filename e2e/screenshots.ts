import { join } from 'node:path';

import { APPEARANCES, defineStateTests } from './states/defineStateTests';
import { SCREENSHOT_DIRECTORY } from './support/environment';
import { test } from './support/fixtures';

const PHONE_WIDTHS = [390, 320];

/** Hides the frame's corners, camera cutout and home bar, and the browser's focus ring. */
const SCREENSHOT_STYLE = `
  .phone { border-radius: 0 !important; }
  .phone::before, .phone::after { display: none; }
  :focus-visible { outline: none !important; }
`;

for (const { language, colorScheme } of APPEARANCES) {
  for (const phoneWidth of PHONE_WIDTHS) {
    const variant = `${language}-${colorScheme}.${phoneWidth}`;

    test.describe(variant, () => {
      test.use({ language, colorScheme, phoneWidth });

      defineStateTests(async ({ phone }, stateName) => {
        await phone.screen.screenshot({
          path: join(SCREENSHOT_DIRECTORY, `${stateName}.${variant}.png`),
          animations: 'disabled',
          style: SCREENSHOT_STYLE,
        });
      });
    });
  }
}
