import {zipSync} from 'fflate';

import {
  createFixtureEnvironment,
  listImageFiles,
  openBytes,
  readStoredData,
} from '@test/fixtures/backupEnvironment';
import {
  encodeBackupJson,
  readFixtureBackup,
} from '@test/fixtures/backupFixture';

import {restoreBackup} from './restoreBackup';

/** Gives the fixture's receipt other image bytes, and adds a second receipt. */
function encodeNewBackup() {
  const backup = readFixtureBackup();
  backup.entries[0].note = 'New';
  backup.receipts.push({
    ...backup.receipts[0],
    id: 'bakery',
    imageFileName: 'bakery.jpg',
  });
  return zipSync({
    'backup.json': encodeBackupJson(backup),
    'images/market.jpg': Uint8Array.of(1),
    'images/bakery.jpg': Uint8Array.of(2),
  });
}

/** Counts each SQL statement and file operation, and rejects those that `shouldFail` selects. */
function injectFailures({connection, fileSystem}, shouldFail) {
  const counter = {stepCount: 0};
  function interceptMethod(target, methodName) {
    const originalMethod = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(async (...args) => {
      // After a crash, SQLite rolls back when the file is next opened.
      if (args[0] === 'ROLLBACK') return originalMethod(...args);
      counter.stepCount += 1;
      if (shouldFail(counter.stepCount)) throw new Error('Injected failure');
      return originalMethod(...args);
    });
  }
  interceptMethod(connection, 'execute');
  for (const methodName of [
    'createDirectory',
    'listDirectory',
    'moveFile',
    'writeBytes',
    'deletePath',
  ]) {
    interceptMethod(fileSystem, methodName);
  }
  return counter;
}

async function runRestore(shouldFail) {
  const environment = await createFixtureEnvironment();
  const openedBackup = await openBytes(environment, encodeNewBackup());
  const counter = injectFailures(environment, shouldFail);
  const [{status}] = await Promise.allSettled([
    restoreBackup(environment.database, environment.fileSystem, openedBackup),
  ]);
  jest.restoreAllMocks();
  return {
    status,
    stepCount: counter.stepCount,
    data: await readStoredData(environment),
    imageFiles: await listImageFiles(environment),
  };
}

let expectedDataByStatus;
let stepNumbers;

beforeAll(async () => {
  const {data, stepCount} = await runRestore(() => false);
  expectedDataByStatus = {
    rejected: await readStoredData(await createFixtureEnvironment()),
    fulfilled: data,
  };
  stepNumbers = Array.from({length: stepCount}, (_, index) => index + 1);
});

it('restores the new images when no step fails', () => {
  expect(expectedDataByStatus.fulfilled.receipts).toMatchObject([
    {imageBytes: Uint8Array.of(1)},
    {imageBytes: Uint8Array.of(2)},
  ]);
});

it('leaves wholly old or wholly new data when any one step fails', async () => {
  for (const failingNumber of stepNumbers) {
    const {status, data} = await runRestore(
      stepNumber => stepNumber === failingNumber,
    );

    expect(data).toEqual(expectedDataByStatus[status]);
  }
});

it('leaves wholly old or wholly new data when the app crashes at any step', async () => {
  for (const failingNumber of stepNumbers) {
    const {status, data} = await runRestore(
      stepNumber => stepNumber >= failingNumber,
    );

    expect(data).toEqual(expectedDataByStatus[status]);
  }
});

it('deletes the imported images after a failed restore', async () => {
  const imageCounts = new Set();
  for (const failingNumber of stepNumbers) {
    const {status, imageFiles} = await runRestore(
      stepNumber => stepNumber === failingNumber,
    );
    if (status === 'rejected') imageCounts.add(imageFiles.length);
  }

  expect([...imageCounts]).toEqual([1]);
});
