import { buildBenefit } from '../../../test/builders';
import { encodeCode128, getBarcodePayload } from './barcode';

describe.each(['text', 'manual'])('a %s benefit', sourceType => {
  it.each(['00123456', '1234567890123', '123456789012345678901234'])(
    'draws %s',
    code => {
      expect(getBarcodePayload(buildBenefit({ sourceType, code }))).toBe(code);
    },
  );

  it.each([null, '1234567', '1234567890123456789012345', 'SPRING2027'])(
    'does not draw %s',
    code => {
      expect(getBarcodePayload(buildBenefit({ sourceType, code }))).toBeNull();
    },
  );
});

it.each([
  ['482190357716', '482190357716', '482190357716'],
  ['GC-48219035', 'GC-48219035', 'GC-48219035'],
  ['482190357710', '482190357716', null],
  ['482190357716', null, null],
  [null, null, null],
])(
  'an image benefit with code %s and decodedCode128 %s draws %s',
  (code, decodedCode128, expected) => {
    expect(
      getBarcodePayload(
        buildBenefit({ sourceType: 'image', code, decodedCode128 }),
      ),
    ).toBe(expected);
  },
);

it('encodes start C, the digit pairs, the checksum and the stop between 10-module quiet zones', () => {
  // The checksum is (105 + 0 × 1 + 1 × 2) mod 103 = 4.
  const symbols = [
    '11010011100',
    '11011001100',
    '11001101100',
    '10010001100',
    '1100011101011',
  ];

  expect(encodeCode128('0001')).toBe(`0000000000${symbols.join('')}0000000000`);
});
