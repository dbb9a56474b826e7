import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { StorageFullError } from '../domain/StorageFullError';
import { copyFile, deletePath, mapStorageFullError } from './fileSystem';

jest.mock('react-native-fs', () => ({
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  unlink: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

describe('copyFile', () => {
  it.each([
    ['ios', 'file:///tmp/%EC%BF%A0%ED%8F%B0%2050%25.png', '/tmp/쿠폰 50%.png'],
    ['ios', 'file:///tmp/쿠폰.png', '/tmp/쿠폰.png'],
    [
      'android',
      'file:///sdcard/%EC%BF%A0%ED%8F%B0%2050%25.png',
      'file:///sdcard/%EC%BF%A0%ED%8F%B0%2050%25.png',
    ],
    [
      'android',
      'content://media.documents/document/image%3A42',
      'content://media.documents/document/image%3A42',
    ],
  ])('on %s passes %s as %s', async (platform, sourceUri, expectedSource) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await copyFile(sourceUri, '/images/a.png');

    expect(RNFS.copyFile).toHaveBeenCalledWith(expectedSource, '/images/a.png');
  });
});

describe('mapStorageFullError', () => {
  it.each([
    [
      'an Android write',
      'EUNSPECIFIED',
      'write failed: ENOSPC (No space left on device)',
      9e7,
    ],
    ['Android mkdir', 'EUNSPECIFIED', 'Directory could not be created', 0],
    ['iOS copyFile', 'ENSCOCOAERRORDOMAIN640', '공간이 부족합니다.', 9e7],
    [
      'iOS writeFile',
      'ENOENT',
      "ENOENT: no such file or directory, open '/a.png'",
      4096,
    ],
    [
      'iOS appendFile',
      'ERNFS0',
      'The operation couldn’t be completed. (RNFS error 0.)',
      4096,
    ],
  ])(
    'recognizes a full disk after %s',
    async (_operation, code, message, freeSpace) => {
      RNFS.getFSInfo.mockResolvedValue({ freeSpace });

      await expect(
        mapStorageFullError(Promise.reject({ code, message })),
      ).rejects.toBeInstanceOf(StorageFullError);
    },
  );

  it('rethrows another error while the disk has free space', async () => {
    RNFS.getFSInfo.mockResolvedValue({ freeSpace: 9e7 });

    await expect(
      mapStorageFullError(Promise.reject({ code: 'ENOENT' })),
    ).rejects.toEqual({ code: 'ENOENT' });
  });
});

describe('deletePath', () => {
  it.each([
    ['ios', { code: 'ENOENT' }],
    ['android', { code: 'EUNSPECIFIED', message: 'File does not exist' }],
  ])('resolves for a missing file on %s', async (_platform, error) => {
    RNFS.unlink.mockRejectedValue(error);
    RNFS.exists.mockResolvedValue(false);

    await expect(deletePath('/a.png')).resolves.toBeUndefined();
  });

  it('rejects when the file remains', async () => {
    RNFS.unlink.mockRejectedValue({ code: 'ENSCOCOAERRORDOMAIN513' });
    RNFS.exists.mockResolvedValue(true);

    await expect(deletePath('/a.png')).rejects.toEqual({
      code: 'ENSCOCOAERRORDOMAIN513',
    });
  });
});
