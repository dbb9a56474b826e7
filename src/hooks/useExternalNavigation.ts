import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import { hasDraftRoute, pushAboveModals } from '../libs/navigationActions';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** Opens Confirm for queued imports and Detail for notification taps. */
export function useExternalNavigation(): void {
  const navigation = useRootNavigation();
  const { adapters, i18n, stores, showSnackbar } = useServices();
  const hasQueuedImports = useStoreValue(
    'imports',
    state => state.queue.length > 0,
  );
  const hasDraft = useNavigationState(hasDraftRoute);

  useEffect(() => {
    if (hasQueuedImports && !hasDraft) {
      navigation.dispatch(pushAboveModals('Confirm', { mode: 'import' }));
    }
  }, [hasQueuedImports, hasDraft, navigation]);

  // Runs after the effect above, so a cold-start tap opens above a resumed queue.
  useEffect(
    () =>
      adapters.notifier.subscribeToTaps(benefitId => {
        if (
          stores.benefits.getState().benefits.some(({ id }) => id === benefitId)
        ) {
          navigation.dispatch(pushAboveModals('Detail', { benefitId }));
          return;
        }
        if (!hasDraftRoute(navigation.getState())) {
          navigation.popTo('Tabs', { screen: 'Home' });
        }
        showSnackbar({ text: i18n.t('detail.missing') });
      }),
    [adapters, i18n, navigation, showSnackbar, stores],
  );
}
