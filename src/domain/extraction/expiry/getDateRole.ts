import type { LabelKind } from '../data/labels';
import type { ParsedText } from '../text/parseText';
import { findRangeAt } from '../text/spans';
import * as cues from './dateCues';
import type { DateToken } from './findDateTokens';

export type DateRole =
  | 'updatedExpiry'
  | 'labelledExpiry'
  | 'statedExpiry'
  | 'registrationDeadline'
  | 'deadline'
  | 'promotionEnd'
  | 'standalone'
  | 'unknown'
  | 'start'
  | 'issue'
  | 'unrelated';

interface DateContext {
  /** The sentence before the date or its range, back to the label or previous date. */
  before: string;
  after: string;
  labelKind?: LabelKind;
  isRangeStart: boolean;
  isRangeEnd: boolean;
  /** True when the date ends a range or has a cue such as "until" or "까지". */
  isDeadline: boolean;
  /** True when no word or other date separates the date from its label. */
  isFirstInValue: boolean;
  needsCue: boolean;
}

const CONTEXT_LENGTH = 80;
// " ~ " or " through Sunday, "
const RANGE_SEPARATOR =
  /^\.?\s?(?:[~–—-]|부터\s?~?|에서|to|through|thru|until|till?)\s?(?:[a-z]{3,9}day,? |(?:sun|mon|tue|wed|thu|fri|sat)[.,]? )?$/i;
// " and " after "between 1 March"
const BETWEEN_RANGE = /\bbetween .{4,24} and $/i;
// ". " before a capital letter, or a line break that does not wrap a sentence
const SENTENCE_BREAK =
  /(?<!\b[Ee]xp|EXP|[ap]\.m)[.!?] (?=[A-Z가-힣])|(?<!\b(?:until|till|through|thru|by|before|ends|[Ee]xpires?|on|to|valid)|~)\n(?!까지|지 )/;
// " price" after "1/2"
const QUANTITY_UNIT =
  /^ ?(?:off\b|price|lbs?\b|oz\b|cups?\b|inch|가격|할인|[통판개잔배인원만천]|마리|조각|사이즈)/i;
// "a"
const LETTER = /[A-Za-z가-힣]/;

function hasLabel(context: DateContext, kind: LabelKind): boolean {
  return (
    context.labelKind === kind && (context.isFirstInValue || context.isDeadline)
  );
}

/** The first rule that applies gives the role. A token without a role is no date. */
const ROLE_RULES: [DateRole, (context: DateContext) => boolean][] = [
  [
    'start',
    ({ isRangeStart, isDeadline, before, after }) =>
      isRangeStart ||
      (!isDeadline && cues.START_AFTER.test(after)) ||
      (!isDeadline && cues.START_BEFORE.test(before)),
  ],
  [
    'issue',
    ({ labelKind, isFirstInValue, isDeadline, needsCue, before, after }) =>
      !isDeadline &&
      ((labelKind === 'issueDate' && isFirstInValue) ||
        (!needsCue &&
          (cues.ISSUE_BEFORE.test(before) || cues.ISSUE_AFTER.test(after)))),
  ],
  ['updatedExpiry', context => hasLabel(context, 'updatedExpiry')],
  [
    'labelledExpiry',
    ({ labelKind, isFirstInValue }) => labelKind === 'expiry' && isFirstInValue,
  ],
  [
    'unrelated',
    context =>
      (context.labelKind === 'otherDate' && context.isFirstInValue) ||
      cues.OTHER_SUBJECT_BEFORE.test(context.before) ||
      cues.OTHER_SUBJECT_AFTER.test(context.after),
  ],
  ['labelledExpiry', context => hasLabel(context, 'expiry')],
  [
    'registrationDeadline',
    context => hasLabel(context, 'registrationDeadline'),
  ],
  ['promotionEnd', context => hasLabel(context, 'promotionPeriod')],
  [
    'statedExpiry',
    ({ labelKind, isDeadline, needsCue, before, after }) =>
      cues.EXPIRY_BEFORE.test(before) ||
      (isDeadline && cues.COUPON_SUBJECT.test(before)) ||
      cues.EXPIRY_AFTER.test(after) ||
      (labelKind === 'expiry' && !needsCue),
  ],
  [
    'deadline',
    ({ isDeadline, before }) => isDeadline || cues.VALIDITY_BEFORE.test(before),
  ],
  [
    'standalone',
    ({ needsCue, before, after }) => !needsCue && !LETTER.test(before + after),
  ],
  ['unknown', ({ needsCue }) => !needsCue],
];

export function isDateRange(
  text: string,
  first?: DateToken,
  second?: DateToken,
): boolean {
  if (!first || !second || second.start - first.suffixEnd > CONTEXT_LENGTH) {
    return false;
  }
  const separator = text.slice(first.suffixEnd, second.start);
  // Text recognition often drops the tilde between two full dates.
  const isTildeMissing =
    (separator === ' ' || separator === '\t') &&
    !first.needsCue &&
    !second.needsCue;
  return (
    isTildeMissing ||
    RANGE_SEPARATOR.test(separator) ||
    (separator === ' and ' &&
      BETWEEN_RANGE.test(
        text.slice(Math.max(0, second.start - CONTEXT_LENGTH), second.start),
      ))
  );
}

function getContext(
  { maskedText, segments }: ParsedText,
  tokens: DateToken[],
  index: number,
): DateContext {
  const token = tokens[index];
  const isRangeEnd = isDateRange(maskedText, tokens[index - 1], token);
  const firstIndex = isRangeEnd ? index - 1 : index;
  const { start } = tokens[firstIndex];
  const segment =
    findRangeAt(segments, token.start) ?? findRangeAt(segments, start);

  const from = Math.max(
    start - CONTEXT_LENGTH,
    tokens[firstIndex - 1]?.end ?? 0,
  );
  const sentence =
    maskedText.slice(from, start).split(SENTENCE_BREAK).at(-1) ?? '';
  const before = sentence.replace(cues.FILLER, '');
  const to = Math.min(
    token.suffixEnd + CONTEXT_LENGTH,
    tokens[index + 1]?.start ?? Infinity,
  );
  const [after] = maskedText
    .slice(token.suffixEnd, to)
    .split(SENTENCE_BREAK, 1);

  const valuePrefix =
    segment &&
    maskedText.slice(
      segment.start,
      Math.min(start, segment.start + CONTEXT_LENGTH),
    );
  const isInLabelSentence =
    valuePrefix !== undefined && !SENTENCE_BREAK.test(valuePrefix);
  return {
    before,
    after,
    labelKind: isInLabelSentence ? segment?.kind : undefined,
    isRangeStart: isDateRange(maskedText, token, tokens[index + 1]),
    isRangeEnd,
    isDeadline:
      isRangeEnd ||
      cues.DEADLINE_BEFORE.test(before) ||
      cues.DEADLINE_AFTER.test(after),
    isFirstInValue:
      isInLabelSentence &&
      !LETTER.test(valuePrefix.replace(cues.FILLER, '')) &&
      from <= (segment?.start ?? 0),
    needsCue: token.needsCue,
  };
}

/** Returns undefined when `tokens[index]` is a fraction, a price or part of a code. */
export function getDateRole(
  parsed: ParsedText,
  tokens: DateToken[],
  index: number,
): DateRole | undefined {
  const context = getContext(parsed, tokens, index);
  if (
    context.needsCue &&
    !context.isRangeEnd &&
    QUANTITY_UNIT.test(context.after)
  ) {
    return undefined;
  }
  return ROLE_RULES.find(([, applies]) => applies(context))?.[0];
}
