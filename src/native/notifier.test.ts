const FIRE_AT = new Date('2099-03-05T00:00:00.000Z');

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

/** Loads notifee's own JavaScript, including its validators, over a mock of its native module. */
function loadNotifier(
  platform,
  {
    authorizationStatus = 1,
    alarm = 1,
    isChannelBlocked = false,
    language,
  } = {},
) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const settings = {
    ios: { authorizationStatus, ios: {} },
    android: { authorizationStatus, android: { alarm } },
  };
  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: async () => settings[platform],
    isChannelBlocked: async () => isChannelBlocked,
  };
  NativeModules.NotifeeApiModule = nativeModule;
  require('react-native-localize').findBestLanguageTag.mockReturnValue(
    language,
  );
  return { notifier: require('./notifier').createNotifier(), nativeModule };
}

async function scheduleNotification(
  platform,
  { fireAt = FIRE_AT, text = 'Latte', benefitId = 'benefit-1', ...device } = {},
) {
  const { notifier, nativeModule } = loadNotifier(platform, device);
  await notifier.scheduleNotification(
    'reminder-1',
    fireAt,
    text,
    text,
    benefitId,
  );
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return {
    notification,
    trigger,
    channel: nativeModule.createChannel.mock.lastCall?.[0],
  };
}

afterEach(() => jest.restoreAllMocks());

describe('scheduleNotification', () => {
  it('uses SET_EXACT_AND_ALLOW_WHILE_IDLE when exact alarms are permitted', async () => {
    const { trigger } = await scheduleNotification('android', { alarm: 1 });

    expect(trigger).toMatchObject({
      timestamp: 4076352000000,
      alarmManager: { type: 3 },
    });
  });

  it('regression: exact-alarm permission is missing, so it uses the inexact SET_AND_ALLOW_WHILE_IDLE', async () => {
    const { trigger } = await scheduleNotification('android', { alarm: 0 });

    expect(trigger).toMatchObject({
      timestamp: 4076352000000,
      alarmManager: { type: 1 },
    });
  });

  it('escapes HTML on Android', async () => {
    const { notification } = await scheduleNotification('android', {
      text: '<b>1+1</b>\n&lt;',
    });

    const expectedHtml = '&lt;b&gt;1+1&lt;/b&gt;<br>&amp;lt;';
    expect(notification).toMatchObject({
      title: expectedHtml,
      body: expectedHtml,
      android: { style: { text: expectedHtml } },
    });
  });

  it('leaves the text unchanged on iOS', async () => {
    const { notification } = await scheduleNotification('ios', {
      text: '<1+1> H&M',
    });

    expect(notification).toMatchObject({
      title: '<1+1> H&M',
      body: '<1+1> H&M',
    });
  });

  it('opens the app when the Android notification is tapped', async () => {
    const { notification } = await scheduleNotification('android');

    expect(notification.android.pressAction).toMatchObject({
      id: 'default',
      launchActivity: 'default',
    });
  });

  it.each([
    [
      'benefit-1',
      { fireAt: '2099-03-05T00:00:00.000Z', benefitId: 'benefit-1' },
    ],
    [null, { fireAt: '2099-03-05T00:00:00.000Z' }],
  ])(
    'stores the tap data for benefitId %p',
    async (benefitId, expectedData) => {
      const { notification } = await scheduleNotification('ios', { benefitId });

      expect(notification.data).toEqual(expectedData);
    },
  );

  it.each([
    [{ languageTag: 'ko' }, '쿠폰 만료 알림'],
    [{ languageTag: 'en' }, 'Expiry reminders'],
    [undefined, 'Expiry reminders'],
  ])(
    'names the channel for the language %p',
    async (language, expectedName) => {
      const { channel } = await scheduleNotification('android', { language });

      expect(channel).toMatchObject({ id: 'reminders', name: expectedName });
    },
  );

  it('postpones a fireAt that has just passed', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(4076352000010);

    const { trigger } = await scheduleNotification('ios');

    expect(trigger.timestamp).toBe(4076352002010);
  });
});

describe('cancelNotification', () => {
  it('cancels only the trigger on iOS', async () => {
    const { notifier, nativeModule } = loadNotifier('ios');

    await notifier.cancelNotification('reminder-1');

    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith(
      'reminder-1',
    );
  });

  it('cancels only the trigger (notification type 2) on Android', async () => {
    const { notifier, nativeModule } = loadNotifier('android');

    await notifier.cancelNotification('reminder-1');

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['reminder-1'],
      2,
      null,
    );
  });
});

it.each([
  ['ios', { authorizationStatus: -1 }, 'undetermined'],
  ['ios', { authorizationStatus: 0 }, 'denied'],
  ['ios', { authorizationStatus: 1 }, 'granted'],
  ['ios', { authorizationStatus: 2 }, 'granted'],
  ['android', { authorizationStatus: 0 }, 'denied'],
  ['android', { authorizationStatus: 1, alarm: 0 }, 'granted'],
  ['android', { authorizationStatus: 1, isChannelBlocked: true }, 'denied'],
])(
  'getPermissionStatus on %s maps %j to %s',
  async (platform, device, expectedStatus) => {
    const { notifier } = loadNotifier(platform, device);

    expect(await notifier.getPermissionStatus()).toBe(expectedStatus);
  },
);
