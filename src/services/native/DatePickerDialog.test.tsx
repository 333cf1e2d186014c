import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';

import {DatePickerDialog} from './DatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));

const props = {
  value: '2026-05-12',
  maximumDate: '2027-05-12',
  onChange: jest.fn(),
  onCancel: jest.fn(),
};

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<DatePickerDialog {...props} />);
});

it('opens with its dates at local noon', () => {
  expect(getDialogOptions()).toMatchObject({
    value: new Date(2026, 4, 12, 12),
    minimumDate: undefined,
    maximumDate: new Date(2027, 4, 12, 12),
  });
});

it('reports the local date of the selection', () => {
  getDialogOptions().onValueChange({}, new Date(2026, 5, 1, 0, 30));

  expect(props.onChange).toHaveBeenCalledWith('2026-06-01');
});

it.each(['onDismiss', 'onError'])('cancels on %s', eventName => {
  getDialogOptions()[eventName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not open again when the value changes', () => {
  screen.rerender(<DatePickerDialog {...props} value="2026-06-01" />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog on unmount', () => {
  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

it('does not report the dismissal that its unmount causes', () => {
  screen.unmount();
  getDialogOptions().onDismiss();

  expect(props.onCancel).not.toHaveBeenCalled();
});
