import { useEffect } from 'react';

import { useRootNavigation } from './useRootNavigation';

/** Calls onBack in place of Android's Back action. The screen closes itself with `pop`. */
export function useBackInterceptor(onBack: () => void): void {
  const navigation = useRootNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onBack();
        }
      }),
    [navigation, onBack],
  );
}
