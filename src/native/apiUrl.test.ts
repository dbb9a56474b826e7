import { NativeModules } from 'react-native';

import { getApiUrl } from './apiUrl';
import { buildSettings } from './buildSettings';

it.each([
  [
    'a simulator',
    undefined,
    'http://localhost:8081/index.bundle?platform=ios',
    'http://localhost:8081',
  ],
  [
    'an emulator',
    undefined,
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8081',
  ],
  [
    'an iPhone',
    '',
    'http://192.168.0.7:8081/index.bundle?platform=ios',
    'http://192.168.0.7:8081',
  ],
  [
    'a release build',
    'https://api.example.com',
    'assets://index.android.bundle',
    'https://api.example.com',
  ],
])(
  'returns the API URL for %s',
  (_description, apiUrl, scriptURL, expectedUrl) => {
    buildSettings.apiUrl = apiUrl;
    jest
      .spyOn(NativeModules.SourceCode, 'getConstants')
      .mockReturnValue({ scriptURL });

    expect(getApiUrl()).toBe(expectedUrl);
  },
);
