import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getImageDeletionTime } from '../../domain/benefits/lifecycle';
import { useFormatter } from '../../hooks/useFormatter';
import type { Benefit } from '../../types/benefit.types';

export function ArchiveNotices({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const imageDeletionTime = getImageDeletionTime(benefit);
  return (
    <>
      {benefit.status === 'expired' && (
        <Banner
          tone="neutral"
          icon="information-outline"
          body={t('detail.expiredHint')}
        />
      )}
      {imageDeletionTime && (
        <Banner
          tone="neutral"
          icon="delete-clock-outline"
          body={t('detail.imageDeletion', {
            date: formatDate(imageDeletionTime, 'day'),
          })}
        />
      )}
      {benefit.imageDeletedAt && (
        <Banner
          tone="neutral"
          icon="image-off-outline"
          body={t('detail.imageDeleted', {
            date: formatDate(benefit.imageDeletedAt, 'day'),
          })}
        />
      )}
    </>
  );
}
