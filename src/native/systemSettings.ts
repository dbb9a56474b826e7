import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../types/adapters.types';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  // notifee.openNotificationSettings has no effect on iOS.
  openNotificationSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
};
