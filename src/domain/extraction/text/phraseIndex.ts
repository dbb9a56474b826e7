import type { TextRange } from '../../../types/extraction.types';
import { isHangulCode } from './hangul';

/** A trie of character codes that ignores case, spaces and the punctuation inside names. */
interface PhraseIndex<Value> {
  children: Map<number, PhraseIndex<Value>>;
  value: Value | undefined;
}

export interface PhraseMatch<Value> extends TextRange {
  value: Value;
}

const IGNORED_KEY = 0;
const MAX_IGNORED_RUN_LENGTH = 2;
const CURLY_APOSTROPHE_CODE = 0x2019;
/** Characters that text recognition confuses, as in "EXP1RES", share a key. */
const CONFUSABLES: Record<string, string> = { 1: 'i', l: 'i', 0: 'o', 5: 's' };

const LATIN_1_KEYS = Array.from({ length: 256 }, (_value, code) => {
  const character = String.fromCharCode(code).toLowerCase();
  return " \n.-'".includes(character)
    ? IGNORED_KEY
    : (CONFUSABLES[character] ?? character).charCodeAt(0);
});

function getKey(code: number): number {
  if (code < LATIN_1_KEYS.length) {
    return LATIN_1_KEYS[code];
  }
  return code === CURLY_APOSTROPHE_CODE ? IGNORED_KEY : code;
}

function isAlphanumericCode(code: number): boolean {
  return (
    (code >= 0x30 && code <= 0x39) ||
    (code >= 0x41 && code <= 0x5a) ||
    (code >= 0x61 && code <= 0x7a)
  );
}

function createNode<Value>(): PhraseIndex<Value> {
  return { children: new Map(), value: undefined };
}

export function createPhraseIndex<Value>(
  entries: [phrase: string, value: Value][],
): PhraseIndex<Value> {
  const root = createNode<Value>();
  for (const [phrase, value] of entries) {
    let node = root;
    for (const character of phrase) {
      const key = getKey(character.charCodeAt(0));
      if (key !== IGNORED_KEY) {
        const child = node.children.get(key) ?? createNode();
        node.children.set(key, child);
        node = child;
      }
    }
    node.value = value;
  }
  return root;
}

/** A Korean phrase may end inside a word, because particles attach to it. */
function isInsideLatinWord(text: string, offset: number): boolean {
  return (
    offset < text.length &&
    isAlphanumericCode(text.charCodeAt(offset - 1)) &&
    isAlphanumericCode(text.charCodeAt(offset))
  );
}

function findLongestPhrase<Value>(
  root: PhraseIndex<Value>,
  text: string,
  start: number,
): PhraseMatch<Value> | undefined {
  let match: PhraseMatch<Value> | undefined;
  let node: PhraseIndex<Value> | undefined = root;
  let ignoredCount = 0;
  let end = start;
  while (node && end < text.length && ignoredCount <= MAX_IGNORED_RUN_LENGTH) {
    const key = getKey(text.charCodeAt(end++));
    if (key === IGNORED_KEY) {
      ignoredCount++;
      continue;
    }
    ignoredCount = 0;
    node = node.children.get(key);
    if (node?.value !== undefined && !isInsideLatinWord(text, end)) {
      match = { start, end, value: node.value };
    }
  }
  return match;
}

/** Returns the longest phrase at each word start. Matches may overlap. */
export function findPhrases<Value>(
  root: PhraseIndex<Value>,
  text: string,
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  let previousCode = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const isWordStart = isHangulCode(code)
      ? !isHangulCode(previousCode)
      : isAlphanumericCode(code) && !isAlphanumericCode(previousCode);
    const match = isWordStart && findLongestPhrase(root, text, index);
    if (match) {
      matches.push(match);
    }
    previousCode = code;
  }
  return matches;
}
