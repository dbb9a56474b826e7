import { readFileSync } from 'node:fs';
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

import { shareReceiver } from './shareReceiver';

jest.mock('react-native-share-menu', () => {
  require('react-native').NativeModules.ShareMenu = {
    addListener: jest.fn(),
    getSharedText: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-share-menu');
});

const { getSharedText } = NativeModules.ShareMenu;
const TEXT_SHARE = { mimeType: 'text/plain', data: '유효기간 2027.03.05' };
const TEXT_ITEM = { kind: 'text', text: '유효기간 2027.03.05' };

/** Both native modules return a share from one getSharedText call and then clear it. */
function storeShare(share) {
  getSharedText.mockImplementationOnce(callback => callback(share));
}

function emitShare(share) {
  storeShare(share);
  DeviceEventEmitter.emit('NewShareEvent', share);
}

const listener = jest.fn();

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners('NewShareEvent');
  listener.mockClear();
  getSharedText.mockReset().mockImplementation(callback => callback(null));
});

it.each([
  ['Android text', TEXT_SHARE, [TEXT_ITEM]],
  [
    'an Android image',
    { mimeType: 'image/png', data: 'content://media/1' },
    [{ kind: 'file', uri: 'content://media/1', mimeType: 'image/png' }],
  ],
  [
    'Android images with a wildcard type',
    { mimeType: 'image/*', data: ['content://media/1', 'content://media/2'] },
    [
      { kind: 'file', uri: 'content://media/1', mimeType: null },
      { kind: 'file', uri: 'content://media/2', mimeType: null },
    ],
  ],
  [
    'an Android image and PDF',
    {
      mimeType: '*/*',
      data: ['content://files/1', 'content://files/2'],
      fileMimeTypes: ['image/png', 'application/pdf'],
    },
    [
      { kind: 'file', uri: 'content://files/1', mimeType: 'image/png' },
      { kind: 'file', uri: 'content://files/2', mimeType: 'application/pdf' },
    ],
  ],
  [
    'an iOS web URL',
    { data: [{ mimeType: 'text/plain', data: 'https://example.com/gift' }] },
    [{ kind: 'text', text: 'https://example.com/gift' }],
  ],
  [
    'an iOS image and PDF',
    {
      data: [
        { mimeType: 'image/heic', data: 'file:///ShareInbox/A.heic' },
        { mimeType: 'application/pdf', data: 'file:///ShareInbox/B.missing' },
      ],
    },
    [
      {
        kind: 'file',
        uri: 'file:///ShareInbox/A.heic',
        mimeType: 'image/heic',
      },
      {
        kind: 'file',
        uri: 'file:///ShareInbox/B.missing',
        mimeType: 'application/pdf',
      },
    ],
  ],
])(
  'reports %s shared before the subscription',
  (_description, share, expectedItems) => {
    storeShare(share);

    shareReceiver.subscribeToShares(listener);

    expect(listener.mock.calls).toEqual([[expectedItems]]);
  },
);

it.each([
  ['*/*', 'application/pdf', 'application/pdf'],
  ['*/*', 'application/octet-stream', null],
  ['*/*', null, null],
  ['image/*', 'vnd.android.cursor.item/photo', null],
  ['application/octet-stream', 'text/plain', 'application/octet-stream'],
])(
  'maps the intent type %s and the provider type %s to %s',
  (mimeType, fileMimeType, expectedMimeType) => {
    storeShare({
      mimeType,
      data: 'content://files/1',
      fileMimeTypes: [fileMimeType],
    });

    shareReceiver.subscribeToShares(listener);

    expect(listener).toHaveBeenCalledWith([
      { kind: 'file', uri: 'content://files/1', mimeType: expectedMimeType },
    ]);
  },
);

it('reports an Android share when the activity resumes after the subscription', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  // Without a current activity, getSharedText never calls back.
  getSharedText.mockImplementationOnce(() => {});
  shareReceiver.subscribeToShares(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  storeShare(TEXT_SHARE);

  emitAppState('active');

  expect(listener.mock.calls).toEqual([[[TEXT_ITEM]]]);
});

it.each([
  ['an Android launch', null],
  ['a cleared Android text share', { mimeType: 'text/plain', data: null }],
  ['an iOS launch', { data: null }],
  ['a cleared iOS share', { data: [] }],
])('reports nothing for %s', (_description, share) => {
  storeShare(share);

  shareReceiver.subscribeToShares(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('reports each of two identical shares made while the app is running', () => {
  shareReceiver.subscribeToShares(listener);

  emitShare({ data: [TEXT_SHARE] });
  emitShare({ data: [TEXT_SHARE] });

  expect(listener.mock.calls).toEqual([[[TEXT_ITEM]], [[TEXT_ITEM]]]);
});

describe('regression: reopen from Recents after saving a share', () => {
  it('does not report the share again when the app remounts', () => {
    const unsubscribe = shareReceiver.subscribeToShares(listener);
    emitShare(TEXT_SHARE);
    unsubscribe();

    shareReceiver.subscribeToShares(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  // Jest cannot run Kotlin, so this test reads the source. docs/release.md has the device check.
  it('replaces a redelivered intent in MainActivity before React Native starts', () => {
    const source = readFileSync(
      'android/app/src/main/java/app/tillday/MainActivity.kt',
      'utf8',
    );

    expect(source).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.+savedInstanceState != null.+intent = Intent\.makeMainActivity.+super\.onCreate/s,
    );
  });
});
