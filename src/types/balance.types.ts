export interface Payment {
  id: string;
  /** Integer minor units. */
  amount: number;
  /** YYYY-MM-DD. */
  paidOn: string;
}

export interface Balance {
  /** ISO 4217. */
  currencyCode: string;
  /** Integer minor units. */
  initialAmount: number;
  /** Oldest first. */
  payments: Payment[];
}
