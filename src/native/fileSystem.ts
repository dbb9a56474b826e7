import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { StorageFullError } from '../domain/StorageFullError';
import { hasErrorCode, hasErrorText } from './nativeErrors';

const FILE_SCHEME = 'file://';
/** NSFileWriteOutOfSpaceError, as react-native-fs formats it. */
const IOS_OUT_OF_SPACE_CODE = 'ENSCOCOAERRORDOMAIN640';
/** Above the size of the largest image. */
const LOW_STORAGE_BYTE_COUNT = 16 * 1024 * 1024;

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns null for another scheme, such as content://, and for invalid percent-encoding. */
export function convertUriToPath(uri: string): string | null {
  if (!uri.startsWith(FILE_SCHEME)) {
    return null;
  }
  try {
    return decodeURIComponent(uri.slice(FILE_SCHEME.length));
  } catch {
    return null;
  }
}

async function isStorageFull(error: unknown): Promise<boolean> {
  if (
    hasErrorCode(error, IOS_OUT_OF_SPACE_CODE) ||
    hasErrorText(error, 'ENOSPC')
  ) {
    return true;
  }
  // writeFile and appendFile on iOS, and mkdir on Android, do not report the cause of a failure.
  const { freeSpace } = await RNFS.getFSInfo();
  return freeSpace < LOW_STORAGE_BYTE_COUNT;
}

/** Rejects with StorageFullError when write rejects because the disk is full. */
export async function mapStorageFullError<Result>(
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    throw (await isStorageFull(error)) ? new StorageFullError(error) : error;
  }
}

/** Creates the directory if it is missing, and excludes it from iOS backups. */
export function createPrivateDirectory(path: string): Promise<void> {
  return mapStorageFullError(
    RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  );
}

export async function copyFile(
  sourceUri: string,
  destinationPath: string,
): Promise<void> {
  // react-native-fs percent-decodes the source on Android, and uses it as a literal path on iOS.
  const sourcePath = Platform.OS === 'ios' ? convertUriToPath(sourceUri) : null;
  await mapStorageFullError(
    RNFS.copyFile(sourcePath ?? sourceUri, destinationPath),
  );
}

/** Deletes a file, or a directory with its contents. Resolves when path does not exist. */
export async function deletePath(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // Android has no error code for a missing file.
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}
