import { extractFields } from '../../../../test/extraction/extractFields';

describe('title', () => {
  it.each([
    [
      '9:41\n1234 5678 9012\n버거킹\n와퍼\n사용기한 2027.05.01\n매장 찾기',
      '와퍼',
    ],
    ['황금올리브치킨+콜라\nBBQ\n9911 2233 4455', '황금올리브치킨+콜라'],
    ['스타벅스\n생일 축하해요 세트\n9911 2233 4455', '생일 축하해요 세트'],
    [
      'CU\n모바일 상품권 5,000원\n잔액 3,200원\n9812 3456 7890',
      '모바일 상품권 5,000원',
    ],
    ['CU\n모바일 금액권\n3,000원\n9812 3456 7890', '모바일 금액권 3,000원'],
    ['3천원 할인 쿠폰\n제외 상품: 담배', '3천원 할인 쿠폰'],
    ['[요기요] 7,000원 쿠폰 도착', '7,000원 쿠폰'],
    ['감사 선물로 스타벅스 아메리카노 Tall을 보내드립니다.', '아메리카노 Tall'],
    ['Starbucks Rewards\nBirthday Reward\nExpires 3/14/27', 'Birthday Reward'],
    ['20% OFF\nYOUR NEXT ORDER\nCode: SAVE20', '20% OFF YOUR NEXT ORDER'],
    ['FREE\nLarge Fries\nExpires 3/20/27', 'FREE Large Fries'],
    ['$5 OFF\nCorner Cafe\nExpires 3/20/27', '$5 OFF'],
    ['할리스\n힘내세요 (라떼 2잔)\n9911 2233 4455', '힘내세요 (라떼 2잔)'],
    ['Subway: BOGO Footlong w/ code FLBOGO thru 3/21', 'BOGO Footlong'],
  ])('reads %j as %s', (text, expected) => {
    expect(extractFields(text).title).toBe(expected);
  });

  it('truncates a labelled title to 80 characters', () => {
    expect(extractFields(`쿠폰명: ${'라떼'.repeat(50)}`).title).toHaveLength(
      80,
    );
  });
});
