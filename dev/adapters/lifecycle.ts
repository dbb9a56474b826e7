import type { Lifecycle } from '../../src/types/adapters.types';
import { processStore } from '../phone/deviceStore';

export const lifecycle: Lifecycle = {
  subscribeToForeground: listener =>
    processStore.subscribe((state, previousState) => {
      if (state.isForeground !== previousState.isForeground) {
        listener(state.isForeground);
      }
    }),
};

export function setForeground(isForeground: boolean): void {
  processStore.setState({ isForeground });
}

/** On a phone, the user leaves the app to change a setting or to share from another app. */
export function runInBackground(action: () => void): void {
  setForeground(false);
  action();
  setForeground(true);
}
