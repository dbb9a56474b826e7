import { joinPatterns } from '../text/patterns';

// Patterns named *_BEFORE read the part of the sentence before a date, without
// its FILLER. Patterns named *_AFTER read the part after its weekday and time.

// " at 11:59pm (PST) on Friday, the " between "expires" and a date
export const FILLER =
  /(?:[\s,:.([@]|\b(?:on|at|is|the|this|next|of|date|midnight|noon|tonight|today|tomorrow|local time|close of business|end of day|(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?|[pmce][sd]?t|a[ecw][sd]t|gmt|bst|utc|kst|pacific|eastern|central|time)\b|\b\d\d?(?:[:.]\d\d)? ?[ap]\.?m\b|\b\d\d?:\d\d){1,20}$/i;

export const EXPIRY_BEFORE = joinPatterns(
  // "Offer expires"
  /\bexp(?:[i1l]r(?:es?|ed|ing|y|ation))?(?: in \d+ days?| soon)?[ –—-]*$/,
  // "valid in store until"
  /\b(?:valid|good|redeem(?:able|ed)?|used?|usable|spen[dt]|works?|active|claim|yours)\b.{0,50}\b(?:until|till?|through|thru|by|before|up to|and including)$/,
  // "valid to", "void after", "extended to"
  /\b(?:valid (?:up ?)?to|(?:void|not valid|invalid|(?:cannot|can['’]t|not) be (?:used|redeemed)|expires?) after|extended\b.{0,40}\b(?:to|until|through))$/,
  // "last day to use it is"
  /\blast day to (?:use|redeem|spend)\b.{0,30}$/,
  // "만료 예정" or "유효기간이"
  /(?:(?:만료|소멸)(?: ?예정)?|(?:유효|사용) ?기[간한]이)$/,
);

export const EXPIRY_AFTER = joinPatterns(
  // "까지 매장에서 사용"
  /^[.)\]]? ?까지.{0,16}?(?:사용|이용|교환|유효|쓰|쓸|써|연장(?:되었|됐|해 ?드|했))/,
  // " is the last day"
  /^ is (?:the|your) (?:last day|deadline|expir)/,
  // "에 만료됩니다", "이후에는 사용할 수 없습니다"
  /^[.)]? ?(?:에|부로|자로)? ?(?:자동 ?)?(?:만료|소멸|사라)|^ ?(?:이후|[이가] 지나면).{0,12}(?:소멸|만료|사라|불가|수 없)/,
);

// "쿠폰은" or "This code": the deadline that follows belongs to the coupon itself
export const COUPON_SUBJECT =
  /(?:쿠폰|코드|[환품인]권)[은는의]|\b(?:code|coupon|voucher)\b/i;

// "Membership valid until" or "포인트 소멸 예정일": the word before a label names what expires
export const ACCOUNT_EXPIRY_BEFORE =
  /(?:포인트|마일리지|등급|회원권|멤버십)(?:[이은]|의? ?(?:유효 ?기간|만료일|소멸 ?(?:예정)?일)[은이]?)$|\b(?:points|miles|membership|status) (?:expir\w+|(?:is |are )?valid (?:until|through|thru|to))$/i;

// "820P는" or "Your points expire"
export const POINTS_SUBJECT =
  /(?:포인트|마일리지|적립금|\d ?P|\b(?:[Pp]oints|[Mm]iles|[Ss]tars|status|tier)\b)(?!.*(?:쿠폰|권|coupon|voucher|reward|offer))/;

// "expired" before a date or "만료되었습니다" after it; a line feed stands for the date
export const PAST_EXPIRY =
  /\b(?:expired|ended)\n|\n.{0,4}(?:만료|소멸|종료)(?:되었|됐|되어|된 )/i;

// "now through", "Offer ends" or "(~"
export const DEADLINE_BEFORE =
  /(?:\b(?:until|till?|through|thru|ends?|ending|by|before|deadline|no later than|past|last day)|~)$/i;

// "까지", "한 달간" or " only"
export const DEADLINE_AFTER =
  /^[.)\]]? ?(?:까\s?지|전까지|마감|종료|한 ?달|(?:단 )?하루|당일(?:만| 한정|에 한)|only\b|限)/i;

// "Valid" before the only day of an offer, or "9–" before "19 September"
export const VALIDITY_BEFORE =
  /(?:\bvalid(?: only| for)?|\b(?:one day|today) only|\b\d\d?(?:st|nd|rd|th)? ?(?:[–-]|to))$/i;

// "starts" or "can be used after"
export const START_BEFORE =
  /\b(?:from|start(?:s|ing)?|begin(?:s|ning)?|effective|since|can be (?:used|redeemed) after)$/i;

// "부터", " onwards", or " ~" and " - 2027.0" with no readable end
export const START_AFTER =
  /^\.? ?(?:로? ?부터|~|[–-] ?20\d\d|이후 ?(?:부터|사용 ?가능)|onwards?\b)/;

// "Ordered" or "(발행"
export const ISSUE_BEFORE =
  /(?:\b(?:issued?|purchased|ordered|placed|sent|received|bought|earned)|(?:발행|발급|구매|결제|주문|발송|수신)일?)$/i;

// "에 발급된"
export const ISSUE_AFTER =
  /^ ?(?:에 )?(?:발행|발급|구매|구입|지급|수신)(?! ?(?:시|분|고객|예정))/;

/** These contain an expiry label or cue, so they take precedence over it. */
export const NON_EXPIRY_BEFORE = joinPatterns(
  // "Not valid until" or "excluding"
  /\b(?:not (?:valid|available)|(?:cannot|can['’]t|not) be (?:used|redeemed)|exclud\w+|except|blackout\b.{0,12})(?: from| between| until| before)?$/,
  // "originally expired" or "Your warranty expires"
  /\b(?:(?:was|originally|previously)(?: (?:due|set) to)? (?:expir\w+|end)|(?:trial|membership|subscription|plan|policy|warranty) (?:ends|expires))$/,
  // "Visa ending in 2208 (exp"
  /\bending (?:in )?\d{4}\W{1,3}exp\w*$/,
);

export const OTHER_SUBJECT_BEFORE = joinPatterns(
  // "orders can be returned until"
  /\b(?:return(?:ed)?|(?<!free )returns|refund(?:s|ed)?|exchanged?|cancel(?:led|lations?)?|rsvp|entries|winners?|drawn?|sweepstakes|survey|renews?|closed|due)\b[^,;]{0,30}$/,
  // "ships by", "for travel through"
  /\b(?:ships?|shipped|arrives?|delivered|(?<!free )delivery|depart\w*|(?:for|on) (?:travel|stays?|flights)|travel|fly|stay|earn(?:ed)?|pay|reply|respond)(?: (?:by|before|until|through|thru|between|from|completed by))?$/,
  // "기간 연장 신청은"
  /(?:연장|환불|취소|반품|응모|추첨|발표|납부|입금|접수|점검|배송지|기존|변경 ?전)(?![^,]{0,6}(?:불가|되어|되었|된|완료))[^,]{0,14}$/,
);

export const OTHER_SUBJECT_AFTER = joinPatterns(
  // "까지 환불을 신청", "은 휴무"
  /^(?:(?!사용|이용|교환|유효|할인|쿠폰)[^,(/※]){0,14}(?:연장 ?(?:신청|가능|하실|할|이 가능)|(?:환불|취소|반품)(?!.{0,6}불가)|응모|추첨|발표|납부|입금|제출|출고|휴무|휴점|휴관|점검|배송지|설문)/,
  // "까지 다운로드": the deadline to obtain a coupon
  /^\)? ?까지 (?:다운|내려받|받을 수|받으세요|가입|리뷰|후기)(?!.{0,12}(?:사용|이용))/,
  // "은 사용 불가"
  /^\)? ?(?:[은는]|에는|까지는|기간에?[은는]?)? ?(?:(?:사용|이용)[이 ]{0,2}(?:불가|제한|(?:할|하실) 수 없)|제외)/,
  // " for Christmas delivery"
  /^ (?:for\b.{0,24}\b(?:delivery|arrival|chance)|to (?:win|enter|be entered|(?:get|receive) it))\b/,
);
