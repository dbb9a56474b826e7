import { getDay } from 'date-fns/getDay';
import type { CalendarDate } from '../../../types/benefit.types';
import type { TextRange } from '../../../types/extraction.types';
import { parseCalendarDate } from '../../dates';
import { selectAll } from '../selectDefined';
import type { ParsedText } from '../text/parseText';
import { createCalendarDate, getYearNumber } from './calendar';
import type { DateParts } from './dateParts';
import { findDateTokens, type DateToken } from './findDateTokens';
import { getDateRole, type DateRole } from './getDateRole';

export interface DateMention extends TextRange {
  role: DateRole;
  /** Empty for an impossible date; two entries for an ambiguous one. */
  dates: CalendarDate[];
  isYearInferred: boolean;
}

/** A year further from today than this is a misreading or no date at all. */
const MAX_YEAR_DISTANCE = 11;
const YEAR_OFFSETS = [0, 1];
const LEAP_YEAR_OFFSETS = [0, 1, 2, 3, 4];

function filterByWeekday(
  dates: CalendarDate[],
  weekday: number | undefined,
): CalendarDate[] {
  return weekday === undefined
    ? []
    : dates.filter(date => getDay(parseCalendarDate(date)) === weekday);
}

/** The stated weekday selects the year; otherwise the first occurrence from `anchor` on. */
function inferDate(
  { month, day }: DateParts,
  weekday: number | undefined,
  anchor: CalendarDate,
): CalendarDate | undefined {
  const yearOffsets =
    month === 2 && day === 29 ? LEAP_YEAR_OFFSETS : YEAR_OFFSETS;
  const dates = selectAll(yearOffsets, offset =>
    createCalendarDate(getYearNumber(anchor) + offset, month, day),
  );
  return (
    filterByWeekday(dates, weekday)[0] ?? dates.find(date => date >= anchor)
  );
}

/** "25/03/2027" proves that the other dates of its text are day-first. */
function findProvenOrder(tokens: DateToken[]): DateParts['order'] {
  const certainTokens = tokens.filter(
    (token, index) =>
      token.readings.length > 1 &&
      (!token.needsCue || token.isRangeEnd || tokens.at(index + 1)?.isRangeEnd),
  );
  const orders = selectAll(certainTokens, ({ readings }) => {
    const possibleReadings = readings.filter(({ month }) => month <= 12);
    return possibleReadings.length === 1
      ? possibleReadings[0].order
      : undefined;
  });
  return orders.every(order => order === orders[0]) ? orders[0] : undefined;
}

function resolveToken(
  token: DateToken,
  provenOrder: DateParts['order'],
  anchor: CalendarDate,
): CalendarDate[] {
  const readings = token.readings.filter(
    ({ order }) => !order || !provenOrder || order === provenOrder,
  );
  const dates = selectAll(readings, parts =>
    parts.year === undefined
      ? inferDate(parts, token.weekday, anchor)
      : createCalendarDate(parts.year, parts.month, parts.day),
  ).filter(
    date =>
      Math.abs(getYearNumber(date) - getYearNumber(anchor)) <=
      MAX_YEAR_DISTANCE,
  );
  if (dates.length < 2) {
    return dates;
  }
  const datesOnWeekday = filterByWeekday(dates, token.weekday);
  const distinctDates = [
    ...new Set(datesOnWeekday.length > 0 ? datesOnWeekday : dates),
  ];
  // A date without a year is month-first, which is the first reading.
  return token.readings[0].year === undefined
    ? distinctDates.slice(0, 1)
    : distinctDates;
}

/** An issue date, an e-mail header or a chat divider such as "2026년 12월 20일 일요일". */
function isWritingDate({ weekday }: DateToken, role: DateRole): boolean {
  return (
    role === 'issue' ||
    role === 'message' ||
    (role === 'standalone' && weekday !== undefined)
  );
}

/** Returns each date of the text with its role, in text order. */
export function findDates(
  parsed: ParsedText,
  today: CalendarDate,
): DateMention[] {
  const tokens = findDateTokens(parsed, today);
  const provenOrder = findProvenOrder(tokens);
  const mentions: DateMention[] = [];
  let writingDate: CalendarDate | undefined;
  tokens.forEach((token, index) => {
    const role = getDateRole(parsed, tokens, index);
    if (!role) {
      return;
    }
    const previous = mentions.at(-1);
    const rangeStart =
      token.isRangeEnd && !previous?.isYearInferred
        ? previous?.dates[0]
        : undefined;
    const dates = resolveToken(
      token,
      provenOrder,
      rangeStart ?? writingDate ?? today,
    );
    const isYearInferred = token.readings[0].year === undefined && !rangeStart;
    if (
      isWritingDate(token, role) &&
      !isYearInferred &&
      dates.length === 1 &&
      dates[0] <= today
    ) {
      writingDate = dates[0];
    }
    mentions.push({
      start: token.start,
      end: token.end,
      role,
      dates,
      isYearInferred,
    });
  });
  return mentions;
}
