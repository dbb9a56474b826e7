/** ISO 4217. */
export type CurrencyCode =
  'KRW' | 'USD' | 'EUR' | 'GBP' | 'JPY' | 'CAD' | 'AUD';

export interface Payment {
  id: string;
  /** Integer minor units. */
  amount: number;
  /** YYYY-MM-DD. */
  paidOn: string;
}

export interface Balance {
  currencyCode: CurrencyCode;
  /** Integer minor units. */
  initialAmount: number;
  /** Oldest first. */
  payments: Payment[];
}
