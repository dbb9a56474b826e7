import type { Balance, Payment } from '../../types/balance.types';
import { AmountError } from './AmountError';

export function getRemainingAmount(balance: Balance): number {
  return balance.payments.reduce(
    (remainingAmount, payment) => remainingAmount - payment.amount,
    balance.initialAmount,
  );
}

export function addPayment(balance: Balance, payment: Payment): Balance {
  if (payment.amount > getRemainingAmount(balance)) {
    throw new AmountError('exceedsBalance');
  }
  return { ...balance, payments: [...balance.payments, payment] };
}

export function removePayment(balance: Balance, paymentId: string): Balance {
  return {
    ...balance,
    payments: balance.payments.filter(payment => payment.id !== paymentId),
  };
}
