import {fireEvent, render, screen} from '@testing-library/react-native';

import {TextField} from '@/components/form';
import {AppProviders} from '@/providers/AppProviders';
import {createFakeServices} from '@test/fakes/createFakeServices';

import {OverlayHost} from './OverlayHost';
import {Sheet} from './Sheet';

const services = createFakeServices();

function Providers({children}) {
  return (
    <AppProviders services={services}>
      <OverlayHost>{children}</OverlayHost>
    </AppProviders>
  );
}

function NameSheet({name}) {
  return (
    <Sheet title="Edit" onClose={jest.fn()}>
      <TextField label="Name" defaultValue={name} />
    </Sheet>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('inherits no state from the sheet that it replaces', () => {
  render(<NameSheet key="first" name="Milk" />, {wrapper: Providers});

  screen.rerender(<NameSheet key="second" name="Eggs" />);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eggs');
});

it.each([
  {isBusy: false, closeCount: 1},
  {isBusy: true, closeCount: 0},
])(
  'closes $closeCount times on the escape gesture when isBusy is $isBusy',
  ({isBusy, closeCount}) => {
    const onClose = jest.fn();
    render(<Sheet title="Edit" isBusy={isBusy} onClose={onClose} />, {
      wrapper: Providers,
    });

    fireEvent(screen.getByLabelText('Edit'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(closeCount);
  },
);
