import { strToU8 } from 'fflate';

import { BackupError } from '../../domain/backup/BackupError';
import { MAX_MANIFEST_BYTES } from '../../domain/backup/limits';
import {
  MANIFEST_ENTRY_NAME,
  serializeManifest,
} from '../../domain/backup/manifest';
import type { WritableFile } from '../../types/adapters.types';
import type { ServiceContext } from '../context';
import type { ImageService } from '../image.service';
import { createZipWriter } from './zipWriter';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

export function createBackupService(
  { adapters, stores }: ServiceContext,
  { images }: { images: ImageService },
) {
  const { backupFiles, imageStorage } = adapters;

  async function writeBackup(
    file: WritableFile,
    onProgress: ProgressListener,
  ): Promise<void> {
    // A missing image file must not keep its benefit, or the others, out of the backup.
    const benefits = await images.omitMissingImages(
      stores.benefits.getState().benefits,
    );
    const manifest = strToU8(serializeManifest(benefits));
    if (manifest.length > MAX_MANIFEST_BYTES) {
      throw new BackupError('tooLarge');
    }
    const zip = createZipWriter(file);
    await zip.addEntry(MANIFEST_ENTRY_NAME, manifest);
    for (const [index, { imagePath }] of benefits.entries()) {
      if (imagePath !== null) {
        await zip.addEntry(imagePath, await imageStorage.readImage(imagePath));
      }
      onProgress({ completedCount: index + 1, totalCount: benefits.length });
    }
    await zip.writeDirectory();
  }

  /** Resolves to false when the user cancels the save dialog. */
  async function saveBackup(onProgress: ProgressListener): Promise<boolean> {
    try {
      const file = await backupFiles.createTemporaryFile(
        `Tillday-${stores.app.getState().today}.zip`,
      );
      await writeBackup(file, onProgress);
      return await file.saveWithDialog();
    } finally {
      // A failed cleanup must not replace the result; the next launch repeats it.
      await Promise.allSettled([backupFiles.deleteTemporaryFiles()]);
    }
  }

  return { saveBackup };
}
