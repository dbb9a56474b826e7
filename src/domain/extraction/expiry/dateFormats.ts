import {
  createParts,
  parseDayFirst,
  parseEitherOrder,
  parseYearFirst,
  type DateFormat,
} from './dateParts';

// "Sept"
const MONTH = String.raw`(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])`;
// "31st"
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
// ", 2027" or " '27"
const YEAR_SUFFIX = String.raw`(?:[.,]{0,2}\s?(?:20|['’])(\d\d)(?!\d))?`;

const FULL_YEAR_FORMATS: DateFormat[] = [
  {
    // "2027. 3. 5", or "2027,03,05" from text recognition
    pattern: /(20\d\d)(?<!\d{5}) ?[./,-]\s?(\d\d?) ?[./,-]\s?(\d\d?)(?!\d)/g,
    parse: parseYearFirst,
  },
  {
    // "03/25/2027" or "25.03.2027"
    pattern:
      /(?=\d)(?<!\d)(\d\d?) ?[./-] ?(\d\d?) ?[./-] ?(20\d\d)(?!\d|[./]\d)/g,
    parse: parseEitherOrder,
  },
  {
    // "20270305" or "2027 03 05"
    pattern: /(20\d\d)(?<!\d{5})[ .]?([01]\d)[ .]?([0-3]\d)(?!\d|[ -]\d{4}\b)/g,
    needsCue: true,
    parse: parseYearFirst,
  },
  {
    // "03/2028"
    pattern: /(?=\d)(?<![\d/])(\d\d?)\/(20\d\d)(?![\d/])/g,
    needsCue: true,
    parse: ([month, year]) => [createParts(year, month)],
  },
];

const SHORT_FORMATS: DateFormat[] = [
  {
    // "27.06.14" in Korean, "6/19/27" in English
    pattern:
      /(?=\d)(?<![\d.]|\d{3}-)(\d\d?)([./-]) ?(\d\d?)\2 ?(\d\d?)(?!\d|[./]\d|-\d{3})/g,
    parse: ([first, , second, third], { isKorean }) =>
      isKorean
        ? parseYearFirst([first, second, third])
        : parseEitherOrder([first, second, third]),
  },
  {
    // "6/13"
    pattern: /(?=\d)(?<![\d$£€]|\d\/)(\d\d?) ?\/ ?(\d\d?)(?![\d%A-Za-z]|\/\d)/g,
    needsCue: true,
    parse: ([first, second], { isPaymentCard }) =>
      isPaymentCard || Number(second) > 31
        ? [createParts(second, first)]
        : parseEitherOrder([first, second]),
  },
  {
    // "01.28" or "01-28"
    pattern:
      /(?=\d)(?<![\d$£€.,/]|\d{3}-)(\d\d?(?=\.)|\d\d(?=-\d\d))(?:\. ?|-)(\d\d?)(?![\d%A-Za-z]|\/\d|-\d{3}| ?[ap]m\b)/g,
    needsCue: true,
    parse: ([first, second], { isKorean }) =>
      isKorean
        ? [createParts(undefined, first, second)]
        : parseEitherOrder([first, second]),
  },
];

const KOREAN_FORMATS: DateFormat[] = [
  {
    // "2027년 3월 5일", "3월 5일", or "20274 3월 5일" with a misread unit
    pattern:
      /(?=\d)(?<!\d)(?:((?:20)?\d\d)(?: ?[년넌]\s?|(?<=20\d\d)\S? ))?(\d\d?) ?[월윌웜웰]\s?(\d\d?)(?: ?[일밀익알]|(?![\d,.]| ?[%만천원개장잔주]))/g,
    parse: parseYearFirst,
  },
  {
    // "2027넨 03원 05일": the layout identifies a date whose units are misread
    pattern:
      /(20\d\d)(?<!\d{5}) ?[^\d\s.,/-] ?(\d\d) ?[^\d\s.,/-] ?(\d\d)(?!\d)일?/g,
    parse: parseYearFirst,
  },
  {
    // "내년 3월 31일"
    pattern: /내년 (\d\d?)월 ?(?:(\d\d?)일|말일?|(?=까지))/g,
    parse: ([month, day], { currentYear }) => [
      createParts(String(currentYear + 1), month, day),
    ],
  },
  {
    // "2027년 2월 말", "3월 한 달" or "3월까지"
    pattern:
      /(?=\d)(?<!\d)(?:((?:20)?\d\d) ?년 ?)?(\d\d?) ?월 ?(?:말일?|(?=한 ?달|까지))/g,
    needsCue: true,
    parse: parseYearFirst,
  },
];

const MONTH_NAME_FORMATS: DateFormat[] = [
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
];

const PERIOD_END_FORMATS: DateFormat[] = [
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

/** Every match of a group contains its `marker`, so a text without one skips the group. */
export const DATE_FORMAT_GROUPS = [
  // "2027"
  { marker: /20\d\d(?!년)/, formats: FULL_YEAR_FORMATS },
  // "6/13"
  {
    marker: /\d ?[./-] ?\d\d?(?!\d)(?<!20\d\d[./-]\d\d?(?:[./-]\d\d?)?)/,
    formats: SHORT_FORMATS,
  },
  // "3월"
  { marker: /\d ?[년월윌웜웰일]/, formats: KOREAN_FORMATS },
  // "Sept"
  { marker: new RegExp(MONTH, 'i'), formats: MONTH_NAME_FORMATS },
  // "말" in "연말", or "end of"
  { marker: /[달말]|[금당]월|end of/i, formats: PERIOD_END_FORMATS },
];
