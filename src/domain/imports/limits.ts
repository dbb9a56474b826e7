export const MAX_BATCH_SIZE = 30;
export const MAX_TEXT_LENGTH = 50_000;
/** Exclusive: an image of exactly 10 MB is rejected. */
export const IMAGE_BYTE_LIMIT = 10_000_000;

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

export function validateImportText(text: string): void {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new ImportError('textTooLong');
  }
  if (text.trim() === '') {
    throw new ImportError('emptyText');
  }
}
