const FIRST_SYLLABLE_CODE = 0xac00;
const LAST_SYLLABLE_CODE = 0xd7a3;
const VOWEL_COUNT = 21;
const FINAL_CONSONANT_COUNT = 28;

// "가"
export const HANGUL = /[가-힣]/;

export function isHangulCode(code: number): boolean {
  return code >= FIRST_SYLLABLE_CODE && code <= LAST_SYLLABLE_CODE;
}

/** Returns the indexes of the initial consonant, the vowel and the final consonant. */
export function getJamoIndexes(syllable: string): number[] {
  const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  return [
    Math.floor(offset / FINAL_CONSONANT_COUNT / VOWEL_COUNT),
    Math.floor(offset / FINAL_CONSONANT_COUNT) % VOWEL_COUNT,
    offset % FINAL_CONSONANT_COUNT,
  ];
}
