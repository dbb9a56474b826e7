import type { Lifecycle } from '../../src/types/adapters.types';

interface FakeLifecycle extends Lifecycle {
  enterBackground(): void;
  /** Enters the background first when the app is in the foreground. */
  returnToForeground(): void;
  /** Removes the listeners of the previous services before a simulated restart. */
  terminateProcess(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;

  function setForeground(nextValue: boolean) {
    if (nextValue !== isForeground) {
      isForeground = nextValue;
      [...listeners].forEach(listener => listener(nextValue));
    }
  }

  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    enterBackground: () => setForeground(false),
    returnToForeground() {
      setForeground(false);
      setForeground(true);
    },
    terminateProcess() {
      listeners.clear();
      isForeground = true;
    },
  };
}
