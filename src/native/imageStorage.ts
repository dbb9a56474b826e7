import { fromByteArray, toByteArray } from 'base64-js';
import { Image, Platform } from 'react-native';
import RNFS from 'react-native-fs';

import type { ImageStorage } from '../types/adapters.types';
import {
  convertPathToUri,
  convertUriToPath,
  copyFile,
  createPrivateDirectory,
  deletePath,
  mapStorageFullError,
} from './fileSystem';

/** Captures the directory of "/private/var/tmp/a.png" as "/var/tmp". On iOS, /var links to /private/var. */
const FILE_PATH_PATTERN = /^(?:\/private)?(.*?)\/+[^/]+\.\w+$/;
/** The directory of ShareInbox.swift in the App Group container. */
const SHARE_INBOX_SUFFIX = '/ShareInbox';

function getImageDirectory(): string {
  return `${RNFS.DocumentDirectoryPath}/images`;
}

function getImagePath(fileName: string): string {
  return `${getImageDirectory()}/${fileName}`;
}

function getImageUri(fileName: string): string {
  return convertPathToUri(getImagePath(fileName));
}

function getParentDirectory(filePath: string): string {
  return FILE_PATH_PATTERN.exec(filePath)?.[1] ?? '';
}

function isTemporaryCopy(filePath: string): boolean {
  const directory = getParentDirectory(filePath);
  const pickerDirectory = getParentDirectory(
    `${RNFS.TemporaryDirectoryPath}/image.jpg`,
  );
  return (
    directory === pickerDirectory ||
    (Platform.OS === 'ios' && directory.endsWith(SHARE_INBOX_SUFFIX))
  );
}

export const imageStorage: ImageStorage = {
  getImageUri,

  async copyImage(sourceUri, fileName) {
    await createPrivateDirectory(getImageDirectory());
    await copyFile(sourceUri, getImagePath(fileName));
  },

  async releaseSource(sourceUri) {
    const sourcePath = convertUriToPath(sourceUri);
    if (sourcePath !== null && isTemporaryCopy(sourcePath)) {
      await deletePath(sourcePath);
    }
  },

  async getByteCount(fileName) {
    const { size } = await RNFS.stat(getImagePath(fileName));
    return size;
  },

  async getDimensions(fileName) {
    const { width, height } = await Image.getSize(getImageUri(fileName));
    // iOS resolves with a zero size for data that is not an image.
    if (width <= 0 || height <= 0) {
      throw new Error(
        `${fileName} is not a decodable image; its size is ${width}x${height}`,
      );
    }
    return { width, height };
  },

  async readImage(fileName) {
    return toByteArray(await RNFS.readFile(getImagePath(fileName), 'base64'));
  },

  async writeImage(fileName, bytes) {
    await createPrivateDirectory(getImageDirectory());
    await mapStorageFullError(
      RNFS.writeFile(getImagePath(fileName), fromByteArray(bytes), 'base64'),
    );
  },

  deleteImage: fileName => deletePath(getImagePath(fileName)),

  async listFileNames() {
    await createPrivateDirectory(getImageDirectory());
    return RNFS.readdir(getImageDirectory());
  },
};
