import { selectFirst } from './patterns';
import { getScript } from './phraseIndex';

/** Maps a Korean word with one syllable masked to the words that fit it. */
type MisreadIndex<Value> = Map<string, { syllable: string; value: Value }[]>;

const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 8;
const FIRST_SYLLABLE_CODE = 0xac00;
const VOWEL_COUNT = 21;
const FINAL_CONSONANT_COUNT = 28;
// "유효기간"
const HANGUL_WORD = /^[가-힣]+$/;

function maskCharacter(word: string, index: number): string {
  return `${word.slice(0, index)}*${word.slice(index + 1)}`;
}

function getJamoIndexes(syllable: string): number[] {
  const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  return [
    Math.floor(offset / FINAL_CONSONANT_COUNT / VOWEL_COUNT),
    Math.floor(offset / FINAL_CONSONANT_COUNT) % VOWEL_COUNT,
    offset % FINAL_CONSONANT_COUNT,
  ];
}

/** Recognition turns a syllable into a symbol, or changes one of its three jamo. */
function isMisreading(character: string, syllable: string): boolean {
  if (getScript(character) !== 'hangul') {
    return true;
  }
  const expected = getJamoIndexes(syllable);
  return (
    getJamoIndexes(character).filter((jamo, index) => jamo !== expected[index])
      .length === 1
  );
}

export function createMisreadIndex<Value>(
  entries: [phrase: string, value: Value][],
): MisreadIndex<Value> {
  const misreadIndex: MisreadIndex<Value> = new Map();
  for (const [phrase, value] of entries) {
    const word = phrase.replaceAll(' ', '');
    if (HANGUL_WORD.test(word)) {
      [...word].forEach((syllable, index) => {
        const key = maskCharacter(word, index);
        misreadIndex.set(key, [
          ...(misreadIndex.get(key) ?? []),
          { syllable, value },
        ]);
      });
    }
  }
  return misreadIndex;
}

/** Finds the entry that differs from `text` by exactly one misread syllable. */
export function findMisreadWord<Value>(
  misreadIndex: MisreadIndex<Value>,
  text: string,
): Value | undefined {
  const word = text.replaceAll(' ', '');
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
    return undefined;
  }
  return selectFirst([...Array(word.length).keys()], index =>
    misreadIndex
      .get(maskCharacter(word, index))
      ?.find(({ syllable }) => isMisreading(word[index], syllable)),
  )?.value;
}
