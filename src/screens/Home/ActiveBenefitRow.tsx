import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpiryBadge } from '../../components/ExpiryBadge';
import { Thumbnail } from '../../components/Thumbnail';
import { TicketCard, TicketSummary } from '../../components/TicketCard';
import { Touchable } from '../../components/Touchable';
import { getRemainingAmount } from '../../domain/balance/balance';
import { getDaysUntilExpiry } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToday } from '../../hooks/useStoreValue';
import type { Benefit } from '../../types/benefit.types';

function ActiveBenefitRowView({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const { title, place, balance } = benefit;
  const daysUntilExpiry = getDaysUntilExpiry(benefit.expiresOn, useToday());
  const caption = t('home.until', {
    date: formatDate(benefit.expiresOn, 'weekday'),
  });
  const balanceText = balance
    ? t('balance.left', {
        amount: formatMoney(getRemainingAmount(balance), balance.currencyCode),
      })
    : undefined;

  return (
    <Touchable
      onPress={() => navigation.navigate('Detail', { benefitId: benefit.id })}
    >
      <TicketCard stub={<ExpiryBadge daysUntilExpiry={daysUntilExpiry} />}>
        <TicketSummary
          thumbnail={<Thumbnail benefit={benefit} />}
          place={place}
          title={title}
          caption={caption}
          balanceText={balanceText}
        />
      </TicketCard>
    </Touchable>
  );
}

export const ActiveBenefitRow = memo(ActiveBenefitRowView);
