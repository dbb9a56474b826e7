import { StorageFullError } from '../StorageFullError';

export type ImportErrorCode =
  | 'batchTooLarge'
  | 'emptyText'
  | 'textTooLong'
  | 'imageTooLarge'
  | 'unreadableImage'
  | 'unsupportedType'
  | 'storageFull'
  | 'writeFailed';

export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode) {
    super(`Import rejected with code ${code}`);
    this.name = 'ImportError';
    this.code = code;
  }
}

export function getImportErrorCode(
  error: unknown,
  defaultCode: ImportErrorCode,
): ImportErrorCode {
  if (error instanceof ImportError) {
    return error.code;
  }
  return error instanceof StorageFullError ? 'storageFull' : defaultCode;
}
