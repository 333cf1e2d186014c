import {sql} from 'kysely';

import {createTestDatabase} from '@test/createTestDatabase';
import {createFakeSqlEngine} from '@test/fakes/fakeSqlEngine';

import {openDatabase} from './database';
import {insertRows} from './insertRows';
import {migrateDatabase, NewerSchemaError} from './migrateDatabase';
import {MIGRATIONS} from './migrations';

function buildStaple(id) {
  return {id, name: 'Milk', defaultQuantity: '', createdAt: ''};
}

async function listIds(database, table) {
  const rows = await database
    .selectFrom(table)
    .select('id')
    .orderBy('rowid')
    .execute();
  return rows.map(row => row.id);
}

/** The second insert fails with SQLITE_FULL, because the file cannot grow. */
async function writeUntilFull(database) {
  await sql`PRAGMA max_page_count = 1`.execute(database);
  const largeStaple = {...buildStaple('b'), name: 'x'.repeat(100_000)};
  await database.transaction().execute(async transaction => {
    await insertRows(transaction, 'staples', [buildStaple('a')]);
    await insertRows(transaction, 'staples', [largeStaple]);
  });
}

describe('a new database', () => {
  it('has the default payment methods', async () => {
    const database = await createTestDatabase();

    expect(await listIds(database, 'paymentMethods')).toEqual([
      'cash',
      'card',
      'eMoney',
      'bankTransfer',
    ]);
  });

  it('has Food as its only food category', async () => {
    const database = await createTestDatabase();

    const rows = await database
      .selectFrom('categories')
      .select('id')
      .where('isFood', '=', 1)
      .execute();

    expect(rows).toEqual([{id: 'food'}]);
  });

  it('enforces foreign keys', async () => {
    const database = await createTestDatabase();
    const budget = {categoryId: 'missing', startMonth: '2027-01', amount: 1};

    await expect(insertRows(database, 'budgets', [budget])).rejects.toThrow(
      'FOREIGN KEY',
    );
  });
});

describe('opening an existing database', () => {
  it('does not restore a deleted default row', async () => {
    const sqlEngine = createFakeSqlEngine();
    const database = await openDatabase(sqlEngine);
    await database
      .deleteFrom('paymentMethods')
      .where('id', '=', 'card')
      .execute();
    await database.destroy();

    const reopenedDatabase = await openDatabase(sqlEngine);

    expect(await listIds(reopenedDatabase, 'paymentMethods')).not.toContain(
      'card',
    );
  });

  it('rejects a newer user_version', async () => {
    const sqlEngine = createFakeSqlEngine();
    const database = await openDatabase(sqlEngine);
    await sql`PRAGMA user_version = 99`.execute(database);
    await database.destroy();

    await expect(openDatabase(sqlEngine)).rejects.toThrow(NewerSchemaError);
  });
});

describe('migrateDatabase', () => {
  const insertStatement = "INSERT INTO staples VALUES ('a', 'Milk', '', '')";

  it('applies a pending migration once', async () => {
    const database = await createTestDatabase();

    await migrateDatabase(database, [...MIGRATIONS, [insertStatement]]);
    await migrateDatabase(database, [...MIGRATIONS, [insertStatement]]);

    expect(await listIds(database, 'staples')).toEqual(['a']);
  });

  it('rolls back a migration whose last statement fails', async () => {
    const database = await createTestDatabase();
    const migrations = [...MIGRATIONS, [insertStatement, 'INVALID']];

    await expect(migrateDatabase(database, migrations)).rejects.toThrow(
      'syntax error',
    );

    expect(await listIds(database, 'staples')).toEqual([]);
  });
});

describe('a transaction', () => {
  it('rolls back when COMMIT fails', async () => {
    const sqlEngine = createFakeSqlEngine();
    const database = await openDatabase(sqlEngine);
    sqlEngine.failNextStatement(/COMMIT/);

    const write = database
      .transaction()
      .execute(transaction =>
        insertRows(transaction, 'staples', [buildStaple('a')]),
      );

    await expect(write).rejects.toThrow();
    expect(await listIds(database, 'staples')).toEqual([]);
  });

  it('reports the cause when SQLite has rolled back by itself', async () => {
    const database = await createTestDatabase();

    await expect(writeUntilFull(database)).rejects.toThrow('disk is full');
  });

  it('writes nothing when the disk fills', async () => {
    const database = await createTestDatabase();

    await Promise.allSettled([writeUntilFull(database)]);

    expect(await listIds(database, 'staples')).toEqual([]);
  });

  it('commits after an earlier one filled the disk', async () => {
    const database = await createTestDatabase();
    await Promise.allSettled([writeUntilFull(database)]);

    await database
      .transaction()
      .execute(transaction =>
        insertRows(transaction, 'staples', [buildStaple('c')]),
      );

    expect(await listIds(database, 'staples')).toEqual(['c']);
  });

  it('finishes before a later query runs', async () => {
    const database = await createTestDatabase();
    let concurrentRead;

    await database.transaction().execute(async transaction => {
      concurrentRead = listIds(database, 'staples');
      await insertRows(transaction, 'staples', [buildStaple('a')]);
      await insertRows(transaction, 'staples', [buildStaple('b')]);
    });

    expect(await concurrentRead).toEqual(['a', 'b']);
  });
});

it('inserts more rows than one statement can bind', async () => {
  const database = await createTestDatabase();
  const staples = Array.from({length: 9_001}, (_, index) =>
    buildStaple(String(index)),
  );

  await insertRows(database, 'staples', staples);

  expect(await listIds(database, 'staples')).toHaveLength(9_001);
});
