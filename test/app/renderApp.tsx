import { act, cleanup, render, screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import type { Adapters } from '../../src/types/adapters.types';
import type { Benefit } from '../../src/types/benefit.types';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../fakes/createFakeAdapters';
import { setUpSignedInPhone } from '../serviceSetup';

beforeEach(() => {
  // React's act and sql.js schedule their own work with these functions.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

// A warning fails the test that caused it, for example an unhandled navigation action.
afterEach(async () => {
  await cleanup();
  jest.useRealTimers();
  const spies = [jest.mocked(console.error), jest.mocked(console.warn)];
  const consoleCalls = spies.flatMap(spy => spy.mock.calls);
  spies.forEach(spy => spy.mockRestore());
  expect(consoleCalls).toEqual([]);
});

/**
 * Starts a new process on the simulated phone. The fakes resolve in microtasks,
 * which act drains, so the app is idle when this or any action returns.
 */
export async function launchApp(adapters: Adapters): Promise<void> {
  // Compiling SQLite's WebAssembly is the only step that act cannot wait for.
  await initSqlJs();
  await render(<App services={createServices(adapters)} />);
  await act(async () => {});
}

export async function terminateApp(adapters: FakeAdapters): Promise<void> {
  await screen.unmount();
  adapters.lifecycle.terminateProcess();
}

export async function restartApp(adapters: FakeAdapters): Promise<void> {
  await terminateApp(adapters);
  await launchApp(adapters);
}

/** Launches as user@example.com, who owns benefits. The clock defaults to Friday 8 January 2027, 12:00. */
export async function renderApp(
  benefits: Benefit[] = [],
  adapters = createFakeAdapters(),
): Promise<FakeAdapters> {
  await setUpSignedInPhone(benefits, adapters);
  await launchApp(adapters);
  return adapters;
}

export async function renderSignedOutApp(): Promise<FakeAdapters> {
  const adapters = createFakeAdapters();
  await launchApp(adapters);
  return adapters;
}
