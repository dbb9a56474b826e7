import type { LabelKind } from '../data/labels';
import { findChains } from './findChains';
import { normalizeText } from './normalizeText';
import { repairDigits } from './repairDigits';
import { createSpan, type Span } from './spans';
import {
  splitLines,
  splitSegments,
  type Line,
  type Segment,
} from './splitSegments';

/** What every field's rules read. All offsets refer to `text`. */
export interface ParsedText {
  text: string;
  /** `text` with URLs and e-mail addresses masked. */
  maskedText: string;
  /** `maskedText` with misread digits repaired. */
  repairedText: string;
  isKorean: boolean;
  lines: Line[];
  segments: Segment[];
  chains: Span[];
}

const MASK_CHARACTER = '\ufffc';
// "https://example.com/g/4Hk2", "example.com/mom" or "@example.com"
const ADDRESS =
  /(?:https?:\/\/|www\.)[!-~]+|\.(?:com?|net|kr|uk|au|ly|me|io|gl)\/[!-~]*|@[a-z][a-z\d-]{0,40}\.[a-z.]+/gi;
// "쿠폰". One syllable is not enough, because icons are misread as syllables.
const HANGUL_WORD = /[가-힣] ?[가-힣]|\d ?월/;

export function parseText(rawText: string): ParsedText {
  const text = normalizeText(rawText);
  const maskedText = text.replace(ADDRESS, address =>
    MASK_CHARACTER.repeat(address.length),
  );
  const isKorean = HANGUL_WORD.test(text);
  const lines = splitLines(createSpan(maskedText), isKorean);
  return {
    text,
    maskedText,
    repairedText: repairDigits(maskedText),
    isKorean,
    lines,
    segments: splitSegments(lines),
    chains: findChains(maskedText, isKorean),
  };
}

export function getSegments(parsed: ParsedText, kind: LabelKind): Segment[] {
  return parsed.segments.filter(segment => segment.kind === kind);
}
