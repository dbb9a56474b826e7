import { normalizeText } from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['\ufeff ａｂ\u00a0１\u200b２ ', 'ab 12'],
    ['𝐒𝐀𝐕𝐄𝟐𝟎', 'SAVE20'],
    ['a \r\n b\r\n\r\n\r\nc', 'a\nb\n\nc'],
    ['a  b     c', 'a b\tc'],
    ['3/1〜3/5 12\u201134', '3/1~3/5 12-34'],
    ['*Promo code:* **SAVE20**', 'Promo code: SAVE20'],
    ['뿌 링 클 + 콜 라 1.25ㄴ', '뿌링클 + 콜라 1.25L'],
    ['교환처 스 타 벅 스', '교환처 스타벅스'],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it.each([
    '① 고마워ㅋㅋ 🎁 Frosty™',
    '쿠폰은 쓸 수 없습니다',
    '9217 **** **** 40',
    '김*늘님, 홍*동님',
  ])('leaves %j unchanged', text => {
    expect(normalizeText(text)).toBe(text);
  });
});
