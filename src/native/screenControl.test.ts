import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import ScreenBrightness from 'react-native-screen-brightness';

import { androidScreenControl, createIosScreenControl } from './screenControl';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-screen-brightness', () => ({
  getBrightness: jest.fn(),
  setAppBrightness: jest.fn(),
  setBrightness: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

describe('on iOS', () => {
  let screen;

  beforeEach(() => {
    ScreenBrightness.getBrightness
      .mockResolvedValueOnce(0.25)
      .mockResolvedValue(1);
    screen = createIosScreenControl();
  });

  it('restores the brightness from before the first of two maximize calls', async () => {
    await screen.maximizeBrightness();
    await screen.maximizeBrightness();

    await screen.restoreBrightness();

    expect(ScreenBrightness.setBrightness).toHaveBeenLastCalledWith(0.25);
  });

  it('restores the brightness once when the calls overlap', async () => {
    await Promise.all([
      screen.maximizeBrightness(),
      screen.restoreBrightness(),
      screen.restoreBrightness(),
    ]);

    expect(ScreenBrightness.setBrightness.mock.calls).toEqual([[1], [0.25]]);
  });

  it('does not restore a brightness that it has not raised', async () => {
    await screen.restoreBrightness();

    expect(ScreenBrightness.setBrightness).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  it('sets and removes the window override', async () => {
    await androidScreenControl.maximizeBrightness();
    await androidScreenControl.restoreBrightness();

    expect(ScreenBrightness.setAppBrightness.mock.calls).toEqual([[1], [-1]]);
  });

  it('resolves a restore after the activity is destroyed', async () => {
    ScreenBrightness.setAppBrightness.mockRejectedValue(
      new Error('Unable to access the current window'),
    );

    await expect(
      androidScreenControl.restoreBrightness(),
    ).resolves.toBeUndefined();
  });
});

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('forwards setKeepAwake(%p)', (isEnabled, expectedFunction) => {
  androidScreenControl.setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
