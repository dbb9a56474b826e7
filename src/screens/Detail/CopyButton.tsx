import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { isNumericCode } from '../../domain/benefits/couponCode';
import { useServices } from '../../hooks/useServices';

export function CopyButton({ code }: { code: string }) {
  const { t } = useTranslation();
  const { adapters, showSnackbar } = useServices();

  function copyCode() {
    adapters.clipboard.writeText(code);
    adapters.haptics.triggerLightImpact();
    showSnackbar({ text: t('detail.copied') });
  }

  return (
    <Chip
      icon="content-copy"
      label={t(isNumericCode(code) ? 'detail.copyNumber' : 'detail.copyCode')}
      onPress={copyCode}
    />
  );
}
