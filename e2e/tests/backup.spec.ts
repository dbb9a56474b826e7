import { expect } from '@playwright/test';

import { signIn, signInWithSampleData } from '../support/accountSteps';
import {
  openBackupScreen,
  restoreBackupFile,
  saveBackupFile,
} from '../support/backupSteps';
import { test } from '../support/fixtures';
import { scanScreen } from '../support/scanScreen';

test('a backup moves benefits, balances, reminders and images to a new phone', async ({
  preview,
  secondPreview,
}) => {
  const { phone, panel } = secondPreview;
  await signInWithSampleData(preview);
  await openBackupScreen(preview);
  const backupFile = await saveBackupFile(preview);
  await signIn(secondPreview);
  await openBackupScreen(secondPreview);

  await restoreBackupFile(secondPreview, backupFile);

  await expect(phone.getText('Restored 13 benefits')).toBeVisible();
  await expect(panel.scheduledNotifications).toHaveCount(19);

  await phone.tapButton('Back');
  await phone.tapTab('Home');
  await expect(phone.getRow('₩30,000 gift card')).toContainText('₩17,300 left');

  await phone.tapRow('Iced Americano Tall');
  await phone.tapRow('Coupon image');
  await expect(phone.getImage('Coupon image')).toBeVisible();
  await expect.poll(() => scanScreen(secondPreview)).toEqual(['482190357716']);
});
