import notifee from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { systemSettings } from './systemSettings';

jest.mock('@notifee/react-native', () => ({
  openNotificationSettings: jest.fn(),
}));

it.each([
  ['ios', Linking.openSettings],
  ['android', notifee.openNotificationSettings],
])(
  'opens the notification settings on %s',
  async (platform, expectedFunction) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await systemSettings.openNotificationSettings();

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  },
);
