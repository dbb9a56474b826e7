import { test as base, expect, type Page } from '@playwright/test';

import type { Language } from '../../dev/phone/deviceStore';
import { API_URL, PHONE_START_TIME } from './environment';
import { openPreview, type Preview } from './openPreview';

interface Fixtures {
  language: Language;
  phoneWidth: number;
  /** Chromium logs each failed request as a console error. */
  allowsFailedApiRequests: boolean;
  /** Fails the test at teardown if page had an uncaught exception or a console error. */
  watchErrors(page: Page): void;
  /** The preview at its first launch. */
  preview: Preview;
  /** Another phone, in its own browser context. */
  secondPreview: Preview;
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  phoneWidth: [390, { option: true }],
  allowsFailedApiRequests: [false, { option: true }],

  locale: ({ language }, provide) => provide(language),

  // Sets the preview's own clock. Playwright's clock would also replace the animation timers.
  storageState: ({ baseURL }, provide) => {
    const clockOffsetMs = PHONE_START_TIME.getTime() - Date.now();
    const value = JSON.stringify({ state: { clockOffsetMs } });
    return provide({
      cookies: [],
      origins: [
        { origin: baseURL!, localStorage: [{ name: 'device', value }] },
      ],
    });
  },

  watchErrors: async ({ allowsFailedApiRequests }, provide) => {
    const errors: string[] = [];
    await provide(page => {
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        const { url } = message.location();
        const isAllowed = allowsFailedApiRequests && url.startsWith(API_URL);
        if (message.type() === 'error' && !isAllowed) {
          errors.push(`${message.text()} (${url})`);
        }
      });
    });
    expect(errors, 'Page errors and console errors').toEqual([]);
  },

  preview: async ({ page, language, phoneWidth, watchErrors }, provide) => {
    watchErrors(page);
    await provide(await openPreview(page, language, phoneWidth));
  },

  secondPreview: async (
    { browser, language, phoneWidth, watchErrors },
    provide,
  ) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    watchErrors(page);
    await provide(await openPreview(page, language, phoneWidth));
    await context.close();
  },
});
