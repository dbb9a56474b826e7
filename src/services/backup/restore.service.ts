import { strFromU8 } from 'fflate';

import { readBenefits } from '../../database/benefit.repository';
import { BackupError } from '../../domain/backup/BackupError';
import {
  MAX_BACKUP_BYTES,
  MAX_MANIFEST_BYTES,
} from '../../domain/backup/limits';
import {
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from '../../domain/backup/manifest';
import { IMAGE_BYTE_LIMIT } from '../../domain/imports/limits';
import type { ReadableFile } from '../../types/adapters.types';
import type { Benefit } from '../../types/benefit.types';
import type { BenefitService } from '../benefit.service';
import type { ServiceContext } from '../context';
import type { ImageService } from '../image.service';
import { getSignedInAccount } from '../stores';
import type { SweepService } from '../sweep.service';
import type { ProgressListener } from './backup.service';
import { readZipDirectory, readZipEntry, type ZipEntry } from './zipReader';

interface RestoreResult {
  addedCount: number;
  existingCount: number;
}

interface Dependencies {
  benefits: BenefitService;
  images: ImageService;
  sweep: SweepService;
}

async function openBackup(file: ReadableFile) {
  const entries = await readZipDirectory(file);
  const manifestEntry = entries.get(MANIFEST_ENTRY_NAME);
  if (!manifestEntry) {
    throw new BackupError('notBackup');
  }
  const manifest = await readZipEntry(file, manifestEntry, MAX_MANIFEST_BYTES);
  const benefits = parseManifest(strFromU8(manifest));

  function getImageEntry(entryName: string): ZipEntry {
    const entry = entries.get(entryName);
    if (!entry) {
      throw new BackupError('damaged');
    }
    return entry;
  }

  // Compressed or shared entries can expand far beyond the size of the file.
  const totalImageBytes = benefits
    .flatMap(({ imagePath }) => imagePath ?? [])
    .reduce((sum, entryName) => sum + getImageEntry(entryName).byteCount, 0);
  if (totalImageBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('tooLarge');
  }

  return {
    benefits,
    readImage: (entryName: string) =>
      readZipEntry(file, getImageEntry(entryName), IMAGE_BYTE_LIMIT - 1),
  };
}

export function createRestoreService(
  { adapters, database, stores }: ServiceContext,
  { benefits, images, sweep }: Dependencies,
) {
  const { backupFiles, imageStorage } = adapters;

  /** Writes every image first and all rows in one transaction, so a failure changes nothing. */
  async function restoreFile(
    file: ReadableFile,
    onProgress: ProgressListener,
  ): Promise<RestoreResult> {
    const { userId } = getSignedInAccount(stores);
    const backup = await openBackup(file);
    const existingIds = new Set(
      (await readBenefits(database, userId)).map(({ id }) => id),
    );
    const missingBenefits = backup.benefits.filter(
      ({ id }) => !existingIds.has(id),
    );

    const restoredBenefits: Benefit[] = [];
    try {
      for (const { imagePath: entryName, ...fields } of missingBenefits) {
        const benefit: Benefit = { ...fields, userId, imagePath: null };
        restoredBenefits.push(benefit);
        if (entryName !== null) {
          benefit.imagePath = images.generateFileName(entryName);
          await imageStorage.writeImage(
            benefit.imagePath,
            await backup.readImage(entryName),
          );
        }
        onProgress({
          completedCount: restoredBenefits.length,
          totalCount: missingBenefits.length,
        });
      }
      await benefits.addBenefits(restoredBenefits);
    } catch (error) {
      await images.releaseImages(restoredBenefits);
      throw error;
    }
    await sweep.runSweep();
    return {
      addedCount: restoredBenefits.length,
      existingCount: backup.benefits.length - restoredBenefits.length,
    };
  }

  /** Resolves to null when the user cancels the file dialog. */
  async function restoreBackup(
    onProgress: ProgressListener,
  ): Promise<RestoreResult | null> {
    try {
      const result = await backupFiles.pickFile(MAX_BACKUP_BYTES);
      if (result.status === 'tooLarge') {
        throw new BackupError('tooLarge');
      }
      return result.status === 'picked'
        ? await restoreFile(result.file, onProgress)
        : null;
    } finally {
      // A failed cleanup must not replace the result; the next launch repeats it.
      await Promise.allSettled([backupFiles.deleteTemporaryFiles()]);
    }
  }

  return { restoreBackup };
}
