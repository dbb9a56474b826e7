export type LabelKind =
  | 'title'
  | 'place'
  | 'code'
  | 'secondaryCode'
  | 'otherNumber'
  | 'expiry'
  | 'updatedExpiry'
  | 'registrationDeadline'
  | 'promotionPeriod'
  | 'issueDate'
  | 'messageDate'
  | 'otherDate'
  | 'sender'
  | 'subject'
  | 'other';

/** Comma-separated labels. Case, spaces and periods do not matter. */
interface LabelGroup {
  /** Recognized anywhere in a line, with or without a colon. */
  distinct?: string;
  /** Ordinary words: recognized only before a colon, a column gap or a line end. */
  common?: string;
}

export const LABELS: Record<LabelKind, LabelGroup> = {
  title: {
    distinct: `상품명, 쿠폰명, 제품명, 품목명, 경품명, 메뉴명, 선물명, 혜택명, 교환권명,
      상품권명, 이용권명, 티켓명, 바우처명, 쿠폰 이름, 상품 이름, product name, item name`,
    common: `상품, 쿠폰, 품명, 품목, 경품, 선물, 메뉴, 혜택, 권종, 이용권, 교환 상품,
      당첨 상품, 당첨 경품, 지급 상품, 구매 상품, 주문 상품, 증정 상품, 증정품, 받은 선물,
      발급 쿠폰, 지급 쿠폰, 쿠폰 내용, 쿠폰 혜택, 혜택 내용, 할인 혜택, 할인 내용, 쿠폰 종류,
      product, item, reward, your reward, offer, your offer, deal, gift, your gift,
      voucher, coupon, prize, experience, benefit, perk, package, treatment, good for`,
  },
  place: {
    distinct: `교환처, 사용처, 이용처, 교환 장소, 사용 장소, 이용 장소, 교환 매장, 사용 매장,
      이용 매장, 사용 가능 매장, 이용 가능 매장, 교환 가능 매장, 사용 가능처, 브랜드명,
      쓸 수 있는 곳, 사용 가능 지점, 사용 가능 극장, 사용 가능 점포, 사용 점포,
      매장명, 가맹점명, place of use`,
    common: `매장, 브랜드, 가맹점, 제휴사, 제휴처, 장소, 지점, 사용 지점, 이용 지점, 업체명, 업체,
      상호, 상호명, 가게, 시설명, store, shop, merchant, retailer, brand, restaurant, venue,
      location, where, where to use, where to redeem, where to spend, redeem at, redeemable at, valid at,
      use at, use it at, spend at, spend it at, accepted at, partner, vendor, business`,
  },
  code: {
    distinct: `쿠폰 번호, 쿠폰 코드, 교환 번호, 교환 코드, 교환권 번호, 바코드 번호, 상품권 번호,
      상품권 코드, 관람권 번호, 예매권 번호, 이용권 번호, 이용권 코드, 입장권 번호, 티켓 번호,
      할인 번호, 할인권 번호, 할인 코드, 프로모션 코드, 프로모 코드, 기프트 코드, 기프티콘 번호,
      기프트카드 번호, 선물 번호, 선물 코드, 등록 코드, 이벤트 코드, 바우처 번호, 바우처 코드,
      리딤 코드, 난수 번호, 쿠폰 No, 쿠폰 ID, 쿠폰 핀번호, 쿠폰 인증번호,
      coupon number, coupon no, coupon code, voucher number, voucher no, voucher code,
      voucher id, voucher ref, voucher reference, coupon id, promo code, promotion code, promotional code, discount code, offer code,
      claim code, gift code, redemption code, redeem code, reward code, reward number,
      gift card number, gift card no, gift card code, egift card number, certificate number,
      certificate no, certificate code, barcode number`,
    common: '바코드, 코드, barcode, code, your code, online code, ecode',
  },
  secondaryCode: {
    distinct:
      '카드 번호, 핀 번호, PIN 번호, PIN 코드, 핀 코드, 인증 번호, 인증 코드, 일련 번호, 시리얼 번호, card number, card no, serial number',
    common:
      '번호, card, number, serial, PIN, PIN number, PIN no, PIN code, access code',
  },
  otherNumber: {
    distinct: `주문 번호, 예약 번호, 승인 번호, 거래 번호, 결제 번호, 접수 번호, 회원 번호, 고객 번호,
      멤버십 번호, 멤버십 카드 번호, 운송장 번호, 송장 번호, 계좌 번호, 전화 번호, 수신 번호,
      발신 번호, 대표 번호, 상품 번호, 상품 코드, 구매 번호, 사업자 번호, 사업자 등록 번호, 고객 센터,
      order number, order no, order id, order reference, order ref, tracking number,
      reference number, booking reference, account number, member number, member id,
      membership number, transaction id, case id, zip code, postal code`,
    common:
      '문의, 문의처, 연락처, 전화, order, reference, ref, member, account, phone, tel, invoice, security code',
  },
  expiry: {
    distinct: `유효 기간, 유효 기한, 유효 일자, 사용 기간, 사용 기한, 이용 기간, 이용 기한, 교환 기간,
      교환 기한, 교환 유효 기간, 사용 유효 기간, 쿠폰 유효 기간, 쿠폰 사용 기간, 쿠폰 기간, 사용 가능 기간,
      이용 가능 기간, 교환 가능 기간, 만료일, 만료 일자, 만료 일시, 만료 기한, 만료 예정일,
      사용 만료일, 사용 종료일, 소멸일, 소멸 일자, 소멸 예정일, 만기일,
      expiry date, expiration date, exp date, expiry, expiration, expires, expires on, validity,
      validity period, valid until, valid till, valid through, valid thru, valid to, good thru,
      good through, use by, redeem by`,
    common:
      '기간, 기한, 만료, 유효, 종료일, 마감일, valid, exp, ends, end date, offer ends, valid dates',
  },
  updatedExpiry: {
    distinct: `변경된 유효 기간, 변경 유효 기간, 변경 후 유효 기간, 연장된 유효 기간, 연장 유효 기간,
      연장 후 유효 기간, 새 유효 기간, 변경된 만료일, 연장된 만료일, 연장 후 만료일,
      new expiry, new expiry date, new expiration, new expiration date`,
    common: '변경 후, 연장 후, 연장 완료',
  },
  registrationDeadline: {
    distinct:
      '등록 기한, 등록 기간, 등록 유효 기간, 등록 가능 기간, 등록 마감, activate by, claim by, register by',
  },
  promotionPeriod: {
    distinct: `행사 기간, 이벤트 기간, 프로모션 기간, 할인 기간, 혜택 기간, 세일 기간, 적용 기간,
      offer period, promotion period`,
  },
  issueDate: {
    distinct: `발행일, 발행 일자, 발행 일시, 발급일, 발급 일자, 발급 일시, 구매일, 구매 일자, 구매 일시,
      구입일, 결제일, 결제 일자, 결제 일시, 주문일, 주문 일자, 주문 일시, 발송일, 발송 일자, 발송 일시,
      수신일, 지급일, 받은 날짜, 보낸 날짜, 받은 날, 선물 받은 날, 선물 주문일,
      issue date, date of issue, date issued, issued on, purchase date, date of purchase,
      purchased on, order date, ordered on`,
    common: '발행, 발급, issued, purchased, received',
  },
  messageDate: { common: '날짜, sent, date' },
  otherDate: {
    distinct: `기존 유효 기간, 이전 유효 기간, 변경 전 유효 기간, 연장 전 유효 기간, 기존 만료일,
      유효 기간 연장, 연장 기한, 연장 가능 기간, 연장 가능 기한, 연장 신청 기한, 환불 기한, 환불 기간, 환불 청구 기한, 취소 기한,
      납부 기한, 응모 기간, 참여 기간, 신청 기간, 판매 기간, 발급 기간, 다운로드 기간, 적립 기간,
      당첨자 발표, 발표일, 등록일, 사용 일시, 교환 일시, 유통 기한, 소비 기한,
      original expiry, original expiry date, previous expiry, previous expiry date, old expiry, original expiration date`,
    common:
      '변경 전, 연장 전, 시작일, 일시, 휴무일, 제외일, 제외 기간, start date, event date, blackout dates, member since',
  },
  sender: { common: '보낸 사람, 발신, 발신자, from' },
  subject: { common: '제목, subject' },
  other: {
    distinct:
      '유의 사항, 주의 사항, 사용 방법, 이용 방법, 이용 안내, 사용 안내, 사용 조건, 사용 시간, 이용 시간, 교환 수량, 쿠폰 상태, 사용 가능 금액, 남은 금액',
    common: `수량, 매수, 금액, 가격, 잔액, 상태, 대상, 조건, 메시지, 발행자, 발행처, 발행사, 공급사, 판매처,
      보낸 분, 보낸 이, 받는 분, 받는 사람, 결제 금액, 상품 금액, 할인 금액,
      amount, value, balance, current balance, quantity, qty, to, message, terms, status, recipient, name`,
  },
};

