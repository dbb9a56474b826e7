import { selectUnreferencedImages } from '../database/image.repository';
import { getImageExtension } from '../domain/imports/imageExtensions';
import { ImportError } from '../domain/imports/ImportError';
import { IMAGE_BYTE_LIMIT } from '../domain/imports/limits';
import type { Benefit } from '../types/benefit.types';
import type { IncomingFile } from '../types/import.types';
import type { ServiceContext } from './context';

export type ImageService = ReturnType<typeof createImageService>;

export function createImageService({ adapters, database }: ServiceContext) {
  const { imageStorage } = adapters;

  /** Takes only a known extension from mimeTypeOrFileName. */
  function generateFileName(mimeTypeOrFileName: string): string {
    return `${adapters.random.generateUuid()}.${getImageExtension(mimeTypeOrFileName)}`;
  }

  async function deleteUnreferencedImages(fileNames: string[]): Promise<void> {
    const unreferencedNames = await selectUnreferencedImages(
      database,
      fileNames,
    );
    await Promise.allSettled(
      unreferencedNames.map(fileName => imageStorage.deleteImage(fileName)),
    );
  }

  /**
   * Deletes the images of rows that were deleted or never committed. Never
   * rejects: the next cold start deletes a file that remains.
   */
  async function releaseImages(
    owners: { imagePath: string | null }[],
  ): Promise<void> {
    const fileNames = owners.flatMap(owner => owner.imagePath ?? []);
    if (fileNames.length > 0) {
      await Promise.allSettled([deleteUnreferencedImages(fileNames)]);
    }
  }

  /** Call only at cold start: later, a file can be written before its row is. */
  async function deleteOrphanedImages(): Promise<void> {
    await deleteUnreferencedImages(await imageStorage.listFileNames());
  }

  /** Returns benefits without their references to files that no longer exist. */
  async function omitMissingImages(benefits: Benefit[]): Promise<Benefit[]> {
    const fileNames = new Set(await imageStorage.listFileNames());
    return benefits.map(benefit =>
      benefit.imagePath === null || fileNames.has(benefit.imagePath)
        ? benefit
        : { ...benefit, imagePath: null, imageAspectRatio: null },
    );
  }

  async function storeIncomingImage({ uri, mimeType }: IncomingFile) {
    if (mimeType !== null && !mimeType.startsWith('image/')) {
      throw new ImportError('unsupportedType');
    }
    const imagePath = generateFileName(mimeType ?? '');
    try {
      // The size of a content:// URI is unreliable, so the copy is measured.
      await imageStorage.copyImage(uri, imagePath);
      if ((await imageStorage.getByteCount(imagePath)) >= IMAGE_BYTE_LIMIT) {
        throw new ImportError('imageTooLarge');
      }
      const { width, height } = await imageStorage.getDimensions(imagePath);
      return { imagePath, imageAspectRatio: width / height };
    } catch (error) {
      await releaseImages([{ imagePath }]);
      throw error;
    }
  }

  return {
    generateFileName,
    releaseImages,
    deleteOrphanedImages,
    omitMissingImages,
    storeIncomingImage,
  };
}
