import type { LabelKind } from '../data/labels';
import type { ParsedText } from '../text/parseText';
import {
  ACCOUNT_EXPIRY_BEFORE,
  COUPON_SUBJECT,
  EXPIRY_AFTER,
  EXPIRY_BEFORE,
  ISSUE_AFTER,
  ISSUE_BEFORE,
  NON_EXPIRY_BEFORE,
  OTHER_SUBJECT_AFTER,
  OTHER_SUBJECT_BEFORE,
  PAST_EXPIRY,
  POINTS_SUBJECT,
  START_AFTER,
  START_BEFORE,
  VALIDITY_BEFORE,
} from './dateCues';
import type { DateToken } from './findDateTokens';
import { getDateContext, LETTER, type DateContext } from './getDateContext';

export type DateRole =
  | 'updatedExpiry'
  | 'labelledExpiry'
  | 'statedExpiry'
  | 'registrationDeadline'
  | 'deadline'
  | 'promotionEnd'
  | 'accountExpiry'
  | 'standalone'
  | 'unknown'
  | 'start'
  | 'issue'
  | 'message'
  | 'unrelated';

// "RE712t": a short first word is a label that was misread
const UNKNOWN_LABEL = /^(?![A-Z][a-z]+$)\S{1,7}$/;
// " price" after "1/2"
const QUANTITY_UNIT =
  /^ ?(?:off\b|price|lbs?\b|oz\b|cups?\b|inch|가격|할인|[통판개잔배인원만천]|마리|조각|사이즈)/i;

function hasLabel(context: DateContext, kind: LabelKind): boolean {
  return (
    context.labelKind === kind && (context.isFirstInValue || context.isDeadline)
  );
}

function hasExpiryCue({ before, after }: DateContext): boolean {
  return EXPIRY_BEFORE.test(before) || EXPIRY_AFTER.test(after);
}

/** The first rule that applies gives the role. A token without a role is no date. */
const ROLE_RULES: [DateRole, (context: DateContext) => boolean][] = [
  [
    'start',
    ({ isRangeStart, isDeadline, before, after }) =>
      isRangeStart ||
      (!isDeadline && START_AFTER.test(after)) ||
      (!isDeadline && START_BEFORE.test(before)),
  ],
  [
    'issue',
    ({ labelKind, isFirstInValue, isDeadline, needsCue, before, after }) =>
      !isDeadline &&
      ((labelKind === 'issueDate' && isFirstInValue) ||
        (!needsCue && (ISSUE_BEFORE.test(before) || ISSUE_AFTER.test(after)))),
  ],
  [
    'message',
    ({ labelKind, isFirstInValue, isDeadline }) =>
      labelKind === 'messageDate' && isFirstInValue && !isDeadline,
  ],
  ['unrelated', ({ before }) => NON_EXPIRY_BEFORE.test(before)],
  ['accountExpiry', ({ before }) => ACCOUNT_EXPIRY_BEFORE.test(before)],
  ['updatedExpiry', context => hasLabel(context, 'updatedExpiry')],
  [
    'labelledExpiry',
    ({ labelKind, isFirstInValue }) => labelKind === 'expiry' && isFirstInValue,
  ],
  [
    'unrelated',
    context =>
      (context.labelKind === 'otherDate' && context.isFirstInValue) ||
      OTHER_SUBJECT_BEFORE.test(context.before) ||
      OTHER_SUBJECT_AFTER.test(context.after) ||
      // Year inference would move a date that has passed to next year.
      (!context.hasYear &&
        PAST_EXPIRY.test(`${context.before}\n${context.after}`)),
  ],
  ['labelledExpiry', context => hasLabel(context, 'expiry')],
  [
    'registrationDeadline',
    context => hasLabel(context, 'registrationDeadline'),
  ],
  ['promotionEnd', context => hasLabel(context, 'promotionPeriod')],
  [
    'accountExpiry',
    context => POINTS_SUBJECT.test(context.before) && hasExpiryCue(context),
  ],
  [
    'statedExpiry',
    context =>
      hasExpiryCue(context) ||
      (context.isDeadline && COUPON_SUBJECT.test(context.before)) ||
      (context.labelKind === 'expiry' && !context.needsCue),
  ],
  [
    'deadline',
    ({ isDeadline, before }) => isDeadline || VALIDITY_BEFORE.test(before),
  ],
  [
    'standalone',
    ({ needsCue, before, after }) =>
      !needsCue && !LETTER.test(before.replace(UNKNOWN_LABEL, '') + after),
  ],
  ['unknown', ({ needsCue }) => !needsCue],
];

/** Returns undefined when `tokens[index]` is a fraction, a price or part of a code. */
export function getDateRole(
  parsed: ParsedText,
  tokens: DateToken[],
  index: number,
): DateRole | undefined {
  const context = getDateContext(parsed, tokens, index);
  if (
    context.needsCue &&
    !context.isRangeEnd &&
    QUANTITY_UNIT.test(context.after)
  ) {
    return undefined;
  }
  return ROLE_RULES.find(([, predicate]) => predicate(context))?.[0];
}
