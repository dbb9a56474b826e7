import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { canRestoreBenefit } from '../../domain/benefits/lifecycle';
import { useBenefitRestoration } from '../../hooks/useBenefitRestoration';
import { useReportedAction } from '../../hooks/useReportedAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToday } from '../../hooks/useStoreValue';
import type { Benefit } from '../../types/benefit.types';
import { useMarkAsUsed } from './useMarkAsUsed';

export function PrimaryAction({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const { runAction, isPending } = useReportedAction();
  const markAsUsed = useMarkAsUsed(benefit.id);
  const restoreBenefit = useBenefitRestoration();

  if (benefit.status === 'active') {
    return (
      <Button
        icon="check"
        label={t('detail.markUsed')}
        isPending={isPending}
        onPress={() => runAction(markAsUsed)}
      />
    );
  }
  if (canRestoreBenefit(benefit, today)) {
    return (
      <Button
        variant="outline"
        label={t('archive.restore')}
        isPending={isPending}
        onPress={() => runAction(() => restoreBenefit(benefit.id))}
      />
    );
  }
  return (
    <Button
      variant="outline"
      label={t('archive.addAgain')}
      onPress={() =>
        navigation.navigate('Confirm', {
          mode: 'addAgain',
          benefitId: benefit.id,
        })
      }
    />
  );
}
