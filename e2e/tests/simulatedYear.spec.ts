import { expect } from '@playwright/test';

import {
  generateEmailAddress,
  signIn,
  signOut,
  submitAccountDeletion,
} from '../support/accountSteps';
import {
  getHomeRows,
  pickScreenshots,
  saveBatchImports,
} from '../support/benefitSteps';
import { API_URL } from '../support/environment';
import { drawCouponFile } from '../support/files';
import { test } from '../support/fixtures';
import { scanScreen } from '../support/scanScreen';

const COUPONS = [
  { title: 'Caramel latte', code: '482173920564', expiresOn: '2027-01-18' },
  { title: 'Lemon cake', code: '108377215098', expiresOn: '2027-03-09' },
  { title: 'Breakfast set', code: '604822719350', expiresOn: '2028-02-29' },
];

test('a year of use, from the first import to account deletion', async ({
  preview,
}) => {
  const { page, phone, panel } = preview;
  const email = generateEmailAddress();

  await test.step('8 January: import three screenshots', async () => {
    await signIn(preview, email);
    await pickScreenshots(
      preview,
      await Promise.all(COUPONS.map(coupon => drawCouponFile(preview, coupon))),
    );
    await saveBatchImports(preview, { first: 1, last: 3, total: 3 });

    await expect(getHomeRows(preview)).toHaveText([/D-10$/, /D-60$/, /D-417$/]);
    await expect(panel.scheduledNotifications).toHaveCount(9);
    await expect(panel.storedImageCount).toHaveText('3');
  });

  await test.step('11 January: tap the first reminder', async () => {
    await panel.advanceClock(3, 'day');
    await expect(panel.deliveredNotifications).toHaveText([
      /Caramel latte at Maple Coffee expires in 7 days$/,
    ]);
    await panel.deliveredNotifications.click();

    await expect(phone.getHeading('Caramel latte')).toBeVisible();
  });

  await test.step('show the barcode at the checkout', async () => {
    await phone.tapButton('Show the barcode full screen');

    await expect(panel.brightness).toHaveText('Maximum');
    expect(await scanScreen(preview)).toEqual(['482173920564']);
  });

  await test.step('mark the benefit as used', async () => {
    await phone.tapButton('Close');
    await phone.tapButton('Mark as used');

    await expect(panel.brightness).toHaveText('Normal');
    await expect(getHomeRows(preview)).toHaveText([/D-57$/, /D-414$/]);
    await expect(panel.scheduledNotifications).toHaveCount(6);
  });

  await test.step('18 January: its image is purged', async () => {
    await panel.advanceClock(1, 'week');
    await phone.tapTab('Archive');

    await expect(phone.getRow('Caramel latte')).toHaveText(
      /Used 11 Jan.*Image removed$/,
    );
    await expect(panel.storedImageCount).toHaveText('2');
  });

  await test.step('15 March: the second benefit has expired', async () => {
    await phone.tapTab('Home');
    await panel.advanceClock(8, 'week');

    await expect(panel.deliveredNotifications).toHaveText([
      /Lemon cake at Maple Coffee expires in 7 days$/,
      /Lemon cake at Maple Coffee expires in 1 day$/,
      /Lemon cake at Maple Coffee expires today$/,
    ]);
    await expect(phone.getText('1 benefit expired')).toBeVisible();
  });

  await test.step('22 March: its image is purged', async () => {
    await phone.tapButton('View');
    await expect(phone.getRow('Lemon cake')).toHaveText(/Expired 9 Mar$/);
    await panel.advanceClock(1, 'week');

    await expect(phone.getRow('Lemon cake')).toHaveText(/Image removed$/);
    await expect(panel.storedImageCount).toHaveText('1');
  });

  await test.step('sign out', async () => {
    await signOut(preview);

    await expect(phone.getText('Last used')).toBeVisible();
    await expect(panel.scheduledNotifications).toHaveCount(0);
    await expect(panel.deliveredNotifications).toHaveCount(0);
  });

  await test.step('10 January 2028: sign in again', async () => {
    await panel.advanceClock(42, 'week');
    await panel.restartApp();
    await signIn(preview, email);

    await expect(getHomeRows(preview)).toHaveText([/Breakfast set.*D-50$/]);
    await expect(panel.scheduledNotifications).toHaveText([
      /^2028-02-22 09:00/,
      /^2028-02-28 09:00/,
      /^2028-02-29 09:00/,
    ]);
  });

  await test.step('delete the account', async () => {
    const [response] = await Promise.all([
      page.waitForResponse(`${API_URL}/account`),
      submitAccountDeletion(preview),
    ]);

    expect(response.status()).toBe(204);
    await expect(phone.getText('Your account was deleted.')).toBeVisible();
    await expect(panel.scheduledNotifications).toHaveCount(0);
    await expect(panel.storedImageCount).toHaveText('0');
  });

  await test.step('the same address gets an empty account', async () => {
    await signIn(preview, email);
    await expect(phone.getText('No saved benefits yet')).toBeVisible();
    await phone.tapTab('Archive');

    await expect(phone.getTab(/ · /)).toHaveText(['Used · 0', 'Expired · 0']);
  });
});
