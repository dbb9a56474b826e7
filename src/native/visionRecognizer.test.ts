import NativeVisionRecognizer from './specs/NativeVisionRecognizer';
import { visionRecognizer } from './visionRecognizer';

jest.mock('./specs/NativeVisionRecognizer', () => ({
  recognizeImage: jest.fn(),
}));

function recognizeImage({ lines = [], barcodes = [] }) {
  NativeVisionRecognizer.recognizeImage.mockResolvedValue({
    imageWidth: 1000,
    imageHeight: 2000,
    lines,
    barcodes,
  });
  return visionRecognizer.recognizeImage('file:///images/a.png');
}

it('converts a normalized bottom-left box to top-left pixels', async () => {
  const { lines } = await recognizeImage({
    lines: [{ text: '유효기간', x: 0.25, y: 0.75, width: 0.5, height: 0.0625 }],
  });

  expect(lines).toEqual([
    {
      text: '유효기간',
      frame: { left: 250, top: 375, width: 500, height: 125 },
    },
  ]);
});

it.each([
  ['VNBarcodeSymbologyCode128', 'code128'],
  ['VNBarcodeSymbologyEAN13', 'otherLinear'],
  ['VNBarcodeSymbologyCode39', 'otherLinear'],
  ['VNBarcodeSymbologyQR', 'matrix'],
  ['VNBarcodeSymbologyMicroQR', 'matrix'],
  ['VNBarcodeSymbologyAztec', 'matrix'],
  ['VNBarcodeSymbologyDataMatrix', 'matrix'],
  ['VNBarcodeSymbologyPDF417', 'matrix'],
])('maps %s to %s', async (symbology, expectedFormat) => {
  const { barcodes } = await recognizeImage({
    barcodes: [{ symbology, value: '0012' }],
  });

  expect(barcodes).toEqual([{ format: expectedFormat, value: '0012' }]);
});
