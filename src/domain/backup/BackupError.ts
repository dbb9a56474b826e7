export type BackupErrorCode =
  'damaged' | 'notBackup' | 'newerVersion' | 'tooLarge' | 'tooManyEntries';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, cause?: unknown) {
    super(`Backup rejected with code ${code}`, { cause });
    this.name = 'BackupError';
    this.code = code;
  }
}
