import { expect } from '@playwright/test';
import { randomBytes } from 'node:crypto';

import { API_URL } from './environment';
import type { Preview } from './openPreview';

export function generateEmailAddress(prefix = 'mina'): string {
  return `${prefix}.${randomBytes(4).toString('hex')}@example.com`;
}

export async function submitEmailAddress(
  { phone, t }: Preview,
  email: string,
): Promise<void> {
  await phone.getField(t('emailEntry.label')).fill(email);
  await phone.tapButton(t('emailEntry.submit'));
}

/** Signs in from Welcome with the code that the server issued. */
export async function signIn(
  preview: Preview,
  email = generateEmailAddress(),
): Promise<void> {
  const { page, phone, t } = preview;
  const codeField = phone.getField(t('emailCode.label'));
  await phone.tapButton(t('welcome.email'));
  await submitEmailAddress(preview, email);
  await expect(codeField).toBeVisible();
  const response = await page.request.get(`${API_URL}/dev/last-code`, {
    params: { email },
  });
  await codeField.fill((await response.json()).code);
  await expect(codeField).toBeHidden();
}

export async function signOut({ phone, t }: Preview): Promise<void> {
  await phone.tapTab(t('tabs.Settings'));
  await phone.tapButton(t('settings.signOut'));
  await phone.tapDialogButton(t('settings.signOut'));
}

export async function submitAccountDeletion({
  phone,
  t,
}: Preview): Promise<void> {
  await phone.tapTab(t('tabs.Settings'));
  await phone.tapButton(t('deleteAccount.action'));
  await phone.getField(t('deleteAccount.label')).fill('DELETE');
  await phone.tapDialogButton(t('deleteAccount.action'));
}

/** Ends on Home with 8 active, 4 used and 1 expired benefit. */
export async function signInWithSampleData(preview: Preview): Promise<void> {
  await signIn(preview);
  await preview.panel.loadSampleData();
}
