import {Picker} from '@react-native-picker/picker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';

import {createI18n} from '@/i18n/createI18n';
import {ContentCoveredContext} from '@/providers/ContentCoveredContext';

import {OptionPicker} from './OptionPicker';

// The library's Android view does not load under the iOS Jest preset.
jest.mock('@react-native-picker/picker', () => ({
  Picker: Object.assign(() => null, {Item: () => null}),
}));

const OPTIONS = [
  {value: 'cash', label: 'Cash'},
  {value: 'card', label: 'Card'},
];

function renderAndroidPicker({isCovered = false, onChange}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ContentCoveredContext value={isCovered}>
        <OptionPicker
          label="Payment"
          options={OPTIONS}
          value="cash"
          onChange={onChange}
        />
      </ContentCoveredContext>
    </I18nextProvider>,
  );
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('reports the option chosen in the Android dialog', () => {
  const onChange = jest.fn();
  renderAndroidPicker({onChange});

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 1);

  expect(onChange).toHaveBeenCalledWith('card');
});

it('removes the Android picker, and so its dialog, while the lock covers the app', () => {
  renderAndroidPicker({isCovered: true});

  expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
});
