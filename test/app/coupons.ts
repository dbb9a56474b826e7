import type { Benefit } from '../../src/types/benefit.types';
import type { IncomingFile } from '../../src/types/import.types';
import { buildBenefit } from '../builders';
import type { FakeAdapters } from '../fakes/createFakeAdapters';
import { buildRecognition } from '../fakes/fakeImageRecognizer';

export function buildCouponText(title = 'Latte', code = '482190357716') {
  return [
    `상품명: ${title}`,
    '교환처: Maple Coffee',
    '유효기간: 2027.03.05',
    `쿠폰번호: ${code}`,
  ].join('\n');
}

/** Returns one source image per title and queues the text that recognition finds in it. */
export function addCouponImages(
  { imageRecognizer, imageStorage }: FakeAdapters,
  titles: string[],
): IncomingFile[] {
  return titles.map((title, index) => {
    const code = String(482190357716 + index);
    imageRecognizer.queueResult(buildRecognition(buildCouponText(title, code)));
    return imageStorage.addSourceFile();
  });
}

export function buildImageBenefit(overrides: Partial<Benefit> = {}): Benefit {
  return buildBenefit({
    sourceType: 'image',
    imagePath: 'coupon.png',
    imageAspectRatio: 0.6,
    ...overrides,
  });
}

export function buildGiftCard(overrides: Partial<Benefit> = {}): Benefit {
  return buildBenefit({
    title: 'Gift card',
    balance: { currencyCode: 'KRW', initialAmount: 30_000, payments: [] },
    ...overrides,
  });
}

export function buildUsedBenefit(overrides: Partial<Benefit> = {}): Benefit {
  return buildBenefit({
    status: 'used',
    usedAt: new Date(2027, 0, 5, 12),
    ...overrides,
  });
}
