// "ＡＢ１２" and the mathematical bold letters of advertisements. NFKC applies to
// these only, because it also rewrites "ㅋㅋ", "①" and "™", which the user reads.
const STYLED_CHARACTERS = /[\uff01-\uff5e\uffe0-\uffe6]|\ud835[\udc00-\udfff]/g;
// "\r\n"
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// A zero-width space, a direction mark or a byte order mark
const INVISIBLE_CHARACTER =
  /[\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\u034f|\ufe0f/g;
// A no-break space
const SPACE_VARIANT = /[\u00a0\u2000-\u200a\u202f\u205f\u2800\u3000\u3164]/g;
// A no-break hyphen
const HYPHEN_VARIANT = /[\u2010-\u2012\u2212]/g;
// "〜"
const TILDE_VARIANT = /[\u02dc\u223c\u301c]/g;
// The gap in "교환처      설빙"
const WHITESPACE_RUN = /[ \t\n]{2,}/g;
// "1.25ㄴ", which is how Korean text recognition reads "1.25L"
const MISREAD_LITER = /(?<=\d)ㄴ(?!ㄴ)/g;
// "뿌 링 클 + 콜 라": a line in which no two syllables touch
const SPACED_LINE = /^(?!.*[가-힣]{2}).*[가-힣] [가-힣].*$/gm;
// The space in "콜 라"
const SYLLABLE_GAP = /(?<=[가-힣]) (?=[가-힣])/g;
// "스 타 벅 스"
const SPACED_SYLLABLES = /(?<![가-힣\d])(?:[가-힣] ){3,60}[가-힣](?![가-힣])/g;

const MIN_COLUMN_GAP_LENGTH = 3;

function joinSyllables(text: string): string {
  return text.replace(SYLLABLE_GAP, '');
}

function collapseWhitespace(whitespace: string): string {
  const firstBreakIndex = whitespace.indexOf('\n');
  if (firstBreakIndex >= 0) {
    return whitespace.includes('\n', firstBreakIndex + 1) ? '\n\n' : '\n';
  }
  const isColumnGap =
    whitespace.length >= MIN_COLUMN_GAP_LENGTH || whitespace.includes('\t');
  return isColumnGap ? '\t' : ' ';
}

/**
 * In the result, a whitespace run is one space, one tab (a column gap), or one
 * or two line feeds. The patterns of every rule rely on that.
 */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(STYLED_CHARACTERS, character => character.normalize('NFKC'))
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE_VARIANT, ' ')
    .replace(HYPHEN_VARIANT, '-')
    .replace(TILDE_VARIANT, '~')
    .replace(WHITESPACE_RUN, collapseWhitespace)
    .replace(MISREAD_LITER, 'L')
    .replace(SPACED_LINE, joinSyllables)
    .replace(SPACED_SYLLABLES, joinSyllables)
    .trim();
}
