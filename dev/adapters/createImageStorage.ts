import { createStore, del, entries, set } from 'idb-keyval';

import type { ImageStorage } from '../../src/types/adapters.types';
import { readBlob, readBlobBytes } from './browserFiles';

const MISSING_FILE_URI = 'about:invalid';

/** Stores images in IndexedDB. getImageUri is synchronous, so object URLs are created in advance. */
export async function createImageStorage(): Promise<ImageStorage> {
  const store = createStore('tillday-images', 'images');
  const storedImages = await entries<string, Blob>(store);
  const urisByFileName = new Map(
    storedImages.map(([name, blob]) => [name, URL.createObjectURL(blob)]),
  );

  function getImageUri(fileName: string) {
    return urisByFileName.get(fileName) ?? MISSING_FILE_URI;
  }

  function readImageBlob(fileName: string) {
    return readBlob(getImageUri(fileName));
  }

  async function writeImage(fileName: string, bytes: Uint8Array) {
    const blob = new Blob([bytes.slice()]);
    await set(fileName, blob, store);
    urisByFileName.set(fileName, URL.createObjectURL(blob));
  }

  return {
    getImageUri,
    writeImage,
    copyImage: async (sourceUri, fileName) =>
      writeImage(fileName, await readBlobBytes(await readBlob(sourceUri))),
    async releaseSource(sourceUri) {
      if (![...urisByFileName.values()].includes(sourceUri)) {
        URL.revokeObjectURL(sourceUri);
      }
    },
    getByteCount: async fileName => (await readImageBlob(fileName)).size,
    async getDimensions(fileName) {
      const bitmap = await createImageBitmap(await readImageBlob(fileName));
      const { width, height } = bitmap;
      bitmap.close();
      return { width, height };
    },
    readImage: async fileName => readBlobBytes(await readImageBlob(fileName)),
    async deleteImage(fileName) {
      await del(fileName, store);
      URL.revokeObjectURL(getImageUri(fileName));
      urisByFileName.delete(fileName);
    },
    listFileNames: async () => [...urisByFileName.keys()],
  };
}
