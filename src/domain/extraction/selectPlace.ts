import {
  ISSUER,
  OFFER,
  SCREEN_TEXT,
  SENTENCE,
  SPONSOR,
} from './data/vocabulary';
import type { ProductLines } from './findProductLines';
import { findMisreadChain } from './text/findChains';
import { getSegments, type ParsedText } from './text/parseText';
import { findMatches, joinPatterns, selectFirst } from './text/patterns';
import {
  createSpan,
  findRangeAt,
  removePrefix,
  trimSpan,
  truncateSpan,
  type Span,
} from './text/spans';

const MAX_NAME_LENGTH = 40;
const CONTEXT_LENGTH = 32;

// "전국 " or "any participating "
const SCOPE_PREFIX =
  /^(?:전국 |(?:(?:any|all|participating|your local|your nearest|selected) ){1,3})/i;
// " 전 매장(일부 제외)" or ", 12 High Street"
const REMARK =
  /\t|[(,<]| [/|·•–—-] |\. | (?:전국|전 ?(?:매장|지점|점)|모든|오프라인|일부|및|매장(?![가-힣]))|(?: ?매장)?(?:에서|입니다|이며|이고)| (?:stores?|locations?|restaurants|outlets|branches|nationwide|only|or|online|in)\b/;
// "점" after "본죽 역삼"
const BRANCH_NAME = /점$/;

const NOT_A_NAME = joinPatterns(
  // "[Web발신]", "[생일 쿠폰]" or "전국 매장"
  /발신|광고|안내|알림|공지|이벤트|쿠폰|선물|당첨|혜택|특가|할인|만료|유의|주의|사항|방법|필독|긴급|단독|한정|축하|감사|도착|고객|회원|기간|번호|상품|교환|사용|오[전후] ?\d|\d[월일]|^(?:전국|전|모든|일부|해당|가까운|아래|온라인|오프라인|공식|제휴)? ?(?:매장|지점|가맹점|홈페이지|앱|몰|편의점)?$/,
  // "Reminder:" or "at Checkout"
  /^(?:(?:the|a|an|your|our|my|this|all|any|fwd?|re|from|to|subject|date|sent|note|ps|reminder|alert|notice|update|important|urgent|hurry|psst|hi|hey|hello|dear|congrat\w+|good|great|news|last|final|chance|call|hours|flash|sale|deal|offer|special|exclusive|limited|time|today|tonight|only|new|vip|members?|free ?msg|msg|ad|sms|mms|promo|code|coupon|voucher|rewards?|digital|e?-?gift|card|birthday|welcome|holiday|christmas|black|cyber|spring|summer|autumn|fall|winter|weekend|checkout|online|in-store|stores?|locations?|participating|app|stop|help|ice|hot|[a-z]{3,6}day|january|february|march|april|may|june|july|august|september|october|november|december)\b ?){1,5}$/,
);

// "Harbor & Pine" or "Bank of Leeds"
const NAME = String.raw`[A-Z][\wÀ-ž'’+-]{0,20}(?:\.com|&[A-Z])?(?: (?:& |and |of |\+ )?[A-Z][\wÀ-ž'’+-]{0,20}){0,3}`;
const BUSINESS_TYPE =
  'Bakery|Bar|Barbers|Bistro|Books|Boutique|Brewery|Caf[eé]|Cinemas?|Deli|Diner|Grill|Gym|Hotel|Inn|Kitchen|Market|Pharmacy|Pizzeria|Restaurant|Roasters|Salon|Spa|Studio';
// "Your " before a name
const DETERMINER =
  /^(?:(?:Your|An?|This|Our|My|Enjoy|Use|Get|Here['’]s|YOUR) ){1,2}/;
// " Rewards" or " 멤버십" after a name
const PROGRAM_SUFFIX =
  / (?:rewards?|alerts?|offers|deals|perks|insiders?|vip|team|support|newsletter|customer \w+|e?-?gift(?: ?cards?)?|멤버십|고객센터|알림|안내|이벤트|쿠폰)$/i;

/** Capture group 1 of each pattern is the name. */
const SENDER_PATTERNS = [
  // "(광고)[맑은눈안경]"
  /(?:^|\(광고\)|발신\]|\[광고\]) ?[[【]([^\]】\n]{1,30})(?=[\]】](?! ?\[오[전후]))/gm,
  // "(광고) 싱싱청과" on a line of its own
  /\(광고\) ?([가-힣A-Za-z\d&]{2,12}(?: [가-힣A-Za-z\d&]{1,10})?)$/gm,
  // "(광고) 온담리빙 일 년에 한 번"
  /\(광고\) ?([가-힣A-Za-z\d&]{2,12}(?: [가-힣]{1,8}점)?)/g,
  // "Harbor & Pine: New linen"
  new RegExp(String.raw`^(?:Free ?Msg:? )?(${NAME}\.?):\s(?=.{12})`, 'gm'),
];

const PHRASE_PATTERNS = [
  // "Redeem at Corner Cafe"
  new RegExp(
    String.raw`\b(?:[Rr]edeem(?:able|ed)?|[Vv]alid|[Uu]se|[Ss]pend)(?: it| only| this)? at (?:any |all |participating )*(${NAME})`,
    'g',
  ),
  // "Serenity Day Spa" on a line of its own
  new RegExp(String.raw`^(${NAME} (?:${BUSINESS_TYPE}))$`, 'gm'),
  // "Bookhaven gift card" or "your next TiffinBox order"
  new RegExp(
    String.raw`\b(${NAME}) (?:(?:e-?)?[Gg]ift ?(?:[Cc]ard|[Vv]oucher|[Cc]ertificate)|(?:travel )?voucher|coupon|order\b|purchase|app\b|stores?\b|account|reward)`,
    'g',
  ),
  // "© 2027 Crumb & Kettle" or "The Inkwell Team"
  new RegExp(
    String.raw`(?:© ?(?:20\d\d )?|\b[Tt]he (?=.{2,40} [Tt]eam\b))(${NAME})`,
    'g',
  ),
  // "A thank-you from Juniper Home"
  new RegExp(
    String.raw`\b(?:at|from|[Ww]elcome to|joining|choosing|visiting|(?:shopping|dining) with) (${NAME})`,
    'g',
  ),
  // "Love, Gorman"
  new RegExp(String.raw`\b(?:Love|Regards|Cheers|Sincerely),\s(${NAME})`, 'g'),
  // "안녕하세요, 모모헤어입니다"
  /(?:^|안녕하세요[.,!~ ]{1,3}|님[.,! ]{1,2})([가-힣A-Za-z\d&]{2,12}(?: [가-힣]{1,8})?) ?입니다/gm,
  // "느린오후 연남점에서"
  /(?<![가-힣])([가-힣A-Za-z]{2,12} [가-힣]{2,8}점)(?:에서|[을를] |\s)/g,
];

// " 아메리카노 교환권" after a chain
const PRODUCT_AFTER_CHAIN =
  /^[^\n.!]{0,24}(?:[환품액원]권|기프티콘|쿠폰|아메리카노|기프트)|^ (?:e-?)?(?:gift|voucher)/i;
// "결고운뷰티 앱 전용" or "카페 느린오후에서"
const KOREAN_CHANNEL =
  /^((?:[가-힣]{2,6}(?<![님은는이]|까지) )??[가-힣A-Za-z]{2,12})(?: (?:앱|온라인몰|공식몰|전 ?매장|매장에서)|에서 |[을를] (?:찾아|이용해|방문해))/gm;

function cleanName(parsed: ParsedText, value: Span): Span | undefined {
  const unscoped = removePrefix(
    removePrefix(trimSpan(value), SCOPE_PREFIX),
    /^\(주\) ?|^\[/,
  );
  const name = truncateSpan(
    truncateSpan(removePrefix(unscoped, DETERMINER), REMARK),
    PROGRAM_SUFFIX,
  );
  const chain = findRangeAt(parsed.chains, name.start);
  if (
    chain &&
    (chain.end >= name.end ||
      (parsed.isKorean &&
        parsed.text[chain.end] === ' ' &&
        !BRANCH_NAME.test(name.text)))
  ) {
    return chain;
  }
  const isName =
    name.text.length > 1 &&
    name.text.length <= MAX_NAME_LENGTH &&
    /[A-Za-z가-힣]/.test(name.text) &&
    ![NOT_A_NAME, ISSUER, SCREEN_TEXT, SENTENCE].some(pattern =>
      pattern.test(name.text),
    );
  return isName ? (findMisreadChain(name) ?? name) : undefined;
}

function findName(
  parsed: ParsedText,
  patterns: RegExp[],
  code?: Span,
): Span | undefined {
  return selectFirst(patterns, pattern =>
    selectFirst(findMatches(pattern, parsed.maskedText), match => {
      const value = createSpan(
        match[1],
        match.index + match[0].lastIndexOf(match[1]),
      );
      const line = findRangeAt(parsed.lines, value.start);
      const isLabel =
        line && findRangeAt(line.labels, value.end - 1 - line.start);
      return isLabel || value.start === code?.start || OFFER.test(value.text)
        ? undefined
        : cleanName(parsed, value);
    }),
  );
}

export function findLabelledPlace(parsed: ParsedText): Span | undefined {
  return selectFirst(getSegments(parsed, 'place'), segment =>
    cleanName(parsed, segment),
  );
}

function findSender(parsed: ParsedText, code?: Span): Span | undefined {
  // Without an e-mail address, "From" names the person who sent a gift.
  // In a forwarded message, the last sender is the original one.
  const mailSender = getSegments(parsed, 'sender')
    .filter(({ start, end }) => parsed.text.slice(start, end).includes('<'))
    .at(-1);
  return (
    (mailSender && cleanName(parsed, mailSender)) ??
    findName(parsed, SENDER_PATTERNS, code)
  );
}

/** A company that gives away "스타벅스 아메리카노 교환권" is not where it is redeemed. */
function findProductChain(parsed: ParsedText): Span | undefined {
  return parsed.chains.find(
    ({ start, end }) =>
      findRangeAt(parsed.segments, start)?.kind === 'title' ||
      PRODUCT_AFTER_CHAIN.test(parsed.text.slice(end, end + CONTEXT_LENGTH)),
  );
}

/** Applies when no label names the place. */
export function inferPlace(
  parsed: ParsedText,
  { brand, title }: ProductLines,
  code?: Span,
): Span | undefined {
  const sender = findSender(parsed, code);
  const brandName = brand && cleanName(parsed, brand);
  return (
    (brand && findRangeAt(parsed.chains, brand.start)
      ? brandName
      : undefined) ??
    findProductChain(parsed) ??
    (sender && !SPONSOR.test(sender.text) ? sender : undefined) ??
    (title && findRangeAt(parsed.chains, title.start + 1)) ??
    parsed.chains[0] ??
    findName(parsed, PHRASE_PATTERNS, code) ??
    brandName ??
    sender ??
    findName(parsed, [KOREAN_CHANNEL])
  );
}
