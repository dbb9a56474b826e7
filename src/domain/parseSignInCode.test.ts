import { parseSignInCode } from './parseSignInCode';

it.each([
  ['008215', '008215'],
  ['408 2', '4082'],
  ['408-215', '408215'],
  ['４０８２１５', '408215'],
  ['4082159', '408215'],
  ['Valid for 10 minutes: 408 215', '408215'],
  ['10분 안에 인증번호 408215를 입력하세요', '408215'],
  ['code', ''],
])('reads %j as %j', (input, expected) => {
  expect(parseSignInCode(input)).toBe(expected);
});
