import { getJamoIndexes, isHangulCode } from './hangul';

/** Lists Korean words under their first and last syllable; one misreading leaves either intact. */
type MisreadIndex<Value> = Map<number, { word: string; value: Value }[]>;

const MIN_WORD_LENGTH = 3;

// "유효기간"
const HANGUL_WORD = /^[가-힣]+$/;

/** Recognition turns a syllable into a symbol, or changes one of its three jamo. */
function isMisreading(character: string, syllable: string): boolean {
  if (!isHangulCode(character.charCodeAt(0))) {
    return true;
  }
  const expected = getJamoIndexes(syllable);
  return (
    getJamoIndexes(character).filter((jamo, index) => jamo !== expected[index])
      .length === 1
  );
}

function hasOneMisreading(text: string, word: string): boolean {
  if (text.length !== word.length || text === word) {
    return false;
  }
  let index = 0;
  while (text[index] === word[index]) {
    index++;
  }
  return (
    text.endsWith(word.slice(index + 1)) &&
    isMisreading(text[index], word[index])
  );
}

export function createMisreadIndex<Value>(
  entries: [phrase: string, value: Value][],
): MisreadIndex<Value> {
  const misreadIndex: MisreadIndex<Value> = new Map();
  for (const [phrase, value] of entries) {
    const word = phrase.replaceAll(' ', '');
    if (word.length >= MIN_WORD_LENGTH && HANGUL_WORD.test(word)) {
      for (const key of [
        word.charCodeAt(0),
        word.charCodeAt(word.length - 1),
      ]) {
        misreadIndex.set(key, [
          ...(misreadIndex.get(key) ?? []),
          { word, value },
        ]);
      }
    }
  }
  return misreadIndex;
}

/** Finds the entry that differs from `text` by exactly one misread syllable. */
export function findMisreadWord<Value>(
  misreadIndex: MisreadIndex<Value>,
  text: string,
): Value | undefined {
  const entry =
    misreadIndex
      .get(text.charCodeAt(0))
      ?.find(({ word }) => hasOneMisreading(text, word)) ??
    misreadIndex
      .get(text.charCodeAt(text.length - 1))
      ?.find(({ word }) => hasOneMisreading(text, word));
  return entry?.value;
}
