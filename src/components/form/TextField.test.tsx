import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, useColorScheme} from 'react-native';

import {AppProviders} from '@/providers/AppProviders';
import {createFakeServices} from '@test/fakes/createFakeServices';

import {TextField} from './TextField';

let services;

function Providers({children}) {
  return <AppProviders services={services}>{children}</AppProviders>;
}

beforeEach(() => {
  services = createFakeServices();
  useColorScheme.mockReturnValue('light');
});

it('does not write typed text back to the native input', () => {
  render(<TextField label="Note" defaultValue="Tea" />, {wrapper: Providers});

  screen.rerender(<TextField label="Note" defaultValue="Teapot" />);

  expect(screen.getByLabelText('Note')).toHaveProp('defaultValue', 'Tea');
});

it('gives the native input the current text when the theme changes', () => {
  render(<TextField label="Note" defaultValue="Tea" />, {wrapper: Providers});
  useColorScheme.mockReturnValue('dark');

  screen.rerender(<TextField label="Note" defaultValue="Teapot" />);

  expect(screen.getByLabelText('Note')).toHaveProp('defaultValue', 'Teapot');
});

it('labels the button above the iOS number pad in the app language', () => {
  services.device.languageCodes = ['ja'];

  render(<TextField label="金額" inputMode="numeric" />, {wrapper: Providers});

  expect(screen.getByLabelText('金額')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    '完了',
  );
});

it('announces an error to screen readers', () => {
  render(<TextField label="Note" error="validation.nameRequired" />, {
    wrapper: Providers,
  });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name.',
  );
});
