import { extractFields } from '../../../../test/extraction/extractFields';

describe('place', () => {
  it.each([
    ['교환처 스타빅스', '스타벅스'],
    ['사용처: GS25, CU, 세븐일레븐', 'GS25, CU, 세븐일레븐'],
    ['사용처는 할리스입니다.', '할리스'],
    ['[밀밭] 쿠폰\n사용처: 전국 매장', '밀밭'],
    ['[밀밭] 쿠폰\n사용불가 매장: 공항점', '밀밭'],
    ['[한빛상사] 스타벅스 아메리카노 교환권을 보내드립니다.', '스타벅스'],
    ['STARBUCKS\n생일 축하 무료 음료 쿠폰', '스타벅스'],
    ['안녕하세요, 봄날피부과입니다. 무료 쿠폰을 드립니다.', '봄날피부과'],
    ['Offer - Free car wash\nLocation - Sparkle Auto', 'Sparkle Auto'],
    ['Gift Certificate\nFrom: Bob\nSerenity Day Spa', 'Serenity Day Spa'],
    [
      'From: Alex <a@example.com>\nFrom: Tile Barn <hi@example.com>\n$15 off',
      'Tile Barn',
    ],
    ['Boots\nSave £5 when you spend £25', 'Boots'],
    ['Your $20 voucher is here! Love, Gorman', 'Gorman'],
  ])('reads %j as %s', (text, expected) => {
    expect(extractFields(text).place).toBe(expected);
  });

  it.each([
    '[기프티쇼] 쿠폰이 도착했습니다.',
    'Reminder: your 20% off coupon is waiting',
    '김민수\n상품명: 라떼\n쿠폰번호: 1234 5678 9012',
    'Boots are 40% off this week',
  ])('finds none in %j', text => {
    expect(extractFields(text).place).toBeUndefined();
  });
});
