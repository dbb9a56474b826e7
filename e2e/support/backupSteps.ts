import { readFile } from 'node:fs/promises';

import { chooseFiles, type TestFile } from './files';
import type { Preview } from './openPreview';

export async function openBackupScreen({ phone, t }: Preview): Promise<void> {
  await phone.tapTab(t('tabs.Settings'));
  await phone.tapButton(t('backup.title'));
}

export async function saveBackupFile({
  page,
  phone,
  t,
}: Preview): Promise<TestFile> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.tapButton(t('backup.save')),
  ]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await readFile(await download.path()),
  };
}

export function restoreBackupFile(
  { phone, t }: Preview,
  file: TestFile,
): Promise<void> {
  return chooseFiles(phone.getButton(t('backup.restore')), [file]);
}
