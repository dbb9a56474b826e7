import { GENERIC_NAME } from '../data/vocabulary';
import { selectFirst } from '../selectDefined';
import type { ParsedText } from '../text/parseText';
import { findMatches } from '../text/patterns';
import {
  createSpan,
  getTextBefore,
  matchSpan,
  sliceSpan,
  truncateSpan,
  type Span,
} from '../text/spans';

/** An offer is stated near the top; the rest is terms and footers. */
const OFFER_SEARCH_LENGTH = 1500;
const CONTEXT_LENGTH = 48;

// " with code" after "20% off sitewide"
const ENGLISH_OFFER_END =
  /[.!?,;:*](?!\d|co| get\b)|[\n\t(|]| [–—-] |[^ -~£€’é]| (?:with (?:the |promo |voucher |discount |coupon )?code|w(?=\/)|using|use|when|if|at|until|till|through|thru|now|today|tonight|this|is|are|has|expires?|ends?|valid|before|by|from|code|just|and get|on us|to (?:use|spend|help|say|thank|celebrate|make|welcome|your (?:account|wallet|card))|as (?:a|our)|because|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d+)\b/i;

const ENGLISH_OFFERS = [
  // "$50.00 Bookhaven gift card"
  /[$£€]\d[\d.,]{0,8} (?:[\w'’&.-]{1,20} ){0,4}?(?:e-?)?gift ?(?:card|voucher|certificate)/i,
  // "20% off every umbrella", "buy one get one free" or "free skate rental"
  /(?:\b(?:extra|up to) )?(?:(?:[$£€]|\bRs\.? ?)\d[\d.,]{0,8} off|\b\d\d? ?% (?:off|discount)|\bsave [$£€]?\d|\bbuy (?:one|two|any|\d)[a-z\d ]{0,24},? get|\bbogo|(?:\bhalf|\b1\/2)[- ]price|\b\d[- ]for[- ]\d|(?<!toll.|feel |is |are |-)\b(?:free|complimentary) (?!to\b|msg|returns)[a-z\d]).{0,70}(?:\nfree\b)?/i,
  // "$5 reward"
  /[$£€]\d[\d.,]{0,8} (?:[\w'’]{1,20} ){0,2}?(?:rewards?|credit|e?-?voucher|coupon|cash|bonus)\b/i,
];

// "Trailhead Outfitters Gift Card"
const NAMED_GIFT_CARD =
  /\b(?!An? |Your )(?:[A-Z][\w'’&]{1,20} ){0,3}(?:[a-z]{3,10} (?=voucher))?(?:e-?)?(?:[Gg]ift ?(?:[Cc]ard|[Cc]ertificate|[Vv]oucher)|GIFT (?:CARD|VOUCHER|CERTIFICATE)|voucher)/;

const QUOTED_KOREAN_OFFERS = [
  // "'아메리카노 1잔' 쿠폰"
  /['"‘“「<[]([^\n'"’”」>\]]{2,40})['"’”」>\]] ?(?:쿠폰|교환권|기프티콘|[을를이가] (?:선물|보내|드|도착|발급|지급))/,
  // "[생일 축하 3천원 쿠폰]"
  /['"‘“「<[]([^\n'"’”」>\]]{5,40}(?:쿠폰|[환용인품액원]권))['"’”」>\]]/,
];
/** The words that end a Korean offer phrase, most specific first. */
const KOREAN_OFFER_NOUNS = [
  // "30% 할인" or "무료 쿠폰"
  /(?:\d ?%|\d[만천]? ?원) ?(?:추가 |즉시 |중복 )?(?:할인|우대|적립금?)(?: ?쿠폰|권)?|(?:무료|증정|할인|1\+1) ?(?:쿠폰|[가-힣]{0,2}권)|(?:무료 ?)?증정|1\+1/g,
  // "금액권 1만원"
  /(?:쿠폰(?! ?(?:번호|코드|함))|기프티콘|기프트 ?카드|[환용인품액원람유사장회험]권)(?: \d[\d,만천]{0,8}(?:원권?|매))?/g,
  // "1잔" or "무료"
  /\d(?:잔|개|병|판|접시|인분)(?: 무료| 서비스)?(?!월)|무료(?! ?(?:수신|거부))/g,
];
// "두피 클리닉 ": up to four words without a particle or verb ending
const KOREAN_MODIFIERS =
  /(?<![가-힣A-Za-z\d(]|\d[,./:])(?:(?:[가-힣A-Za-z\d+%]|[,./:](?=\d)|[·&]|\((?:[A-Za-z]{1,8}|[대중소]인?)\)){1,12}(?<!(?<![가마])을|[은는를에께면고서며게해의로도만님신한된나다쓴]|[세해어아에예네]요|까지|부터|맞이|이상|[님분]이|(?:구매|주문|방문|결제| )시) ){0,4}[가-힣A-Za-z\d,]{0,12}$/;
// " 아메리카노 Tall을 보내드립니다" after the place
const PRODUCT_AFTER_PLACE =
  /^\]? ((?:(?![님께]|에서)[^\n.,!]){2,30}?)(?:[을를] (?:보내|드|선물|증정)| 선물이 도착|(?<=세트|콤보|케이크|아메리카노|라떼)(?:\n|$))/;

function omitGenericOffer(offer?: Span, place?: Span): Span | undefined {
  return offer && offer.text !== place?.text && !GENERIC_NAME.test(offer.text)
    ? offer
    : undefined;
}

function addModifiers(text: Span, noun: RegExpExecArray): Span {
  const before = getTextBefore(text.text, noun.index, CONTEXT_LENGTH);
  const modifiers = KOREAN_MODIFIERS.exec(before)?.[0] ?? '';
  return sliceSpan(
    text,
    noun.index - modifiers.length,
    noun.index + noun[0].length,
  );
}

function findKoreanOffer(text: Span, place?: Span): Span | undefined {
  return (
    selectFirst(QUOTED_KOREAN_OFFERS, pattern =>
      omitGenericOffer(matchSpan(text, pattern), place),
    ) ??
    selectFirst(KOREAN_OFFER_NOUNS, pattern =>
      selectFirst(findMatches(pattern, text.text), noun =>
        omitGenericOffer(addModifiers(text, noun), place),
      ),
    )
  );
}

function findEnglishOffer(text: Span): Span | undefined {
  const offer = selectFirst(ENGLISH_OFFERS, pattern =>
    matchSpan(text, pattern),
  );
  return offer
    ? truncateSpan(offer, ENGLISH_OFFER_END)
    : matchSpan(text, NAMED_GIFT_CARD);
}

/** Finds the offer inside a sentence. */
export function findOfferPhrase(
  { maskedText, isKorean }: ParsedText,
  place?: Span,
): Span | undefined {
  const text = createSpan(maskedText.slice(0, OFFER_SEARCH_LENGTH));
  return isKorean
    ? (findKoreanOffer(text, place) ??
        (place && matchSpan(sliceSpan(text, place.end), PRODUCT_AFTER_PLACE)))
    : findEnglishOffer(text);
}
