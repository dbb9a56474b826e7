import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Returns a function that restores a used benefit and confirms it in the snackbar. */
export function useBenefitRestoration() {
  const { t } = useTranslation();
  const { benefits, showSnackbar } = useServices();

  return async function restoreBenefit(
    benefitId: string,
    onView?: () => void,
  ): Promise<void> {
    await benefits.restoreBenefit(benefitId);
    showSnackbar({
      text: t('archive.restored'),
      action: onView && { label: t('common.view'), onPress: onView },
    });
  };
}
