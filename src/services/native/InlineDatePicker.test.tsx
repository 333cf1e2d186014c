import {fireEvent, render, screen} from '@testing-library/react-native';

import {InlineDatePicker} from './InlineDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('shows the value at local noon', () => {
  render(<InlineDatePicker label="Date" value="2026-05-12" />);

  expect(screen.getByLabelText('Date')).toHaveProp(
    'value',
    new Date(2026, 4, 12, 12),
  );
});

it('reports the local date of the selection', () => {
  const onChange = jest.fn();
  render(
    <InlineDatePicker label="Date" value="2026-05-12" onChange={onChange} />,
  );

  fireEvent(
    screen.getByLabelText('Date'),
    'valueChange',
    {},
    new Date(2026, 5, 1, 0, 30),
  );

  expect(onChange).toHaveBeenCalledWith('2026-06-01');
});
