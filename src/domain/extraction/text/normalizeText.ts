import { joinPatterns } from './patterns';

const CHARACTER_REPLACEMENTS: [RegExp, string][] = [
  // Line breaks
  [/\r\n?|[\v\f\u0085\u2028\u2029]/, '\n'],
  // Zero-width spaces, direction marks and the byte order mark
  [/[\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\u034f|\ufe0f/, ''],
  // No-break, fixed-width and filler spaces
  [/[\u00a0\u2000-\u200a\u202f\u205f\u2800\u3000\u3164]/, ' '],
  // The no-break hyphen and the minus sign
  [/[\u2010-\u2012\u2212]/, '-'],
  // "〜"
  [/[\u02dc\u223c\u301c]/, '~'],
];
// "ＡＢ１２" and the mathematical bold letters of advertisements. NFKC applies to
// these only, because it also rewrites "ㅋㅋ", "①" and "™", which the user reads.
const STYLED_CHARACTER = /[\uff01-\uff5e\uffe0-\uffe6]|\ud835[\udc00-\udfff]/;
const SPECIAL_CHARACTER = new RegExp(
  joinPatterns(
    STYLED_CHARACTER,
    ...CHARACTER_REPLACEMENTS.map(([pattern]) => pattern),
  ),
  'g',
);
// "*SAVE20*", which messengers show in bold
const BOLD_MARKUP =
  /\*(?<![^\s(]\*)\*?([^\s*](?:[^*\n]{0,80}[^\s*-])?)\*\*?(?![\w*가-힣])/g;
// A jamo of decomposed Hangul, or a combining accent
const COMBINING_CHARACTER = /[\u0300-\u036f\u1100-\u11ff]/;
// The gap in "교환처      설빙"
const WHITESPACE_RUN = /[ \t\n]{2,}/g;
// "1.25ㄴ", which is how Korean text recognition reads "1.25L"
const MISREAD_LITER = /ㄴ(?<=\dㄴ)(?!ㄴ)/g;
// "뿌 링 클 + 콜 라": a line in which no two syllables touch
const SPACED_LINE = /^(?!.*[가-힣]{2}).*[가-힣] [가-힣].*$/gm;
// "스 타 벅 스" inside a line
const SPACED_WORD = /(?<![가-힣\d])(?:[가-힣] ){3,60}[가-힣](?![가-힣])/g;
// "콜 라": two syllables that each stand alone
const SPACED_PAIR = /[가-힣] [가-힣](?![가-힣])(?<![가-힣]...)/;
// The space in "콜 라"
const SYLLABLE_GAP = /(?<=[가-힣]) (?=[가-힣])/g;

const MIN_COLUMN_GAP_LENGTH = 3;

function normalizeCharacter(character: string): string {
  if (STYLED_CHARACTER.test(character)) {
    return character.normalize('NFKC');
  }
  return (
    CHARACTER_REPLACEMENTS.find(([pattern]) => pattern.test(character))?.[1] ??
    character
  );
}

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
  const composedText = COMBINING_CHARACTER.test(text)
    ? text.normalize('NFC')
    : text;
  const normalizedText = composedText
    .replace(SPECIAL_CHARACTER, normalizeCharacter)
    .replace(BOLD_MARKUP, (_match, content: string) => content)
    .replace(WHITESPACE_RUN, collapseWhitespace)
    .replace(MISREAD_LITER, 'L')
    .trim();
  return SPACED_PAIR.test(normalizedText)
    ? normalizedText
        .replace(SPACED_LINE, joinSyllables)
        .replace(SPACED_WORD, joinSyllables)
    : normalizedText;
}
