import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import type { CalendarDate } from '../../../types/benefit.types';
import { LAST_DAY } from './dateParts';

const MIN_MONTH_LENGTH = 28;

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns undefined for a day that the month does not have. `month` is 1 to 12. */
export function createCalendarDate(
  year: number,
  month: number,
  day: number,
): CalendarDate | undefined {
  const dayOfMonth =
    day === LAST_DAY ? getDaysInMonth(new Date(year, month - 1)) : day;
  const isPossible =
    month >= 1 &&
    month <= 12 &&
    dayOfMonth >= 1 &&
    (dayOfMonth <= MIN_MONTH_LENGTH || isExists(year, month - 1, dayOfMonth));
  return isPossible
    ? `${year}-${formatTwoDigits(month)}-${formatTwoDigits(dayOfMonth)}`
    : undefined;
}

export function getYearNumber(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthNumber(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** Returns 0 for "일" or "Sunday", through 6 for "토" or "Sat". */
export function parseWeekday(name: string): number {
  const koreanIndex = '일월화수목금토'.indexOf(name[0]);
  return koreanIndex >= 0
    ? koreanIndex
    : ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'].indexOf(
        name.slice(0, 3).toLowerCase(),
      );
}
