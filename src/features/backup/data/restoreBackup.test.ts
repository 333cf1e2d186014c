import fc from 'fast-check';

import {getAccountBalance} from '@/features/accounts/data/accountRepository';
import {postDueEntries} from '@/features/fixed-costs/data/fixedRuleRepository';
import {createFridgeItems} from '@/features/fridge/data/fridgeRepository';
import {createEntries} from '@/features/ledger/data/entryRepository';
import {buildExpense, buildFridgeItem} from '@test/factories';
import {
  createEmptyEnvironment,
  createFixtureEnvironment,
  exportBytes,
  listImageFiles,
  readStoredData,
  restoreBytes,
} from '@test/fixtures/backupEnvironment';
import {
  encodeBackupJson,
  encodeBackupZip,
  FIXTURE_IMAGE_BYTES,
} from '@test/fixtures/backupFixture';

const SAMPLE_OPTIONS = {seed: 1, numRuns: 2_500};

let environment;

beforeEach(async () => {
  environment = await createFixtureEnvironment();
});

async function expectLosslessRoundTrip() {
  const target = await createEmptyEnvironment();
  await restoreBytes(target, await exportBytes(environment));
  expect(await readStoredData(target)).toEqual(
    await readStoredData(environment),
  );
}

describe('the version 1 fixture', () => {
  it.each([
    ['wallet', 28_700],
    ['bank', 200_000],
  ])('restores the balance of %s', async (accountId, expected) => {
    expect(await getAccountBalance(environment.database, accountId)).toBe(
      expected,
    );
  });

  it('rebuilds the search text', async () => {
    const {entries, receipts} = await readStoredData(environment);

    expect(entries[0].searchText).toBe('すーぱーこもれび');
    expect(receipts[0].searchText).toBe('すーぱーこもれび\n牛乳\n洗剤');
  });

  it('does not post the deleted December rent again', async () => {
    const postedEntries = await postDueEntries(
      environment.database,
      '2027-01-31',
    );

    expect(postedEntries.map(entry => entry.date)).toEqual(['2027-01-31']);
  });
});

describe('a round trip', () => {
  it('keeps every column and image byte', async () => {
    await expectLosslessRoundTrip();
  });

  it('keeps arbitrary Unicode notes', async () => {
    const noteArbitrary = fc
      .string({unit: 'binary'})
      .filter(note => !note.includes('\0'));
    await createEntries(
      environment.database,
      fc
        .sample(noteArbitrary, SAMPLE_OPTIONS)
        .map(note => buildExpense({note})),
    );

    await expectLosslessRoundTrip();
  });

  it('keeps every digit of a fractional quantity', async () => {
    const quantities = fc.sample(
      fc.double({min: 0.001, max: 99_999, noNaN: true}),
      SAMPLE_OPTIONS,
    );
    await createFridgeItems(
      environment.database,
      quantities.map(quantity => buildFridgeItem({quantity})),
    );

    await expectLosslessRoundTrip();
  });
});

it('removes the records that the backup does not contain', async () => {
  const emptyEnvironment = await createEmptyEnvironment();

  await restoreBytes(environment, await exportBytes(emptyEnvironment));

  expect(await readStoredData(environment)).toEqual(
    await readStoredData(emptyEnvironment),
  );
});

it('deletes the replaced image files', async () => {
  const [oldFileName] = await listImageFiles(environment);

  await restoreBytes(environment, encodeBackupZip());

  expect(await listImageFiles(environment)).not.toContain(oldFileName);
});

describe('the JSON file alone', () => {
  it('restores a receipt without its image', async () => {
    const target = await createEmptyEnvironment();

    await restoreBytes(target, encodeBackupJson());

    expect(await readStoredData(target)).toMatchObject({
      receipts: [{id: 'market', imageBytes: null}],
    });
  });

  it('keeps the image that the same receipt has on this phone', async () => {
    await restoreBytes(environment, encodeBackupJson());

    expect(await readStoredData(environment)).toMatchObject({
      receipts: [{id: 'market', imageBytes: FIXTURE_IMAGE_BYTES}],
    });
  });
});
