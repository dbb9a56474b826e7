import { SAVED_COUPONS } from '../../dev/samples/sampleCoupons';
import type { Preview } from '../support/openPreview';

const SAMPLE_CODES = {
  image: '482190357716',
  text: '55207731',
  giftCard: '8800412975630218',
  latest: '394861207745',
  used: '482166049273',
  imageRemoved: '571903468824',
  expired: 'WINTER15',
};

export function getSampleTitle(
  { language }: Preview,
  name: keyof typeof SAMPLE_CODES,
): string {
  const coupon = SAVED_COUPONS.find(({ code }) => code === SAMPLE_CODES[name]);
  return coupon![language].title;
}

export const MESSAGES = {
  en: {
    complete:
      'You received a gift!\nProduct: Iced Americano Tall\nRedeem at: Maple Coffee\nValid until 2027-03-31\nCoupon number: 4821 9035 7717',
    withoutYear:
      'Product: 20% off one book\nRedeem at: North Books\nValid until 03/31\nCode: BOOK20',
    ambiguousDate:
      'Product: Box of six donuts\nRedeem at: Sugar Ring\nValid until 03/04/2027',
    withoutCoupon: 'See you at lunch?',
  },
  ko: {
    complete:
      '[Web발신] 선물이 도착했어요\n상품명: 아이스 아메리카노 T\n교환처: 메이플커피\n유효기간: 2027.01.08 ~ 2027.03.31\n쿠폰번호: 4821 9035 7717',
    withoutYear:
      '상품명: 도서 1권 20% 할인\n사용처: 노스북스\n유효기간: 3월 31일까지\n할인코드: BOOK20',
    ambiguousDate:
      '상품명: 도넛 6개 세트\n사용처: 슈가링\n유효기간: 03/04/2027',
    withoutCoupon: '점심 같이 먹을래?',
  },
};

/** Each value has the maximum length of its field: 80, 60 and 200 characters. */
export const LONG_TEXTS = {
  en: {
    title: 'Strawberry shortcake'.padEnd(80, ' with two large iced Americanos'),
    place: 'Butter Lane Bakery'.padEnd(
      60,
      ' and Patisserie at Central Station',
    ),
    note: 'In store only.'.padEnd(200, ' Not valid with any other offer.'),
  },
  ko: {
    title: '딸기 생크림 케이크'.padEnd(80, ' + 아이스 아메리카노 라지 2잔'),
    place: '버터레인 베이커리'.padEnd(60, ' 중앙역 지하상가점 및 전국 매장'),
    note: '매장 전용이에요.'.padEnd(200, ' 다른 할인과 함께 쓸 수 없어요.'),
  },
};

export const LONG_CODES = {
  numeric: '4821903577160482'.repeat(4),
  alphanumeric: 'WINTER2027GIFTX9'.repeat(4),
};
