import { extractFields } from '../../../../test/extraction/extractFields';

describe('code', () => {
  it.each([
    ['쿠폰번호 : 1234 5678 9012 1매', '123456789012'],
    ['쿠폰번호 : 2027 0305 1234', '202703051234'],
    ['쿠폰번호 l234 5678 9O12', '123456789012'],
    ['쿠폰번호: 8266409\n31572', '826640931572'],
    ['쿠폰번호 1234 5678 9012 3456 7890 1234', '123456789012345678901234'],
    ['쿠폰코드 [봄맞이할인] 입력 시 5천원 할인', '봄맞이할인'],
    ['교환권 12345678\n상품 1234 5678 9012', '123456789012'],
    ['교환권\n1234\t5678\t9012', '123456789012'],
    ['CARD NUMBER\tPIN\n6006 4915 7302 8841\t4821', '6006491573028841'],
    ['Gift card\nPIN: 4821', '4821'],
    ['Code: 8H2K 99LM QP4X', '8H2K99LMQP4X'],
    ['USE CODE\nSPRING\nAT CHECKOUT', 'SPRING'],
    ['Use code "welcome" for 10% off', 'welcome'],
    ['10% off with SAVE10 at checkout', 'SAVE10'],
    ['A free night. Quote reference HV-22841 when booking.', 'HV-22841'],
  ])('reads %j as %s', (text, expected) => {
    expect(extractFields(text).code).toBe(expected);
  });

  it.each([
    '25% OFF, NO CODE NEEDED',
    'Gift card code: 1234-XXXX-XXXX',
    '교환권 1234 5678 **** 9012',
    'Gift Voucher 2027',
    '발급 쿠폰: GOLD 7% 할인',
    '쿠폰 코드: 자동적용',
    '교환권 1234567',
    '교환권 123456789012345678901',
    '교환권 010-1234-5678',
    '교환권 주문번호 3104472958',
    '교환권 https://example.com/550918273645',
  ])('finds none in %j', text => {
    expect(extractFields(text).code).toBeUndefined();
  });
});
