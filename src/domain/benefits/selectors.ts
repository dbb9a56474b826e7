import { addDays } from 'date-fns/addDays';

import type { Benefit, CalendarDate } from '../../types/benefit.types';
import { parseCalendarDate, toCalendarDate } from '../dates';
import { normalizeCode } from './couponCode';
import { getStatusDate } from './lifecycle';

export const URGENT_DAYS = 3;
export const EXPIRING_SOON_DAYS = 7;

function compareByExpiry(first: Benefit, second: Benefit): number {
  if (first.expiresOn === second.expiresOn) {
    return first.createdAt.getTime() - second.createdAt.getTime();
  }
  return first.expiresOn < second.expiresOn ? -1 : 1;
}

function compareByUseTime(first: Benefit, second: Benefit): number {
  return (first.usedAt?.getTime() ?? 0) - (second.usedAt?.getTime() ?? 0);
}

/** Soonest expiry first. */
export function selectActiveBenefits(benefits: Benefit[]): Benefit[] {
  return benefits
    .filter(benefit => benefit.status === 'active')
    .sort(compareByExpiry);
}

/** Used benefits, then expired ones, each with the most recent first. */
export function selectArchivedBenefits(benefits: Benefit[]): Benefit[] {
  return benefits
    .filter(benefit => benefit.status !== 'active')
    .sort(
      (first, second) =>
        compareByUseTime(second, first) || compareByExpiry(second, first),
    );
}

/** Groups by the month of getStatusDate, keeping the order. month is its first day. */
export function groupByMonth(
  benefits: Benefit[],
): { month: CalendarDate; benefits: Benefit[] }[] {
  const groups = new Map<CalendarDate, Benefit[]>();
  for (const benefit of benefits) {
    const month = `${getStatusDate(benefit).slice(0, 'YYYY-MM'.length)}-01`;
    const group = groups.get(month) ?? [];
    group.push(benefit);
    groups.set(month, group);
  }
  return [...groups].map(([month, group]) => ({ month, benefits: group }));
}

export function partitionByExpiry(
  benefits: Benefit[],
  today: CalendarDate,
): { expiringSoon: Benefit[]; expiringLater: Benefit[] } {
  const lastSoonDate = toCalendarDate(
    addDays(parseCalendarDate(today), EXPIRING_SOON_DAYS),
  );
  return {
    expiringSoon: benefits.filter(({ expiresOn }) => expiresOn <= lastSoonDate),
    expiringLater: benefits.filter(({ expiresOn }) => expiresOn > lastSoonDate),
  };
}

/** Prefers an active match to an archived one. */
export function findDuplicate(
  benefits: Benefit[],
  code: string,
  excludedId?: string,
): Benefit | undefined {
  const comparedCode = normalizeCode(code).toUpperCase();
  const matches = benefits.filter(
    benefit =>
      benefit.id !== excludedId && benefit.code?.toUpperCase() === comparedCode,
  );
  return matches.find(benefit => benefit.status === 'active') ?? matches[0];
}
