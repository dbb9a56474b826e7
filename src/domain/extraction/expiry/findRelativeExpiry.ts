import { add } from 'date-fns/add';
import { getDay } from 'date-fns/getDay';
import type { CalendarDate } from '../../../types/benefit.types';
import type { TextRange } from '../../../types/extraction.types';
import { parseCalendarDate, toCalendarDate } from '../../dates';
import { selectFirst } from '../selectDefined';
import { parseWeekday } from './calendar';

type Duration = Partial<Record<'days' | 'weeks' | 'months' | 'years', number>>;

/** A period counts from the issue date, the others from the day of writing. */
type RelativeKind = 'period' | 'countdown' | 'namedDay';

export interface RelativeExpiry extends TextRange {
  date: CalendarDate;
  kind: RelativeKind;
}

interface RelativeFormat {
  pattern: RegExp;
  kind: RelativeKind;
  getDuration(match: RegExpExecArray, anchor: Date): Duration;
}

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
// "60 days" or "one month"
const ENGLISH_DURATION = String.raw`(\d{1,3}|an?|${NUMBER_WORDS.join('|')})\)? (?:calendar )?(day|week|month|year)s?`;
const UNITS: Record<string, keyof Duration> = {
  일: 'days',
  주: 'weeks',
  개월: 'months',
  달: 'months',
  년: 'years',
  day: 'days',
  week: 'weeks',
  month: 'months',
  year: 'years',
};

function parseDuration([text, amount, unit]: RegExpExecArray): Duration {
  const count =
    Number(amount) || NUMBER_WORDS.indexOf(amount.toLowerCase()) + 1 || 1;
  const duration: Duration = { [UNITS[unit.toLowerCase()]]: count };
  // "포함" counts the issue date as the first day.
  return text.includes('포함')
    ? { ...duration, days: (duration.days ?? 0) - 1 }
    : duration;
}

const RELATIVE_FORMATS: RelativeFormat[] = [
  {
    // "발행일로부터 30일"
    pattern:
      /(?:발행|발급|구매|구입|결제|수신|발송|지급|수령|받은 ?날|받으신 ?날)(?:일자?|짜)? ?(?:로 ?부터|부터|기준|포함|이?후|\+) ?(\d{1,3}) ?(일|주|개월|달|년)(?!.{0,8}(?:환불|취소))/,
    kind: 'period',
    getDuration: parseDuration,
  },
  {
    // "유효기간: 30일"
    pattern:
      /(?:유효|사용|이용|교환) ?기[간한][은는]?[\s:]{0,3}(\d{1,3}) ?(일|주|개월|년)(?! ?(?:\d|까지|남|전|연장))/,
    kind: 'period',
    getDuration: parseDuration,
  },
  {
    // "60 days from the issue date"
    pattern: new RegExp(
      String.raw`\b${ENGLISH_DURATION}(?<!(?:return|refund|cancel)[^.\n]{0,40}) (?:from|after|of) (?:the |your )?(?:date of |date it was )?(?:issu|purchas|receipt|this e-?mail|today)[a-z]*`,
      'i',
    ),
    kind: 'period',
    getDuration: parseDuration,
  },
  {
    // "valid for 12 months"
    pattern: new RegExp(
      String.raw`\b(?:(?:valid|good) for|validity:?) (?:the next )?${ENGLISH_DURATION}\b(?! (?:from|after))`,
      'i',
    ),
    kind: 'period',
    getDuration: parseDuration,
  },
  {
    // "Expires in 6 days"
    pattern: new RegExp(
      String.raw`\b(?:expires?|expiring|ends) in ${ENGLISH_DURATION}\b`,
      'i',
    ),
    kind: 'countdown',
    getDuration: parseDuration,
  },
  {
    // "D-7", "20일 남은" or "3 days left"
    pattern:
      /(?<![\w-])D ?- ?(\d{1,3})(?![\w-])|\b(\d{1,3})(?:일 (?:남|[뒤후]에? ?(?:만료|소멸|사라))| days? (?:left|remaining))/,
    kind: 'countdown',
    getDuration: match => ({ days: Number(match[1] ?? match[2]) }),
  },
  {
    // "오늘 하루만" or "ends tonight"
    pattern:
      /(?:오늘|금일) ?(?:단 ?하루|하루만|만(?![가-힣])|만료|소멸|(?:밤|자정|오후|\d)[^\n]{0,10}까지|까지)|\b(?:today|tonight) only|\b(?:ends?|expires?|(?<!open )until) (?:at )?(?:today|tonight|midnight(?! \w+day))/i,
    kind: 'namedDay',
    getDuration: () => ({ days: 0 }),
  },
  {
    // "내일까지" or "expires tomorrow"
    pattern:
      /내일 ?(?:까지|자정|만료|소멸)|\b(?:ends?|expires?|until|through) tomorrow/i,
    kind: 'namedDay',
    getDuration: () => ({ days: 1 }),
  },
  {
    // "일요일까지" or "ends Sunday"
    pattern:
      /(?<!다음 ?주 ?)([일월화수목금토])요일 ?까지|\b(?:ends?|expires?|until|till|through|thru) (?:midnight |this |on )?(sun|mon|tue|wed|thu|fri|sat)[a-z]{0,3}day/i,
    kind: 'namedDay',
    getDuration: (match, anchor) => ({
      days: (parseWeekday(match[1] ?? match[2]) - getDay(anchor) + 7) % 7,
    }),
  },
];

/** Finds a validity period or a countdown, and counts it from `anchorDate`. */
export function findRelativeExpiry(
  text: string,
  anchorDate: CalendarDate,
): RelativeExpiry | undefined {
  return selectFirst(RELATIVE_FORMATS, ({ pattern, getDuration, kind }) => {
    const match = pattern.exec(text);
    if (!match) {
      return undefined;
    }
    const anchor = parseCalendarDate(anchorDate);
    return {
      start: match.index,
      end: match.index + match[0].length,
      kind,
      date: toCalendarDate(add(anchor, getDuration(match, anchor))),
    };
  });
}
