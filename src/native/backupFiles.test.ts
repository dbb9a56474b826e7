import {
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import { StorageFullError } from '../domain/StorageFullError';
import { backupFiles } from './backupFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const CONTENT_URI = 'content://downloads.documents/document/msf%3A7';

afterEach(() => jest.resetAllMocks());

describe('a temporary file', () => {
  let file;

  beforeEach(async () => {
    file = await backupFiles.createTemporaryFile('백업.zip');
  });

  it('replaces an earlier file of the same name', () => {
    expect(RNFS.unlink).toHaveBeenCalledWith('/cache/backups/백업.zip');
  });

  it('appends bytes as Base64', async () => {
    await file.appendBytes(Uint8Array.of(0x50, 0x4b));

    expect(RNFS.appendFile).toHaveBeenCalledWith(
      '/cache/backups/백업.zip',
      'UEs=',
      'base64',
    );
  });

  it('is passed to the save dialog as a percent-encoded URI', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    await file.saveWithDialog();

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/backups/%EB%B0%B1%EC%97%85.zip'],
      fileName: '백업.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it.each([null, 'Could not read file metadata because cursor was null.'])(
    'is saved when the result has the error %p',
    async error => {
      saveDocuments.mockResolvedValue([
        { uri: CONTENT_URI, name: null, error },
      ]);

      expect(await file.saveWithDialog()).toBe(true);
    },
  );

  it('is not saved when the user cancels', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await file.saveWithDialog()).toBe(false);
  });

  it('rejects when Android cannot open the destination', async () => {
    saveDocuments.mockResolvedValue([
      { error: 'No output stream found for destination file' },
    ]);

    await expect(file.saveWithDialog()).rejects.toThrow(
      'No output stream found',
    );
  });

  it('rejects with StorageFullError when the destination is full', async () => {
    saveDocuments.mockRejectedValue(
      new Error('sendfile failed: ENOSPC (No space left on device)'),
    );

    await expect(file.saveWithDialog()).rejects.toBeInstanceOf(
      StorageFullError,
    );
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, size: 100 }]);
    RNFS.stat.mockResolvedValue({ size: 100 });
    RNFS.read.mockResolvedValue('UEs=');
  });

  it('opens the file in place, so that iOS makes no Inbox copy', async () => {
    await backupFiles.pickFile(100);

    expect(pick).toHaveBeenCalledWith({ mode: 'open' });
  });

  it('reports a cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await backupFiles.pickFile(100)).toEqual({ status: 'cancelled' });
  });

  it('rejects when the dialog cannot be presented', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(backupFiles.pickFile(100)).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  it('does not copy a file above maxByteCount', async () => {
    expect(await backupFiles.pickFile(99)).toEqual({ status: 'tooLarge' });
    expect(RNFS.copyFile).not.toHaveBeenCalled();
  });

  it('measures the copy when the provider reports no size', async () => {
    pick.mockResolvedValue([{ uri: CONTENT_URI, size: null }]);

    expect(await backupFiles.pickFile(99)).toEqual({ status: 'tooLarge' });
  });

  it('releases the security-scoped URL after a failed copy', async () => {
    RNFS.copyFile.mockRejectedValue({ code: 'ENSCOCOAERRORDOMAIN640' });

    await expect(backupFiles.pickFile(100)).rejects.toBeInstanceOf(
      StorageFullError,
    );
    expect(releaseSecureAccess).toHaveBeenCalledWith([CONTENT_URI]);
  });

  it('truncates a range to the end of the file', async () => {
    const { file } = await backupFiles.pickFile(100);

    expect(await file.readBytes(98, 64)).toEqual(Uint8Array.of(0x50, 0x4b));
    expect(RNFS.read).toHaveBeenCalledWith(
      '/cache/backups/picked-backup',
      2,
      98,
      'base64',
    );
  });

  it.each([
    [10, 0],
    [100, 8],
  ])('reads no bytes for offset %i and length %i', async (offset, length) => {
    const { file } = await backupFiles.pickFile(100);

    expect(await file.readBytes(offset, length)).toHaveLength(0);
  });
});

it('deletes the directory that holds every temporary file', async () => {
  await backupFiles.deleteTemporaryFiles();

  expect(RNFS.unlink.mock.calls).toEqual([['/cache/backups']]);
});
