import { expect } from '@playwright/test';

import { signIn } from '../support/accountSteps';
import { openPasteText } from '../support/benefitSteps';
import { test } from '../support/fixtures';

const KOREAN_MESSAGE = `[Web발신] 선물이 도착했어요
상품명: 아이스 아메리카노 T
교환처: 메이플커피
유효기간: 2027.01.08 ~ 2027.01.18
쿠폰번호: 4821 9035 7717`;

const REMINDER_TEXTS = [
  /^2027-01-11 09:00.*아이스 아메리카노 T at 메이플커피 expires in 7 days$/,
  /^2027-01-17 09:00.*아이스 아메리카노 T at 메이플커피 expires in 1 day$/,
  /^2027-01-18 09:00.*아이스 아메리카노 T at 메이플커피 expires today$/,
];

test('a new user saves a pasted Korean message with three reminders', async ({
  preview,
}) => {
  const { page, phone, panel } = preview;
  const row = phone.getRow('아이스 아메리카노 T');

  await test.step('sign in with an e-mail code', async () => {
    await signIn(preview);

    await expect(phone.getText('No saved benefits yet')).toBeVisible();
  });

  await test.step('read the message from the clipboard', async () => {
    await openPasteText(preview, KOREAN_MESSAGE);
    await phone.tapButton('Read');

    await expect(phone.getField('Place of use')).toHaveValue('메이플커피');
    await expect(phone.getField('Coupon number')).toHaveValue('482190357717');
    await expect(phone.getRow('Expiry date')).toContainText('Mon, 18 Jan 2027');
    await expect(phone.getText(/.Please check$/)).toHaveText([
      /^Title/,
      /^Place of use/,
      /^Coupon number/,
      /^Expiry date/,
    ]);
  });

  await test.step('save', async () => {
    await phone.tapButton('Save');

    await expect(row).toContainText('D-10');
    await expect(panel.scheduledNotifications).toHaveText(REMINDER_TEXTS);
  });

  await test.step('reload', async () => {
    await page.reload();

    await expect(row).toContainText('D-10');
    await expect(panel.scheduledNotifications).toHaveText(REMINDER_TEXTS);
  });
});
