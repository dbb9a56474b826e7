import { joinRecognizedLines } from './joinRecognizedLines';

function buildLine(text: string, left: number, top: number) {
  return { text, frame: { left, top, width: 200, height: 40 } };
}

describe('joinRecognizedLines', () => {
  it('returns empty text when every line is blank', () => {
    expect(joinRecognizedLines([buildLine(' ', 0, 0)])).toBe('');
  });

  it('orders two columns by row and separates them with a tab', () => {
    const lines = [
      buildLine('2027.06.05', 700, 183),
      buildLine('교환처', 40, 100),
      buildLine('유효기간', 40, 180),
      buildLine('설빙', 700, 96),
    ];

    expect(joinRecognizedLines(lines)).toBe(
      '교환처\t설빙\n유효기간\t2027.06.05',
    );
  });

  it.each([30, -30])('aligns a column that skew moves by %i pixels', offset => {
    const lines = [
      buildLine('교환처', 40, 100),
      buildLine('유효기간', 40, 180),
      buildLine('설빙', 700, 100 + offset),
      buildLine('2027.06.05', 700, 180 + offset),
    ];

    expect(joinRecognizedLines(lines)).toBe(
      '교환처\t설빙\n유효기간\t2027.06.05',
    );
  });

  it('separates adjacent parts of a row with a space', () => {
    const lines = [
      buildLine('9012', 260, 100),
      buildLine('1234 5678', 40, 100),
    ];

    expect(joinRecognizedLines(lines)).toBe('1234 5678 9012');
  });

  it('keeps stacked lines apart when their frames overlap', () => {
    const lines = [buildLine('라떼', 40, 118), buildLine('스타벅스', 40, 100)];

    expect(joinRecognizedLines(lines)).toBe('스타벅스\n라떼');
  });
});
