import notifee from '@notifee/react-native';

import { registerTapHandlers } from './notificationTaps';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { PRESS: 1 },
  default: {
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const TAP_DATA = { benefitId: 'benefit-1', fireAt: '2027-03-05T00:00:00.000Z' };

function buildDetail(data = TAP_DATA) {
  return {
    notification: { id: 'reminder-1', data },
    pressAction: { id: 'default' },
  };
}

function emitEvent({ handlerName = 'onForegroundEvent', type = 1, data } = {}) {
  const [handleEvent] = notifee[handlerName].mock.lastCall;
  return handleEvent({ type, detail: buildDetail(data) });
}

const listener = jest.fn();
let subscribeToTaps;

beforeEach(() => {
  listener.mockClear();
  notifee.getInitialNotification.mockResolvedValue(null);
  subscribeToTaps = registerTapHandlers();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a tap from %s',
  async handlerName => {
    subscribeToTaps(listener);

    await emitEvent({ handlerName });

    expect(listener.mock.calls).toEqual([['benefit-1']]);
  },
);

it('buffers a tap until the next subscription', async () => {
  const unsubscribe = subscribeToTaps(jest.fn());
  unsubscribe();
  await emitEvent();

  subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['benefit-1']]);
});

it('reports a cold-start tap whose event Android dropped', async () => {
  notifee.getInitialNotification.mockResolvedValue(buildDetail());

  await expect(new Promise(subscribeToTaps)).resolves.toBe('benefit-1');
});

it('reports a tap once when it is both an event and the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue(buildDetail());
  subscribeToTaps(listener);

  await emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a tap on a reminder that was scheduled again with the same id', async () => {
  subscribeToTaps(listener);
  await emitEvent();

  await emitEvent({
    data: { ...TAP_DATA, fireAt: '2027-04-05T00:00:00.000Z' },
  });

  expect(listener).toHaveBeenCalledTimes(2);
});

it.each([
  ['a dismissal', { type: 0 }],
  ['a delivery', { type: 3 }],
  ['a tap without a benefitId', { data: { fireAt: TAP_DATA.fireAt } }],
])('ignores %s', async (_description, event) => {
  subscribeToTaps(listener);

  await emitEvent(event);

  expect(listener).not.toHaveBeenCalled();
});
