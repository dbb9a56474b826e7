import { addPayment, removePayment } from '../domain/balance/balance';
import { toCalendarDate } from '../domain/dates';
import type { Balance, CurrencyCode, Payment } from '../types/balance.types';
import type { BenefitService } from './benefit.service';
import type { ServiceContext } from './context';

export function createBalanceService(
  { adapters }: ServiceContext,
  { benefits }: { benefits: BenefitService },
) {
  function updateBalance(
    benefitId: string,
    update: (balance: Balance | null) => Balance | null,
  ): Promise<void> {
    return benefits.updateBenefit(benefitId, (benefit, now) => ({
      ...benefit,
      balance: update(benefit.balance),
      updatedAt: now,
    }));
  }

  return {
    startBalance: (
      benefitId: string,
      currencyCode: CurrencyCode,
      initialAmount: number,
    ) =>
      updateBalance(benefitId, () => ({
        currencyCode,
        initialAmount,
        payments: [],
      })),

    removeBalance: (benefitId: string) => updateBalance(benefitId, () => null),

    /** Rejects with AmountError when amount exceeds the remaining amount. */
    async recordPayment(benefitId: string, amount: number): Promise<Payment> {
      const payment = {
        id: adapters.random.generateUuid(),
        amount,
        paidOn: toCalendarDate(adapters.clock.getNow()),
      };
      await updateBalance(
        benefitId,
        balance => balance && addPayment(balance, payment),
      );
      return payment;
    },

    undoPayment: (benefitId: string, paymentId: string) =>
      updateBalance(
        benefitId,
        balance => balance && removePayment(balance, paymentId),
      ),
  };
}
