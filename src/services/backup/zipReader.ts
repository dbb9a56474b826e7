// Reads single entries through the ZIP central directory. fflate has no random
// access: unzipSync needs the whole file in memory, and its streaming reader
// ends a stored entry at any image bytes that resemble a ZIP signature.
import CRC32 from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';

import { BackupError } from '../../domain/backup/BackupError';
import { MAX_BACKUP_ENTRIES } from '../../domain/backup/limits';
import type { ReadableFile } from '../../types/adapters.types';

const FILE_SIGNATURE = 'PK';
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = MAX_BACKUP_ENTRIES * 512;
const LOCAL_HEADER_BYTES = 30;
const DEFLATE_METHOD = 8;

export interface ZipEntry {
  isDeflated: boolean;
  checksum: number;
  storedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

async function readRange(file: ReadableFile, offset: number, length: number) {
  if (offset + length > file.byteCount) {
    throw new BackupError('damaged');
  }
  const bytes = await file.readBytes(offset, length);
  return {
    bytes,
    view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
  };
}

async function readEndRecord(file: ReadableFile) {
  const length = Math.min(file.byteCount, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const { view } = await readRange(file, file.byteCount - length, length);
  for (let offset = length - END_RECORD_BYTES; offset >= 0; offset--) {
    // Image bytes can contain the signature; only the real record's comment ends the file.
    const commentEnd =
      offset + END_RECORD_BYTES + view.getUint16(offset + 20, true);
    if (
      view.getUint32(offset, true) === END_RECORD_SIGNATURE &&
      commentEnd === length
    ) {
      return {
        entryCount: view.getUint16(offset + 10, true),
        directoryByteCount: view.getUint32(offset + 12, true),
        directoryOffset: view.getUint32(offset + 16, true),
      };
    }
  }
  const { bytes } = await readRange(file, 0, FILE_SIGNATURE.length);
  throw new BackupError(
    strFromU8(bytes, true) === FILE_SIGNATURE ? 'damaged' : 'notBackup',
  );
}

/** Returns the entries by name. */
export async function readZipDirectory(
  file: ReadableFile,
): Promise<Map<string, ZipEntry>> {
  const { entryCount, directoryByteCount, directoryOffset } =
    await readEndRecord(file);
  if (
    entryCount > MAX_BACKUP_ENTRIES ||
    directoryByteCount > MAX_DIRECTORY_BYTES
  ) {
    throw new BackupError('tooManyEntries');
  }
  const { bytes, view } = await readRange(
    file,
    directoryOffset,
    directoryByteCount,
  );
  const entries = new Map<string, ZipEntry>();
  let offset = 0;
  for (let index = 0; index < entryCount; index++) {
    const nameStart = offset + DIRECTORY_HEADER_BYTES;
    if (nameStart > bytes.length) {
      throw new BackupError('damaged');
    }
    const nameEnd = nameStart + view.getUint16(offset + 28, true);
    const extraByteCount = view.getUint16(offset + 30, true);
    const commentByteCount = view.getUint16(offset + 32, true);
    entries.set(strFromU8(bytes.subarray(nameStart, nameEnd), true), {
      isDeflated: view.getUint16(offset + 10, true) === DEFLATE_METHOD,
      checksum: view.getInt32(offset + 16, true),
      storedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + extraByteCount + commentByteCount;
  }
  return entries;
}

function inflateEntry(bytes: Uint8Array, entry: ZipEntry): Uint8Array {
  try {
    return inflateSync(bytes, { out: new Uint8Array(entry.byteCount) });
  } catch (error) {
    throw new BackupError('damaged', error);
  }
}

export async function readZipEntry(
  file: ReadableFile,
  entry: ZipEntry,
  maxByteCount: number,
): Promise<Uint8Array> {
  if (Math.max(entry.byteCount, entry.storedByteCount) > maxByteCount) {
    throw new BackupError('tooLarge');
  }
  const header = await readRange(file, entry.headerOffset, LOCAL_HEADER_BYTES);
  const nameByteCount = header.view.getUint16(26, true);
  const extraByteCount = header.view.getUint16(28, true);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER_BYTES + nameByteCount + extraByteCount;
  const stored = await readRange(file, dataOffset, entry.storedByteCount);
  const bytes = entry.isDeflated
    ? inflateEntry(stored.bytes, entry)
    : stored.bytes;
  if (bytes.length !== entry.byteCount || CRC32.buf(bytes) !== entry.checksum) {
    throw new BackupError('damaged');
  }
  return bytes;
}
