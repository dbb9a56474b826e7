import type { Locator } from '@playwright/test';

import type { Preview } from './openPreview';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

type CouponOptions = Parameters<Window['drawCouponImage']>[0];

const DEFAULT_COUPON_TEXTS = {
  en: { title: 'Caramel latte', place: 'Maple Coffee' },
  ko: { title: '카라멜 마키아토', place: '메이플커피' },
};

export const CORRUPT_IMAGE: TestFile = {
  name: 'corrupt.png',
  mimeType: 'image/png',
  buffer: Buffer.from('not an image'),
};

export const PDF_FILE: TestFile = {
  name: 'coupon.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n%%EOF\n'),
};

export async function drawCouponFile(
  { page, language }: Preview,
  overrides: Partial<CouponOptions> = {},
): Promise<TestFile> {
  const coupon: CouponOptions = {
    ...DEFAULT_COUPON_TEXTS[language],
    language,
    illustration: 'latte',
    code: '482173920564',
    expiresOn: '2027-01-18',
    ...overrides,
  };
  const dataUrl = await page.evaluate(
    options => window.drawCouponImage(options),
    coupon,
  );
  return {
    name: `${coupon.code}.png`,
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Appends zero bytes, which a PNG decoder ignores. */
export function padFile(file: TestFile, byteCount: number): TestFile {
  return { ...file, buffer: Buffer.concat([file.buffer], byteCount) };
}

/** Taps the button that opens a system file dialog, and selects files in it. */
export async function chooseFiles(
  button: Locator,
  files: TestFile[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}
