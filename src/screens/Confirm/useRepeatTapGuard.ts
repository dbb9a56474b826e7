import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 600;

/**
 * isGuarded is true from mount until the touches pause. An import's form appears
 * under the finger that tapped Read, Save or Skip, and a repeated tap would
 * save or skip it unseen.
 */
export function useRepeatTapGuard(isEnabled: boolean) {
  const [isGuarded, setIsGuarded] = useState(isEnabled);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (isGuarded) {
      const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isGuarded, touchCount]);

  function extendGuard(): void {
    if (isGuarded) {
      setTouchCount(touchCount + 1);
    }
  }

  return { isGuarded, extendGuard };
}
