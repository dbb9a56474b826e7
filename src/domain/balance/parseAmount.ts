import type { CurrencyCode } from '../../types/balance.types';
import { removeNonDigits } from '../removeNonDigits';
import { AmountError } from './AmountError';
import { CURRENCIES, findCurrencyCodes } from './currencies';

/** In minor units. */
export const MAX_AMOUNT = 999_999_999;

// "12.50" or "12,5": the digits before the decimal separator, the separator, the fraction
const DECIMAL_NUMBER = /^(.*)([.,])(\d{0,2})$/;
// "4500", "4,500" or "1 234 567"
const INTEGER = /^(?:\d*|[1-9]\d{0,2}([,. '])\d{3}(?:\1\d{3})*)$/;
// "1.234" is a thousand in some countries and a mistyped fraction in others.
const DOT_AND_THREE_DIGITS = /^\d{1,3}\.\d{3}$/;
// "1만5천500", "1만 5,000", "1,000만", "1.5만" or "만"
const KOREAN_UNITS =
  /^(?:(\d+(?:,\d{3}|\.\d{1,2})?|) ?만 ?)?(?:(\d?) ?천 ?)?(?:(\d?) ?백 ?)?(\d,\d{3}|\d{0,4})$/;
// "1만5" is 15,000 in speech and 10,005 in writing; "5천5000" has two thousands digits.
const UNCLEAR_KOREAN_REMAINDER = /[만천백] ?\d$|천 ?[\d,]{4}|백 ?[\d,]{3}/;
// "만" in "3만"
const KOREAN_UNIT = /[만천백]/;

function parseKoreanUnits(text: string): number {
  const match = KOREAN_UNITS.exec(text);
  if (!match || UNCLEAR_KOREAN_REMAINDER.test(text)) {
    throw new AmountError('unreadable');
  }
  // A unit without a digit counts once; an absent unit is undefined.
  const [tenThousands, thousands, hundreds] = match
    .slice(1, 4)
    .map(count => (count === '' ? 1 : Number(count?.replace(',', '') ?? 0)));
  return (
    Math.round(tenThousands * 10_000) +
    thousands * 1000 +
    hundreds * 100 +
    Number(match[4].replace(',', ''))
  );
}

function parseDecimal(text: string, fractionDigits: number): number {
  if (fractionDigits > 0 && DOT_AND_THREE_DIGITS.test(text)) {
    throw new AmountError('ambiguous');
  }
  const [, integer = text, separator, fraction = ''] =
    DECIMAL_NUMBER.exec(text) ?? [];
  if (
    integer + fraction === '' ||
    !INTEGER.test(integer) ||
    (separator && integer.includes(separator))
  ) {
    throw new AmountError('unreadable');
  }
  if (fraction.length > fractionDigits) {
    throw new AmountError('fractionNotAllowed');
  }
  return Number(
    removeNonDigits(integer) + fraction.padEnd(fractionDigits, '0'),
  );
}

/** Only at the ends: removing the marker from "12€50" would join its digits into 1250. */
function trimMarker(text: string, { source }: RegExp): string {
  return text
    .replace(new RegExp(`^(?:${source})|(?:${source})$`, 'gi'), '')
    .trim();
}

/** Returns a positive amount in minor units, or throws AmountError. */
export function parseAmount(input: string, currencyCode: CurrencyCode): number {
  const { marker, fractionDigits } = CURRENCIES[currencyCode];
  const normalizedInput = input.normalize('NFKC').trim();
  const namedCodes = findCurrencyCodes(normalizedInput);
  if (namedCodes.length > 0 && !namedCodes.includes(currencyCode)) {
    throw new AmountError('otherCurrency');
  }
  const text = trimMarker(normalizedInput, marker);
  if (text === '') {
    throw new AmountError('empty');
  }
  const amount = KOREAN_UNIT.test(text)
    ? parseKoreanUnits(text) * 10 ** fractionDigits
    : parseDecimal(text, fractionDigits);
  if (amount === 0) {
    throw new AmountError('zero');
  }
  if (amount > MAX_AMOUNT) {
    throw new AmountError('tooLarge');
  }
  return amount;
}
