import {render, screen} from '@testing-library/react-native';

import {Switch} from './SwitchRow';

it('passes its label to the native switch', () => {
  render(<Switch label="Reminders" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'Reminders',
  );
});
