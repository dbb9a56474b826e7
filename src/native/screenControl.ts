import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import ScreenBrightness from 'react-native-screen-brightness';

import { createSerialQueue } from '../libs/createSerialQueue';
import type { ScreenControl } from '../types/adapters.types';

const MAXIMUM_BRIGHTNESS = 1;
const BRIGHTNESS_OVERRIDE_NONE = -1;

function setKeepAwake(isEnabled: boolean): void {
  if (isEnabled) {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}

/** Overrides the window's brightness, which needs no permission and leaves the system value unchanged. */
export const androidScreenControl: ScreenControl = {
  setKeepAwake,
  async maximizeBrightness() {
    await ScreenBrightness.setAppBrightness(MAXIMUM_BRIGHTNESS);
  },
  async restoreBrightness() {
    // The call rejects only when the activity is destroyed, which also removes the override.
    await Promise.allSettled([
      ScreenBrightness.setAppBrightness(BRIGHTNESS_OVERRIDE_NONE),
    ]);
  },
};

/** Sets the system brightness, which persists after the app leaves the foreground. */
export function createIosScreenControl(): ScreenControl {
  // A restore must not overtake a maximize that is still reading the brightness.
  const runSerially = createSerialQueue();
  let originalBrightness: number | null = null;

  async function maximizeBrightness(): Promise<void> {
    originalBrightness ??= await ScreenBrightness.getBrightness();
    await ScreenBrightness.setBrightness(MAXIMUM_BRIGHTNESS);
  }

  async function restoreBrightness(): Promise<void> {
    if (originalBrightness !== null) {
      await ScreenBrightness.setBrightness(originalBrightness);
      originalBrightness = null;
    }
  }

  return {
    setKeepAwake,
    maximizeBrightness: () => runSerially(maximizeBrightness),
    restoreBrightness: () => runSerially(restoreBrightness),
  };
}
