import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** Keeps the display awake and at maximum brightness while mounted and in the foreground. */
export function useScanningDisplay(): { hasBrightnessFailed: boolean } {
  const { lifecycle, screen } = useServices().adapters;
  const [hasBrightnessFailed, setHasBrightnessFailed] = useState(false);

  useEffect(() => {
    function setScanningMode(isEnabled: boolean) {
      screen.setKeepAwake(isEnabled);
      const change = isEnabled
        ? screen.maximizeBrightness()
        : screen.restoreBrightness();
      change.catch(() => setHasBrightnessFailed(true));
    }

    setScanningMode(true);
    const unsubscribe = lifecycle.subscribeToForeground(setScanningMode);
    return () => {
      unsubscribe();
      setScanningMode(false);
    };
  }, [lifecycle, screen]);

  return { hasBrightnessFailed };
}
