import { expect } from '@playwright/test';

import { signIn } from '../support/accountSteps';
import { pickScreenshots, saveBatchImports } from '../support/benefitSteps';
import {
  CORRUPT_IMAGE,
  drawCouponFile,
  padFile,
  PDF_FILE,
} from '../support/files';
import { test } from '../support/fixtures';

const COUPONS = [
  { language: 'en', title: 'Caramel latte', place: 'Maple Coffee' },
  { language: 'ko', title: '카라멜 마키아토', place: '메이플커피' },
] as const;

for (const coupon of COUPONS) {
  test(`a picked image is recognized and saved (${coupon.language})`, async ({
    preview,
  }) => {
    const { phone } = preview;
    const file = await drawCouponFile(preview, {
      ...coupon,
      code: '730418265590',
      expiresOn: '2027-03-31',
    });
    await signIn(preview);

    await pickScreenshots(preview, [file]);
    await expect(phone.getField('Coupon number')).toHaveValue('730418265590');
    await phone.tapButton('Save');

    await expect(phone.getRow(coupon.title)).toHaveText(
      `${coupon.place} ${coupon.title} Until Wed, 31 Mar D-82`,
      { useInnerText: true },
    );
  });
}

test('a batch of 12 images survives a reload halfway', async ({ preview }) => {
  const { page, phone } = preview;
  const files = await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      drawCouponFile(preview, { code: String(482173920500 + index) }),
    ),
  );
  // If the reload interrupts the recognition of an image, only Retry starts it again.
  await page.addLocatorHandler(
    phone.getButton('Retry'),
    button => button.click(),
    { times: 1 },
  );
  await signIn(preview);
  await pickScreenshots(preview, files);
  await saveBatchImports(preview, { first: 1, last: 6, total: 12 });
  await expect(phone.getHeading('7 of 12')).toBeVisible();

  await page.reload();
  await saveBatchImports(preview, { first: 7, last: 12, total: 12 });

  await expect(phone.getText('12 active')).toBeVisible();
});

test('an image shared while signed out reaches Confirm after sign-in', async ({
  preview,
}) => {
  const { phone, panel } = preview;
  await panel.shareFiles([
    await drawCouponFile(preview, { code: '571928406137' }),
  ]);

  await signIn(preview);

  await expect(phone.getHeading('Check details')).toBeVisible();
  await expect(phone.getField('Coupon number')).toHaveValue('571928406137');
});

test.describe('a rejected file', () => {
  test.beforeEach(({ preview }) => signIn(preview));

  test('a corrupt image is reported as damaged', async ({ preview }) => {
    await pickScreenshots(preview, [CORRUPT_IMAGE]);

    await expect(preview.phone.frame.getByRole('status')).toHaveText(
      "An image couldn't be opened. It may be damaged.",
    );
  });

  test('an image of 10 MB is reported as too large', async ({ preview }) => {
    const file = padFile(await drawCouponFile(preview), 10_000_000);

    await pickScreenshots(preview, [file]);

    await expect(preview.phone.frame.getByRole('status')).toHaveText(
      "An image wasn't added: it must be under 10 MB.",
    );
  });

  test('a PDF is reported as unsupported', async ({ preview }) => {
    await preview.panel.shareFiles([PDF_FILE]);

    await expect(preview.phone.frame.getByRole('status')).toHaveText(
      'Only images and text can be added. For a PDF or other file, take a screenshot.',
    );
  });
});
