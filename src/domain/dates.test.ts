import { formatLocalTime } from '../../test/stateQueries';
import {
  getDaysUntilExpiry,
  parseCalendarDate,
  setTimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from './dates';

it('parses a calendar date as local midnight', () => {
  expect(formatLocalTime(parseCalendarDate('2027-08-31'))).toBe(
    '2027-08-31 00:00',
  );
});

it.each([
  ['first', new Date(2027, 7, 31, 0, 0, 0)],
  ['last', new Date(2027, 7, 31, 23, 59, 59)],
])('converts the %s second of a local day to that day', (_name, date) => {
  expect(toCalendarDate(date)).toBe('2027-08-31');
});

it.each([
  ['the same day', '2027-01-08', '2027-01-08', 0],
  ['a past day', '2027-01-08', '2027-01-07', -1],
  ['a new year', '2026-12-31', '2027-01-01', 1],
  ['a leap day', '2028-02-28', '2028-03-01', 2],
  ['the 23-hour day in Los Angeles', '2027-03-14', '2027-03-15', 1],
  ['the 25-hour day in Los Angeles', '2027-11-07', '2027-11-08', 1],
  ['the 23-hour day in Auckland', '2027-09-26', '2027-09-27', 1],
  ['the 25-hour day in Auckland', '2027-04-04', '2027-04-05', 1],
])(
  'counts the days until expiry for %s',
  (_name, today, expiresOn, expected) => {
    expect(getDaysUntilExpiry(expiresOn, today)).toBe(expected);
  },
);

it.each(['00:00', '09:05', '12:00', '23:59'])(
  'round-trips the time of day %s',
  timeOfDay => {
    expect(toTimeOfDay(setTimeOfDay(new Date(2027, 0, 8), timeOfDay))).toBe(
      timeOfDay,
    );
  },
);

it('clears the seconds when it sets the time of day', () => {
  expect(setTimeOfDay(new Date(2027, 0, 8, 1, 2, 3, 4), '20:30')).toEqual(
    new Date(2027, 0, 8, 20, 30),
  );
});
