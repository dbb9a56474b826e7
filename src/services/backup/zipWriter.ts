import { Zip, ZipPassThrough } from 'fflate';

import { BackupError } from '../../domain/backup/BackupError';
import { MAX_BACKUP_BYTES } from '../../domain/backup/limits';
import type { WritableFile } from '../../types/adapters.types';

/** Writes each entry to file before the next is added. Entries are stored: images do not compress. */
export function createZipWriter(file: WritableFile) {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) {
      byteCount += chunk.length;
      if (byteCount > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge');
      }
      await file.appendBytes(chunk);
    }
  }

  return {
    async addEntry(name: string, bytes: Uint8Array): Promise<void> {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },

    async writeDirectory(): Promise<void> {
      zip.end();
      await flushChunks();
    },
  };
}
