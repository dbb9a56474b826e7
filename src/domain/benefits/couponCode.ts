// "4821 9035-7716"
const DIGIT_SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;
// Zero-width and bidirectional controls in copied text: "\u202a4821\u202c"
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// "482190357716"
const DIGITS_ONLY = /^\d+$/;
// "4821", "9035" and "77" in "4821903577"
const DIGIT_GROUP = /\d{1,4}/g;
const MAX_GROUPS_PER_ROW = 3;

export function isNumericCode(code: string): boolean {
  return DIGITS_ONLY.test(code);
}

/** Removes the separators of a number. In a promo code they can be significant. */
export function normalizeCode(text: string): string {
  const code = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
  const digits = code.replace(DIGIT_SEPARATORS, '');
  return isNumericCode(digits) ? digits : code;
}

/** Splits a number into rows of similar length, in groups of four digits. Any other code is one group. */
export function splitCodeIntoRows(code: string): string[][] {
  if (!isNumericCode(code)) {
    return [[code]];
  }
  const groups = code.match(DIGIT_GROUP) ?? [];
  const rowCount = Math.ceil(groups.length / MAX_GROUPS_PER_ROW);
  const groupsPerRow = Math.ceil(groups.length / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    groups.slice(rowIndex * groupsPerRow, (rowIndex + 1) * groupsPerRow),
  );
}
