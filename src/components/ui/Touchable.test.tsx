import {fireEvent, render, screen} from '@testing-library/react-native';

import {Touchable} from './Touchable';

it('ignores a press while the previous one is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Touchable onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press after the previous one has settled', async () => {
  const settledAction = Promise.resolve();
  const onPress = jest.fn(() => settledAction);
  render(<Touchable onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  await settledAction;

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(2);
});
