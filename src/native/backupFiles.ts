import {
  errorCodes,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import RNFS from 'react-native-fs';

import type {
  BackupFiles,
  FilePickerResult,
  ReadableFile,
} from '../types/adapters.types';
import {
  convertPathToUri,
  copyFile,
  createPrivateDirectory,
  deletePath,
  mapStorageFullError,
} from './fileSystem';
import { hasErrorCode } from './nativeErrors';

const PICKED_FILE_NAME = 'picked-backup';
/** This error follows a successful write. */
const METADATA_ERROR_PREFIX = 'Could not read file metadata';

function getTemporaryDirectory(): string {
  return `${RNFS.CachesDirectoryPath}/backups`;
}

/** Returns a path in the temporary directory at which no file exists. */
async function prepareTemporaryPath(fileName: string): Promise<string> {
  const path = `${getTemporaryDirectory()}/${fileName}`;
  await createPrivateDirectory(getTemporaryDirectory());
  await deletePath(path);
  return path;
}

function mapCancellationToNull(error: unknown): null {
  if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
    return null;
  }
  throw error;
}

async function saveWithDialog(
  path: string,
  fileName: string,
): Promise<boolean> {
  const documents = await mapStorageFullError(
    saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName,
      mimeType: 'application/zip',
      copy: true,
    }).catch(mapCancellationToNull),
  );
  // Android reports some write failures in the result instead of rejecting.
  const errorText = documents?.[0].error;
  if (errorText && !errorText.startsWith(METADATA_ERROR_PREFIX)) {
    throw new Error(`saveDocuments failed for ${fileName}: ${errorText}`);
  }
  return documents !== null;
}

/** A content:// stream is not seekable, so ranges are read from a local copy. */
async function copyToReadableFile(sourceUri: string): Promise<ReadableFile> {
  const path = await prepareTemporaryPath(PICKED_FILE_NAME);
  await copyFile(sourceUri, path);
  const { size: byteCount } = await RNFS.stat(path);
  return {
    byteCount,
    async readBytes(offset, length) {
      const availableLength = Math.min(length, byteCount - offset);
      // For a length of 0 iOS reads the rest of the file; at the end of the file Android rejects.
      if (availableLength <= 0) {
        return new Uint8Array(0);
      }
      return toByteArray(
        await RNFS.read(path, availableLength, offset, 'base64'),
      );
    },
  };
}

async function pickFile(maxByteCount: number): Promise<FilePickerResult> {
  // In the default 'import' mode, iOS copies a file of any size into tmp/<bundle ID>-Inbox.
  const documents = await pick({ mode: 'open' }).catch(mapCancellationToNull);
  if (documents === null) {
    return { status: 'cancelled' };
  }
  const [{ uri, size }] = documents;
  try {
    if (size !== null && size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const file = await copyToReadableFile(uri);
    return file.byteCount > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'picked', file };
  } finally {
    await releaseSecureAccess([uri]);
  }
}

export const backupFiles: BackupFiles = {
  pickFile,

  async createTemporaryFile(fileName) {
    const path = await prepareTemporaryPath(fileName);
    return {
      appendBytes: bytes =>
        mapStorageFullError(
          RNFS.appendFile(path, fromByteArray(bytes), 'base64'),
        ),
      saveWithDialog: () => saveWithDialog(path, fileName),
    };
  },

  deleteTemporaryFiles: () => deletePath(getTemporaryDirectory()),
};
