import { useTranslation } from 'react-i18next';

import { describeLocalError } from '../libs/describeLocalError';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/** Returns a function that shows an error in the snackbar. */
export function useErrorReporter(): (error: unknown) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useServices();
  return error => showSnackbar({ text: describeLocalError(t, error) });
}

/** useAsyncAction for a control that has no error display of its own. */
export function useReportedAction() {
  return useAsyncAction(useErrorReporter());
}
