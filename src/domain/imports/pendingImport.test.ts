import { extractImportFields, toBenefitSource } from './pendingImport';

const sourceText = '교환처 카페 유효기간 2027.08.31 쿠폰번호 1234 5678 9012';
const CODE_128 = { format: 'code128', value: '123456789072' };
const EAN_13 = { format: 'otherLinear', value: '8801234567893' };
const QR_CODE = { format: 'matrix', value: 'https://example.com/c/1' };

it.each([
  ['the recognized number without a barcode', [], '123456789012'],
  ['the recognized number over a QR code', [QR_CODE], '123456789012'],
  ['a linear barcode over the recognized number', [EAN_13], '8801234567893'],
  ['Code 128 over another linear barcode', [EAN_13, CODE_128], '123456789072'],
  [
    'the barcode that equals the recognized number',
    [CODE_128, { format: 'code128', value: '123456789012' }],
    '123456789012',
  ],
])('selects %s', (_name, barcodes, expected) => {
  expect(extractImportFields({ sourceText, barcodes }, '2027-01-08').code).toBe(
    expected,
  );
});

it.each([
  [CODE_128, '123456789072'],
  [EAN_13, null],
  [QR_CODE, null],
])('stores for %j the decodedCode128 %s', (barcode, expected) => {
  const source = toBenefitSource(
    { imagePath: 'a.png', barcodes: [barcode] },
    barcode.value,
  );

  expect(source.decodedCode128).toBe(expected);
});

it.each([
  ['keeps pasted text', null, { sourceType: 'text', sourceText }],
  ['drops recognized text', 'a.png', { sourceType: 'image', sourceText: null }],
])('%s', (_name, imagePath, expected) => {
  expect(
    toBenefitSource({ imagePath, sourceText, barcodes: [] }, null),
  ).toMatchObject(expected);
});
