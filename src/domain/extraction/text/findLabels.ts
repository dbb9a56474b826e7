import type { TextRange } from '../../../types/extraction.types';
import { LABELS, QUALIFIED_LABELS, type LabelKind } from '../data/labels';
import { selectAll } from '../selectDefined';
import { createMisreadIndex, findMisreadWord } from './misreadIndex';
import {
  createPhraseIndex,
  findPhrases,
  type PhraseMatch,
} from './phraseIndex';
import { getTextBefore, removeOverlaps } from './spans';

/** The range includes the colon or space after the label. */
export interface Label extends TextRange {
  kind: LabelKind;
  /** False for a label word inside a sentence, as in "쿠폰번호를 입력하세요". */
  isHeading: boolean;
}

interface LabelDefinition {
  kind: LabelKind;
  isDistinct: boolean;
}

const CONTEXT_LENGTH = 24;
// "(교환처) : " after "사용처", or "1 : " after "쿠폰번호"
const COLON_SUFFIX =
  /^(?: ?\([^()]{1,14}\)|\/[가-힣A-Za-z ]{2,12}| ?\d(?= ?:\D))?[.\]>】]?(?: ?#)?\s?[:;]\s?/;
// "]" and the line end after "[상품명"
const COLUMN_SUFFIX = /^(?:[.\]>】]?(?: ?#)?(?:\t|$| [|ㅣ│–=-] )|[\]】] ?)/;
// "는 " after "사용처"
const WORD_SUFFIX = /^(?:[은는.]? |(?=[\d[(~#]))/;
// "에서" after "교환처"
const PARTICLE =
  /^(?:[을를이가의와과도로만별](?![가-힣])|에서|에[는 ]|으로|로부터|부터|까지|입니다|이내|내에?(?![가-힣]))/;
// "▶ " or "1. " at the start of a line
const LINE_PREFIX = /^(?:\d{1,2}[.)]|[oㅇ] )?[^0-9A-Za-z가-힣]*$/;
// " / " between two fields of one line
const FIELD_BOUNDARY = /(?:[^A-Za-z ] ?|[Yy]our )$/;
// "유호기간" in "유호기간 : 2027.03.05"
const FIRST_WORD =
  /^([^0-9A-Za-z가-힣]{0,3})(?=.?[가-힣])([^\s:]{3,6})(?:\s?:\s?|\s|$)/;
// "기프트카드" is a word of its own, although one jamo from "기프트코드"
const LOOKALIKE_WORD = /(?:카드|상품평|시간)$/;
// "투숙 기간: " or "□ 제공 상품" on a line of its own
const KOREAN_HEADING =
  /^(?=.{3,18}:|[□■▶▷●○◆◇◈•[【])([^0-9A-Za-z가-힣]{0,4})([가-힣][가-힣 ]{2,11}?)[\]】]?(?: ?: ?|$)/;
// "< 쿠폰" names the screen; the next line is not its value
const SCREEN_HEADING =
  /^(?:[<〈‹←(]\s?)?(?:쿠폰|선물|혜택|메뉴|coupon|voucher|(?:your )?(?:offer|reward|gift)|deal|shop|store|order|account)(?:\t\W)?$/i;

const ENTRIES = (Object.keys(LABELS) as LabelKind[]).flatMap(kind =>
  (['distinct', 'common'] as const).flatMap(group =>
    (LABELS[kind][group]?.split(',') ?? []).map(
      (label): [string, LabelDefinition] => [
        label.trim(),
        { kind, isDistinct: group === 'distinct' },
      ],
    ),
  ),
);
const LABEL_INDEX = createPhraseIndex(ENTRIES);
const MISREAD_LABEL_INDEX = createMisreadIndex(
  ENTRIES.filter(([, { isDistinct }]) => isDistinct),
);

function parseLabel(
  line: string,
  { start, end, value: { kind, isDistinct } }: PhraseMatch<LabelDefinition>,
): Label | undefined {
  const after = line.slice(end, end + CONTEXT_LENGTH);
  const colon = COLON_SUFFIX.exec(after);
  const separator =
    colon ??
    COLUMN_SUFFIX.exec(after) ??
    (isDistinct ? WORD_SUFFIX.exec(after) : null);
  if (!separator && !isDistinct) {
    return undefined;
  }

  const before = getTextBefore(line, start, CONTEXT_LENGTH);
  const isLineStart = LINE_PREFIX.test(before);
  const isCellStart = isLineStart || before.endsWith('\t');
  if (colon && (isDistinct || isLineStart || FIELD_BOUNDARY.test(before))) {
    return { kind, start, end: end + colon[0].length, isHeading: true };
  }
  if (separator && (isDistinct || isCellStart)) {
    return {
      kind,
      start,
      end: end + separator[0].length,
      isHeading: isCellStart,
    };
  }
  // Recognition drops spaces, as in "교환처스타벅스".
  return isDistinct && isLineStart && !PARTICLE.test(after)
    ? { kind, start, end, isHeading: true }
    : undefined;
}

/** Group 1 of `match` is the bullet before the label. */
function createHeadingLabel(
  match: RegExpExecArray,
  kind?: LabelKind,
): Label | undefined {
  return (
    kind && {
      kind,
      start: match[1].length,
      end: match[0].length,
      isHeading: true,
    }
  );
}

function findMisreadLabel(line: string): Label | undefined {
  const match = FIRST_WORD.exec(line);
  return match && !LOOKALIKE_WORD.test(match[2])
    ? createHeadingLabel(
        match,
        findMisreadWord(MISREAD_LABEL_INDEX, match[2])?.kind,
      )
    : undefined;
}

function findQualifiedLabel(line: string): Label | undefined {
  const match = KOREAN_HEADING.exec(line);
  return match
    ? createHeadingLabel(
        match,
        QUALIFIED_LABELS.find(([pattern]) => pattern.test(match[2]))?.[1],
      )
    : undefined;
}

/** Returns the labels of one line in order, with offsets in `line`. */
export function findLabels(line: string, isKorean: boolean): Label[] {
  const labels = selectAll(findPhrases(LABEL_INDEX, line), match =>
    parseLabel(line, match),
  );
  if (labels.length > 0 && LINE_PREFIX.test(line.slice(0, labels[0].start))) {
    return SCREEN_HEADING.test(line) ? [] : removeOverlaps(labels);
  }
  const unlistedLabel =
    isKorean && (findMisreadLabel(line) ?? findQualifiedLabel(line));
  return removeOverlaps(unlistedLabel ? [unlistedLabel, ...labels] : labels);
}
