import { useTranslation } from 'react-i18next';

import { DialogCard } from '../../../components/Dialog';
import { Overlay } from '../../../components/Overlay';
import { useFormatter } from '../../../hooks/useFormatter';
import { useErrorReporter } from '../../../hooks/useReportedAction';
import { useServices } from '../../../hooks/useServices';
import type { CurrencyCode } from '../../../types/balance.types';
import { useMarkAsUsed } from '../useMarkAsUsed';
import { AmountCard } from './AmountCard';

interface Props {
  benefitId: string;
  currencyCode: CurrencyCode;
  remainingAmount: number;
  onClose(): void;
}

/** Records a payment and, when it empties the balance, offers to mark the benefit used. */
export function PaymentDialog({
  benefitId,
  currencyCode,
  remainingAmount,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { adapters, balances, showSnackbar } = useServices();
  const { formatMoney } = useFormatter();
  const reportError = useErrorReporter();
  const markAsUsed = useMarkAsUsed(benefitId);

  async function recordPayment(amount: number) {
    const payment = await balances.recordPayment(benefitId, amount);
    adapters.haptics.triggerLightImpact();
    if (amount < remainingAmount) {
      onClose();
      showSnackbar({
        text: t('balance.subtracted', {
          amount: formatMoney(amount, currencyCode),
        }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            balances.undoPayment(benefitId, payment.id).catch(reportError),
        },
      });
    }
  }

  function acceptOffer() {
    onClose();
    markAsUsed().catch(reportError);
  }

  return (
    <Overlay label={t('balance.usePart')} onClose={onClose}>
      {remainingAmount > 0 ? (
        <AmountCard
          title={t('balance.usePart')}
          body={t('balance.usePartBody', {
            amount: formatMoney(remainingAmount, currencyCode),
          })}
          submitLabel={t('balance.usePartSubmit')}
          currencyCode={currencyCode}
          maxAmount={remainingAmount}
          onSubmit={recordPayment}
          onClose={onClose}
        />
      ) : (
        <DialogCard
          title={t('balance.emptyTitle')}
          body={t('balance.emptyBody')}
          action={{
            icon: 'check',
            label: t('detail.markUsed'),
            onPress: acceptOffer,
          }}
          cancelLabel={t('balance.notNow')}
          onClose={onClose}
        />
      )}
    </Overlay>
  );
}
