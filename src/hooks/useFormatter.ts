import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter } from '../libs/createFormatter';
import { useToday } from './useStoreValue';

export function useFormatter() {
  const { t, i18n } = useTranslation();
  const today = useToday();
  return useMemo(
    () => createFormatter(t, i18n.language, today),
    [t, i18n.language, today],
  );
}
