import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import type { Preview } from './openPreview';

const WASM_PATH = require.resolve('zxing-wasm/reader/zxing_reader.wasm');

// zxing-wasm downloads its WebAssembly file from a CDN by default.
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(WASM_PATH)).buffer },
});

/** Returns the payload of each Code 128 barcode in a screenshot of the phone. */
export async function scanScreen({ phone }: Preview): Promise<string[]> {
  const barcodes = await readBarcodes(await phone.screen.screenshot(), {
    formats: ['Code128'],
    // A checkout scanner cannot read white bars on black.
    tryInvert: false,
  });
  return barcodes.map(barcode => barcode.text);
}
