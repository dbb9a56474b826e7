import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Thumbnail';
import { TicketCard, TicketSummary } from '../../components/TicketCard';
import { Touchable } from '../../components/Touchable';
import { getStatusDate } from '../../domain/benefits/lifecycle';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToday } from '../../hooks/useStoreValue';
import type { Benefit } from '../../types/benefit.types';

interface Props {
  benefit: Benefit;
  onOpenActions(benefit: Benefit): void;
}

function ArchivedBenefitRowView({ benefit, onOpenActions }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { title, place } = benefit;

  function describeStatus(): string {
    const statusDate = getStatusDate(benefit);
    const date = formatDate(statusDate, 'day');
    if (benefit.status === 'expired') {
      return t('archive.expiredOn', { date });
    }
    return statusDate === today
      ? t('archive.usedToday')
      : t('archive.usedOn', { date });
  }
  const caption = describeStatus();
  const footnote = benefit.imageDeletedAt
    ? t('archive.imageRemoved')
    : undefined;

  return (
    <TicketCard
      stub={
        <IconButton
          icon="dots-horizontal"
          color="textSecondary"
          label={t('archive.actions', { title })}
          onPress={() => onOpenActions(benefit)}
        />
      }
    >
      <Touchable
        onPress={() => navigation.navigate('Detail', { benefitId: benefit.id })}
      >
        <TicketSummary
          thumbnail={<Thumbnail benefit={benefit} />}
          place={place}
          title={title}
          caption={caption}
          footnote={footnote}
        />
      </Touchable>
    </TicketCard>
  );
}

export const ArchivedBenefitRow = memo(ArchivedBenefitRowView);
