import { joinPatterns } from '../text/patterns';

/** Companies that deliver coupons for other businesses. */
export const ISSUER = joinPatterns(
  // "기프티쇼"
  /기프티쇼|^기프티콘$|기프티스타|아이넘버|스마트콘|쿠프마케팅|윈큐브|오피스콘|니콘내콘|팔라고|도넛북|도도 ?포인트|카카오톡|카카오 ?페이$|선물하기|알림톡|[gq]ifti ?(?:show?|con)|smartcon|\bi ?number$|kakao ?talk|syrup/,
  // "Groupon"
  /\b(?:groupon|wowcher|prezzee|giftpay|cashstar|blackhawk|buyagift|(?:samsung|apple|google) (?:wallet|pay))\b/,
);

/** Carriers, banks and marketplaces, which mostly send coupons of other businesses. */
// "신한카드" or "T멤버십"
export const SPONSOR =
  /(?:카드|은행|뱅크|증권|보험|생명|화재|페이|멤버십|멤버스|텔레콤|유플러스|리서치|복지몰|캐쉬백)$|^(?:SKT?|KT|LG ?U\+?|U\+|T ?day|토스|네이버|11번가|[G지]마켓|옥션|쿠팡|티몬|위메프|O2|EE|Vodafone|T-Mobile|Verizon|Telstra|Optus)(?![a-z가-힣])/i;

/** The last word of a name such as "Corner Cafe", as a pattern source. */
export const BUSINESS_TYPE =
  'Airlines|Airways|Bakery|Bar|Barbers|Bistro|Books|Boutique|Brewery|Caf[eé]|Cinemas?|Deli|Diner|Grill|Gym|Hotel|Inn|Kitchen|Lounge|Market|Pharmacy|Pizzeria|Restaurant|Roasters|Salon|Spa|Studio';

/** Text of the phone or the app around a coupon. */
export const SCREEN_TEXT = joinPatterns(
  // A status bar or a timestamp: "SKT 4:07", "LTE 62%"
  /\b\d\d?:\d\d|\d(?:분|시간|일) 전$|\bago$|· now$|\b(?:vo)?LTE\b|^[45]G\b|\bwi-?fi\b|^(?:SKT|KT|LG ?U|U)\+?$|^(?:\S{1,3} ){0,2}\d{1,3} ?%$/,
  // A Korean button: "교환권 저장"
  /(?:[하보열받내찾쓰가]기|저장|복사|공유|삭제|닫기|확인|취소|환불|추가|작성|입력|등록|연장|조회|안내|정보|상세|내역|설정|검색|다운로드|완료|전달|답장)$/,
  // A Korean heading, tab or badge: "내 쿠폰함", "사용가능"
  /^(?:(?:내|나의|MY|받은|보유|모바일|e) ?)?(?:쿠폰|선물|교환권|상품권|기프티콘|혜택|바코드)함?(?: ?\(?\d+\)?)?$|^(?:홈|전체|메뉴|마이|미사용|사용(?: ?가능| ?전)?|기업용|광고|오늘|어제|메시지|문자)(?: |$)(?!.*(?:할인|쿠폰|세트|권))|의 선물$|님$|(?:메시지|감동) ?카드|연출된|이미지|(?:web|국[외제]) ?발신|^D ?- ?\d+$|일 남음/,
  // A legal footer: "통신판매업"
  /사업자|통신판매|수신 ?거부|\ball rights\b|\bprivacy\b|\b(?:ltd|inc|llc)\b/,
  // An English button: "Add to Wallet"
  /^(?:add to|save to|view|show|scan|tap|swipe|present|shop|see|learn|find|check|report|order (?:now|online|ahead)|use (?:now|it|code|in|online|at|offer|coupon|reward)|redeem|copy|print|terms|how to|mark as|powered by|sent from|unsubscribe)\b/,
  // An English heading or tab: "My Rewards"
  /^(?:(?:my|your|all|available|active|saved|store|digital|mobile|manufacturer'?s?|home|menu|more|back|done|close|cancel|share|edit|apply|clip(?:ped)?|search|account|orders?|wallet|inbox|pass|details?|rewards?|offers?|deals?|coupons?|vouchers?|text|i?messages?|sms|today|yesterday|now|new|info|help|to me|reply|forward|and)\b[ &|•·]*){1,6}$/,
);

/** Text that qualifies an offer without naming it. */
export const CONDITION = joinPatterns(
  // "5만원 이상 구매 시"
  /(?:(?:구매|주문|결제|방문) ?시|가능|불가|제외|한정|전용|까지|이상|별도|제시|드림|올림)\)?$|^(?:최소|최대|일부|단,|잔액|정가|판매가|수량)(?!.*쿠폰$)/,
  // "with any purchase"
  /^(?:with|when|on (?:any|orders|your)|min(?:imum)?|limit|one (?:per|use|time)|valid|not|no|exclu\w+|only|in[- ]store|online|at participating|cannot|void|single use|for|from|to|hi|hello|dear|happy|thanks?|congrat\w+|(?:kind |best )?regards|customer \w+)\b/,
);

// "늘 고맙습니다" or "Your voucher is ready"
export const SENTENCE =
  /(?:니다|[세해어아에예네게려워져와나까돼봐줘]요|[했었았한된는]다|축하해|고마워|사랑해|힘내|[화파]이팅|먹어|마셔)(?![가-힣])|님[,이께 ]|[ㅋㅎㅠ]{2}|[a-z][.!?] [A-Z]|\b(?:is|are|has|have|we|(?<!when )you|sent|here['’]s)\b/;

export const DISCOUNT = joinPatterns(
  // "5,000원 할인" or "무료"
  /[%원] ?(?:[가-힣]{2,4} )?(?:할인|쿠폰|적립|우대)|무료|증정|반값|\d\+\d/,
  // "Free Medium Fries". Free shipping is a banner on most shop e-mails.
  /\b(?:free(?! (?:shipping|returns))|off|save [$£€]?\d+|bogo|buy (?:one|\d)|half[- ]price|\d for [\d$£]+|complimentary)\b|^[$£€]\d[\d.,]* [a-z]/,
);

export const PRODUCT = joinPatterns(
  // "1만원권", "2잔" or "치즈볼+콜라"
  /[가-힣\d]권(?![가-힣])|쿠폰$|할인|세트|콤보|단품|기프트 ?카드|\d ?(?:잔|개|매|인|ml|g|L)(?![a-z])|[가-힣)] ?\+ ?[가-힣]|\((?:[RLMST]|ice|hot)\)/,
  // "아메리카노"
  /아메리카노|라떼|케이크|아이스크림|에이드|스무디|프라푸치노|샌드위치|팝콘|[가-힣] (?:tall|grande|T)$/,
  // "Afternoon Tea for Two"
  /\b(?:credit|birthday (?:reward|treat|gift)|for (?:two|2)|\d+[- ](?:minute|hour|day|month)|tickets?|admission)\b/,
);

// "GIFT VOUCHER" or "모바일 교환권", which fit any coupon
export const GENERIC_NAME =
  /^(?:(?:(?:digital|e-?) ?)?gift ?(?:card|voucher|certificate)|rewards?|coupon|voucher|(?:(?:모바일|[이본e]|문자|해당|아래) ?)?(?:쿠폰|기프티콘|교환권)|(?:\d\+\d )?(?:증정품|사은품|행사 ?상품))$/i;

// "(광고)" or "[Web발신]"
export const MESSAGE_MARKER = /\(광고\)|발신\]/;
