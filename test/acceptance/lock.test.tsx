import {screen} from '@testing-library/react-native';

import {emitLifecycleStates, openTab, setSwitch} from '@test/interactions';
import {renderApp} from '@test/renderApp';

it('keeps the content hidden when authentication is cancelled on return', async () => {
  const {services} = await renderApp();
  await openTab('Settings');
  await setSwitch('App lock', true);

  services.authenticator.result = 'cancelled';
  await emitLifecycleStates(services, 'background', 'active');

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  expect(screen.queryByText('Appearance')).toBeNull();
  expect(screen.queryAllByRole('tab')).toEqual([]);
});
