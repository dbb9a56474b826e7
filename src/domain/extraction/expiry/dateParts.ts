/** Stands for the last day of the month in `DateParts.day`. */
export const LAST_DAY = -1;

export interface DateParts {
  year?: number;
  month: number;
  day: number;
  /** Set when the digits alone do not say which number is the month. */
  order?: 'monthFirst' | 'dayFirst';
}

export interface FormatContext {
  isKorean: boolean;
  /** On a payment card, "09/29" is a month and a year. */
  isPaymentCard: boolean;
  currentYear: number;
  currentMonth: number;
}

export interface DateFormat {
  pattern: RegExp;
  /** True when prices, fractions or codes have the same form. */
  needsCue?: boolean;
  /** Returns every way to read the match; impossible ones are removed later. */
  parse(groups: string[], context: FormatContext): DateParts[];
}

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

function parseYear(digits: string | undefined): number | undefined {
  return digits === undefined ? undefined : 2000 + (Number(digits) % 100);
}

function parseMonth(text: string): number {
  return (
    MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1 || Number(text)
  );
}

export function createParts(
  year: string | undefined,
  month: string,
  day?: string,
  order?: DateParts['order'],
): DateParts {
  return {
    year: parseYear(year),
    month: parseMonth(month),
    day: day === undefined ? LAST_DAY : Number(day),
    order,
  };
}

export function parseYearFirst([year, month, day]: string[]): DateParts[] {
  return [createParts(year, month, day)];
}

export function parseDayFirst([day, month, year]: string[]): DateParts[] {
  return [createParts(year, month, day)];
}

export function parseEitherOrder([first, second, year]: string[]): DateParts[] {
  return [
    createParts(year, first, second, 'monthFirst'),
    createParts(year, second, first, 'dayFirst'),
  ];
}
