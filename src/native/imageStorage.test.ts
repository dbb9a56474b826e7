import { Image, Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { StorageFullError } from '../domain/StorageFullError';
import { imageStorage } from './imageStorage';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/var/My App/Documents',
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const TEMPORARY_DIRECTORIES = {
  ios: '/private/var/App/tmp/',
  android: '/data/user/0/app.tillday/cache',
};

function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  RNFS.TemporaryDirectoryPath = TEMPORARY_DIRECTORIES[platform];
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
});

it('copies a stored image from its own URI', async () => {
  await imageStorage.copyImage(imageStorage.getImageUri('a.png'), 'b.png');

  expect(RNFS.copyFile).toHaveBeenCalledWith(
    '/var/My App/Documents/images/a.png',
    '/var/My App/Documents/images/b.png',
  );
});

it('percent-encodes the URI of a stored image', () => {
  expect(imageStorage.getImageUri('a.png')).toBe(
    'file:///var/My%20App/Documents/images/a.png',
  );
});

it.each([
  ['copyImage', ['file:///tmp/a.png', 'a.png']],
  ['writeImage', ['a.png', Uint8Array.of(1)]],
  ['listFileNames', []],
])(
  '%s creates the directory, excluded from backups',
  async (methodName, parameters) => {
    await imageStorage[methodName](...parameters);

    expect(RNFS.mkdir).toHaveBeenCalledWith('/var/My App/Documents/images', {
      NSURLIsExcludedFromBackupKey: true,
    });
  },
);

it.each([
  ['ios', 'file:///var/App/tmp/A.jpg', '/var/App/tmp/A.jpg'],
  [
    'ios',
    'file:///private/var/App/tmp/%EC%BF%A0%ED%8F%B0.jpg',
    '/private/var/App/tmp/쿠폰.jpg',
  ],
  [
    'ios',
    'file:///private/var/AppGroup/ShareInbox/A.heic',
    '/private/var/AppGroup/ShareInbox/A.heic',
  ],
  [
    'android',
    'file:///data/user/0/app.tillday/cache/rn_image_picker_lib_temp_1.png',
    '/data/user/0/app.tillday/cache/rn_image_picker_lib_temp_1.png',
  ],
])(
  'releaseSource on %s deletes the temporary copy %s',
  async (platform, sourceUri, expectedPath) => {
    setPlatform(platform);

    await imageStorage.releaseSource(sourceUri);

    expect(RNFS.unlink.mock.calls).toEqual([[expectedPath]]);
  },
);

it.each([
  ['ios', 'file:///var/My%20App/Documents/images/a.png'],
  ['ios', 'file:///var/mobile/Media/DCIM/100APPLE/IMG_0001.PNG'],
  ['android', 'content://media/external/images/media/42'],
  ['android', 'file:///storage/emulated/0/ShareInbox/a.png'],
  ['android', 'file:///data/user/0/app.tillday/cache/'],
  ['android', 'file:///data/user/0/app.tillday/cache/..'],
  [
    'android',
    'file:///data/user/0/app.tillday/cache/..%2Ffiles%2Fimages%2Fa.png',
  ],
  ['android', 'file:///storage/emulated/0/Download/50% 할인.png'],
])('releaseSource on %s keeps %s', async (platform, sourceUri) => {
  setPlatform(platform);

  await imageStorage.releaseSource(sourceUri);

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

it('returns the size of a stored file', async () => {
  RNFS.stat.mockResolvedValue({ size: 2048 });

  expect(await imageStorage.getByteCount('a.png')).toBe(2048);
});

it('returns the dimensions of an image', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1170, height: 2532 });

  expect(await imageStorage.getDimensions('a.png')).toEqual({
    width: 1170,
    height: 2532,
  });
});

it('rejects a corrupt file, for which iOS reports a zero size', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 0, height: 0 });

  await expect(imageStorage.getDimensions('a.png')).rejects.toThrow(
    'a.png is not a decodable image',
  );
});

it('rejects a corrupt file, for which Android reports a failure', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockRejectedValue({ code: 'E_GET_SIZE_FAILURE' });

  await expect(imageStorage.getDimensions('a.png')).rejects.toEqual({
    code: 'E_GET_SIZE_FAILURE',
  });
});

it('decodes the Base64 contents of a file', async () => {
  RNFS.readFile.mockResolvedValue('/9j/');

  expect(await imageStorage.readImage('a.jpg')).toEqual(
    Uint8Array.of(0xff, 0xd8, 0xff),
  );
});

it('writes bytes as Base64', async () => {
  await imageStorage.writeImage('a.jpg', Uint8Array.of(0xff, 0xd8, 0xff));

  expect(RNFS.writeFile).toHaveBeenCalledWith(
    '/var/My App/Documents/images/a.jpg',
    '/9j/',
    'base64',
  );
});

it('rejects a write to a full disk with StorageFullError', async () => {
  RNFS.writeFile.mockRejectedValue(
    new Error('write failed: ENOSPC (No space left on device)'),
  );

  await expect(
    imageStorage.writeImage('a.jpg', Uint8Array.of(1)),
  ).rejects.toBeInstanceOf(StorageFullError);
});
