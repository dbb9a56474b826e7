import { useEffect } from 'react';

import type { SnackbarMessage } from '../services/stores';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 100;
const ACTION_DURATION_MS = 4000;

function getDuration({ text, action }: SnackbarMessage): number {
  return (
    BASE_DURATION_MS +
    text.length * DURATION_PER_CHARACTER_MS +
    (action ? ACTION_DURATION_MS : 0)
  );
}

/** Belongs above the screens, so that navigation does not restart the timeout. */
export function useSnackbarTimeout(): void {
  const { hideSnackbar } = useServices();
  const message = useStoreValue('snackbar', state => state.message);

  useEffect(() => {
    if (message !== null) {
      const timer = setTimeout(hideSnackbar, getDuration(message));
      return () => clearTimeout(timer);
    }
  }, [hideSnackbar, message]);
}
