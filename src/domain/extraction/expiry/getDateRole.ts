import type { LabelKind } from '../data/labels';
import type { ParsedText } from '../text/parseText';
import * as cues from './dateCues';
import type { DateToken } from './findDateTokens';
import { getDateContext, LETTER, type DateContext } from './getDateContext';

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
  return ROLE_RULES.find(([, applies]) => applies(context))?.[0];
}
