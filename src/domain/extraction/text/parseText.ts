import type { LabelKind } from '../data/labels';
import { findChains } from './findChains';
import { HANGUL, isHangulCode } from './hangul';
import { normalizeText } from './normalizeText';
import { repairDigits } from './repairDigits';
import { createSpan, MASK_CHARACTER, type Span } from './spans';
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

// "https://example.com/g/4Hk2", "example.com/mom" or "@example.com"
const ADDRESS =
  /(?:https?:\/\/|www\.)[!-~]+|\.(?:com?|net|kr|uk|au|ly|me|io|gl)\/[!-~]*|@[a-z][a-z\d-]{0,40}\.[a-z.]+/gi;
/** An English coupon keeps its language despite "[국외발신]" or a Korean status bar. */
const MAX_LETTERS_PER_SYLLABLE = 5;

function isKoreanText(text: string): boolean {
  if (!HANGUL.test(text)) {
    return false;
  }
  let syllableCount = 0;
  let letterCount = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    // Only lowercase letters count: codes and logos are uppercase in any language.
    letterCount += Number(code >= 0x61 && code <= 0x7a);
    syllableCount += Number(isHangulCode(code));
  }
  return letterCount < syllableCount * MAX_LETTERS_PER_SYLLABLE;
}

export function parseText(rawText: string): ParsedText {
  const text = normalizeText(rawText);
  const maskedText = text.replace(ADDRESS, address =>
    MASK_CHARACTER.repeat(address.length),
  );
  const isKorean = isKoreanText(maskedText);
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
