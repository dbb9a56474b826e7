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
  currentMonth: number;
}

interface DateFormat {
  pattern: RegExp;
  /** True when prices, fractions or codes have the same form. */
  needsCue?: boolean;
  /** Returns every way to read the match; impossible ones are removed later. */
  parse(groups: string[], context: FormatContext): DateParts[];
}

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const MONTH = String.raw`(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
// ", 2027" or " '27"
const YEAR_SUFFIX = String.raw`(?:[.,]{0,2}\s?(?:20|['’])(\d\d)(?!\d))?`;

function parseYear(digits: string | undefined): number | undefined {
  return digits === undefined ? undefined : 2000 + (Number(digits) % 100);
}

function parseMonth(text: string): number {
  return (
    MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1 || Number(text)
  );
}

function createParts(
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

function parseYearFirst([year, month, day]: string[]): DateParts[] {
  return [createParts(year, month, day)];
}

function parseDayFirst([day, month, year]: string[]): DateParts[] {
  return [createParts(year, month, day)];
}

function parseEitherOrder([first, second, year]: string[]): DateParts[] {
  return [
    createParts(year, first, second, 'monthFirst'),
    createParts(year, second, first, 'dayFirst'),
  ];
}

export const DATE_FORMATS: DateFormat[] = [
  {
    // "2027. 3. 5", or "2027,03,05" from text recognition
    pattern: /(?<!\d)(20\d\d) ?[./,-]\s?(\d\d?) ?[./,-]\s?(\d\d?)(?!\d)/g,
    parse: parseYearFirst,
  },
  {
    // "2027년 3월 5일" or "3월 5일"
    pattern:
      /(?<!\d)(?:((?:20)?\d\d) ?[년넌년]\s?)?(\d\d?) ?[월윌웜웰]\s?(\d\d?)(?: ?[일밀익알]|(?![\d,.]| ?[%만천원개장잔주]))/g,
    parse: parseYearFirst,
  },
  {
    // "2027넨 03원 05일": the layout identifies a date whose units are misread
    pattern:
      /(?<!\d)(20\d\d) ?[^\d\s.,/-] ?(\d\d) ?[^\d\s.,/-] ?(\d\d)(?!\d)일?/g,
    parse: parseYearFirst,
  },
  {
    // "03/25/2027" or "25.03.2027"
    pattern: /(?<!\d)(\d\d?) ?[./-] ?(\d\d?) ?[./-] ?(20\d\d)(?!\d|[./]\d)/g,
    parse: parseEitherOrder,
  },
  {
    // "27.06.14" in Korean, "6/19/27" in English
    pattern:
      /(?<![\d.]|\d{3}-)(\d\d?)([./-]) ?(\d\d?)\2 ?(\d\d?)(?!\d|[./]\d|-\d{3})/g,
    parse: ([first, , second, third], { isKorean }) =>
      isKorean
        ? parseYearFirst([first, second, third])
        : parseEitherOrder([first, second, third]),
  },
  {
    // "20270305" or "2027 03 05"
    pattern: /(?<!\d)(20\d\d)[ .]?([01]\d)[ .]?([0-3]\d)(?!\d|[ -]\d{4}\b)/g,
    needsCue: true,
    parse: parseYearFirst,
  },
  {
    // "Mar 5, 2027" or "June 30th"
    pattern: new RegExp(
      String.raw`\b${MONTH}\.?\s?${DAY}(?![\d%]|:\d| ?[ap]m\b)${YEAR_SUFFIX}`,
      'gi',
    ),
    parse: ([month, day, year]) => [createParts(year, month, day)],
  },
  {
    // "5 March 2027" or "31st of Oct"
    pattern: new RegExp(
      String.raw`(?<![$£€:])\b${DAY}(?: of)?\s?${MONTH}(?!\.? \d\d?(?:st|nd|rd|th|, 20))${YEAR_SUFFIX}`,
      'gi',
    ),
    parse: parseDayFirst,
  },
  {
    // "19-JAN-2028", "19JAN28" or "5 Mar 27"
    pattern: new RegExp(
      String.raw`\b(\d\d?)[-/ ]?${MONTH}[-/ ]?((?:20)?[23]\d)(?![\d%:]|, 20|\.\d|st|nd|rd|th)`,
      'gi',
    ),
    parse: parseDayFirst,
  },
  {
    // "6/13"
    pattern: /(?<![\d$£€]|\d\/)(\d\d?) ?\/ ?(\d\d?)(?![\d%A-Za-z]|\/\d)/g,
    needsCue: true,
    parse: ([first, second], { isPaymentCard }) =>
      isPaymentCard || Number(second) > 31
        ? [createParts(second, first)]
        : parseEitherOrder([first, second]),
  },
  {
    // "01.28" or "01-28"
    pattern:
      /(?<![\d$£€.,/]|\d{3}-)(\d\d?(?=\.)|\d\d(?=-\d\d))(?:\. ?|-)(\d\d?)(?![\d%A-Za-z]|\/\d|-\d{3}| ?[ap]m\b)/g,
    needsCue: true,
    parse: ([first, second], { isKorean }) =>
      isKorean
        ? [createParts(undefined, first, second)]
        : parseEitherOrder([first, second]),
  },
  {
    // "2027년 2월 말", "3월 한 달" or "3월까지"
    pattern:
      /(?<!\d)(?:((?:20)?\d\d) ?년 ?)?(\d\d?) ?월 ?(?:말일?|(?=한 ?달|까지))/g,
    needsCue: true,
    parse: parseYearFirst,
  },
  {
    // "end of March" or "March 2028"
    pattern: new RegExp(
      String.raw`\b(?:(?:end|last day) of\s${MONTH}(?:,? (20\d\d))?|${MONTH},? (20\d\d))\b`,
      'gi',
    ),
    needsCue: true,
    parse: ([month, year, plainMonth, plainYear]) => [
      createParts(year ?? plainYear, month ?? plainMonth),
    ],
  },
  {
    // "03/2028"
    pattern: /(?<![\d/])(\d\d?)\/(20\d\d)(?![\d/])/g,
    needsCue: true,
    parse: ([month, year]) => [createParts(year, month)],
  },
  {
    // "이번 달 말", "이달 15일" or "end of the month"
    pattern:
      /(?:이번 ?달|이달|금월|당월) ?(?:말일?|(\d\d?)일|(?=까지))|월말|end of (?:the|this) month/gi,
    needsCue: true,
    parse: ([day], { currentMonth }) => [
      createParts(undefined, String(currentMonth), day),
    ],
  },
  {
    // "연말", "2027년 말" or "end of the year"
    pattern:
      /(20\d\d)년 ?말|연말|올해 ?말|end of (?:(?:the|this) year|(20\d\d))/gi,
    needsCue: true,
    parse: ([koreanYear, englishYear]) => [
      createParts(koreanYear ?? englishYear, '12'),
    ],
  },
];
