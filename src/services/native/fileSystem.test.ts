import {File} from 'expo-file-system';
import RNFS from 'react-native-fs';

import {fileSystem, moveToTemporaryDirectory} from './fileSystem';

jest.mock('expo-file-system', () => ({File: jest.fn()}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const file = {bytes: jest.fn(), text: jest.fn(), write: jest.fn()};

beforeEach(() => {
  jest.resetAllMocks();
  File.mockImplementation(() => file);
  RNFS.exists.mockResolvedValue(true);
});

it('excludes a new directory from cloud backup', async () => {
  await fileSystem.createDirectory('/documents/okatte');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/okatte', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('lists the names in a directory', async () => {
  RNFS.readdir.mockResolvedValue(['a.jpg']);

  expect(await fileSystem.listDirectory('/images')).toEqual(['a.jpg']);
});

it('lists a missing directory as empty', async () => {
  RNFS.exists.mockResolvedValue(false);
  RNFS.readdir.mockRejectedValue(new Error('Folder does not exist'));

  expect(await fileSystem.listDirectory('/missing')).toEqual([]);
});

it('deletes a missing path without an error', async () => {
  RNFS.exists.mockResolvedValue(false);
  RNFS.unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(fileSystem.deletePath('/missing')).resolves.toBeUndefined();
});

it('rejects when a copy fails', async () => {
  RNFS.copyFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileSystem.copyFile('/a', '/b')).rejects.toThrow('ENOSPC');
});

it('returns the size of a file', async () => {
  RNFS.stat.mockResolvedValue({size: 2_048});

  expect(await fileSystem.getFileSize('/a.zip')).toBe(2_048);
});

it('returns the free space', async () => {
  RNFS.getFSInfo.mockResolvedValue({totalSpace: 900, freeSpace: 300});

  expect(await fileSystem.getFreeByteCount()).toBe(300);
});

it.each(['readBytes', 'readText'])('%s opens the file by URI', async method => {
  await fileSystem[method]('/cache/a b.csv');

  expect(File).toHaveBeenCalledWith('file:///cache/a%20b.csv');
});

it('writes UTF-8 and keeps a byte order mark', async () => {
  await fileSystem.writeText('/a.csv', '\uFEFF円');

  expect([...file.write.mock.calls[0][0]]).toEqual([
    0xef, 0xbb, 0xbf, 0xe5, 0x86, 0x86,
  ]);
});

it('rejects when the synchronous write throws', async () => {
  file.write.mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileSystem.writeText('/a.csv', 'a')).rejects.toThrow('ENOSPC');
});

describe('moveToTemporaryDirectory', () => {
  it('moves the file under its own name', async () => {
    const path = await moveToTemporaryDirectory('/picker/a.jpg');

    expect(path).toBe('/cache/okatte/a.jpg');
    expect(RNFS.moveFile).toHaveBeenCalledWith('/picker/a.jpg', path);
  });

  it('deletes the source when the move fails', async () => {
    RNFS.moveFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(moveToTemporaryDirectory('/picker/a.jpg')).rejects.toThrow(
      'ENOSPC',
    );
    expect(RNFS.unlink).toHaveBeenCalledWith('/picker/a.jpg');
  });
});
