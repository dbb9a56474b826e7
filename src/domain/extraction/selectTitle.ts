import { OFFER, SENTENCE } from './data/vocabulary';
import { isProductText } from './findProductLines';
import { getSegments, type ParsedText } from './text/parseText';
import { selectFirst } from './text/patterns';
import {
  createSpan,
  matchSpan,
  removePrefix,
  sliceSpan,
  trimSpan,
  truncateSpan,
  type Span,
} from './text/spans';
import type { Segment } from './text/splitSegments';

/** An offer is stated near the top; the rest is terms and footers. */
const OFFER_SEARCH_LENGTH = 1500;
const CONTEXT_LENGTH = 48;
// A column gap or " / " after a labelled value
const VALUE_END = /\t| [/|] /;
// "\n라 1.25L\n▶": an unbulleted line between two labelled lines
const WRAPPED_REMAINDER =
  /^\n[가-힣A-Za-z\d(+][^\n:]{0,24}(?=\n(?:[^\w\s가-힣] ?)?[가-힣 ]{2,8}:)/;
// "[본죽] " or "메가MGC커피_" around the place at the start of a title
const PLACE_SUFFIX = /^(?:[\])] ?|[_ ])/;
// "(광고)" or "[Web발신]"
const MESSAGE_MARKER = /\(광고\)|발신\]/;
// "이 문자를 보여주시면 "
const LEADING_CLAUSE =
  /^.{2,40}(?:시면|하면|(?:구매|주문|결제|방문|제시) ?시|님께|분께) (?=.{4})/;
// " with code SAVE25" or "이 도착" after an offer
const TRAILING_CLAUSE =
  / (?:with|use|using) (?:promo )?code\b|(?<=쿠폰|권)이? (?:도착|발급|지급)$/i;
// "Gift Card" or "금액권", which says too little without the brand
const GENERIC_NAME =
  /^(?:(?:e-?)?gift ?(?:card|voucher)|rewards?|coupon|voucher|\S{2,5}권|쿠폰|기프티콘)$/i;
