import {Platform} from 'react-native';
import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

afterEach(() => jest.restoreAllMocks());

it('shares a file by URI and type', async () => {
  Share.open.mockResolvedValue({success: true, message: ''});

  expect(await sharing.shareFile('/cache/a b.csv', 'text/csv')).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/a%20b.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('shares text as the message', async () => {
  Share.open.mockResolvedValue({success: true, message: ''});

  await sharing.shareText('Milk');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Milk',
    failOnCancel: false,
  });
});

it.each([
  ['ios', 'cancelled'],
  ['android', 'unknown'],
])('reports a dismissal on %s as %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Share.open.mockResolvedValue({
    success: false,
    dismissedAction: true,
    message: '',
  });

  expect(await sharing.shareText('Milk')).toBe(expected);
});

it('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));

  await expect(sharing.shareText('Milk')).rejects.toThrow('activityError');
});
