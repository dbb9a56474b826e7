import { selectCurrencyCode } from './currencies';

it.each([
  ['₩30,000 gift card', 'USD', 'KRW'],
  ['모바일 3만원권', 'USD', 'KRW'],
  ['상품권 30,000 원', 'USD', 'KRW'],
  ['$25 gift card', 'KRW', 'USD'],
  ['$25 gift card', 'CAD', 'CAD'],
  ['CA$25 gift card', 'USD', 'CAD'],
  ['US$25 gift card', 'CAD', 'USD'],
  ['Voucher (A$50)', 'KRW', 'AUD'],
  ['Voucher 50 €', 'KRW', 'EUR'],
  ['GBP 20 voucher', 'KRW', 'GBP'],
  ['3000엔 상품권', 'KRW', 'JPY'],
])(
  'takes the currency of %j on a %s phone as %s',
  (title, deviceCode, expected) => {
    expect(selectCurrencyCode(title, [deviceCode])).toBe(expected);
  },
);

it.each([
  'Gift card',
  'Arcade1Up card',
  'Wonder5 pass',
  '1+1 엔제리너스',
  '엔제리너스5000',
  '주말엔 10% 할인',
])("uses the phone's currency for %j", title => {
  expect(selectCurrencyCode(title, ['GBP'])).toBe('GBP');
});

it.each([
  [['CHF', 'EUR', 'KRW'], 'EUR'],
  [['CHF'], 'USD'],
  [[], 'USD'],
])(
  "selects from the phone's currencies %j the supported %s",
  (deviceCodes, expected) => {
    expect(selectCurrencyCode('Gift card', deviceCodes)).toBe(expected);
  },
);
