import { AppState } from 'react-native';

import type { Lifecycle } from '../types/adapters.types';

export const lifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState === 'active';
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state === 'active';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
