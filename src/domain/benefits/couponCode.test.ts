import { normalizeCode, splitCodeIntoRows } from './couponCode';

it.each([
  ['1234 5678 9012', '123456789012'],
  ['0012-3456–7890', '001234567890'],
  ['１２３４\u3000５６７８', '12345678'],
  ['\u202a1234\u200b5678\u202c', '12345678'],
  ['1234\n5678', '12345678'],
  [' Save-20 now ', 'Save-20 now'],
  ['  ', ''],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});

it.each([
  ['123456789012', [['1234', '5678', '9012']]],
  [
    '1234567890123',
    [
      ['1234', '5678'],
      ['9012', '3'],
    ],
  ],
  [
    '12345678901234567890',
    [
      ['1234', '5678', '9012'],
      ['3456', '7890'],
    ],
  ],
  ['SPRING-2027', [['SPRING-2027']]],
])('splits %s into rows', (code, expected) => {
  expect(splitCodeIntoRows(code)).toEqual(expected);
});
