import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ProgressBar } from '../../../components/ProgressBar';
import { TextButton } from '../../../components/TextButton';
import { getRemainingAmount } from '../../../domain/balance/balance';
import { useFormatter } from '../../../hooks/useFormatter';
import { useReportedAction } from '../../../hooks/useReportedAction';
import { useServices } from '../../../hooks/useServices';
import type { Balance } from '../../../types/balance.types';
import type { Benefit } from '../../../types/benefit.types';
import { PaymentDialog } from './PaymentDialog';
import { PaymentRow } from './PaymentRow';

export function BalanceSection({
  benefit,
  balance,
}: {
  benefit: Benefit;
  balance: Balance;
}) {
  const { t } = useTranslation();
  const { balances } = useServices();
  const { formatMoney } = useFormatter();
  const { runAction } = useReportedAction();
  const [isPaying, setIsPaying] = useState(false);
  const { currencyCode, initialAmount, payments } = balance;
  const isActive = benefit.status === 'active';
  const remainingAmount = getRemainingAmount(balance);
  const remainingText = formatMoney(remainingAmount, currencyCode);

  return (
    <View>
      <View style={styles.summary}>
        <View style={styles.amount}>
          <AppText size="ticketTitle" font="bold">
            {remainingText}
          </AppText>
          <AppText size="subhead" color="textSecondary">
            {t('balance.leftOf', {
              amount: formatMoney(initialAmount, currencyCode),
            })}
          </AppText>
        </View>
        {isActive && remainingAmount > 0 && (
          <Chip
            label={t('balance.usePart')}
            onPress={() => setIsPaying(true)}
          />
        )}
      </View>
      <ProgressBar
        label={t('balance.left', { amount: remainingText })}
        fraction={remainingAmount / initialAmount}
      />
      <View style={styles.history}>
        {[...payments].reverse().map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            currencyCode={currencyCode}
            onUndo={
              isActive
                ? () =>
                    runAction(() =>
                      balances.undoPayment(benefit.id, payment.id),
                    )
                : undefined
            }
          />
        ))}
        {isActive && payments.length === 0 && (
          <TextButton
            color="textSecondary"
            label={t('balance.remove')}
            onPress={() => runAction(() => balances.removeBalance(benefit.id))}
          />
        )}
      </View>
      {isPaying && (
        <PaymentDialog
          benefitId={benefit.id}
          currencyCode={currencyCode}
          remainingAmount={remainingAmount}
          onClose={() => setIsPaying(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    marginBottom: 6,
  },
  amount: {
    alignItems: 'baseline',
    columnGap: 6,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  history: { marginTop: 6 },
});
