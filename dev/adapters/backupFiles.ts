import type { BackupFiles } from '../../src/types/adapters.types';
import { chooseFiles, readBlobBytes } from './browserFiles';

const downloadUrls: string[] = [];

export const backupFiles: BackupFiles = {
  async createTemporaryFile(fileName) {
    const chunks: BlobPart[] = [];
    return {
      async appendBytes(bytes) {
        chunks.push(bytes.slice());
      },
      // The browser does not report a cancelled download.
      async saveWithDialog() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(chunks));
        link.download = fileName;
        link.click();
        downloadUrls.push(link.href);
        return true;
      },
    };
  },
  async pickFile(maxByteCount) {
    const [file] = await chooseFiles();
    if (file === undefined) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    return {
      status: 'picked',
      file: {
        byteCount: file.size,
        readBytes: (offset, length) =>
          readBlobBytes(file.slice(offset, offset + length)),
      },
    };
  },
  async deleteTemporaryFiles() {
    downloadUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
