import type { IncomingFile } from '../../src/types/import.types';

/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function chooseFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file' }, options);
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.showPicker();
  });
}

export function createIncomingFile(blob: Blob): IncomingFile {
  const uri = URL.createObjectURL(blob);
  return { kind: 'file', uri, mimeType: blob.type || null };
}

/** uri is an object URL or a data URL. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
