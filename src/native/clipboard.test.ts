import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  hasString: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

it('does not trigger the iOS paste prompt when the clipboard holds no text', async () => {
  SystemClipboard.hasString.mockResolvedValue(false);

  expect(await clipboard.readText()).toBe('');
  expect(SystemClipboard.getString).not.toHaveBeenCalled();
});

it.each([
  ['ios', 'null', 'null'],
  ['android', 'null', ''],
  ['android', '쿠폰번호 1234', '쿠폰번호 1234'],
])('on %s reads %p as %p', async (platform, nativeText, expectedText) => {
  jest.replaceProperty(Platform, 'OS', platform);
  SystemClipboard.hasString.mockResolvedValue(true);
  SystemClipboard.getString.mockResolvedValue(nativeText);

  expect(await clipboard.readText()).toBe(expectedText);
});
