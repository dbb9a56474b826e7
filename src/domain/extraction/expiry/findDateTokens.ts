import type { CalendarDate } from '../../../types/benefit.types';
import type { TextRange } from '../../../types/extraction.types';
import { selectAll } from '../selectDefined';
import type { ParsedText } from '../text/parseText';
import { findMatches } from '../text/patterns';
import { getTextBefore, removeOverlaps } from '../text/spans';
import { getMonthNumber, getYearNumber, parseWeekday } from './calendar';
import { DATE_FORMAT_GROUPS } from './dateFormats';
import type { DateParts, FormatContext } from './dateParts';

/** Text in the form of a date. */
export interface DateToken extends TextRange {
  readings: DateParts[];
  needsCue: boolean;
  /** 0 is Sunday. */
  weekday?: number;
  /** The offset after the weekday and time that follow the date. */
  suffixEnd: number;
  /** True when the previous token starts a range that this one ends. */
  isRangeEnd: boolean;
}

const CONTEXT_LENGTH = 48;
// ".(금) 23시 59분" or " at 11:59pm PT"
const WEEKDAY_AND_TIME =
  /^(?:\.? ?\( ?([일월화수목금토]|sun|mon|tue|wed|thu|fri|sat)[a-z요일.]{0,6} ?\)| ([일월화수목금토])요일)?(?:[,)]? ?(?:at |오전 ?|오후 ?|밤 ?|낮 ?|저녁 ?)?(?:\d\d?(?:(?::\d\d){1,2}(?: ?[ap]m)?| ?[ap]m|시(?: ?\d\d?분)?)(?: [A-Z]{1,3}T\b)?|자정|정오))?/i;
// "Wednesday, " before a date
const LEADING_WEEKDAY =
  /\b(sun|mon|tue|wed|thu|fri|sat)(?:s|rs?|nes|ur)?(?:day)?[.,]{0,2} (?:the )?$/i;
// "–19, 2027" after "Sept. 9", or " ~ 15일" after "3월 1일"
const DAY_ONLY_RANGE_END =
  /^( ?[~–-] ?| ?부터 | (?:to|through|thru) )(\d\d?)(?:일|st|nd|rd|th|(?![\d%A-Za-z가-힣]|[:./,-]\d| ?[%월]| (?:off|days?|[ap]m)\b))(?:,? (20\d\d))?/;
// " ~ ", "(발행일) → " or " through 11:59pm ET Sunday, "
const RANGE_SEPARATOR =
  /^\.?(?: ?\([^()]{1,8}\))?\s?(?:[~–—ㅡ―→=_>^-]{1,2}|부터\s?~?|에서|to|through|thru|until|till?)\s?(?:\d\d?(?::\d\d)? ?[ap]\.?m\.?(?: [a-z]{1,3}t)?(?: on)? )?(?:[a-z]{3,6}day,? |(?:sun|mon|tue|wed|thu|fri|sat)[.,]? )?$/i;
// " and " after "between 1 March"
const BETWEEN_RANGE = /\bbetween .{4,24} and $/i;
// "CVV"
const PAYMENT_CARD =
  /\b(?:cv[vc]2?|mm ?\/ ?yy|(?:visa|mastercard) (?:e?gift|prepaid|reward)|prepaid (?:visa|mastercard))\b/i;

type DateMatch = Pick<DateToken, 'start' | 'end' | 'readings' | 'needsCue'>;

function createToken(
  text: string,
  { start, end, readings, needsCue }: DateMatch,
): DateToken {
  const suffix = WEEKDAY_AND_TIME.exec(text.slice(end, end + CONTEXT_LENGTH));
  const weekdayName =
    suffix?.[1] ??
    suffix?.[2] ??
    LEADING_WEEKDAY.exec(getTextBefore(text, start, CONTEXT_LENGTH))?.[1];
  return {
    start,
    end,
    readings,
    needsCue,
    weekday: weekdayName ? parseWeekday(weekdayName) : undefined,
    suffixEnd: end + (suffix?.[0].length ?? 0),
    isRangeEnd: false,
  };
}

function findDayOnlyRangeEnd(
  text: string,
  { suffixEnd, readings }: DateToken,
): DateToken | undefined {
  const match = DAY_ONLY_RANGE_END.exec(
    text.slice(suffixEnd, suffixEnd + CONTEXT_LENGTH),
  );
  if (!match || Number(match[2]) <= readings[0].day) {
    return undefined;
  }
  const year = match[3] ? Number(match[3]) : readings[0].year;
  return createToken(text, {
    start: suffixEnd + match[1].length,
    end: suffixEnd + match[0].length,
    readings: [{ year, month: readings[0].month, day: Number(match[2]) }],
    needsCue: true,
  });
}

function isDateRange(
  text: string,
  first: DateToken,
  second: DateToken,
): boolean {
  if (second.start - first.suffixEnd > CONTEXT_LENGTH) {
    return false;
  }
  const separator = text.slice(first.suffixEnd, second.start);
  // Text recognition often drops the tilde between two full dates.
  const isTildeMissing =
    (separator === ' ' || separator === '\t') &&
    !first.needsCue &&
    !second.needsCue;
  return (
    isTildeMissing ||
    RANGE_SEPARATOR.test(separator) ||
    (separator === ' and ' &&
      BETWEEN_RANGE.test(getTextBefore(text, second.start, CONTEXT_LENGTH)))
  );
}

function matchDateFormats(text: string, context: FormatContext): DateMatch[] {
  const matches: DateMatch[] = [];
  for (const { formats } of DATE_FORMAT_GROUPS.filter(({ marker }) =>
    marker.test(text),
  )) {
    for (const { pattern, parse, needsCue = false } of formats) {
      for (const match of findMatches(pattern, text)) {
        const readings = parse(match.slice(1), context);
        matches.push({
          start: match.index,
          end: match.index + match[0].length,
          readings,
          needsCue,
        });
      }
    }
  }
  return removeOverlaps(matches);
}

/** Returns the tokens in text order. */
export function findDateTokens(
  { repairedText: text, isKorean }: ParsedText,
  today: CalendarDate,
): DateToken[] {
  const context = {
    isKorean,
    isPaymentCard: !isKorean && PAYMENT_CARD.test(text),
    currentYear: getYearNumber(today),
    currentMonth: getMonthNumber(today),
  };
  const formatTokens = matchDateFormats(text, context).map(match =>
    createToken(text, match),
  );
  const tokens = removeOverlaps([
    ...formatTokens,
    ...selectAll(formatTokens, token => findDayOnlyRangeEnd(text, token)),
  ]);
  for (let index = 1; index < tokens.length; index++) {
    tokens[index].isRangeEnd = isDateRange(
      text,
      tokens[index - 1],
      tokens[index],
    );
  }
  return tokens;
}
