import { act, fireEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { queryModal } from './queries';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

// Jest loads the iOS BackHandler, which discards its listeners.
beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
});

/** As on Android, an open Modal receives the event; otherwise the listeners do, newest first. */
export async function pressAndroidBack(): Promise<void> {
  const modal = queryModal();
  if (modal) {
    await fireEvent(modal, 'requestClose');
  } else {
    const event = new Event('hardwareBackPress');
    await act(async () =>
      [...listeners].reverse().some(listener => listener(event)),
    );
  }
}
