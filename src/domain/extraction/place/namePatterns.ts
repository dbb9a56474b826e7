import { BUSINESS_TYPE } from '../data/vocabulary';

/** Capture group 1 of each pattern is the name. Each list is in order of precedence. */
interface NamePatterns {
  senders: RegExp[];
  phrases: RegExp[];
  /** These also match ordinary words, so they apply last. */
  weakPhrases: RegExp[];
}

// "Harbor & Pine" or "Bank of Leeds"
const NAME = String.raw`[A-Z][\wÀ-ž'’+-]{0,20}(?:\.com|&[A-Z])?(?: (?:& |and |of |\+ )?[A-Z][\wÀ-ž'’+-]{0,20}){0,3}`;
const STREET_TYPE = 'Ave|Avenue|Blvd|Dr|Drive|Lane|Ln|Rd|Road|St|Street|Way';

export const KOREAN_NAME_PATTERNS: NamePatterns = {
  senders: [
    // "(광고)[맑은눈안경]"
    /(?:^|\(광고\)|발신\]|\[광고\]) ?[[【]([^\]】\n]{1,30})(?=[\]】](?! ?\[오[전후]))/gm,
    // "(광고) 싱싱청과" on a line of its own
    /\(광고\) ?([가-힣A-Za-z\d&]{2,12}(?: [가-힣A-Za-z\d&]{1,10})?)$/gm,
  ],
  phrases: [
    // "안녕하세요, 모모헤어입니다"
    /(?:^(?!안녕)|안녕하세요[.,!~ ]{1,3}|님[.,! ]{1,2})([가-힣A-Za-z\d&]{2,12}(?: [가-힣]{1,8})?) ?입니다/gm,
    // "느린오후 연남점에서"
    /(?<![가-힣])([가-힣A-Za-z]{2,12} [가-힣]{2,8}점)(?:에서|[을를] |\s)/g,
  ],
  weakPhrases: [
    // "(광고) 온담리빙 일 년에 한 번"
    /\(광고\) ?([가-힣A-Za-z\d&]{2,12}(?: [가-힣]{1,8}점)?)/g,
    // "결고운뷰티 앱 전용" or "카페 느린오후에서"
    /^((?:[가-힣]{2,6}(?<![님은는이]|까지) )??[가-힣A-Za-z]{2,12})(?: (?:앱|온라인몰|공식몰|전 ?매장|매장에서)|에서 |[을를] (?:찾아|이용해|방문해))/gm,
    // "- 데일리룩" at the end of a message
    / - ?([가-힣]{2,10})(?: 드림| ?-)?$/g,
  ],
};

export const ENGLISH_NAME_PATTERNS: NamePatterns = {
  senders: [
    // "Harbor & Pine: New linen"
    new RegExp(String.raw`^(?:Free ?Msg:? )?(${NAME}\.?):\s(?=.{12})`, 'gm'),
    // "[Harbor & Pine]"
    new RegExp(String.raw`^\[(${NAME})\]`, 'gm'),
  ],
  phrases: [
    // "Redeem at Corner Cafe"
    new RegExp(
      String.raw`\b(?:[Rr]edeem(?:able|ed)?|[Vv]alid|[Uu]se|[Ss]pend)(?: it| only| this)? at (?:any |all |participating )*(${NAME})`,
      'g',
    ),
    // "Serenity Day Spa" on a line of its own
    new RegExp(
      String.raw`^(${NAME} (?:${BUSINESS_TYPE}|${BUSINESS_TYPE.toUpperCase()}))$`,
      'gm',
    ),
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
    // "Alder Goods Co." before the postal address in an e-mail footer
    new RegExp(
      String.raw`^(${NAME})(?<! Co| Inc| LLC| Ltd)(?:,? (?:Co|Inc|LLC|Ltd))?\.?(?:\n|, | [|·•] )\d{1,5} (?:[A-Z\d][\w.]{0,15} ){1,3}(?:${STREET_TYPE})\b`,
      'gm',
    ),
    // "A thank-you from Juniper Home"
    new RegExp(
      String.raw`\b(?:at|(?<![Ll]ove |wishes )from|(?:voucher|card|certificate) (?:for|to)|[Ww]elcome to|joining|choosing|visiting|(?:shopping|dining) with|[Ii]t['’]s(?= .{2,30}(?:${BUSINESS_TYPE}))|at the) (${NAME})`,
      'g',
    ),
  ],
  weakPhrases: [
    // "Rosa's Bakery" in a sentence
    new RegExp(String.raw`\b(${NAME} (?:${BUSINESS_TYPE}))\b`, 'g'),
    // "- Wick & Wax" at the end of a message
    new RegExp(String.raw`\s[–—-] ?(${NAME})$`, 'g'),
    // "Love, Gorman"
    new RegExp(
      String.raw`\b(?:Love|Regards|Cheers|Sincerely|(?<=[.\n]\s)Thanks),\s(${NAME})`,
      'g',
    ),
  ],
};
