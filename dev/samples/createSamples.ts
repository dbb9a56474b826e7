import { addDays, subDays } from 'date-fns';

import { toCalendarDate } from '../../src/domain/dates';
import type { Adapters } from '../../src/types/adapters.types';
import type { Balance } from '../../src/types/balance.types';
import type { Benefit } from '../../src/types/benefit.types';
import { readBlob, readBlobBytes } from '../adapters/browserFiles';
import type { Language } from '../phone/deviceStore';
import { COUPON_IMAGE_SIZE, drawCouponImage } from './drawCouponImage';
import {
  SAVED_COUPONS,
  SHARED_COUPONS,
  type SampleCoupon,
} from './sampleCoupons';

const DAYS_SINCE_CREATION = 40;

function formatRelativeDate(now: Date, dayCount: number): string {
  return toCalendarDate(addDays(now, dayCount));
}

function getDetails(coupon: SampleCoupon, language: Language, now: Date) {
  const { place, title, note = null } = coupon[language];
  const expiresOn = formatRelativeDate(now, coupon.daysUntilExpiry);
  return { place, title, note, code: coupon.code, expiresOn };
}

function formatMessage(
  { place, title, code, expiresOn }: ReturnType<typeof getDetails>,
  language: Language,
): string {
  return language === 'ko'
    ? `[${place}] ${title}\n쿠폰번호: ${code}\n사용처: ${place}\n유효기간: ${expiresOn}까지`
    : `[${place}] ${title}\nCode: ${code}\nRedeem at: ${place}\nValid until ${expiresOn}`;
}

function getStatusFields(
  { daysSinceUse, daysUntilExpiry }: SampleCoupon,
  now: Date,
): Pick<Benefit, 'status' | 'usedAt' | 'expiredAt'> {
  if (daysSinceUse !== undefined) {
    const usedAt = subDays(now, daysSinceUse);
    return { status: 'used', usedAt, expiredAt: null };
  }
  if (daysUntilExpiry < 0) {
    const expiredAt = addDays(now, daysUntilExpiry + 1);
    return { status: 'expired', usedAt: null, expiredAt };
  }
  return { status: 'active', usedAt: null, expiredAt: null };
}

function buildBalance({ balance }: SampleCoupon, now: Date): Balance | null {
  if (balance === undefined) {
    return null;
  }
  const payments = balance.payments.map(({ amount, daysSincePayment }) => ({
    id: crypto.randomUUID(),
    amount,
    paidOn: formatRelativeDate(now, -daysSincePayment),
  }));
  return { ...balance, currencyCode: 'KRW', payments };
}

/** Builds the sample benefits and writes their images to imageStorage. */
export function createSampleBenefits(
  { clock, imageStorage }: Adapters,
  userId: string,
  language: Language,
): Promise<Benefit[]> {
  const now = clock.getNow();

  async function createBenefit(coupon: SampleCoupon): Promise<Benefit> {
    const { illustration } = coupon;
    const details = getDetails(coupon, language, now);
    const benefit: Benefit = {
      ...details,
      ...getStatusFields(coupon, now),
      id: crypto.randomUUID(),
      userId,
      offsets: [7, 1, 0],
      balance: buildBalance(coupon, now),
      sourceType: 'image',
      sourceText: null,
      imagePath: null,
      imageAspectRatio: null,
      imageDeletedAt: null,
      decodedCode128: null,
      createdAt: subDays(now, DAYS_SINCE_CREATION),
      updatedAt: now,
    };

    if (illustration === undefined) {
      const sourceText = formatMessage(details, language);
      return { ...benefit, sourceType: 'text', sourceText };
    }
    if (coupon.isImageDeleted) {
      return { ...benefit, imageDeletedAt: now };
    }

    const imagePath = `${benefit.id}.png`;
    const image = await readBlob(
      await drawCouponImage({ ...details, illustration, language }),
    );
    await imageStorage.writeImage(imagePath, await readBlobBytes(image));
    return {
      ...benefit,
      imagePath,
      imageAspectRatio: COUPON_IMAGE_SIZE.width / COUPON_IMAGE_SIZE.height,
      decodedCode128: details.code,
    };
  }

  return Promise.all(SAVED_COUPONS.map(createBenefit));
}

export async function drawSharedSample(
  shareIndex: number,
  language: Language,
  now: Date,
): Promise<Blob> {
  const coupon = SHARED_COUPONS[shareIndex % SHARED_COUPONS.length];
  const dataUrl = await drawCouponImage({
    ...getDetails(coupon, language, now),
    illustration: coupon.illustration,
    language,
  });
  return readBlob(dataUrl);
}
