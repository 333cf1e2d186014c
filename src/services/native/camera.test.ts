import {VisionCamera} from 'react-native-vision-camera';

import {camera} from './camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));
jest.mock('./CameraView', () => ({}));

it.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('maps the status %s to %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await camera.getPermission()).toBe(expected);
});

it('returns the permission that results from the dialog', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockImplementation(async () => {
    VisionCamera.cameraPermissionStatus = 'denied';
    return false;
  });

  expect(await camera.requestPermission()).toBe('denied');
});
