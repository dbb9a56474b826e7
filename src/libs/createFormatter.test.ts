import { createFormatter } from './createFormatter';
import { createI18n } from './i18n/createI18n';

const formatters = ['en', 'ko'].map(language =>
  createFormatter(createI18n([language]).t, language, '2027-01-08'),
);

it.each([
  ['formatDate', ['2027-08-31', 'day'], ['31 Aug', '8월 31일']],
  ['formatDate', ['2027-01-01', 'weekday'], ['Fri, 1 Jan', '1월 1일(금)']],
  ['formatDate', ['2028-01-01', 'day'], ['1 Jan 2028', '2028년 1월 1일']],
  [
    'formatDate',
    [new Date(2026, 11, 31, 23, 59), 'day'],
    ['31 Dec 2026', '2026년 12월 31일'],
  ],
  ['formatFullDate', ['2027-08-31', 'day'], ['31 Aug 2027', '2027년 8월 31일']],
  ['formatMonth', ['2027-03-01'], ['March 2027', '2027년 3월']],
  ['formatTime', [new Date(2027, 0, 8, 0, 5)], ['00:05', '오전 12:05']],
  ['formatTime', [new Date(2027, 0, 8, 20)], ['20:00', '오후 8:00']],
  ['formatMoney', [25_500, 'KRW'], ['₩25,500', '25,500원']],
  ['formatMoney', [123_450, 'USD'], ['$1,234.50', '$1,234.50']],
  ['formatMoney', [0, 'EUR'], ['€0.00', '€0.00']],
  ['formatMoney', [1200, 'JPY'], ['¥1,200', '¥1,200']],
  ['formatDuration', [45], ['45 seconds', '45초']],
  ['formatDuration', [61], ['2 minutes', '2분']],
])('%s of %j gives %j', (methodName, parameters, expected) => {
  expect(
    formatters.map(formatter => formatter[methodName](...parameters)),
  ).toEqual(expected);
});
