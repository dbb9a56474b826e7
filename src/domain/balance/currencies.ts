import type { CurrencyCode } from '../../types/balance.types';

interface Currency {
  symbol: string;
  fractionDigits: 0 | 2;
  /** Matches what people type beside an amount, for example "원" in "4500원". */
  marker: RegExp;
}

export const CURRENCIES: Record<CurrencyCode, Currency> = {
  KRW: { symbol: '₩', fractionDigits: 0, marker: /krw|won|[₩원\\]/i },
  USD: { symbol: '$', fractionDigits: 2, marker: /usd|(us)?\$|dollars?|달러/i },
  EUR: { symbol: '€', fractionDigits: 2, marker: /euros?|eur|€|유로/i },
  GBP: { symbol: '£', fractionDigits: 2, marker: /gbp|£|pounds?|파운드/i },
  JPY: { symbol: '¥', fractionDigits: 0, marker: /jpy|yen|[¥円엔]/i },
  CAD: {
    symbol: 'CA$',
    fractionDigits: 2,
    marker: /cad|(ca?)?\$|dollars?|달러/i,
  },
  AUD: {
    symbol: 'A$',
    fractionDigits: 2,
    marker: /aud|(au?)?\$|dollars?|달러/i,
  },
};

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];

/** Matches "₩30,000", "3만원권" and "50 €", but no marker inside a word ("cad" in "Arcade1Up"). */
function buildMarkedAmountPattern({ source }: RegExp): RegExp {
  const alternatives = [
    `(?:^|[^a-z가-힣])(?:${source}) ?\\d`,
    `\\d[만천백]?(?:${source})(?![a-z])`,
    `\\d[만천백]? (?:${source})(?![a-z가-힣])`,
  ];
  return new RegExp(alternatives.join('|'), 'i');
}

/** Returns the currencies that the amounts in text can be in; "$5" has several. */
export function findCurrencyCodes(text: string): CurrencyCode[] {
  return CURRENCY_CODES.filter(code =>
    buildMarkedAmountPattern(CURRENCIES[code].marker).test(text),
  );
}

/** Prefers a currency that title names, then the phone's currencies. */
export function selectCurrencyCode(
  title: string,
  deviceCodes: string[],
): CurrencyCode {
  const supportedCodes = deviceCodes.filter(
    (code): code is CurrencyCode => code in CURRENCIES,
  );
  const titleCodes = findCurrencyCodes(title);
  return (
    supportedCodes.find(code => titleCodes.includes(code)) ??
    titleCodes[0] ??
    supportedCodes[0] ??
    'USD'
  );
}
