import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Benefit } from '../types/benefit.types';
import { useLastDefined } from './useLastDefined';
import { useRootNavigation } from './useRootNavigation';
import { useStoreValue } from './useStoreValue';

/** Returns the benefit that a screen shows, and closes the screen once it is deleted. */
export function useBenefitOrClose(benefitId: string): Benefit | undefined {
  const navigation = useRootNavigation();
  const benefit = useStoreValue('benefits', state =>
    state.benefits.find(({ id }) => id === benefitId),
  );
  const isDeleted = benefit === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.pop();
      }
    }, [isDeleted, navigation]),
  );

  return useLastDefined(benefit);
}
