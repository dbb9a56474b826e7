import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Overlay } from '../../../components/Overlay';
import { Section } from '../../../components/Section';
import {
  CURRENCY_CODES,
  selectCurrencyCode,
} from '../../../domain/balance/currencies';
import { useServices } from '../../../hooks/useServices';
import type { Benefit } from '../../../types/benefit.types';
import { AmountCard } from './AmountCard';

export function StartBalanceRow({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation();
  const { adapters, balances, showSnackbar } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [currencyCode, setCurrencyCode] = useState(() =>
    selectCurrencyCode(benefit.title, adapters.locale.getCurrencyCodes()),
  );
  const closeDialog = () => setIsOpen(false);

  async function startBalance(amount: number) {
    await balances.startBalance(benefit.id, currencyCode, amount);
    showSnackbar({ text: t('confirm.saved') });
  }

  return (
    <Section title={t('balance.title')}>
      <ListRow
        icon="wallet-outline"
        label={t('balance.start')}
        hint={t('balance.startHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Overlay label={t('balance.start')} onClose={closeDialog}>
          <AmountCard
            title={t('balance.start')}
            body={t('balance.startBody')}
            submitLabel={t('balance.startSubmit')}
            currencyCode={currencyCode}
            onSubmit={startBalance}
            onClose={closeDialog}
          >
            <ChipGroup>
              {CURRENCY_CODES.map(code => (
                <Chip
                  key={code}
                  role="radio"
                  label={code}
                  isSelected={code === currencyCode}
                  onPress={() => setCurrencyCode(code)}
                />
              ))}
            </ChipGroup>
          </AmountCard>
        </Overlay>
      )}
    </Section>
  );
}
