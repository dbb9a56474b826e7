import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteBenefitCard } from '../../components/DeleteBenefitCard';
import { Overlay } from '../../components/Overlay';
import { Sheet } from '../../components/Sheet';
import { SheetOption } from '../../components/SheetOption';
import { canRestoreBenefit } from '../../domain/benefits/lifecycle';
import { useBenefitRestoration } from '../../hooks/useBenefitRestoration';
import { useErrorReporter } from '../../hooks/useReportedAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToday } from '../../hooks/useStoreValue';
import type { Benefit } from '../../types/benefit.types';

export function ArchiveActions({
  benefit,
  onClose,
}: {
  benefit: Benefit;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const restoreBenefit = useBenefitRestoration();
  const reportError = useErrorReporter();
  const [isDeleting, setIsDeleting] = useState(false);
  const benefitId = benefit.id;

  function selectRestore() {
    onClose();
    restoreBenefit(benefitId, () =>
      navigation.navigate('Detail', { benefitId }),
    ).catch(reportError);
  }

  function selectAddAgain() {
    onClose();
    navigation.navigate('Confirm', { mode: 'addAgain', benefitId });
  }

  return (
    <Overlay label={benefit.title} onClose={onClose}>
      {isDeleting ? (
        <DeleteBenefitCard benefit={benefit} onClose={onClose} />
      ) : (
        <Sheet title={benefit.title} onClose={onClose}>
          {canRestoreBenefit(benefit, today) ? (
            <SheetOption
              icon="restore"
              label={t('archive.restore')}
              hint={t('archive.restoreHint')}
              onPress={selectRestore}
            />
          ) : (
            <SheetOption
              icon="plus"
              label={t('archive.addAgain')}
              hint={t('archive.addAgainHint')}
              onPress={selectAddAgain}
            />
          )}
          <SheetOption
            isDestructive
            icon="trash-can-outline"
            label={t('common.delete')}
            hint={t('archive.deleteHint')}
            onPress={() => setIsDeleting(true)}
          />
        </Sheet>
      )}
    </Overlay>
  );
}
