import type { TFunction } from 'i18next';

import { StorageFullError } from '../domain/StorageFullError';

/** Returns the user's message for a failed database, file or system call. */
export function describeLocalError(t: TFunction, error: unknown): string {
  return t(
    error instanceof StorageFullError ? 'error.storageFull' : 'error.generic',
  );
}
