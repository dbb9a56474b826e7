import type { IncomingFile } from '../types/import.types';

function normalizeMimeType(mimeType: string | null | undefined): string | null {
  // Android senders often name a wildcard such as image/*.
  if (!mimeType || mimeType.endsWith('*')) {
    return null;
  }
  // The iOS image picker derives the subtype from the file extension.
  return mimeType === 'image/jpg' ? 'image/jpeg' : mimeType;
}

export function createIncomingFile(
  uri: string,
  mimeType: string | null | undefined,
): IncomingFile {
  return { kind: 'file', uri, mimeType: normalizeMimeType(mimeType) };
}
