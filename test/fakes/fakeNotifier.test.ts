import { createFakeAdapters } from './createFakeAdapters';

it('rejects a fireAt that is not in the future', async () => {
  const { clock, notifier } = createFakeAdapters();

  await expect(
    notifier.scheduleNotification('id', clock.getNow(), '', '', null),
  ).rejects.toThrow('fireAt must be in the future');
});

it('delivers only the notifications that are due', async () => {
  const { clock, notifier } = createFakeAdapters();
  await notifier.scheduleNotification(
    'due',
    new Date(2027, 0, 9),
    '',
    '',
    null,
  );
  await notifier.scheduleNotification(
    'future',
    new Date(2027, 0, 10),
    '',
    '',
    null,
  );

  clock.advanceTime({ days: 1 });
  notifier.deliverDueNotifications();

  expect(notifier.deliveredNotifications).toMatchObject([{ id: 'due' }]);
  expect(await notifier.getPendingNotificationIds()).toEqual(['future']);
});

it('reports a tap made before the subscription once', () => {
  const { notifier } = createFakeAdapters();
  const listener = jest.fn();
  notifier.tapNotification('benefit-1');

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['benefit-1']]);
});
