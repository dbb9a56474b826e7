import type { TextRange } from '../../../types/extraction.types';

/** A value and its location in the normalized text. */
export interface Span extends TextRange {
  text: string;
}

/** Replaces each character of a URL or an e-mail address. */
export const MASK_CHARACTER = '\ufffc';

// "(" in "▶ (ICE)아메리카노"
const VALUE_START = /[0-9A-Za-zÀ-ÖØ-öø-ž가-힣一-龥([$£€₩]/;
// "%" in "할인 20% /"
const VALUE_END = /[0-9A-Za-zÀ-ÖØ-öø-ž가-힣一-龥)\]%]/;
// "5"
const DIGIT = /\d/;

export function createSpan(text: string, start = 0): Span {
  return { text, start, end: start + text.length };
}

/** `from` and `to` are non-negative offsets in `span.text`. */
export function sliceSpan(span: Span, from: number, to?: number): Span {
  return createSpan(span.text.slice(from, to), span.start + from);
}

export function isBlank(span: Span): boolean {
  return !VALUE_END.test(span.text) && !span.text.includes(MASK_CHARACTER);
}

/** Removes whitespace, bullets, emoji and punctuation from both ends. */
export function trimSpan(span: Span): Span {
  const from = span.text.search(VALUE_START);
  if (from < 0) {
    return sliceSpan(span, 0, 0);
  }
  let to = span.text.length;
  while (to > from && !VALUE_END.test(span.text[to - 1])) {
    to--;
  }
  // The plus sign of "$25+" is part of the amount.
  if (span.text[to] === '+' && DIGIT.test(span.text[to - 1])) {
    to++;
  }
  return to - from === span.text.length ? span : sliceSpan(span, from, to);
}

/** Returns capture group 1 of the first match, or the match if it has no group. */
export function matchSpan(span: Span, pattern: RegExp): Span | undefined {
  const match = pattern.exec(span.text);
  if (!match) {
    return undefined;
  }
  const text = match[1] ?? match[0];
  return createSpan(text, span.start + match.index + match[0].indexOf(text));
}

/** Returns the trimmed part of `span` before the first match of `pattern`. */
export function truncateSpan(span: Span, pattern: RegExp): Span {
  const index = span.text.search(pattern);
  return trimSpan(index < 0 ? span : sliceSpan(span, 0, index));
}

/** `pattern` must be anchored with `^`. */
export function removePrefix(span: Span, pattern: RegExp): Span {
  return sliceSpan(span, pattern.exec(span.text)?.[0].length ?? 0);
}

/** Omits empty parts. */
export function splitSpan(span: Span, separator: '\n' | '\t'): Span[] {
  const parts: Span[] = [];
  let from = 0;
  while (from < span.text.length) {
    const index = span.text.indexOf(separator, from);
    const to = index < 0 ? span.text.length : index;
    if (to > from) {
      parts.push(sliceSpan(span, from, to));
    }
    from = to + 1;
  }
  return parts;
}

/** Returns at most `length` characters that end at `offset`. */
export function getTextBefore(
  text: string,
  offset: number,
  length: number,
): string {
  return text.slice(Math.max(0, offset - length), offset);
}

/** Binary search; `ranges` must be sorted and disjoint. */
export function findRangeAt<Range extends TextRange>(
  ranges: readonly Range[],
  offset: number,
): Range | undefined {
  let low = 0;
  let high = ranges.length - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    if (offset < ranges[middle].start) {
      high = middle - 1;
    } else if (offset >= ranges[middle].end) {
      low = middle + 1;
    } else {
      return ranges[middle];
    }
  }
  return undefined;
}

/** Sorts `ranges`. Of two that overlap, keeps the earlier, then the longer. */
export function removeOverlaps<Range extends TextRange>(
  ranges: Range[],
): Range[] {
  if (
    ranges.every(
      (range, index) => index === 0 || range.start >= ranges[index - 1].end,
    )
  ) {
    return ranges;
  }
  const disjointRanges: Range[] = [];
  for (const range of [...ranges].sort(
    (a, b) => a.start - b.start || b.end - a.end,
  )) {
    if (range.start >= (disjointRanges.at(-1)?.end ?? 0)) {
      disjointRanges.push(range);
    }
  }
  return disjointRanges;
}
