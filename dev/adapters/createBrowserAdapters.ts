import type { Adapters } from '../../src/types/adapters.types';
import { deviceStore, processStore } from '../phone/deviceStore';
import { backupFiles } from './backupFiles';
import { clock } from './clock';
import { createImageStorage } from './createImageStorage';
import { imagePicker } from './imagePicker';
import { imageRecognizer } from './imageRecognizer';
import { InlinePicker } from './InlinePicker';
import { settingsStorage, tokenStorage } from './keyValueStorage';
import { lifecycle, setForeground } from './lifecycle';
import { notifier } from './notifier';
import { openDatabase } from './openDatabase';
import { shareReceiver } from './shareReceiver';

export async function createBrowserAdapters(): Promise<Adapters> {
  return {
    apiUrl: import.meta.env.API_URL,
    appleSignIn: {
      isAvailable: () => true,
      requestCredential: async () => ({
        identityToken: 'dev-apple-token',
        authorizationCode: 'dev-authorization-code',
      }),
    },
    backupFiles,
    clipboard: {
      // A refused paste prompt gives an empty string on iOS too.
      readText: () => navigator.clipboard.readText().catch(() => ''),
      writeText: text => navigator.clipboard.writeText(text),
    },
    clock,
    dateTimePicker: { presentation: 'inline', InlinePicker },
    haptics: { triggerLightImpact() {} },
    imagePicker,
    imageRecognizer,
    imageStorage: await createImageStorage(),
    lifecycle,
    locale: {
      getLanguageCodes: () => [deviceStore.getState().language],
      getCurrencyCodes: () => ['KRW'],
    },
    notifier,
    openDatabase,
    random: { generateUuid: () => crypto.randomUUID() },
    screen: {
      maximizeBrightness: async () =>
        processStore.setState({ isBrightnessMaximized: true }),
      restoreBrightness: async () =>
        processStore.setState({ isBrightnessMaximized: false }),
      setKeepAwake: isKeptAwake => processStore.setState({ isKeptAwake }),
    },
    settingsStorage,
    shareReceiver,
    splash: { hideSplash() {} },
    // The panel holds the system settings, so opening them only leaves the app.
    systemSettings: {
      openAppSettings: async () => setForeground(false),
      openNotificationSettings: async () => setForeground(false),
    },
    tokenStorage,
  };
}
