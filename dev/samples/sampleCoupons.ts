import type { Language } from '../phone/deviceStore';
import type { IllustrationName } from './illustrations';

interface SampleText {
  place: string;
  title: string;
  note?: string;
}

/** Every brand is invented. Day counts are relative to the preview's clock. */
export interface SampleCoupon extends Record<Language, SampleText> {
  code: string;
  daysUntilExpiry: number;
  /** Absent for a coupon that arrived as a text message. */
  illustration?: IllustrationName;
  daysSinceUse?: number;
  isImageDeleted?: boolean;
  /** Amounts in KRW. */
  balance?: {
    initialAmount: number;
    payments: { amount: number; daysSincePayment: number }[];
  };
}

export const SAVED_COUPONS: SampleCoupon[] = [
  {
    en: { place: 'Butter Lane Bakery', title: 'Strawberry shortcake' },
    ko: { place: '버터레인 베이커리', title: '딸기 생크림 케이크' },
    code: '730418265590',
    daysUntilExpiry: 0,
    illustration: 'cake',
  },
  {
    en: { place: 'Maple Coffee', title: 'Iced Americano Tall' },
    ko: { place: '메이플커피', title: '아이스 아메리카노 Tall' },
    code: '482190357716',
    daysUntilExpiry: 3,
    illustration: 'coffee',
  },
  {
    en: {
      place: 'North Books',
      title: '20% off one book',
      note: 'In store only',
    },
    ko: { place: '노스북스', title: '도서 1권 20% 할인', note: '매장 전용' },
    code: '55207731',
    daysUntilExpiry: 6,
  },
  {
    en: { place: 'Golden Hen', title: 'Fried chicken + cola' },
    ko: { place: '황금닭집', title: '후라이드 치킨 + 콜라' },
    code: '915530824467',
    daysUntilExpiry: 23,
    illustration: 'chicken',
  },
  {
    en: { place: 'Starlight Cinema', title: 'Two tickets + popcorn' },
    ko: { place: '별빛시네마', title: '영화 관람권 2매 + 팝콘' },
    code: '6048227193508841',
    daysUntilExpiry: 43,
    illustration: 'popcorn',
  },
  {
    en: { place: 'Green Mart', title: '₩30,000 gift card' },
    ko: { place: '그린마트', title: '모바일 상품권 30,000원' },
    code: '8800412975630218',
    daysUntilExpiry: 82,
    balance: {
      initialAmount: 30_000,
      payments: [
        { amount: 8_500, daysSincePayment: 12 },
        { amount: 4_200, daysSincePayment: 3 },
      ],
    },
  },
  {
    en: { place: 'Sugar Ring', title: 'Box of six donuts' },
    ko: { place: '슈가링', title: '도넛 6개 세트' },
    code: '267749013852',
    daysUntilExpiry: 118,
    illustration: 'donut',
  },
  {
    en: { place: 'Hillside Burger', title: 'Cheeseburger meal' },
    ko: { place: '언덕버거', title: '치즈버거 세트' },
    code: '394861207745',
    daysUntilExpiry: 361,
    illustration: 'burger',
  },
  {
    en: { place: 'Maple Coffee', title: 'Vanilla latte' },
    ko: { place: '메이플커피', title: '바닐라 라떼' },
    code: '482166049273',
    daysUntilExpiry: 30,
    daysSinceUse: 1,
    illustration: 'latte',
  },
  {
    en: { place: 'Brick Oven', title: 'Large pizza' },
    ko: { place: '브릭오븐', title: '페퍼로니 피자 라지' },
    code: '108352946671',
    daysUntilExpiry: 17,
    daysSinceUse: 4,
    illustration: 'pizza',
  },
  {
    en: { place: 'Scoop House', title: 'Pint of ice cream' },
    ko: { place: '아이스하우스', title: '파인트 아이스크림' },
    code: '571903468824',
    daysUntilExpiry: 9,
    daysSinceUse: 15,
    isImageDeleted: true,
    illustration: 'iceCream',
  },
  {
    en: { place: 'Green Mart', title: '₩5,000 off groceries' },
    ko: { place: '그린마트', title: '장보기 5,000원 할인' },
    code: '880073152946',
    daysUntilExpiry: -20,
    daysSinceUse: 32,
  },
  {
    en: { place: 'Wool & Pine', title: '15% off winter coats' },
    ko: { place: '울앤파인', title: '겨울 코트 15% 할인' },
    code: 'WINTER15',
    daysUntilExpiry: -5,
  },
];

/** "Share a sample coupon" cycles through these. Their codes differ from the saved ones. */
export const SHARED_COUPONS = [
  {
    en: { place: 'Maple Coffee', title: 'Caramel latte' },
    ko: { place: '메이플커피', title: '카라멜 마키아토' },
    code: '482173920564',
    daysUntilExpiry: 10,
    illustration: 'latte',
  },
  {
    en: { place: 'Scoop House', title: 'Triple scoop cup' },
    ko: { place: '아이스하우스', title: '트리플 아이스크림' },
    code: '571928406137',
    daysUntilExpiry: 31,
    illustration: 'iceCream',
  },
  {
    en: { place: 'Brick Oven', title: 'Family pizza set' },
    ko: { place: '브릭오븐', title: '패밀리 피자 세트' },
    code: '108377215098',
    daysUntilExpiry: 60,
    illustration: 'pizza',
  },
] satisfies SampleCoupon[];
