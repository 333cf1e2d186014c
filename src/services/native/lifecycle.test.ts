import {AppState} from 'react-native';

import {lifecycle} from './lifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('maps the app state %s to %s', (status, expected) => {
  AppState.currentState = status;

  expect(lifecycle.getState()).toBe(expected);
});

it('passes a change to the listener', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('background');

  expect(listener).toHaveBeenCalledWith('background');
});

it('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({remove});
  const unsubscribe = lifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
