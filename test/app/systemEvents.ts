import { act } from '@testing-library/react-native';
import { milliseconds, type Duration } from 'date-fns';

import type { IncomingItem } from '../../src/types/import.types';
import type { FakeAdapters } from '../fakes/createFakeAdapters';

/** Advances the clock and the timers, as while the app stays open. */
export async function advanceTime({ clock }: FakeAdapters, duration: Duration) {
  clock.advanceTime(duration);
  await act(async () => jest.advanceTimersByTime(milliseconds(duration)));
}

export async function enterBackground({ lifecycle }: FakeAdapters) {
  await act(async () => lifecycle.enterBackground());
}

/** No timer runs during backgroundDuration, because the OS suspends the app. */
export async function returnToForeground(
  { clock, lifecycle }: FakeAdapters,
  backgroundDuration: Duration = {},
) {
  clock.advanceTime(backgroundDuration);
  await act(async () => lifecycle.returnToForeground());
}

export async function shareItems(
  { shareReceiver }: FakeAdapters,
  items: IncomingItem[],
) {
  await act(async () => shareReceiver.shareItems(items));
}

export async function shareText(adapters: FakeAdapters, text: string) {
  await shareItems(adapters, [{ kind: 'text', text }]);
}

export async function tapNotification(
  { notifier }: FakeAdapters,
  benefitId: string,
) {
  await act(async () => notifier.tapNotification(benefitId));
}
