export interface RecognizedLine {
  text: string;
  /** Image pixels, with the origin at the top left. */
  frame: { left: number; top: number; width: number; height: number };
}

export interface DecodedBarcode {
  /** 'matrix' covers QR, Aztec, Data Matrix and PDF417. */
  format: 'code128' | 'otherLinear' | 'matrix';
  value: string;
}

export interface Recognition {
  /** In no particular order. */
  lines: RecognizedLine[];
  barcodes: DecodedBarcode[];
}
