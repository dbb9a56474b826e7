import type { ImageRecognizer } from '../types/adapters.types';
import type { DecodedBarcode } from '../types/recognition.types';
import NativeVisionRecognizer from './specs/NativeVisionRecognizer';

/** Matches "VNBarcodeSymbologyMicroQR". */
const MATRIX_SYMBOLOGY_PATTERN = /(QR|Aztec|DataMatrix|PDF417)$/;

function convertSymbology(symbology: string): DecodedBarcode['format'] {
  if (symbology === 'VNBarcodeSymbologyCode128') {
    return 'code128';
  }
  return MATRIX_SYMBOLOGY_PATTERN.test(symbology) ? 'matrix' : 'otherLinear';
}

export const visionRecognizer: ImageRecognizer = {
  async recognizeImage(imageUri) {
    if (!NativeVisionRecognizer) {
      throw new Error(
        'The VisionRecognizer module is not linked; run pod install',
      );
    }
    const { imageWidth, imageHeight, lines, barcodes } =
      await NativeVisionRecognizer.recognizeImage(imageUri);
    return {
      lines: lines.map(({ text, x, y, width, height }) => ({
        text,
        frame: {
          left: x * imageWidth,
          top: (1 - y - height) * imageHeight,
          width: width * imageWidth,
          height: height * imageHeight,
        },
      })),
      barcodes: barcodes.map(({ symbology, value }) => ({
        format: convertSymbology(symbology),
        value,
      })),
    };
  },
};
