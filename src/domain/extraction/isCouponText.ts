import type { LabelKind } from './data/labels';
import type { ParsedText } from './text/parseText';
import { joinPatterns } from './text/patterns';
import type { Span } from './text/spans';

const COUPON_WORD = joinPatterns(
  // "교환권". A receipt's "쿠폰할인 -1,000" is a coupon that has been spent.
  /쿠 ?폰(?! ?(?:할인|사용|적용)[\s:]{0,3}-?\d)|[교상] ?[환품] ?권|(?:이용|할인|금액|관람|입장|예매|식사|초대|시음|체험)권|기프[티트]|깊티|바우처|교환처|사용처|(?:할인|프로모션) ?코드/,
  // "gift card" or "20% off"
  /\b(?:coupon|e?-?voucher|promo|e-?gift|gift ?(?:card|certificate)|redeem|(?:discount|offer|claim) code|bogo|save (?:[$£€]\d|\d+%))|[\d%] off\b/,
);

const OFFER_WORD = joinPatterns(
  // "증정"
  /할인|무료(?! ?(?:수신|거부))|증정|선물|혜택|경품|적립금|포인트|마일리지|캐시|서비스로|공짜|반값|세일|특가|우대|까지 ?사용|\d\+\d/,
  // "on us"
  /\b(?:(?<!(?:you|I['’]m|feel) )free|off|offers?|rewards?|save|sale|deals?|discount|credit|points|bonus|cash|gift|treat|complimentary|price|on us|on the house|valid|pass)\b/,
);

const OTHER_MESSAGE = joinPatterns(
  // A sign-in code: "인증번호 [730194]"
  /인증 ?(?:번호|코드)\D{0,6}\d{4,8}(?![ -]?\d)|본인 ?(?:확인|인증)|\b(?:verification|sign-?in|log-?in|one-time|authentication|confirmation|reset|2fa) (?:pass)?code|\bsecurity code is|\byour \w+ code is:? \d{4,8}\b|\b(?:otp|passcode)\b|\b(?:never|not|don't) share/,
  // A payment or bill: "일시불"
  /일시불|승인 ?(?:번호|취소)|영수증|청구 ?금액|납부|[입출송]금|이체|받는 ?계좌|결제 ?예정|\b(?:subtotal|(?:amount|payment|balance|total) due|is due|your bill|statement|invoice|direct debit|was charged|auto-?renew|renews|renewal|payment method|overdue|trial (?:ends|expires)|parking session)/,
  // A delivery: "운송장"
  /송장|택배|배송 ?(?:완료|출발|예정)|\b(?:tracking|has shipped|out for delivery|your (?:parcel|package)|ready for (?:pickup|collection))\b/,
  // An appointment, a trip or a document: "boarding pass"
  /진료|검진|탑승|승차권|예약 ?(?:번호|일시|이? ?확정)|면허|여권|인증서|비밀번호|\b(?:appointment|boarding|reservation|check-in|booking (?:ref|confirm)|passport|licen[cs]e|password|policy (?:no|number)|(?:insurance|warranty|subscription|registration) (?:expires|will expire)|prescription is)/,
);

function hasLabel({ lines }: ParsedText, kinds: LabelKind[]): boolean {
  return lines.some(({ labels }) =>
    labels.some(({ kind }) => kinds.includes(kind)),
  );
}

/** Receipts, deliveries and sign-in codes also hold numbers, dates and shop names. */
export function isCouponText(
  parsed: ParsedText,
  code?: Span,
  expiry?: Span,
): boolean {
  const hasExpiryLabel = hasLabel(parsed, ['expiry', 'updatedExpiry']);
  const hasCouponLayout =
    hasExpiryLabel &&
    expiry &&
    (hasLabel(parsed, ['title', 'code']) || (code && parsed.chains.length > 0));
  if (hasCouponLayout || COUPON_WORD.test(parsed.maskedText)) {
    return true;
  }
  if (OTHER_MESSAGE.test(parsed.maskedText)) {
    return false;
  }
  return (
    hasExpiryLabel ||
    code !== undefined ||
    (expiry !== undefined && parsed.chains.length > 0) ||
    OFFER_WORD.test(parsed.maskedText)
  );
}
