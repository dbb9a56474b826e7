import { add, type Duration } from 'date-fns';

import type { Services } from '../../src/services/createServices';
import type {
  Adapters,
  PermissionStatus,
} from '../../src/types/adapters.types';
import { createIncomingFile } from '../adapters/browserFiles';
import { runInBackground, setForeground } from '../adapters/lifecycle';
import { deliverDueNotifications, tapNotification } from '../adapters/notifier';
import { shareItems } from '../adapters/shareReceiver';
import {
  createSampleBenefits,
  drawSharedSample,
} from '../samples/createSamples';
import {
  deviceStore,
  processStore,
  type Fault,
  type Language,
} from './deviceStore';

export type PhoneControls = ReturnType<typeof createPhoneControls>;

/** What the panel can read and do. These functions run in the phone's frame. */
export function createPhoneControls(adapters: Adapters, services: Services) {
  const { getNow } = adapters.clock;
  const { language } = deviceStore.getState();
  const sessionStore = services.stores.session;
  let sharedSampleCount = 0;

  function setClockOffset(clockOffsetMs: number) {
    runInBackground(() => {
      deviceStore.setState({ clockOffsetMs });
      deliverDueNotifications();
    });
  }

  return {
    deviceStore,
    processStore,
    sessionStore,
    setForeground,
    tapNotification,
    advanceClock(duration: Duration) {
      setClockOffset(add(getNow(), duration).getTime() - Date.now());
    },
    resetClock: () => setClockOffset(0),
    restartApp: () => location.reload(),
    setLanguage(nextLanguage: Language) {
      deviceStore.setState({ language: nextLanguage });
      // iOS restarts an app when its language changes.
      location.reload();
    },
    setNotificationPermission(notificationPermission: PermissionStatus) {
      runInBackground(() => deviceStore.setState({ notificationPermission }));
    },
    setPhotoAccess(isPhotoAccessAllowed: boolean) {
      runInBackground(() => deviceStore.setState({ isPhotoAccessAllowed }));
    },
    setFault: (fault: Fault) => deviceStore.setState({ fault }),
    countStoredImages: async () =>
      (await adapters.imageStorage.listFileNames()).length,
    shareFiles: (files: File[]) => shareItems(files.map(createIncomingFile)),
    shareText: (text: string) => shareItems([{ kind: 'text', text }]),
    async shareSampleCoupon() {
      const image = await drawSharedSample(
        sharedSampleCount++,
        language,
        getNow(),
      );
      shareItems([createIncomingFile(image)]);
    },
    async loadSampleData(userId: string) {
      await services.benefits.addBenefits(
        await createSampleBenefits(adapters, userId, language),
      );
    },
  };
}
