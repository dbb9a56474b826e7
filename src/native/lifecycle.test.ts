import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

it.each([
  ['active', ['inactive', 'background', 'active'], [false, true]],
  ['active', ['background', 'active', 'active'], [false, true]],
  ['inactive', ['active'], [true]],
])(
  'from %s reports the states %j as %j',
  (initialState, states, expectedValues) => {
    AppState.currentState = initialState;
    const listener = jest.fn();
    lifecycle.subscribeToForeground(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    states.forEach(handleChange);

    expect(listener.mock.calls.flat()).toEqual(expectedValues);
  },
);
