import { parseEmailAddress } from './parseEmailAddress';

it.each([
  [' User@Example.COM\n', 'user@example.com'],
  ['first.last+tag@mail.example.co.kr', 'first.last+tag@mail.example.co.kr'],
  ['ｕｓｅｒ＠example.com', 'user@example.com'],
])('reads %j as %s', (text, expected) => {
  expect(parseEmailAddress(text)).toBe(expected);
});

it.each([
  '',
  'user',
  'user@example',
  'user@example..com',
  'a b@example.com',
  'a@b@example.com',
])('rejects %j', text => {
  expect(parseEmailAddress(text)).toBeNull();
});
