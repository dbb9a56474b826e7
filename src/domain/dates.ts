import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

import type { CalendarDate } from '../types/benefit.types';

export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` would return UTC midnight. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function getDaysUntilExpiry(
  expiresOn: CalendarDate,
  today: CalendarDate,
): number {
  return differenceInCalendarDays(
    parseCalendarDate(expiresOn),
    parseCalendarDate(today),
  );
}

export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** timeOfDay is local time as HH:mm. */
export function parseTimeOfDay(timeOfDay: string) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return { hours, minutes };
}

export function setTimeOfDay(date: Date, timeOfDay: string): Date {
  return set(date, {
    ...parseTimeOfDay(timeOfDay),
    seconds: 0,
    milliseconds: 0,
  });
}
