import type { LabelKind } from '../data/labels';
import type { ParsedText } from '../text/parseText';
import { findMatches } from '../text/patterns';
import { findRangeAt } from '../text/spans';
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
// ". " before a capital letter, or a line break that does not wrap a sentence
const SENTENCE_BREAK =
  /[.!?] (?=[A-Z가-힣])(?<!(?:\b[Ee]xp|EXP|[ap]\.m)\. )|\n(?!까지|지 )(?<!(?:\b(?:until|till|through|thru|by|before|ends|[Ee]xpires?|on|to|valid)|~)\n)/g;
// "a"
export const LETTER = /[A-Za-z가-힣]/;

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
  const { isRangeEnd } = token;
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
    isRangeStart: nextToken?.isRangeEnd ?? false,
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
