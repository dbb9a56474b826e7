import { StorageFullError } from '../../src/domain/StorageFullError';
import type { ImageStorage } from '../../src/types/adapters.types';
import type { IncomingFile } from '../../src/types/import.types';
import {
  buildImageBytes,
  decodeDimensions,
  type ImageOptions,
} from './imageBytes';

interface SourceOptions extends ImageOptions {
  /** Replaces the result of buildImageBytes. */
  bytes?: Uint8Array;
  mimeType?: string | null;
}

interface FakeImageStorage extends ImageStorage {
  /** Keyed by file name. */
  files: Map<string, Uint8Array>;
  /** Assign it to move the directory, as an iOS update does. */
  directoryUri: string;
  isDiskFull: boolean;
  releasedUris: string[];
  /** Registers a file outside the image directory, for the picker or a share. */
  addSourceFile(options?: SourceOptions): IncomingFile;
}

function readBytes(files: Map<string, Uint8Array>, path: string): Uint8Array {
  const bytes = files.get(path);
  if (bytes === undefined) {
    throw new Error(`ENOENT: no such file: ${path}`);
  }
  return bytes;
}

export function createFakeImageStorage(): FakeImageStorage {
  const sourceFiles = new Map<string, Uint8Array>();
  let sourceCount = 0;

  function writeBytes(fileName: string, bytes: Uint8Array) {
    if (fake.isDiskFull) {
      throw new StorageFullError();
    }
    fake.files.set(fileName, new Uint8Array(bytes));
  }

  const fake: FakeImageStorage = {
    files: new Map(),
    directoryUri: 'file:///container/images',
    isDiskFull: false,
    releasedUris: [],
    addSourceFile({ bytes, mimeType = 'image/png', ...imageOptions } = {}) {
      sourceCount += 1;
      const uri = `file:///temporary/source-${sourceCount}`;
      sourceFiles.set(
        uri,
        bytes ?? buildImageBytes({ fillByte: sourceCount, ...imageOptions }),
      );
      return { kind: 'file', uri, mimeType };
    },
    async copyImage(sourceUri, fileName) {
      const prefix = `${fake.directoryUri}/`;
      const bytes = sourceUri.startsWith(prefix)
        ? readBytes(fake.files, sourceUri.slice(prefix.length))
        : readBytes(sourceFiles, sourceUri);
      writeBytes(fileName, bytes);
    },
    async releaseSource(sourceUri) {
      fake.releasedUris.push(sourceUri);
      sourceFiles.delete(sourceUri);
    },
    getByteCount: async fileName => readBytes(fake.files, fileName).length,
    getDimensions: async fileName =>
      decodeDimensions(readBytes(fake.files, fileName)),
    getImageUri: fileName => `${fake.directoryUri}/${fileName}`,
    readImage: async fileName => readBytes(fake.files, fileName).slice(),
    writeImage: async (fileName, bytes) => writeBytes(fileName, bytes),
    async deleteImage(fileName) {
      fake.files.delete(fileName);
    },
    listFileNames: async () => [...fake.files.keys()],
  };
  return fake;
}
