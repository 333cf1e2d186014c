import {launchImageLibrary} from 'react-native-image-picker';

import {moveToTemporaryDirectory} from './fileSystem';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('./fileSystem', () => ({moveToTemporaryDirectory: jest.fn()}));

it('moves the picked image to the temporary directory', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///cache/a.jpg'}],
  });
  moveToTemporaryDirectory.mockResolvedValue('/cache/okatte/a.jpg');

  expect(await imagePicker.pickImage()).toEqual({
    status: 'picked',
    path: '/cache/okatte/a.jpg',
  });
  expect(moveToTemporaryDirectory).toHaveBeenCalledWith('/cache/a.jpg');
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
])('maps %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await imagePicker.pickImage()).toEqual({status});
});

it('rejects when the library resolves with another error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(imagePicker.pickImage()).rejects.toThrow(
    'Unsupported file type',
  );
});
