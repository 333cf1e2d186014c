import {act, renderAsync} from '@testing-library/react-native';
import {createRef, useImperativeHandle} from 'react';
import {AppState} from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import {CameraView} from './CameraView';
import {moveToTemporaryDirectory} from './fileSystem';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('./fileSystem', () => ({moveToTemporaryDirectory: jest.fn()}));

const setTorchMode = jest.fn();
const capturePhotoToFile = jest.fn();

function FakeCamera({ref}) {
  useImperativeHandle(ref, () => ({controller: {setTorchMode}}));
  return null;
}

async function renderCameraView({isTorchOn = false} = {}) {
  const props = {
    ref: createRef(),
    isTorchOn,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  await renderAsync(<CameraView {...props} />);
  return props;
}

async function emitCameraEvent(name, value) {
  await act(async () => Camera.mock.lastCall[0][name](value));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Camera.mockImplementation(FakeCamera);
  getDefaultCameraDevice.mockResolvedValue({hasTorch: true});
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
  setTorchMode.mockResolvedValue();
});

it('is ready only after the camera starts', async () => {
  const {onReady} = await renderCameraView();
  expect(onReady).not.toHaveBeenCalled();

  await emitCameraEvent('onStarted');

  expect(onReady).toHaveBeenCalledWith({hasTorch: true});
});

it('is not unavailable while the device loads', async () => {
  getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

  const {onUnavailable} = await renderCameraView();

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('is unavailable without a back camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const {onUnavailable} = await renderCameraView();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('is unavailable when the session fails', async () => {
  const {onUnavailable} = await renderCameraView();

  await emitCameraEvent('onError', new Error('Camera is disabled'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it.each([
  ['active', true],
  ['background', false],
])('in the app state %s sets isActive to %s', async (appState, expected) => {
  AppState.currentState = appState;

  await renderCameraView();

  expect(Camera.mock.lastCall[0].isActive).toBe(expected);
});

it('turns the torch on only after the camera starts', async () => {
  await renderCameraView({isTorchOn: true});
  expect(setTorchMode).not.toHaveBeenCalled();

  await emitCameraEvent('onStarted');

  expect(setTorchMode).toHaveBeenCalledWith('on');
});

it('stays available when a torch change fails', async () => {
  setTorchMode.mockRejectedValue(new Error('No flash unit'));
  const {onUnavailable} = await renderCameraView();

  await emitCameraEvent('onStarted');

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('moves a captured photo to the temporary directory', async () => {
  capturePhotoToFile.mockResolvedValue({filePath: '/cache/photo.jpg'});
  moveToTemporaryDirectory.mockResolvedValue('/cache/okatte/photo.jpg');
  const {ref} = await renderCameraView();

  expect(await ref.current.capturePhoto()).toBe('/cache/okatte/photo.jpg');
  expect(moveToTemporaryDirectory).toHaveBeenCalledWith('/cache/photo.jpg');
});

it('rejects when the capture fails', async () => {
  capturePhotoToFile.mockRejectedValue(new Error('Camera is closed'));
  const {ref} = await renderCameraView();

  await expect(ref.current.capturePhoto()).rejects.toThrow('Camera is closed');
});
