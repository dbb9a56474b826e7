import { NativeModules } from 'react-native';

import { buildSettings } from './buildSettings';

function getMetroOrigin(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return new URL(scriptURL).origin;
}

/** metro.config.js requires apiUrl in a release build, and proxies the dev server in a debug build. */
export function getApiUrl(): string {
  return buildSettings.apiUrl || getMetroOrigin();
}
