import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import type { TFunction } from 'i18next';

import { CURRENCIES } from '../domain/balance/currencies';
import { parseCalendarDate } from '../domain/dates';
import type { CurrencyCode } from '../types/balance.types';
import type { CalendarDate } from '../types/benefit.types';

type DateStyle = 'day' | 'weekday';

function toDate(value: Date | CalendarDate): Date {
  return typeof value === 'string' ? parseCalendarDate(value) : value;
}

export function createFormatter(
  t: TFunction,
  language: string,
  today: CalendarDate,
) {
  const options = { locale: language === 'ko' ? ko : enUS };

  function formatFullDate(
    value: Date | CalendarDate,
    style: DateStyle,
  ): string {
    return format(toDate(value), t(`dateFormat.${style}WithYear`), options);
  }

  /** Omits the year when it is the current one. */
  function formatDate(value: Date | CalendarDate, style: DateStyle): string {
    const date = toDate(value);
    return today.startsWith(String(date.getFullYear()))
      ? format(date, t(`dateFormat.${style}`), options)
      : formatFullDate(date, style);
  }

  function formatMoney(minorUnits: number, currencyCode: CurrencyCode): string {
    const { symbol, fractionDigits } = CURRENCIES[currencyCode];
    const number = (minorUnits / 10 ** fractionDigits).toLocaleString(
      language,
      {
        minimumFractionDigits: fractionDigits,
      },
    );
    return currencyCode === 'KRW'
      ? t('common.wonAmount', { number })
      : `${symbol}${number}`;
  }

  return {
    formatDate,
    formatFullDate,
    formatMoney,
    formatMonth: (date: CalendarDate) =>
      format(toDate(date), t('dateFormat.month'), options),
    formatTime: (date: Date) => format(date, t('dateFormat.time'), options),
    formatDuration: (seconds: number) =>
      formatDistanceStrict(seconds * 1000, 0, {
        ...options,
        roundingMethod: 'ceil',
      }),
  };
}
