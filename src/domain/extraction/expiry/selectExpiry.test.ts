import {
  extractFields,
  TODAY,
} from '../../../../test/extraction/extractFields';
import { extractBenefitFields } from '../extractBenefitFields';

describe('expiry', () => {
  it.each([
    ['유효기간 2027-05-01T23:59:59+09:00', '2027-05-01'],
    ['유효기간 20284 05월 01일', '2028-05-01'],
    ['유효기간 2028넨 05원 01일', '2028-05-01'],
    ['쿠폰은 내년 3월 31일까지', '2028-03-31'],
    ['쿠폰은 이달 15일까지', '2027-03-15'],
    ['쿠폰은 연말까지', '2027-12-31'],
    ['2만원 할인권\n행사 기간: 3/1~3/31', '2027-03-31'],
    ['적립금 3,000원이 2027.03.31 소멸 예정입니다.', '2027-03-31'],
    ['교환권\nRE712t 2027년 05월 01일', '2027-05-01'],
    ['Coupon expires 12/2028', '2028-12-31'],
    ['Coupon valid until the end of April', '2027-04-30'],
    ['Coupon Exp. 03.31.27', '2027-03-31'],
    ['Visa gift card\nVALID THRU 09/29\nCVV 123', '2029-09-30'],
    ['Free dessert! 4/15/2027 is the last day to use it.', '2027-04-15'],
  ])('reads %j as %s', (text, expected) => {
    expect(extractFields(text).expiresOn).toBe(expected);
  });

  it.each([
    '유효기간 : 2027년 3월 1일 부터 2027년 4월 15일 까지',
    '유효기간 : 2027.03.01(발행일) ~ 2027.04.15(만료일)',
    '유효기간 2027.03.01 ㅡ 2027.04.15',
    '유효기간 : 2027.03.05 → 2027.04.15',
    '유효기간\n2027.03.01\n2027.04.15',
    '쿠폰 4월 1일 ~ 15일',
    '10% off. Valid 1-15 April 2027',
    '10% off between 1 March and 15 April',
    'Offer valid 12:01am ET 3/13/27 - 11:59pm ET 4/15/27.',
  ])('selects the end of the range in %j', text => {
    expect(extractFields(text).expiresOn).toBe('2027-04-15');
  });

  it.each([
    'Order by 3/10 for Easter delivery. Offer ends at 11:59 p.m. ET on March 20, 2027.',
    'Your points expire 12/31/2027. Take $5 off through 3/20/2027.',
    "Your voucher was due to expire on 5 March 2027. We've extended it to 20 March 2027.",
    '쿠폰을 3월 5일까지 다운로드 받고 3월 20일까지 사용하세요',
    'Your voucher was set to end March 5, but now runs until March 20.',
    'Your warranty expires on May 1, 2027. Take 10% off through March 20.',
    'Membership valid until 31 December 2027. Offer ends 20 March 2027.',
    '5천원 쿠폰 3월 20일까지\n포인트 소멸 예정일: 2027.12.31',
    '교환처 유효기간\n한솥 2027. 3. 20.\n등록일 2027. 3. 1.',
  ])('skips the date of something else in %j', text => {
    expect(extractFields(text).expiresOn).toBe('2027-03-20');
  });

  it.each([
    '$10 off coupon. Not valid until March 9, 2027.',
    'Your voucher cannot be used before March 9, 2027.',
    'Your voucher can be used after March 9, 2027.',
    'Voucher\nValid: 1 March 2027 onwards',
    '쿠폰은 3월 15일까지는 사용할 수 없습니다',
    '유효기간 2027.03.01 - 2027.0',
    '3월 15일까지 가입하면 5천원 쿠폰을 드려요',
    'Your coupon is valid for 30 days. Spring sale ends March 9.',
    'Yesterday 3:12 PM\n20% off, today only',
    '20% off. We are open until midnight!',
  ])('finds no expiry in %j', text => {
    expect(extractFields(text).expiresOn).toBeUndefined();
  });

  it.each([
    'Date: Dec 20, 2026\nUse code SAVE20 by Dec 31',
    '2026년 12월 20일 일요일\n이 쿠폰 12월 31일까지 써',
  ])('takes the year from the date of the message in %j', text => {
    expect(extractFields(text).expiresOn).toBe('2026-12-31');
  });

  it.each([
    ['유효기간 : 60일 (발송일 2027.02.27)', '2027-04-28'],
    ['발행일 2027.03.01\n유효기간 발행일 포함 30일', '2027-03-30'],
    ['Gift card valid for one month. Purchased 31 January 2027', '2027-02-28'],
    ['Date: Feb 22, 2027\n$15 off. Expires in 30 days.', '2027-03-24'],
    ['20% off, today only', '2027-03-02'],
    ['20% off ends Sunday', '2027-03-07'],
  ])('counts %j to %s', (text, expected) => {
    expect(extractFields(text).expiresOn).toBe(expected);
  });

  it.each([
    ['another date', 'Voucher issued 25/02/2027. Expires 04/05/2027'],
    ['the start of the range', 'Voucher valid 25/04 - 04/05'],
    ['the weekday', 'Voucher expires Tuesday 04/05/2027'],
  ])('reads a date as day-first from %s', (_evidence, text) => {
    expect(extractFields(text).expiresOn).toBe('2027-05-04');
  });

  it.each([
    ['Voucher expires 04/05/2027', ['2027-04-05', '2027-05-04']],
    [
      '20% off until March 5. 10% off until March 9.',
      ['2027-03-05', '2027-03-09'],
    ],
    ['교환권\nD-29\n주문일 2027.02.01', ['2027-03-31']],
    ['유효기간: 발행일로부터 30일', ['2027-04-01']],
    ['유효기간 2027.02.30', []],
    [
      'Sign up by March 20, 2027. Your $10 coupon expires 14 days after sign-up.',
      ['2027-03-20'],
    ],
    [
      'Sale ends March 20, 2027. Your $10 coupon is valid for 2 weeks from activation.',
      ['2027-03-20'],
    ],
    ['교환권 당첨!\n이벤트 기간: 3/1~3/31', ['2027-03-31']],
    ['쿠폰이 2월 28일 만료되었습니다', []],
  ])('leaves %j empty and offers %j', (text, expected) => {
    const result = extractBenefitFields(text, TODAY);

    expect(result.expiresOn).toBeUndefined();
    expect(result).toMatchObject({
      dateCandidates: expected,
      confidence: { expiresOn: 0 },
    });
  });

  it.each([
    ['유효기간 04/05', '2027-04-05'],
    ['유효기간 03/02', '2027-03-02'],
    ['유효기간 03/01', '2028-03-01'],
    ['유효기간 03/01(월)', '2027-03-01'],
  ])('infers the year of %j with lower confidence', (text, expected) => {
    expect(extractBenefitFields(text, TODAY)).toMatchObject({
      expiresOn: expected,
      isYearInferred: true,
      confidence: { expiresOn: 0.5 },
    });
  });

  it('takes the year of a range end from its start', () => {
    expect(
      extractBenefitFields('유효기간 2026.12.18 ~ 01.17', TODAY),
    ).toMatchObject({ expiresOn: '2027-01-17', isYearInferred: false });
  });
});
