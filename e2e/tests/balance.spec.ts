import { expect } from '@playwright/test';

import { signIn } from '../support/accountSteps';
import { saveImport, submitAmount } from '../support/benefitSteps';
import { test } from '../support/fixtures';

test.beforeEach(async ({ preview }) => {
  const { phone, panel } = preview;
  await signIn(preview);
  await panel.shareText('Product: Grocery card\nValid until 2027-03-31');
  await saveImport(preview);
  await phone.tapRow('Grocery card');
  await phone.tapRow('Track a balance');
  await submitAmount(preview, '30000');
  await phone.tapButton('Use part');
});

test('Home shows the remainder of a balance after a reload', async ({
  preview,
}) => {
  const { page, phone } = preview;

  await submitAmount(preview, '4,500');
  await expect(phone.getText('₩25,500')).toBeVisible();
  await page.reload();

  await expect(phone.getRow('Grocery card')).toContainText('₩25,500 left');
});

test('undoing a payment returns it to the balance', async ({ preview }) => {
  const { phone } = preview;
  await submitAmount(preview, '4,500');

  await phone.tapButton('Undo ₩4,500');
  await phone.tapDialogButton('Undo');

  await expect(phone.getText('₩30,000')).toBeVisible();
});

test('a payment above the balance is rejected', async ({ preview }) => {
  await submitAmount(preview, '30,001');

  await expect(preview.phone.dialog.getByRole('alert')).toHaveText(
    'That is more than the ₩30,000 left.',
  );
});

test('an empty balance offers to archive the benefit', async ({ preview }) => {
  const { phone } = preview;

  await submitAmount(preview, '30000원');
  await phone.tapDialogButton('Mark as used');
  await phone.tapTab('Archive');

  await expect(phone.getRow('Grocery card')).toContainText('Used today');
});
