import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

it.each([
  [
    'an iOS JPEG',
    {
      assets: [{ uri: 'file:///tmp/A.jpg', type: 'image/jpg', fileSize: 2048 }],
    },
    {
      status: 'picked',
      files: [
        { kind: 'file', uri: 'file:///tmp/A.jpg', mimeType: 'image/jpeg' },
      ],
    },
  ],
  [
    'an Android image of unknown type',
    {
      assets: [{ uri: 'file:///cache/a.jfif', type: null, originalPath: null }],
    },
    {
      status: 'picked',
      files: [{ kind: 'file', uri: 'file:///cache/a.jfif', mimeType: null }],
    },
  ],
  ['a cancellation', { didCancel: true }, { status: 'cancelled' }],
  ['a denied permission', { errorCode: 'permission' }, { status: 'denied' }],
])('converts %s', async (_description, response, expectedResult) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await imagePicker.pickImages(30)).toEqual(expectedResult);
});

it('rejects for any other errorCode', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(imagePicker.pickImages(30)).rejects.toThrow(
    'errorCode "others"',
  );
});

it('requests photos in a compatible format, up to selectionLimit', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await imagePicker.pickImages(12);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 12,
    assetRepresentationMode: 'compatible',
  });
});
