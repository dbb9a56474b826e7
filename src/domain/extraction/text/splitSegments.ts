import type { LabelKind } from '../data/labels';
import { findLabels, type Label } from './findLabels';
import {
  createSpan,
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
// "2027. 10. 12." or "01 Feb 2027"
const DATE = String.raw`\b(?:20\d\d[년./-] ?\d\d?[월./-] ?\d\d?[일.]?|\d\d?[./]\d\d?[./]\d{2,4}|(?:\d\d? [a-z]{3,9}|[a-z]{3,9} \d\d?,) 20\d\d)`;
// The space in "한솥 2027. 10. 12.", where recognition lost a column gap
const SPACE_BESIDE_DATE = new RegExp(` (?:(?=${DATE})|(?<=${DATE} ))`, 'gi');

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

/** Pairs the labels of a table header with the row below it. */
function pairRowValues(labels: Label[], row: Span): Segment[] {
  const text = row.text.includes('\t')
    ? row.text
    : row.text.replace(SPACE_BESIDE_DATE, '\t');
  return splitSpan(createSpan(text, row.start), '\t')
    .slice(0, labels.length)
    .map((cell, index) => createSegment(labels[index], cell, true));
}

/** Pairs a column of labels with the lines that follow it. */
function pairColumnValues(labels: Label[], nextLines: Line[]): Segment[] {
  const values = nextLines.map(getUnlabelledText);
  const blankIndex = values.findIndex(isBlank);
  const cells = blankIndex < 0 ? values : values.slice(0, blankIndex);
  // A date is the one value that is recognizable without its label, so it
  // aligns the two columns.
  const dateLabelIndex = labels.findIndex(({ kind }) =>
    DATE_KINDS.includes(kind),
  );
  const offset =
    dateLabelIndex >= 0
      ? cells.findIndex(cell => DATE_CELL.test(cell.text)) - dateLabelIndex
      : 0;
  return cells
    .slice(Math.max(0, offset))
    .slice(0, labels.length)
    .map((cell, index) => createSegment(labels[index], cell, true));
}

function pairDetachedValues(
  labels: Label[],
  lines: Line[],
  lineIndex: number,
): Segment[] {
  const value = getUnlabelledText(lines[lineIndex]);
  const headerLabelCount = lines[lineIndex - 1].labels.length;
  if (labels.length === 1) {
    return [createSegment(labels[0], value, true)];
  }
  return headerLabelCount > 1
    ? pairRowValues(labels.slice(-headerLabelCount), value)
    : pairColumnValues(
        labels,
        lines.slice(lineIndex, lineIndex + labels.length + MAX_COLUMN_OFFSET),
      );
}

/** Returns the labelled values in text order. A value ends at the next label. */
export function splitSegments(lines: Line[]): Segment[] {
  const segments: Segment[] = [];
  let pendingLabels: Label[] = [];
  lines.forEach((line, lineIndex) => {
    if (pendingLabels.length > 0 && !isBlank(getUnlabelledText(line))) {
      pairDetachedValues(pendingLabels, lines, lineIndex).forEach(segment =>
        segments.push(segment),
      );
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
