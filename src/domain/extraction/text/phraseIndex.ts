import type { TextRange } from '../../../types/extraction.types';

/** A trie whose keys ignore case, spaces and the punctuation inside names. */
export interface PhraseIndex<Value> {
  children: Map<string, PhraseIndex<Value>>;
  value?: Value;
}

export interface PhraseMatch<Value> extends TextRange {
  value: Value;
}

const IGNORED_CHARACTERS = " .-'’";
const MAX_IGNORED_RUN_LENGTH = 2;
/** Characters that text recognition confuses, as in "EXP1RES", share a key. */
const CONFUSABLE_KEYS = new Map([
  ['1', 'i'],
  ['l', 'i'],
  ['0', 'o'],
  ['5', 's'],
]);

function getKey(character: string): string {
  if (character > 'ž') {
    return character;
  }
  const lowerCase = character.toLowerCase();
  return CONFUSABLE_KEYS.get(lowerCase) ?? lowerCase;
}

export function getScript(character = ' '): 'hangul' | 'latin' | undefined {
  const code = character.charCodeAt(0);
  if (code >= 0xac00 && code <= 0xd7a3) {
    return 'hangul';
  }
  const isDigit = code >= 0x30 && code <= 0x39;
  const isLetter =
    (code >= 0x41 && code <= 0x5a) || (code >= 0x61 && code <= 0x7a);
  return isDigit || isLetter ? 'latin' : undefined;
}

export function createPhraseIndex<Value>(
  entries: [phrase: string, value: Value][],
): PhraseIndex<Value> {
  const root: PhraseIndex<Value> = { children: new Map() };
  for (const [phrase, value] of entries) {
    let node = root;
    for (const character of phrase) {
      if (!IGNORED_CHARACTERS.includes(character)) {
        const key = getKey(character);
        const child = node.children.get(key) ?? { children: new Map() };
        node.children.set(key, child);
        node = child;
      }
    }
    node.value = value;
  }
  return root;
}

function findLongestPhrase<Value>(
  root: PhraseIndex<Value>,
  text: string,
  start: number,
): PhraseMatch<Value> | undefined {
  let match: PhraseMatch<Value> | undefined;
  let node: PhraseIndex<Value> | undefined = root;
  let ignoredCount = 0;
  for (
    let index = start;
    node && index < text.length && ignoredCount <= MAX_IGNORED_RUN_LENGTH;
    index++
  ) {
    if (IGNORED_CHARACTERS.includes(text[index])) {
      ignoredCount++;
      continue;
    }
    ignoredCount = 0;
    node = node.children.get(getKey(text[index]));
    // A Korean phrase may end inside a word, because particles attach to it.
    if (
      node?.value !== undefined &&
      (getScript(text[index]) !== 'latin' ||
        getScript(text[index + 1]) !== 'latin')
    ) {
      match = { start, end: index + 1, value: node.value };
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
  let previousScript: ReturnType<typeof getScript>;
  for (let index = 0; index < text.length; index++) {
    const script = getScript(text[index]);
    if (script && script !== previousScript) {
      const match = findLongestPhrase(root, text, index);
      if (match) {
        matches.push(match);
      }
    }
    previousScript = script;
  }
  return matches;
}
