import JsBarcode from 'jsbarcode';

import type { Benefit } from '../../types/benefit.types';

// "482190357716"
const BARCODE_NUMBER = /^\d{8,24}$/;
// Printable ASCII that fits a phone's width: "GC-48219035"
const DRAWABLE_PAYLOAD = /^[ -~]{1,24}$/;
const QUIET_ZONE_MODULES = '0'.repeat(10);

/** Returns the value to draw as Code 128, or null when a redrawn barcode could be wrong. */
export function getBarcodePayload(benefit: Benefit): string | null {
  const { code } = benefit;
  if (code === null) {
    return null;
  }
  const isDrawable =
    benefit.sourceType === 'image'
      ? code === benefit.decodedCode128 && DRAWABLE_PAYLOAD.test(code)
      : BARCODE_NUMBER.test(code);
  return isDrawable ? code : null;
}

/** Returns one character per module, '1' for black, including both quiet zones. */
export function encodeCode128(payload: string): string {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, payload, { format: 'CODE128' });
  return QUIET_ZONE_MODULES + output.encodings[0].data + QUIET_ZONE_MODULES;
}
