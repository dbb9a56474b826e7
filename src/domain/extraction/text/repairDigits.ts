// "2O27" or "l0": digits mixed with their lookalikes
const MISREAD_NUMBER = /\b(?:\d{1,24}[OoIl]|[OoIl]{1,3}\d)[\dOoIl]{0,24}\b/g;
// "O" in "2O27"
const LETTER = /\D/g;

/** Replaces letters that recognition returns for 0 and 1. Offsets do not change. */
export function repairDigits(text: string): string {
  return text.replace(MISREAD_NUMBER, word =>
    word.replace(LETTER, letter => ('Oo'.includes(letter) ? '0' : '1')),
  );
}
