import {fireEvent, render, screen} from '@testing-library/react-native';

import {AppProviders} from '@/providers/AppProviders';
import {createFakeServices} from '@test/fakes/createFakeServices';

import {ErrorBoundary} from './ErrorBoundary';
import {Text} from './Text';

let shouldThrow;

function Content() {
  if (shouldThrow) throw new Error('render failed');
  return <Text>Content</Text>;
}

beforeEach(() => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <AppProviders services={createFakeServices()}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </AppProviders>,
  );
});

it('shows the cause of a render error', () => {
  expect(screen.getByText('render failed')).toBeOnTheScreen();
});

it('renders its children again on retry', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
