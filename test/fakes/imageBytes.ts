export interface ImageOptions {
  width?: number;
  height?: number;
  /** At least 24, the length of the header. */
  byteCount?: number;
  /** The value of each byte after the header. */
  fillByte?: number;
  isCorrupt?: boolean;
}

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

/** The dimensions are in the bytes, as in a PNG header, so they survive a backup and restore. */
export function buildImageBytes({
  width = 720,
  height = 1200,
  byteCount = 256,
  fillByte = 0,
  isCorrupt = false,
}: ImageOptions = {}): Uint8Array {
  const bytes = new Uint8Array(byteCount).fill(fillByte);
  if (!isCorrupt) {
    const view = new DataView(bytes.buffer);
    bytes.set(PNG_SIGNATURE);
    view.setUint32(WIDTH_OFFSET, width);
    view.setUint32(HEIGHT_OFFSET, height);
  }
  return bytes;
}

export function decodeDimensions(bytes: Uint8Array) {
  if (PNG_SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new Error('bytes must start with the PNG signature');
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    width: view.getUint32(WIDTH_OFFSET),
    height: view.getUint32(HEIGHT_OFFSET),
  };
}
