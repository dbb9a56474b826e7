import type { Benefit } from '../../src/types/benefit.types';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { saveBackupBytes, setUpSignedInPhone } from '../serviceSetup';
import { pressButton, selectTab } from './userActions';

/** Returns the file that another phone saves for benefits. */
export async function createBackupFile(benefits: Benefit[]) {
  const { adapters, services } = await setUpSignedInPhone(benefits);
  return saveBackupBytes(services, adapters);
}

export async function openBackupScreen(): Promise<void> {
  await selectTab('Settings');
  await pressButton('Move to a new phone');
}

/** Ends on Home. */
export async function closeBackupScreen(): Promise<void> {
  await pressButton('Back');
  await selectTab('Home');
}

export async function restoreFile(
  { backupFiles }: FakeAdapters,
  bytes: Uint8Array,
): Promise<void> {
  backupFiles.queuePickedFile(bytes);
  await pressButton('Restore from file');
}
