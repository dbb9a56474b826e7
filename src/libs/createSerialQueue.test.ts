import { setImmediate } from 'node:timers/promises';

import { createSerialQueue } from './createSerialQueue';

it('starts a task after the previous one has settled', async () => {
  const runSerially = createSerialQueue();
  const events = [];

  runSerially(() => setImmediate().then(() => events.push('first ended')));
  await runSerially(async () => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

it('reports a rejection only to its own caller', async () => {
  const runSerially = createSerialQueue();
  const reason = new Error('The task failed');

  const results = await Promise.allSettled([
    runSerially(() => Promise.reject(reason)),
    runSerially(async () => 2),
  ]);

  expect(results).toEqual([
    { status: 'rejected', reason },
    { status: 'fulfilled', value: 2 },
  ]);
});
