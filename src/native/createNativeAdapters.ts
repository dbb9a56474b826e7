// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { getCurrencies, getLocales } from 'react-native-localize';
import { v4 as generateUuid } from 'uuid';

import type { Adapters } from '../types/adapters.types';
import { getApiUrl } from './apiUrl';
import { createAndroidAppleSignIn, iosAppleSignIn } from './appleSignIn';
import { backupFiles } from './backupFiles';
import { buildSettings } from './buildSettings';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { openDatabase } from './database';
import { androidDateTimePicker, iosDateTimePicker } from './dateTimePicker';
import { imagePicker } from './imagePicker';
import { imageStorage } from './imageStorage';
import { lifecycle } from './lifecycle';
import { mlKitRecognizer } from './mlKitRecognizer';
import { createNotifier } from './notifier';
import { androidScreenControl, createIosScreenControl } from './screenControl';
import { shareReceiver } from './shareReceiver';
import { systemSettings } from './systemSettings';
import { tokenStorage } from './tokenStorage';
import { visionRecognizer } from './visionRecognizer';

/** Call once, at module scope: it registers the notification event handlers. */
export function createNativeAdapters(): Adapters {
  const isIos = Platform.OS === 'ios';
  return {
    apiUrl: getApiUrl(),
    appleSignIn: isIos
      ? iosAppleSignIn
      : createAndroidAppleSignIn(
          buildSettings.appleServiceId,
          buildSettings.appleRedirectUri,
        ),
    backupFiles,
    clipboard,
    clock,
    dateTimePicker: isIos ? iosDateTimePicker : androidDateTimePicker,
    haptics: {
      triggerLightImpact: () => HapticFeedback.trigger('impactLight'),
    },
    imagePicker,
    imageRecognizer: isIos ? visionRecognizer : mlKitRecognizer,
    imageStorage,
    lifecycle,
    locale: {
      getLanguageCodes: () =>
        getLocales().map(({ languageCode }) => languageCode),
      getCurrencyCodes: getCurrencies,
    },
    notifier: createNotifier(),
    openDatabase,
    random: { generateUuid: () => generateUuid() },
    screen: isIos ? createIosScreenControl() : androidScreenControl,
    settingsStorage: createAsyncStorage('settings'),
    shareReceiver,
    splash: { hideSplash: () => BootSplash.hide({ fade: true }) },
    systemSettings,
    tokenStorage,
  };
}
