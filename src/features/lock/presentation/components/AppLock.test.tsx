import {screen} from '@testing-library/react-native';
import {addSeconds} from 'date-fns/addSeconds';

import {emitLifecycleStates, openTab, pressButton} from '@test/interactions';
import {addExpense, pressKeys} from '@test/ledgerInteractions';
import {pickReceipt} from '@test/receiptInteractions';
import {renderApp} from '@test/renderApp';

function renderWithLock(authenticatorState = {}) {
  return renderApp({
    settings: {lockEnabled: true},
    seed: (_database, {authenticator, imagePicker}) => {
      Object.assign(authenticator, authenticatorState);
      jest.spyOn(imagePicker, 'pickImage');
    },
  });
}

async function returnAndCancel(services) {
  services.authenticator.result = 'cancelled';
  await emitLifecycleStates(services, 'background', 'active');
}

function isContentVisible() {
  return screen.queryAllByRole('tab').length > 0;
}

/** `toBeVisible` is already false for a view that is hidden only from screen readers. */
function hasTransparentAncestor({parent}) {
  if (!parent) return false;
  return parent.props.style?.opacity === 0 || hasTransparentAncestor(parent);
}

describe('at launch', () => {
  it('shows the content after a successful prompt', async () => {
    await renderWithLock({result: 'success'});

    expect(isContentVisible()).toBe(true);
  });

  it('hides the content while the prompt is open', async () => {
    await renderWithLock({result: new Promise(() => {})});

    expect(isContentVisible()).toBe(false);
  });

  it.each(['cancelled', 'failed'])(
    'stays locked with a retry button when the result is %s',
    async result => {
      await renderWithLock({result});

      expect(isContentVisible()).toBe(false);
      expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
    },
  );

  it('prompts once', async () => {
    const {services} = await renderWithLock({result: 'cancelled'});

    await emitLifecycleStates(services, 'inactive', 'active');

    expect(services.authenticator.promptCount).toBe(1);
  });

  it.each(['inactive', 'background'])(
    'does not prompt again when the open prompt emits %s',
    async lifecycleState => {
      const {services} = await renderWithLock({result: new Promise(() => {})});

      await emitLifecycleStates(services, lifecycleState, 'active');

      expect(services.authenticator.promptCount).toBe(1);
    },
  );

  it('offers a retry on return when the prompt never answered', async () => {
    const {services} = await renderWithLock({result: new Promise(() => {})});

    await emitLifecycleStates(services, 'background', 'active');

    expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });

  it('unlocks when a retry succeeds', async () => {
    const {services} = await renderWithLock({result: 'cancelled'});
    services.authenticator.result = 'success';

    await pressButton('Try again');

    expect(isContentVisible()).toBe(true);
  });

  it('unlocks with a notice when the device passcode was removed', async () => {
    await renderWithLock({availability: 'passcodeNotSet', result: 'failed'});

    expect(isContentVisible()).toBe(true);
    expect(screen.getByText(/This phone has no passcode/)).toBeOnTheScreen();
  });

  it('stays locked when the sensor is unavailable for another reason', async () => {
    await renderWithLock({availability: 'unavailable', result: 'failed'});

    expect(isContentVisible()).toBe(false);
  });

  it('opens the last tab', async () => {
    const {relaunchApp} = await renderWithLock();
    await openTab('Shopping');

    await relaunchApp();

    expect(screen.getByRole('tab', {name: 'Shopping'})).toBeSelected();
  });
});

describe('after leaving the app', () => {
  it('covers the content while inactive', async () => {
    const {services} = await renderWithLock();
    const tab = screen.getByRole('tab', {name: 'Ledger'});

    await emitLifecycleStates(services, 'inactive');

    expect(hasTransparentAncestor(tab)).toBe(true);
    expect(isContentVisible()).toBe(false);
  });

  it('prompts once more on return', async () => {
    const {services} = await renderWithLock();

    await returnAndCancel(services);

    expect(services.authenticator.promptCount).toBe(2);
  });

  it('keeps a half-typed entry', async () => {
    const {services} = await renderWithLock();
    await pressButton('Add');
    await pressKeys('12');
    await returnAndCancel(services);
    services.authenticator.result = 'success';

    await pressButton('Try again');

    expect(screen.getByText('¥12')).toBeOnTheScreen();
  });

  it.each([
    [30, true],
    [61, false],
  ])(
    'after %d seconds in the photo picker, isContentVisible is %s',
    async (seconds, expected) => {
      const {services} = await renderWithLock();
      services.authenticator.result = 'cancelled';
      services.imagePicker.pickImage.mockReturnValue(new Promise(() => {}));
      await openTab('Receipt');
      await pressButton('Choose photo');

      await emitLifecycleStates(services, 'background');
      services.clock.setNow(addSeconds(services.clock.getNow(), seconds));
      await emitLifecycleStates(services, 'active');

      expect(isContentVisible()).toBe(expected);
    },
  );
});

// Testing Library's queries skip what is hidden from screen readers.
describe('while locked', () => {
  it('hides an open sheet', async () => {
    const {services} = await renderWithLock();
    await pressButton('January 2027');
    const title = screen.getByText('Choose a month');

    await returnAndCancel(services);

    expect(hasTransparentAncestor(title)).toBe(true);
    expect(screen.queryByText('Choose a month')).toBeNull();
  });

  it('hides an open dialog', async () => {
    const {services} = await renderWithLock();
    await pressButton('Add');
    await pressKeys('1');
    await pressButton('Close');
    const title = screen.getByText('Discard your changes?');

    await returnAndCancel(services);

    expect(hasTransparentAncestor(title)).toBe(true);
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('hides a toast', async () => {
    const {services} = await renderWithLock();
    await addExpense('5', 'Food');
    const toast = screen.getByRole('alert');

    await returnAndCancel(services);

    expect(hasTransparentAncestor(toast)).toBe(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('hides the receipt viewer', async () => {
    const {services} = await renderWithLock();
    await pickReceipt(services, '合計 ¥1,580');
    await pressButton('View receipt photo');
    const image = screen.getByLabelText('Receipt photo');

    await returnAndCancel(services);

    expect(hasTransparentAncestor(image)).toBe(true);
    expect(screen.queryByLabelText('Receipt photo')).toBeNull();
  });

  it('closes the system date dialog', async () => {
    const {services} = await renderWithLock();
    await pressButton('Add');
    await pressButton('Date: Today');
    const dialog = screen.getByLabelText('Date picker');

    await returnAndCancel(services);

    expect(dialog).not.toBeOnTheScreen();
  });
});
