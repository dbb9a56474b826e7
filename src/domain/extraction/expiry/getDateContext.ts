import type { LabelKind } from '../data/labels';
import type { ParsedText } from '../text/parseText';
import { findMatches } from '../text/patterns';
import { findRangeAt, getTextBefore } from '../text/spans';
import { DEADLINE_AFTER, DEADLINE_BEFORE, FILLER } from './dateCues';
import type { DateToken } from './findDateTokens';

export interface DateContext {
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
  hasYear: boolean;
}

const CONTEXT_LENGTH = 80;
// " ~ ", "(발행일) → " or " through 11:59pm ET Sunday, "
const RANGE_SEPARATOR =
  /^\.?(?: ?\([^()]{1,8}\))?\s?(?:[~–—ㅡ―→=_>^-]{1,2}|부터\s?~?|에서|to|through|thru|until|till?)\s?(?:\d\d?(?::\d\d)? ?[ap]\.?m\.?(?: [a-z]{1,3}t)?(?: on)? )?(?:[a-z]{3,6}day,? |(?:sun|mon|tue|wed|thu|fri|sat)[.,]? )?$/i;
// " and " after "between 1 March"
const BETWEEN_RANGE = /\bbetween .{4,24} and $/i;
// ". " before a capital letter, or a line break that does not wrap a sentence
const SENTENCE_BREAK =
  /[.!?] (?=[A-Z가-힣])(?<!(?:\b[Ee]xp|EXP|[ap]\.m)\. )|\n(?!까지|지 )(?<!(?:\b(?:until|till|through|thru|by|before|ends|[Ee]xpires?|on|to|valid)|~)\n)/g;
// "a"
export const LETTER = /[A-Za-z가-힣]/;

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
      BETWEEN_RANGE.test(getTextBefore(text, second.start, CONTEXT_LENGTH)))
  );
}

function getFirstSentence(text: string): string {
  const index = text.search(SENTENCE_BREAK);
  return index < 0 ? text : text.slice(0, index);
}

function getLastSentence(text: string): string {
  const lastBreak = findMatches(SENTENCE_BREAK, text).at(-1);
  return lastBreak ? text.slice(lastBreak.index + lastBreak[0].length) : text;
}

export function getDateContext(
  { maskedText, segments }: ParsedText,
  tokens: DateToken[],
  index: number,
): DateContext {
  const token = tokens[index];
  const nextToken = tokens.at(index + 1);
  const isRangeEnd =
    index > 0 && isDateRange(maskedText, tokens[index - 1], token);
  const firstIndex = isRangeEnd ? index - 1 : index;
  const { start } = tokens[firstIndex];

  const from = Math.max(
    start - CONTEXT_LENGTH,
    firstIndex > 0 ? tokens[firstIndex - 1].end : 0,
  );
  const sentence = getLastSentence(maskedText.slice(from, start));
  const before = sentence.replace(FILLER, '');
  const to = Math.min(
    token.suffixEnd + CONTEXT_LENGTH,
    nextToken?.start ?? maskedText.length,
  );
  const after = getFirstSentence(maskedText.slice(token.suffixEnd, to));

  const segment =
    findRangeAt(segments, token.start) ?? findRangeAt(segments, start);
  const valuePrefix =
    segment &&
    maskedText.slice(
      segment.start,
      Math.min(start, segment.start + CONTEXT_LENGTH),
    );
  const isInLabelSentence =
    valuePrefix !== undefined && getFirstSentence(valuePrefix) === valuePrefix;
  return {
    before,
    after,
    labelKind: isInLabelSentence ? segment?.kind : undefined,
    isRangeStart: isDateRange(maskedText, token, nextToken),
    isRangeEnd,
    isDeadline:
      isRangeEnd || DEADLINE_BEFORE.test(before) || DEADLINE_AFTER.test(after),
    isFirstInValue:
      isInLabelSentence &&
      from <= (segment?.start ?? 0) &&
      !LETTER.test(valuePrefix.replace(FILLER, '')),
    needsCue: token.needsCue,
    hasYear: token.readings[0].year !== undefined,
  };
}
