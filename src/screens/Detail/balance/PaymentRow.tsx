import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CurrencyCode, Payment } from '../../../types/balance.types';

interface Props {
  payment: Payment;
  currencyCode: CurrencyCode;
  /** Absent for an archived benefit. */
  onUndo?(): void;
}

export function PaymentRow({ payment, currencyCode, onUndo }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const amount = formatMoney(payment.amount, currencyCode);

  function confirmUndo() {
    setIsConfirming(false);
    onUndo?.();
  }

  const undoButton = (
    <View style={styles.undoButton}>
      <IconButton
        icon="undo-variant"
        size={20}
        color="textSecondary"
        label={t('balance.undoPayment', { amount })}
        onPress={() => setIsConfirming(true)}
      />
    </View>
  );
  return (
    <>
      <ListRow
        icon="receipt-text-outline"
        label={formatDate(payment.paidOn, 'day')}
        value={`−${amount}`}
        accessory={onUndo && undoButton}
      />
      {isConfirming && (
        <Dialog
          title={t('balance.undoTitle')}
          body={t('balance.undoBody', { amount })}
          action={{ label: t('common.undo'), onPress: confirmUndo }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undoButton: { marginRight: -10 },
});
