import { expect } from '@playwright/test';

import { chooseFiles, type TestFile } from './files';
import type { Preview } from './openPreview';

const TEXT_FIELD_NAMES = ['title', 'place', 'code', 'note'] as const;

type TextValues = Partial<Record<(typeof TEXT_FIELD_NAMES)[number], string>>;

/** Goes from Home to Paste text, with clipboardText on the clipboard. */
export async function openPasteText(
  { page, phone, t }: Preview,
  clipboardText: string,
): Promise<void> {
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    clipboardText,
  );
  await phone.tapButton(t('home.add'));
  await phone.tapRow(t('addSheet.paste'));
  await expect(phone.getField(t('paste.label'))).toHaveValue(clipboardText);
}

export async function openManualEntry({ phone, t }: Preview): Promise<void> {
  await phone.tapButton(t('home.add'));
  await phone.tapRow(t('addSheet.manual'));
}

export async function pickScreenshots(
  { phone, t }: Preview,
  files: TestFile[],
): Promise<void> {
  await phone.tapButton(t('home.add'));
  await chooseFiles(phone.getRow(t('addSheet.pick')), files);
}

export async function fillTextFields(
  { phone, t }: Preview,
  values: TextValues,
): Promise<void> {
  for (const name of TEXT_FIELD_NAMES) {
    await phone.getField(t(`confirm.field.${name}`)).fill(values[name] ?? '');
  }
}

export async function openDatePicker({ phone, t }: Preview): Promise<void> {
  await phone.tapRow(t('confirm.field.expiresOn'));
}

export async function selectExpiryDate(
  preview: Preview,
  expiresOn: string,
): Promise<void> {
  const { phone, t } = preview;
  await openDatePicker(preview);
  await phone.getField(t('confirm.field.expiresOn')).fill(expiresOn);
  await phone.tapDialogButton(t('common.done'));
}

/** Waits until extraction has filled the title on Confirm, and saves. */
export async function saveImport({ phone, t }: Preview): Promise<void> {
  await expect(phone.getField(t('confirm.field.title'))).toHaveValue(/./);
  await phone.tapButton(t('confirm.save'));
}

/** Saves the imports from the one-based position first to last, inclusive. */
export async function saveBatchImports(
  preview: Preview,
  { first, last, total }: Record<'first' | 'last' | 'total', number>,
): Promise<void> {
  const { phone, t } = preview;
  for (let position = first; position <= last; position++) {
    await expect(
      phone.getHeading(t('confirm.batchPosition', { position, total })),
    ).toBeVisible();
    await saveImport(preview);
  }
}

export async function searchBenefits(
  { phone, t }: Preview,
  query: string,
): Promise<void> {
  await phone.tapButton(t('search.open'));
  await phone.frame.getByRole('searchbox').pressSequentially(query);
}

/** Submits amountText in the open balance dialog. */
export async function submitAmount(
  { phone, t }: Preview,
  amountText: string,
): Promise<void> {
  const amountField = phone.getField(t('balance.amount', { symbol: '₩' }));
  await amountField.fill(amountText);
  await amountField.press('Enter');
}

/** The mounted rows of Home, in English. */
export function getHomeRows({ phone }: Preview) {
  return phone.getButton(/ Until /);
}
