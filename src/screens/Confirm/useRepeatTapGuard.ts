import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 600;

/**
 * Returns true for a moment after mount. In a batch the next form appears under
 * the finger, and a repeated tap would save or skip it unseen.
 */
export function useRepeatTapGuard(isEnabled: boolean): boolean {
  const [isGuarded, setIsGuarded] = useState(isEnabled);
  useEffect(() => {
    if (isGuarded) {
      const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isGuarded]);
  return isGuarded;
}
