import type { TextRange } from '../../types/extraction.types';

interface TextSegment {
  text: string;
  isMarked: boolean;
}

/** ranges may be unordered and may overlap. The segments concatenate to text. */
export function splitTextByRanges(
  text: string,
  ranges: TextRange[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort(
    (first, second) => first.start - second.start,
  )) {
    const start = Math.max(range.start, offset);
    const end = Math.max(range.end, offset);
    segments.push(
      { text: text.slice(offset, start), isMarked: false },
      { text: text.slice(start, end), isMarked: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMarked: false });
  return segments.filter(segment => segment.text !== '');
}
