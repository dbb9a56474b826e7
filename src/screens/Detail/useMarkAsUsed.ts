import { useTranslation } from 'react-i18next';

import { useErrorReporter } from '../../hooks/useReportedAction';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { returnToHome } from '../../libs/navigationActions';

/** Returns a function that archives the benefit and returns to Home with Undo. */
export function useMarkAsUsed(benefitId: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { adapters, benefits, showSnackbar } = useServices();
  const reportError = useErrorReporter();

  return async () => {
    await benefits.markBenefitUsed(benefitId);
    adapters.haptics.triggerLightImpact();
    returnToHome(navigation);
    showSnackbar({
      text: t('detail.markedUsed'),
      action: {
        label: t('common.undo'),
        onPress: () => benefits.restoreBenefit(benefitId).catch(reportError),
      },
    });
  };
}
