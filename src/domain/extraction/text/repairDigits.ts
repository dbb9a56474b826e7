// "2O27" or "l0"
const DIGIT_LIKE_WORD = /\b[\dOoIl]{2,24}\b/g;
// "7"
const DIGIT = /\d/;
// "O"
const LETTER = /\D/g;

/** Replaces letters that recognition returns for 0 and 1. Offsets do not change. */
export function repairDigits(text: string): string {
  return text.replace(DIGIT_LIKE_WORD, word =>
    DIGIT.test(word)
      ? word.replace(LETTER, letter => ('Oo'.includes(letter) ? '0' : '1'))
      : word,
  );
}
