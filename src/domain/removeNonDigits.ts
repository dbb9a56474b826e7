// "," in "4,500"
const NON_DIGIT = /\D/g;

export function removeNonDigits(text: string): string {
  return text.replace(NON_DIGIT, '');
}
