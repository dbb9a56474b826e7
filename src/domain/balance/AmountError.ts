export type AmountErrorCode =
  | 'empty'
  | 'unreadable'
  | 'ambiguous'
  | 'fractionNotAllowed'
  | 'otherCurrency'
  | 'zero'
  | 'tooLarge'
  | 'exceedsBalance';

export class AmountError extends Error {
  readonly code: AmountErrorCode;

  constructor(code: AmountErrorCode) {
    super(`Amount rejected with code ${code}`);
    this.name = 'AmountError';
    this.code = code;
  }
}
