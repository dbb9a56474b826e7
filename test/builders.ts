import { toCalendarDate } from '../src/domain/dates';
import type {
  Benefit,
  BenefitDetails,
  OffsetDays,
} from '../src/types/benefit.types';

let benefitCount = 0;

export function buildDetails(
  overrides: Partial<BenefitDetails> = {},
): BenefitDetails {
  return {
    title: 'Iced Americano',
    place: 'Maple Coffee',
    code: null,
    note: null,
    expiresOn: '2027-01-18',
    offsets: [7, 1, 0],
    ...overrides,
  };
}

/** An active, manually entered benefit that expires 10 days after the fake clock's default date. */
export function buildBenefit(overrides: Partial<Benefit> = {}): Benefit {
  benefitCount += 1;
  return {
    id: `benefit-${benefitCount}`,
    userId: 'user-1',
    ...buildDetails(),
    status: 'active',
    sourceType: 'manual',
    sourceText: null,
    imagePath: null,
    imageAspectRatio: null,
    decodedCode128: null,
    balance: null,
    usedAt: null,
    expiredAt: null,
    imageDeletedAt: null,
    createdAt: new Date(2027, 0, 1, 12),
    updatedAt: new Date(2027, 0, 1, 12),
    ...overrides,
  };
}

const TITLES = [
  '아이스 아메리카노 Tall',
  '황금올리브 치킨 + 콜라 1.25L',
  '모바일 상품권 3만원권',
  'Caffè Latte',
  '생일 케이크 교환권 🎂',
  '20% off your next order',
  '영화 관람권 2매',
];
const PLACES = ['스타벅스', 'Maple Coffee', null, 'GS25', '파리바게뜨'];
const OFFSETS: OffsetDays[][] = [[7, 1, 0], [14, 7, 3, 1, 0], [1]];

function buildVariedSource(index: number, code: string): Partial<Benefit> {
  return index % 4 === 3
    ? {
        sourceType: 'text',
        sourceText: `[Web발신]\n선물이 도착했어요.\n쿠폰번호 ${code}\n매장에서 이 번호를 보여주세요.`,
      }
    : {
        sourceType: 'image',
        imagePath: `image-${index}.png`,
        imageAspectRatio: 0.6,
        decodedCode128: code,
      };
}

function buildVariedState(index: number): Partial<Benefit> {
  const archivedAt = new Date(2027, 0, 2 + (Math.floor(index / 10) % 6), 18);
  const payments = [
    { id: `payment-${index}`, amount: 4500, paidOn: '2027-01-02' },
  ];
  const states: Partial<Benefit>[] = [
    { status: 'used', usedAt: archivedAt },
    { status: 'expired', expiredAt: archivedAt, expiresOn: '2027-01-01' },
    { balance: { currencyCode: 'KRW', initialAmount: 30_000, payments } },
  ];
  return states[index % 10] ?? {};
}

/** Deterministic: 80% are active and expire within 150 days of the fake clock's default date, and 75% have an image. */
export function buildVariedBenefits(totalCount: number): Benefit[] {
  return Array.from({ length: totalCount }, (_, index) => {
    const code = String(48_219_035 * (index + 1)).padStart(12, '0');
    return buildBenefit({
      id: `00000000-0000-4000-8000-${code}`,
      title: `${TITLES[index % TITLES.length]} #${index}`,
      place: PLACES[index % PLACES.length],
      code,
      note: index % 6 === 0 ? '민지가 보낸 생일 선물' : null,
      expiresOn: toCalendarDate(
        new Date(2027, 0, 8 + (((index + 1) * 37) % 150)),
      ),
      offsets: OFFSETS[index % OFFSETS.length],
      ...buildVariedSource(index, code),
      ...buildVariedState(index),
    });
  });
}
