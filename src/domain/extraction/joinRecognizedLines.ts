import type { RecognizedLine } from '../../types/recognition.types';

type Frame = RecognizedLine['frame'];

/** Vertical pixels per horizontal pixel, up to 3 degrees, flattest first. */
const SKEW_SLOPES = [
  0, 0.01, -0.01, 0.02, -0.02, 0.03, -0.03, 0.04, -0.04, 0.05, -0.05,
];
/** Both ratios are relative to the height of the smaller line. */
const MAX_ROW_OFFSET_RATIO = 0.5;
const MIN_COLUMN_GAP_RATIO = 1.2;

function getCenterY(frame: Frame, slope: number): number {
  return frame.top + frame.height / 2 - slope * (frame.left + frame.width / 2);
}

/** Negative when the frames overlap horizontally. */
function getHorizontalGap(first: Frame, second: Frame): number {
  return (
    Math.max(first.left, second.left) -
    Math.min(first.left + first.width, second.left + second.width)
  );
}

function isSameRow(first: Frame, second: Frame, slope: number): boolean {
  const height = Math.min(first.height, second.height);
  const offset = Math.abs(getCenterY(first, slope) - getCenterY(second, slope));
  return (
    offset <= height * MAX_ROW_OFFSET_RATIO &&
    getHorizontalGap(first, second) > -height
  );
}

function groupRows(lines: RecognizedLine[], slope: number): RecognizedLine[][] {
  const sortedLines = [...lines].sort(
    (a, b) => getCenterY(a.frame, slope) - getCenterY(b.frame, slope),
  );
  const rows: RecognizedLine[][] = [];
  for (const line of sortedLines) {
    const row = rows.at(-1);
    if (row?.every(({ frame }) => isSameRow(frame, line.frame, slope))) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows;
}

function getSeparator(left: Frame, right: Frame): string {
  const height = Math.min(left.height, right.height);
  return getHorizontalGap(left, right) >= height * MIN_COLUMN_GAP_RATIO
    ? '\t'
    : ' ';
}

function joinRow(row: RecognizedLine[]): string {
  return [...row]
    .sort((a, b) => a.frame.left - b.frame.left)
    .map(({ text, frame }, index, cells) =>
      index === 0
        ? text.trim()
        : getSeparator(cells[index - 1].frame, frame) + text.trim(),
    )
    .join('');
}

/** Returns one text line per visual row, with a tab between columns. */
export function joinRecognizedLines(lines: RecognizedLine[]): string {
  const textLines = lines.filter(line => line.text.trim() !== '');
  // The slope of the image aligns the most cells, so it gives the fewest rows.
  return SKEW_SLOPES.map(slope => groupRows(textLines, slope))
    .reduce((best, rows) => (rows.length < best.length ? rows : best))
    .map(joinRow)
    .join('\n');
}
