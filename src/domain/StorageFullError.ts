export class StorageFullError extends Error {
  constructor(cause?: unknown) {
    super('The write failed because the device has no free storage', { cause });
    this.name = 'StorageFullError';
  }
}
