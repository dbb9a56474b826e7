import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServices } from '../hooks/useServices';
import type { Benefit } from '../types/benefit.types';
import { DialogCard } from './Dialog';
import { LocalErrorBanner } from './LocalErrorBanner';

interface Props {
  benefit: Benefit;
  /** Called after deletion too. */
  onClose(): void;
}

export function DeleteBenefitCard({ benefit, onClose }: Props) {
  const { t } = useTranslation();
  const { benefits, showSnackbar } = useServices();
  const { runAction, isPending, error } = useAsyncAction();

  async function deleteBenefit() {
    await benefits.deleteBenefit(benefit);
    showSnackbar({ text: t('detail.deleted') });
    onClose();
  }

  return (
    <DialogCard
      title={t('detail.deleteTitle')}
      body={t('detail.deleteBody', { title: benefit.title })}
      action={{
        variant: 'danger',
        label: t('common.delete'),
        isPending,
        onPress: () => runAction(deleteBenefit),
      }}
      onClose={onClose}
    >
      <LocalErrorBanner error={error} />
    </DialogCard>
  );
}
