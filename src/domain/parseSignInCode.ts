import { removeNonDigits } from './removeNonDigits';

export const SIGN_IN_CODE_LENGTH = 6;

// "408 215" in "Valid for 10 minutes: 408 215"
const COMPLETE_CODE = /\b\d{3}[ -]?\d{3}\b/;

/** Returns the digits of a partly typed code, or the code within pasted text. */
export function parseSignInCode(input: string): string {
  const text = input.normalize('NFKC');
  const code = COMPLETE_CODE.exec(text)?.[0] ?? text;
  return removeNonDigits(code).slice(0, SIGN_IN_CODE_LENGTH);
}
