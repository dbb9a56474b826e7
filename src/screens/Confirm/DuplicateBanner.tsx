import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getStatusDate } from '../../domain/benefits/lifecycle';
import { useFormatter } from '../../hooks/useFormatter';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Benefit } from '../../types/benefit.types';

export function DuplicateBanner({ duplicate }: { duplicate: Benefit }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDate } = useFormatter();
  return (
    <Banner
      tone="notice"
      icon="content-duplicate"
      title={t('confirm.duplicateTitle')}
      body={t(`statusDate.${duplicate.status}`, {
        date: formatDate(getStatusDate(duplicate), 'day'),
      })}
      action={{
        label: t('confirm.openDuplicate'),
        onPress: () => navigation.push('Detail', { benefitId: duplicate.id }),
      }}
    />
  );
}
