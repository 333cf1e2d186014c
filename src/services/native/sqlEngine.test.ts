import {NitroSQLite} from 'react-native-nitro-sqlite';

import {fileSystem} from './fileSystem';
import {createSqlEngine} from './sqlEngine';

// The library's JavaScript layer is real. Only its native object is replaced.
jest.mock('react-native-nitro-modules', () => {
  const openNames = new Set();
  const nativeObject = {
    open: jest.fn(name => {
      if (openNames.has(name)) throw new Error(`${name} is already open`);
      openNames.add(name);
    }),
    close: name => {
      if (!openNames.delete(name)) throw new Error(`${name} is not open`);
    },
    executeAsync: jest.fn(async () => ({
      results: [{amount: 1_200}],
      rowsAffected: 0,
    })),
  };
  return {NitroModules: {createHybridObject: () => nativeObject}};
});
jest.mock('./fileSystem', () => ({
  STORAGE_DIRECTORY: '/documents/okatte',
  STORAGE_LOCATION: 'okatte',
  fileSystem: {createDirectory: jest.fn()},
}));

const sqlEngine = createSqlEngine();

beforeEach(() => jest.clearAllMocks());

it('opens the database in the directory that is excluded from backup', async () => {
  await sqlEngine.openConnection();

  expect(fileSystem.createDirectory).toHaveBeenCalledWith('/documents/okatte');
  expect(NitroSQLite.native.open).toHaveBeenCalledWith(
    'okatte.sqlite',
    'okatte',
  );
});

it('runs a statement with its parameters', async () => {
  const connection = await sqlEngine.openConnection();

  expect(await connection.execute('SELECT ? AS amount', [1_200])).toEqual({
    rows: [{amount: 1_200}],
    rowsAffected: 0,
  });
  expect(NitroSQLite.native.executeAsync).toHaveBeenCalledWith(
    'okatte.sqlite',
    'SELECT ? AS amount',
    [1_200],
  );
});

it('rejects when a statement fails', async () => {
  const connection = await sqlEngine.openConnection();
  NitroSQLite.native.executeAsync.mockRejectedValueOnce(
    new Error('database or disk is full'),
  );

  await expect(connection.execute('COMMIT', [])).rejects.toThrow(
    'database or disk is full',
  );
});

it('opens on a retry after a failure', async () => {
  NitroSQLite.native.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(sqlEngine.openConnection()).rejects.toThrow('unable to open');

  await expect(sqlEngine.openConnection()).resolves.toBeDefined();
});

it('opens when a native connection has outlived a JavaScript reload', async () => {
  const connection = await sqlEngine.openConnection();
  await connection.close();
  NitroSQLite.native.open('okatte.sqlite');

  await expect(sqlEngine.openConnection()).resolves.toBeDefined();
});

it('closes the previous connection when another one opens', async () => {
  const previousConnection = await sqlEngine.openConnection();

  await sqlEngine.openConnection();

  await expect(previousConnection.execute('SELECT 1', [])).rejects.toThrow(
    'is closed',
  );
});

it('keeps the current connection when a previous one is closed late', async () => {
  const previousConnection = await sqlEngine.openConnection();
  const connection = await sqlEngine.openConnection();

  await previousConnection.close();

  await expect(connection.execute('SELECT 1', [])).resolves.toBeDefined();
});