// " with code" after "20% off sitewide"
const ENGLISH_OFFER_END =
  /[.!?,;:*](?!\d)|[\n\t(|]| [–—-] |[^ -~£€’é]| (?:with (?:the |promo |voucher |discount |coupon )?code|w(?=\/)|using|use|when|if|at|until|till|through|thru|now|today|tonight|this|is|are|has|expires?|ends?|valid|before|by|from|code|just|and get|on us|to (?:use|spend)|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d+)\b/i;

const ENGLISH_OFFERS = [
  // "$50.00 Bookhaven gift card"
  /[$£€]\d[\d.,]{0,8} (?:[\w'’&.-]{1,20} ){0,4}?(?:e-?)?gift ?(?:card|voucher|certificate)/i,
  // "20% off every umbrella", "buy one get one free" or "free skate rental"
  /(?:(?:[$£€]|\bRs\.? ?)\d[\d.,]{0,8} off|\b\d\d? ?% (?:off|discount)|\bsave [$£€]?\d|\bbuy (?:one|two|\d),? get|\bbogo|(?:\bhalf|\b1\/2)[- ]price|\b\d[- ]for[- ]\d|(?<!toll.|feel |is |are |-)\b(?:free|complimentary) (?!to\b|msg)[a-z\d]).{0,70}/i,
  // "$5 reward"
  /[$£€]\d[\d.,]{0,8} (?:[\w'’]{1,20} ){0,2}?(?:rewards?|credit|voucher|coupon|cash|bonus)\b/i,
];

const KOREAN_OFFERS = [
  // "'아메리카노 1잔' 쿠폰"
  /['"‘“「<[]([^\n'"’”」>\]]{2,40})['"’”」>\]] ?(?:쿠폰|교환권|기프티콘|[을를] (?:선물|보내|드))/,
  // "[생일 축하 3천원 쿠폰]"
  /['"‘“「<[]([^\n'"’”」>\]]{5,40}(?:쿠폰|[환용인품액원]권))['"’”」>\]]/,
];
// "무료 쿠폰" or "30% 할인"
const KOREAN_OFFER_END =
  /(?:\d ?%|\d[만천]? ?원) ?(?:추가 |즉시 |중복 )?(?:할인|우대|적립금?)(?: ?쿠폰|권)?|(?:무료|증정|할인|1\+1) ?(?:쿠폰|[가-힣]{0,2}권)|무료 ?증정|증정|1\+1/;
// "쿠폰"
const KOREAN_COUPON_NOUN =
  /쿠폰(?! ?(?:번호|코드|함))|기프티콘|기프트 ?카드|[가-힣]{0,2}[환용인품액원람]권/;
// "두피 클리닉 ": up to four words without a particle or verb ending
const KOREAN_MODIFIERS =
  /(?<![가-힣A-Za-z\d,/.])(?:[가-힣A-Za-z\d,/.+%]{1,12}(?<![은는을를에께면고서며게해의로도만,.님신한된나]|까지|부터|맞이|이상|[님분]이) ){0,4}[가-힣A-Za-z\d,]{0,12}$/;
// "Trailhead Outfitters Gift Card"
const NAMED_GIFT_CARD =
  /\b(?!An? |Your )(?:[A-Z][\w'’&]{1,20} ){0,3}(?:[a-z]{3,10} (?=voucher))?(?:e-?)?(?:[Gg]ift ?(?:[Cc]ard|[Cc]ertificate|[Vv]oucher)|GIFT (?:CARD|VOUCHER|CERTIFICATE)|voucher)/;

function readLabelledTitle(
  { maskedText }: ParsedText,
  segment: Segment,
): Span | undefined {
  const remainder =
    WRAPPED_REMAINDER.exec(
      maskedText.slice(segment.end, segment.end + CONTEXT_LENGTH),
    )?.[0] ?? '';
  const isWrapped =
    !segment.isDetached &&
    !SENTENCE.test(remainder) &&
    !/\d{4}/.test(remainder);
  const value = createSpan(
    segment.text + (isWrapped ? remainder : ''),
    segment.start,
  );
  const title = truncateSpan(trimSpan(value), VALUE_END);
  const isTitle =
    segment.isDetached || !segment.isHeading
      ? isProductText(title.text)
      : title.text !== '';
  return isTitle ? { ...title, text: title.text.replace('\n', '') } : undefined;
}

/** "파리바게뜨 고구마 케이크" is the brand line and the product name in one. */
function removePlacePrefix(title: Span, place?: Span): Span {
  const placeIndex = place ? title.text.indexOf(place.text) : -1;
  if (!place || placeIndex < 0 || placeIndex > 1) {
    return title;
  }
  const remainder = title.text.slice(placeIndex + place.text.length);
  const text = remainder.replace(PLACE_SUFFIX, '');
  return text === remainder || text === '' || GENERIC_NAME.test(text)
    ? title
    : {
        text,
        start: title.start + title.text.length - text.length,
        end: title.end,
      };
}

function findKoreanOffer(text: Span): Span | undefined {
  return (
    selectFirst(KOREAN_OFFERS, pattern => matchSpan(text, pattern)) ??
    selectFirst([KOREAN_OFFER_END, KOREAN_COUPON_NOUN], pattern => {
      const noun = matchSpan(text, pattern);
      const modifiers =
        noun &&
        matchSpan(
          sliceSpan(text, Math.max(0, noun.start - CONTEXT_LENGTH), noun.start),
          KOREAN_MODIFIERS,
        );
      const offer =
        noun &&
        sliceSpan(text, noun.start - (modifiers?.text.length ?? 0), noun.end);
      return offer && !GENERIC_NAME.test(offer.text) ? offer : undefined;
    })
  );
}

function findOfferPhrase(parsed: ParsedText): Span | undefined {
  const text = createSpan(parsed.maskedText.slice(0, OFFER_SEARCH_LENGTH));
  if (parsed.isKorean) {
    return findKoreanOffer(text);
  }
  const offer = selectFirst(ENGLISH_OFFERS, pattern =>
    matchSpan(text, pattern),
  );
  if (offer) {
    return truncateSpan(offer, ENGLISH_OFFER_END);
  }
  const giftCard = matchSpan(text, NAMED_GIFT_CARD);
  return giftCard && !GENERIC_NAME.test(giftCard.text) ? giftCard : undefined;
}

export function selectTitle(
  parsed: ParsedText,
  {
    productLine,
    place,
    code,
  }: { productLine?: Span; place?: Span; code?: Span },
): Span | undefined {
  const isOtherField = ({ text, start }: Span) =>
    text === place?.text ||
    text === `[${place?.text}]` ||
    start === code?.start;
  const labelledTitle = selectFirst(getSegments(parsed, 'title'), segment => {
    const title = readLabelledTitle(parsed, segment);
    return title && !isOtherField(title) ? title : undefined;
  });
  if (labelledTitle) {
    return labelledTitle;
  }
  const productName =
    productLine && !isOtherField(productLine)
      ? removePlacePrefix(productLine, place)
      : undefined;
  if (productName && OFFER.test(productName.text)) {
    return truncateSpan(
      removePrefix(productName, LEADING_CLAUSE),
      TRAILING_CLAUSE,
    );
  }
  const isCardLayout = parsed.isKorean && !MESSAGE_MARKER.test(parsed.text);
  return (
    (isCardLayout ? productName : undefined) ??
    findOfferPhrase(parsed) ??
    productName ??
    matchSpan(createSpan(parsed.maskedText), NAMED_GIFT_CARD) ??
    getSegments(parsed, 'subject').map(trimSpan)[0]
  );
}
