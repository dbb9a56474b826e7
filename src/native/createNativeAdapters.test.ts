import { NativeModules, Platform } from 'react-native';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { isSupported: true },
}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-share-menu', () => ({}));

// These native modules are read at import.
Object.assign(NativeModules, {
  RNAsyncStorage: {
    getValues: async (_name, [key]) => [{ key, value: '09:00' }],
  },
  RNBootSplash: { hide: jest.fn().mockResolvedValue(true) },
  RNHapticFeedback: { trigger: jest.fn() },
  RNLocalize: {
    getCurrencies: () => ['KRW', 'USD'],
    getLocales: () => [
      { languageCode: 'ko', countryCode: 'KR', languageTag: 'ko-KR' },
      { languageCode: 'en', countryCode: 'US', languageTag: 'en-US' },
    ],
  },
  TimeZoneCache: { resetCache: jest.fn() },
});
const { createNativeAdapters } = require('./createNativeAdapters');

beforeEach(() => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://localhost:8081/index.bundle' });
});

it.each([
  ['ios', 'inline'],
  ['android', 'dialog'],
])('on %s presents the date picker as %s', (platform, expectedPresentation) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeAdapters().dateTimePicker.presentation).toBe(
    expectedPresentation,
  );
});

it.each([
  ['ios', true],
  ['android', false],
])(
  'without a Service ID, Sign in with Apple on %s has availability %p',
  (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createNativeAdapters().appleSignIn.isAvailable()).toBe(expected);
  },
);

it('lists the languages in order of preference', () => {
  const { locale } = createNativeAdapters();

  expect(locale.getLanguageCodes()).toEqual(['ko', 'en']);
});

it('lists the currencies in order of preference', () => {
  const { locale } = createNativeAdapters();

  expect(locale.getCurrencyCodes()).toEqual(['KRW', 'USD']);
});

it('resets the time zone cache when the clock is read', () => {
  createNativeAdapters().clock.getNow();

  expect(NativeModules.TimeZoneCache.resetCache).toHaveBeenCalledTimes(1);
});

it('reads a setting', async () => {
  expect(await createNativeAdapters().settingsStorage.getItem('time')).toBe(
    '09:00',
  );
});

it('fades the splash screen out', () => {
  createNativeAdapters().splash.hideSplash();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});

it("triggers a light impact that respects the user's settings", () => {
  createNativeAdapters().haptics.triggerLightImpact();

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactLight',
    { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
  );
});

it('generates a version 4 UUID', () => {
  expect(createNativeAdapters().random.generateUuid()).toMatch(
    /^\w{8}-\w{4}-4\w{3}-[89ab]\w{3}-\w{12}$/,
  );
});
