import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import type { Clipboard } from '../types/adapters.types';

export const clipboard: Clipboard = {
  async readText() {
    // getString shows the iOS paste prompt; hasString does not.
    if (!(await SystemClipboard.hasString())) {
      return '';
    }
    const text = await SystemClipboard.getString();
    // For a clip without text, such as an image, Android's hasString is true and the text is "null".
    return Platform.OS === 'android' && text === 'null' ? '' : text;
  },
  writeText: text => SystemClipboard.setString(text),
};
