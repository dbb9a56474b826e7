import { useRef, useState } from 'react';

/** Runs one action at a time and exposes its state. A call made while one is pending is ignored. */
export function useAsyncAction(onError?: (error: unknown) => void) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // Taps within one frame all see the same isPending, so the guard is a ref.
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action();
    } catch (caughtError) {
      setError(caughtError);
      onError?.(caughtError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, error, clearError: () => setError(null) };
}
