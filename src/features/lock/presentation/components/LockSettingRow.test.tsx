import {screen} from '@testing-library/react-native';

import {openTab, setSwitch} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function renderLockSetting({lockEnabled, availability = 'available'}) {
  const {services} = await renderApp({
    settings: {lockEnabled},
    seed: (_database, {authenticator}) => {
      authenticator.availability = availability;
    },
  });
  await openTab('Settings');
  return services.authenticator;
}

function getLockSwitchProps() {
  return screen.getByRole('switch', {name: 'App lock'}).props;
}

it.each([false, true])(
  'changes from %s after authentication',
  async lockEnabled => {
    await renderLockSetting({lockEnabled});

    await setSwitch('App lock', !lockEnabled);

    expect(getLockSwitchProps().value).toBe(!lockEnabled);
  },
);

it.each([false, true])(
  'stays %s when authentication is cancelled',
  async lockEnabled => {
    const authenticator = await renderLockSetting({lockEnabled});
    authenticator.result = 'cancelled';

    await setSwitch('App lock', !lockEnabled);

    expect(getLockSwitchProps().value).toBe(lockEnabled);
  },
);

it('is disabled with an explanation when authentication is unavailable', async () => {
  await renderLockSetting({lockEnabled: false, availability: 'unavailable'});

  expect(getLockSwitchProps().disabled).toBe(true);
  expect(
    screen.getByText("Face authentication isn't available on this phone."),
  ).toBeOnTheScreen();
});

it('turns off without a prompt after the device passcode is removed', async () => {
  const authenticator = await renderLockSetting({
    lockEnabled: true,
    availability: 'passcodeNotSet',
  });

  await setSwitch('App lock', false);

  expect(getLockSwitchProps().value).toBe(false);
  expect(authenticator.promptCount).toBe(0);
});
