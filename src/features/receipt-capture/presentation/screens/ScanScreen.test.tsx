import {screen} from '@testing-library/react-native';

import {
  emitLifecycleStates,
  openTab,
  pressButton,
  pressByRole,
} from '@test/interactions';
import {renderReceiptTab} from '@test/receiptInteractions';

function renderWithCamera(overrides) {
  return renderReceiptTab({
    seed: (_database, {camera}) => Object.assign(camera, overrides),
  });
}

function isCameraMounted({camera}) {
  return screen.UNSAFE_queryByType(camera.View) !== null;
}

describe('camera', () => {
  it('reviews the photo that the shutter takes', async () => {
    await renderReceiptTab();

    await pressButton('Take photo');

    expect(screen.getByText('¥1,580')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const {services} = await renderReceiptTab();

    await pressByRole('switch', 'Torch');

    expect(services.camera.isTorchOn).toBe(true);
  });

  it('has no torch switch on a phone without a torch', async () => {
    await renderWithCamera({hasTorch: false});

    expect(screen.queryByRole('switch', {name: 'Torch'})).toBeNull();
  });

  it('is unmounted on another tab', async () => {
    const {services} = await renderReceiptTab();

    await openTab('Shopping');

    expect(isCameraMounted(services)).toBe(false);
  });

  it.each([
    [['inactive'], false],
    [['background', 'active'], true],
  ])('is mounted after %j: %s', async (states, expected) => {
    const {services} = await renderReceiptTab();

    await emitLifecycleStates(services, ...states);

    expect(isCameraMounted(services)).toBe(expected);
  });

  it('is unmounted while the app is locked', async () => {
    const {services} = await renderReceiptTab({settings: {lockEnabled: true}});
    services.authenticator.result = 'cancelled';

    await emitLifecycleStates(services, 'background', 'active');

    expect(isCameraMounted(services)).toBe(false);
  });
});

describe('camera permission', () => {
  it('starts the camera after the user allows it', async () => {
    const {services} = await renderWithCamera({permission: 'undetermined'});

    await pressButton('Use the camera');

    expect(isCameraMounted(services)).toBe(true);
  });

  it('opens system settings after the user denies it', async () => {
    const {services} = await renderWithCamera({
      permission: 'undetermined',
      permissionResponse: 'denied',
    });
    await pressButton('Use the camera');

    await pressButton('Open settings');

    expect(services.device.openSettingsCount).toBe(1);
  });

  it('starts the camera on return from allowing it in system settings', async () => {
    const {services} = await renderWithCamera({permission: 'denied'});
    services.camera.permission = 'granted';

    await emitLifecycleStates(services, 'background', 'active');

    expect(isCameraMounted(services)).toBe(true);
  });

  it('is not needed to pick a photo', async () => {
    await renderWithCamera({permission: 'denied'});

    await pressButton('Choose photo');

    expect(screen.getByText('¥1,580')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('says when there is no camera', async () => {
    await renderWithCamera({isAvailable: false});

    expect(screen.getByText("The camera isn't available")).toBeOnTheScreen();
  });

  it('retries a camera that failed to start', async () => {
    const {services} = await renderWithCamera({isAvailable: false});
    services.camera.isAvailable = true;

    await pressButton('Try again');

    expect(isCameraMounted(services)).toBe(true);
  });

  it('says when the capture fails', async () => {
    await renderWithCamera({captureError: new Error('Camera is closed')});

    await pressButton('Take photo');

    expect(screen.getByText(/^Couldn't take the photo/)).toBeOnTheScreen();
  });

  it('says when photo access is denied', async () => {
    const {services} = await renderReceiptTab();
    services.imagePicker.status = 'denied';

    await pressButton('Choose photo');

    expect(screen.getByText(/^Photo access is off/)).toBeOnTheScreen();
  });

  it('says when the image cannot be decoded', async () => {
    const {services} = await renderReceiptTab();
    services.imageProcessor.error = new Error('Cannot decode');

    await pressButton('Choose photo');

    expect(screen.getByText(/^Couldn't use that image/)).toBeOnTheScreen();
  });

  it('returns to the camera without a message when the picker is cancelled', async () => {
    const {services} = await renderReceiptTab();
    services.imagePicker.status = 'cancelled';

    await pressButton('Choose photo');

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
