import BarcodeScanning, {
  BarcodeFormat,
} from '@react-native-ml-kit/barcode-scanning';
import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';

import type { ImageRecognizer } from '../types/adapters.types';
import type { DecodedBarcode } from '../types/recognition.types';

function convertFormat(format: BarcodeFormat): DecodedBarcode['format'] {
  switch (format) {
    case BarcodeFormat.CODE_128:
      return 'code128';
    case BarcodeFormat.AZTEC:
    case BarcodeFormat.DATA_MATRIX:
    case BarcodeFormat.PDF417:
    case BarcodeFormat.QR_CODE:
      return 'matrix';
    default:
      return 'otherLinear';
  }
}

export const mlKitRecognizer: ImageRecognizer = {
  async recognizeImage(imageUri) {
    const [{ blocks }, barcodes] = await Promise.all([
      // The Korean model also recognizes Latin script.
      TextRecognition.recognize(imageUri, TextRecognitionScript.KOREAN),
      BarcodeScanning.scan(imageUri),
    ]);
    return {
      lines: blocks
        .flatMap(block => block.lines)
        .flatMap(({ text, frame }) => (frame ? [{ text, frame }] : [])),
      barcodes: barcodes
        // value is null for a payload that is not UTF-8, although the library's type omits null.
        .filter(({ value }) => value !== null)
        .map(({ format, value }) => ({ format: convertFormat(format), value })),
    };
  },
};
