import type { Page } from '@playwright/test';

import type { Language } from '../../dev/phone/deviceStore';
import { createI18n } from '../../src/libs/i18n/createI18n';
import { createPanel } from './createPanel';
import { createPhone } from './createPhone';

export type Preview = Awaited<ReturnType<typeof openPreview>>;

/** language must match the locale of the page's context. */
export async function openPreview(
  page: Page,
  language: Language,
  phoneWidth: number,
) {
  await page.goto(`/?width=${phoneWidth}`);
  return {
    page,
    language,
    t: createI18n([language]).t,
    phone: createPhone(page),
    panel: createPanel(page),
  };
}
