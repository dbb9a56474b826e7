import { ISSUER, SCREEN_TEXT, SENTENCE } from '../data/vocabulary';
import { findMisreadChain } from '../text/findChains';
import type { ParsedText } from '../text/parseText';
import { joinPatterns } from '../text/patterns';
import {
  findRangeAt,
  removePrefix,
  MASK_CHARACTER,
  truncateSpan,
  type Span,
} from '../text/spans';

const MAX_NAME_LENGTH = 40;

// "전국 ", "(주)", "any participating " or "Your "
const NAME_PREFIX =
  /^(?:전국 |\(주\) ?|\[|(?:(?:any|all|participating|your|local|nearest|selected|an?|this|our|my|enjoy|use|get|here['’]s) ){1,3})/i;
// " 전 매장(일부 제외)" or ", 12 High Street"
const REMARK =
  /\t|[(<\]]|,(?! ?(?:[가-힣]|[A-Z]{2}))| [/|·•–—-] |\. | (?:전국|전 ?(?:매장|지점|점)|모든|오프라인|일부|및|매장(?![가-힣]))|(?: ?매장)?(?:에서|입니다|이며|이고)| (?:stores?|locations?|restaurants|outlets|branches|nationwide|only|or|online|in)\b/;
// " Rewards" or " 멤버십" after a name
const PROGRAM_SUFFIX =
  / (?:rewards?|alerts?|offers|deals|perks|insiders?|vip|e?club|team|support|newsletter|customer \w+|e?-?gift(?: ?cards?)?|멤버십|고객센터|알림|안내|이벤트|쿠폰)$/i;
// " 온라인몰" after a chain, as opposed to a branch such as " 역삼점"
const SALES_CHANNEL =
  /^ .{0,12}(?:앱|몰|[온프]라인|매장|홈페이지|가맹점|편의점|주유소|영화관|APP)/;
// The link in "Shop: https://example.com"
const ADDRESS = new RegExp(MASK_CHARACTER);
// "CU"
const LETTERS = /[A-Za-z가-힣].|.[A-Za-z가-힣]/;

const NOT_A_NAME = joinPatterns(
  // "[Web발신]", "[생일 쿠폰]" or "전국 매장"
  /발신|광고|안내|알림|공지|이벤트|쿠폰|선물|당첨|혜택|특가|할인|만료|유의|주의|사항|방법|필독|긴급|단독|한정|축하|감사|도착|고객|회원|기간|번호|상품|교환|사용|확인|방문|문의|사정|따라|오[전후] ?\d|\d[월일]|^(?:전국|전|모든|일부|해당|가까운|아래|온라인|오프라인|공식|제휴)? ?(?:매장|지점|가맹점|홈페이지|앱|몰|편의점)?$/,
  // "Reminder:" or "at Checkout"
  /^(?:(?:the|a|an|your|our|my|this|all|any|fwd?|re|from|to|subject|date|sent|note|ps|reminder|alert|notice|update|important|urgent|hurry|psst|hi|hey|hello|dear|congrat\w+|good|great|news|last|final|chance|call|hours|flash|sale|deal|offer|special|exclusive|limited|time|today|tonight|only|new|vip|members?|free ?msg|msg|ad|sms|mms|promo|code|coupon|voucher|rewards?|digital|e?-?gift|card|birthday|welcome|holiday|christmas|black|cyber|spring|summer|autumn|fall|winter|weekend|checkout|online|in-store|stores?|locations?|participating|app|stop|help|ice|hot|[a-z]{3,6}day|january|february|march|april|may|june|july|august|september|october|november|december)\b ?){1,5}$/,
);

/** Removes the remarks around a name. Returns undefined when no name remains. */
export function readPlaceName(
  parsed: ParsedText,
  value: Span,
): Span | undefined {
  const name = [REMARK, PROGRAM_SUFFIX].reduce(
    truncateSpan,
    removePrefix(truncateSpan(value, ADDRESS), NAME_PREFIX),
  );
  const chain = findRangeAt(parsed.chains, name.start);
  if (
    chain &&
    (chain.end >= name.end ||
      SALES_CHANNEL.test(parsed.text.slice(chain.end, name.end)))
  ) {
    return chain;
  }
  const isName =
    name.text.length <= MAX_NAME_LENGTH &&
    LETTERS.test(name.text) &&
    ![NOT_A_NAME, ISSUER, SCREEN_TEXT, SENTENCE].some(pattern =>
      pattern.test(name.text),
    );
  return isName ? (findMisreadChain(name) ?? name) : undefined;
}
