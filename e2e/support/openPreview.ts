import type { Page } from '@playwright/test';

import { createI18n } from '../../src/libs/i18n/createI18n';
import { createPanel } from './createPanel';
import { createPhone } from './createPhone';
import { PHONE_START_TIME } from './environment';

export type Preview = Awaited<ReturnType<typeof openPreview>>;

/** Sets the preview's own clock offset. Playwright's clock would also replace the animation timers. */
async function setPhoneClock(page: Page): Promise<void> {
  await page.addInitScript(clockOffsetMs => {
    localStorage.device ??= JSON.stringify({ state: { clockOffsetMs } });
  }, PHONE_START_TIME.getTime() - Date.now());
}

/** language must match the locale of the page's context. */
export async function openPreview(
  page: Page,
  language: 'en' | 'ko',
  phoneWidth: number,
) {
  await setPhoneClock(page);
  await page.goto(`/?width=${phoneWidth}`);
  return {
    page,
    language,
    t: createI18n([language]).t,
    phone: createPhone(page),
    panel: createPanel(page),
  };
}
