import {
  prepareZXingModule,
  readBarcodes,
  type ReadResult,
} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type { DecodedBarcode } from '../../src/types/recognition.types';

const MATRIX_SYMBOLOGIES: ReadResult['symbology'][] = [
  'Aztec',
  'DataMatrix',
  'MaxiCode',
  'PDF417',
  'QRCode',
];

// zxing-wasm downloads its WebAssembly file from a CDN by default.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

function getFormat({ symbology }: ReadResult): DecodedBarcode['format'] {
  if (symbology === 'Code128') {
    return 'code128';
  }
  return MATRIX_SYMBOLOGIES.includes(symbology) ? 'matrix' : 'otherLinear';
}

export async function decodeBarcodes(image: Blob): Promise<DecodedBarcode[]> {
  const results = await readBarcodes(image);
  return results.map(result => ({
    format: getFormat(result),
    value: result.text,
  }));
}
