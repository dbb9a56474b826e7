import { Buffer } from 'node:buffer';

import { StorageFullError } from '../../src/domain/StorageFullError';
import type { BackupFiles } from '../../src/types/adapters.types';

interface FakeBackupFiles extends BackupFiles {
  savedFiles: { fileName: string; bytes: Uint8Array }[];
  temporaryFileCount: number;
  isSaveCancelled: boolean;
  isDiskFull: boolean;
  /** Each file answers one pickFile call. Without one, the user cancels. */
  queuePickedFile(bytes: Uint8Array): void;
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const pickedFiles: Uint8Array[] = [];

  function assertFreeStorage() {
    if (fake.isDiskFull) {
      throw new StorageFullError();
    }
  }

  const fake: FakeBackupFiles = {
    savedFiles: [],
    temporaryFileCount: 0,
    isSaveCancelled: false,
    isDiskFull: false,
    queuePickedFile: bytes => pickedFiles.push(bytes),
    async createTemporaryFile(fileName) {
      const chunks: Uint8Array[] = [];
      fake.temporaryFileCount += 1;
      return {
        async appendBytes(bytes) {
          assertFreeStorage();
          chunks.push(new Uint8Array(bytes));
        },
        async saveWithDialog() {
          if (fake.isSaveCancelled) {
            return false;
          }
          const bytes = new Uint8Array(Buffer.concat(chunks));
          fake.savedFiles.push({ fileName, bytes });
          return true;
        },
      };
    },
    async pickFile(maxByteCount) {
      const bytes = pickedFiles.shift();
      if (bytes === undefined) {
        return { status: 'cancelled' };
      }
      if (bytes.length > maxByteCount) {
        return { status: 'tooLarge' };
      }
      assertFreeStorage();
      fake.temporaryFileCount += 1;
      return {
        status: 'picked',
        file: {
          byteCount: bytes.length,
          readBytes: async (offset, length) =>
            bytes.slice(offset, offset + length),
        },
      };
    },
    async deleteTemporaryFiles() {
      fake.temporaryFileCount = 0;
    },
  };
  return fake;
}
