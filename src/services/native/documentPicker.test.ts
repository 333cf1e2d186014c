import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import {documentPicker} from './documentPicker';
import {moveToTemporaryDirectory} from './fileSystem';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('./fileSystem', () => ({moveToTemporaryDirectory: jest.fn()}));

describe('pickFiles', () => {
  beforeEach(() => {
    pick.mockResolvedValue([
      {uri: 'content://documents/1', name: '2026/05.csv'},
    ]);
  });

  it('moves the local copy to the temporary directory', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///cache/1f0c/document'},
    ]);
    moveToTemporaryDirectory.mockResolvedValue('/cache/okatte/1f0c');

    expect(await documentPicker.pickFiles({allowMultiple: false})).toEqual([
      {name: '2026/05.csv', path: '/cache/okatte/1f0c/document'},
    ]);
    expect(moveToTemporaryDirectory).toHaveBeenCalledWith('/cache/1f0c');
  });

  it('returns no files on cancel', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickFiles({allowMultiple: true})).toEqual([]);
  });

  it('rejects when the copy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'No data was copied'},
    ]);

    await expect(
      documentPicker.pickFiles({allowMultiple: false}),
    ).rejects.toThrow('No data was copied');
  });

  it('rejects on any other picker error', async () => {
    pick.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});

    await expect(
      documentPicker.pickFiles({allowMultiple: false}),
    ).rejects.toEqual({code: 'ASYNC_OP_IN_PROGRESS'});
  });
});

describe('saveFile', () => {
  it('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([
      {uri: 'content://documents/2', error: null},
    ]);

    expect(await documentPicker.saveFile('/cache/a b.csv', 'text/csv')).toBe(
      'saved',
    );
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/a%20b.csv'],
      fileName: 'a b.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  it('reports a cancel', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.saveFile('/a.csv', 'text/csv')).toBe(
      'cancelled',
    );
  });

  it('rejects when the result holds a write error', async () => {
    saveDocuments.mockResolvedValue([
      {uri: 'content://documents/2', error: 'No output stream'},
    ]);

    await expect(documentPicker.saveFile('/a.csv', 'text/csv')).rejects.toThrow(
      'No output stream',
    );
  });
});