/**
 * A Korean heading that LABELS lacks is classified by its last noun: "제공 상품"
 * is a title and "제외 상품" is not. The first match applies.
 */
export const QUALIFIED_LABELS: [RegExp, LabelKind][] = [
  // "투숙 기간"
  [
    /(?:불가|제외|제한|투숙|숙박|여행|탑승|배송|환불|취소|연장|응모|점검|휴무).*(?:기간|기한|일)$/,
    'otherDate',
  ],
  // "제외 상품"
  [
    /(?:불가|제외|제한|대상|적용|추천|관련).*(?:상품|품목|메뉴)$|(?:불가|제외|제한).*(?:매장|점포|지점)$/,
    'other',
  ],
  // "관람 기한"
  [
    /(?:사용|이용|유효|교환|쿠폰|관람|수령).*(?:기간|기한|마감일?)$|만료일$|^쿠폰 ?사용$/,
    'expiry',
  ],
  // "특가 기간"
  [/(?:기간|기한)$/, 'promotionPeriod'],
  // "제공 상품"
  [/(?:상품|경품|품목|기념품|사은품|답례품)명?$|권명$/, 'title'],
  // "수령 매장"
  [/(?:매장|점포|지점|시설|장소|극장|브랜드)$/, 'place'],
  // "식사권 번호"
  [/(?:권|쿠폰|교환) ?(?:번호|코드)$/, 'code'],
];
