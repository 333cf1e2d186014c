import {BEST_SPEED, listContents, unzip, zip} from 'react-native-zip-archive';

import {archiver} from './archiver';

jest.mock('react-native-zip-archive');

it('archives a directory', async () => {
  await archiver.createArchive('/export', '/backup.zip');

  expect(zip).toHaveBeenCalledWith('/export', '/backup.zip', BEST_SPEED);
});

it('lists entries with their uncompressed size', async () => {
  listContents.mockResolvedValue([
    {
      path: 'data.json',
      size: 900,
      compressedSize: 100,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);

  expect(await archiver.listEntries('/backup.zip')).toEqual([
    {path: 'data.json', uncompressedSize: 900, isDirectory: false},
  ]);
});

it('rejects a file that is not an archive', async () => {
  listContents.mockRejectedValue(new Error('Zip headers not found'));

  await expect(archiver.listEntries('/a.jpg')).rejects.toThrow(
    'Zip headers not found',
  );
});

it('extracts into the output directory', async () => {
  await archiver.extractArchive('/backup.zip', '/restore');

  expect(unzip).toHaveBeenCalledWith('/backup.zip', '/restore');
});
