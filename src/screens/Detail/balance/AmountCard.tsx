import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DialogCard } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { AmountError } from '../../../domain/balance/AmountError';
import { CURRENCIES } from '../../../domain/balance/currencies';
import { MAX_AMOUNT, parseAmount } from '../../../domain/balance/parseAmount';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeLocalError } from '../../../libs/describeLocalError';
import type { CurrencyCode } from '../../../types/balance.types';

interface Props {
  title: string;
  body: string;
  submitLabel: string;
  currencyCode: CurrencyCode;
  /** The limit that error messages name, in minor units. */
  maxAmount?: number;
  children?: ReactNode;
  onSubmit(amount: number): Promise<void>;
  onClose(): void;
}

export function AmountCard({
  title,
  body,
  submitLabel,
  currencyCode,
  maxAmount = MAX_AMOUNT,
  children,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { runAction, isPending, error, clearError } = useAsyncAction();
  const [text, setText] = useState('');
  const { symbol, fractionDigits } = CURRENCIES[currencyCode];
  const hasFraction = fractionDigits > 0;
  const submitAmount = () =>
    runAction(() => onSubmit(parseAmount(text, currencyCode)));

  function describeError(): string {
    if (!(error instanceof AmountError)) {
      return describeLocalError(t, error);
    }
    return t(`amountError.${error.code}`, {
      currencyCode,
      example: hasFraction ? '12.50' : '4,500',
      maximum: formatMoney(maxAmount, currencyCode),
    });
  }

  return (
    <DialogCard
      title={title}
      body={body}
      action={{ label: submitLabel, isPending, onPress: submitAmount }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('balance.amount', { symbol })}
        placeholder={(0).toFixed(fractionDigits)}
        inputMode={hasFraction ? 'decimal' : 'numeric'}
        enterKeyHint="done"
        value={text}
        error={error === null ? undefined : describeError()}
        onChangeText={nextText => {
          setText(nextText);
          clearError();
        }}
        onSubmitEditing={submitAmount}
      />
      {children}
    </DialogCard>
  );
}
