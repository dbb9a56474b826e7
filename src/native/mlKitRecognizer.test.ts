import { NativeModules } from 'react-native';

const recognize = jest.fn();
const scan = jest.fn();
// Both libraries read their native module at import.
Object.assign(NativeModules, {
  TextRecognition: { recognize },
  BarcodeScanning: { scan },
});
const { mlKitRecognizer } = require('./mlKitRecognizer');

const FRAME = { left: 40, top: 900, width: 320, height: 48 };

function recognizeImage({ blocks = [], barcodes = [] }) {
  recognize.mockResolvedValue({ text: '', blocks });
  scan.mockResolvedValue(barcodes);
  return mlKitRecognizer.recognizeImage('file:///images/a.png');
}

it('selects the Korean model', async () => {
  await recognizeImage({});

  expect(recognize).toHaveBeenLastCalledWith('file:///images/a.png', 'Korean');
});

it('returns the lines of every block that have a frame', async () => {
  const { lines } = await recognizeImage({
    blocks: [
      {
        lines: [
          { text: '유효기간', frame: FRAME, elements: [] },
          { text: 'no frame', elements: [] },
        ],
      },
      { lines: [{ text: '2027.03.05', frame: FRAME, elements: [] }] },
    ],
  });

  expect(lines).toEqual([
    { text: '유효기간', frame: FRAME },
    { text: '2027.03.05', frame: FRAME },
  ]);
});

it.each([
  [1, 'code128'],
  [2, 'otherLinear'],
  [32, 'otherLinear'],
  [16, 'matrix'],
  [256, 'matrix'],
  [2048, 'matrix'],
  [4096, 'matrix'],
])('maps format %i to %s', async (format, expectedFormat) => {
  const { barcodes } = await recognizeImage({
    barcodes: [{ format, value: '0012' }],
  });

  expect(barcodes).toEqual([{ format: expectedFormat, value: '0012' }]);
});

it('omits a barcode with a binary payload', async () => {
  const { barcodes } = await recognizeImage({
    barcodes: [{ format: 256, value: null }],
  });

  expect(barcodes).toEqual([]);
});

it('rejects when text recognition fails', async () => {
  recognize.mockRejectedValueOnce({ code: 'Text recognition failed' });

  await expect(recognizeImage({})).rejects.toEqual({
    code: 'Text recognition failed',
  });
});
