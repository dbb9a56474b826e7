import type { LabelKind } from '../data/labels';
import { findLabels, type Label } from './findLabels';
import {
  isBlank,
  removeOverlaps,
  sliceSpan,
  splitSpan,
  type Span,
} from './spans';

/** The value of a label. */
export interface Segment extends Span {
  kind: LabelKind;
  isHeading: boolean;
  /** True when the value is on a later line than its label. */
  isDetached: boolean;
}

export interface Line extends Span {
  labels: Label[];
}

/** How many stray lines may separate a column of labels from its values. */
const MAX_COLUMN_OFFSET = 8;
const DATE_KINDS: LabelKind[] = [
  'expiry',
  'updatedExpiry',
  'issueDate',
  'otherDate',
];
// "2027.08.30" or "10 October 2027"
const DATE_CELL =
  /\b20\d\d ?(?:[년./,]|-\d\d?-)|[a-z,] 20\d\d\b|\b\d\d?[./]\d\d?[./]\d\d/i;

export function splitLines(text: Span, isKorean: boolean): Line[] {
  return splitSpan(text, '\n').map(line => ({
    text: line.text,
    start: line.start,
    end: line.end,
    labels: findLabels(line.text, isKorean),
  }));
}

function createSegment(
  { kind, isHeading }: Label,
  { text, start, end }: Span,
  isDetached: boolean,
): Segment {
  return { text, start, end, kind, isHeading, isDetached };
}

function getUnlabelledText(line: Line): Span {
  return sliceSpan(line, 0, line.labels[0]?.start);
}

/** Pairs a row or column of labels with the cells of the lines that follow. */
function pairDetachedValues(labels: Label[], nextLines: Line[]): Segment[] {
  const values = nextLines.map(getUnlabelledText);
  const blankIndex = values.findIndex(isBlank);
  const cells = values
    .slice(0, blankIndex < 0 ? undefined : blankIndex)
    .flatMap(value => (labels.length > 1 ? splitSpan(value, '\t') : [value]));
  // A date is the one value that is recognizable without its label, so it
  // aligns the two columns.
  const dateLabelIndex = labels.findIndex(({ kind }) =>
    DATE_KINDS.includes(kind),
  );
  const offset =
    labels.length > 1 && dateLabelIndex >= 0
      ? cells.findIndex(cell => DATE_CELL.test(cell.text)) - dateLabelIndex
      : 0;
  return cells
    .slice(Math.max(0, offset))
    .slice(0, labels.length)
    .map((cell, index) => createSegment(labels[index], cell, true));
}

/** Returns the labelled values in text order. A value ends at the next label. */
export function splitSegments(lines: Line[]): Segment[] {
  const segments: Segment[] = [];
  let pendingLabels: Label[] = [];
  lines.forEach((line, lineIndex) => {
    if (pendingLabels.length > 0 && !isBlank(getUnlabelledText(line))) {
      const endIndex = lineIndex + pendingLabels.length + MAX_COLUMN_OFFSET;
      pairDetachedValues(
        pendingLabels,
        lines.slice(lineIndex, endIndex),
      ).forEach(segment => segments.push(segment));
      pendingLabels = [];
    }
    line.labels.forEach((label, labelIndex) => {
      const value = sliceSpan(
        line,
        label.end,
        line.labels[labelIndex + 1]?.start,
      );
      if (isBlank(value)) {
        pendingLabels.push(label);
      } else {
        segments.push(createSegment(label, value, false));
        pendingLabels = [];
      }
    });
  });
  return removeOverlaps(segments);
}
