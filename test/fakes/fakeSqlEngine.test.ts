import {createFakeSqlEngine} from './fakeSqlEngine';

/** Matches `INSERT INTO items VALUES (1)`. */
const INSERT_PATTERN = /^INSERT/;

async function openWithTable() {
  const engine = createFakeSqlEngine();
  const connection = await engine.openConnection();
  await connection.execute('CREATE TABLE items (name)', []);
  return {engine, connection};
}

it('keeps committed rows across a relaunch', async () => {
  const {engine, connection} = await openWithTable();
  await connection.execute('INSERT INTO items VALUES (?)', ['牛乳']);

  const reopenedConnection = await engine.openConnection();

  const {rows} = await reopenedConnection.execute('SELECT * FROM items', []);
  expect(rows).toEqual([{name: '牛乳'}]);
});

it('rejects a second statement', async () => {
  const {connection} = await openWithTable();

  await expect(connection.execute('SELECT 1; SELECT 2', [])).rejects.toThrow(
    'sql must hold one statement',
  );
});

it('accepts a semicolon in a literal and at the end of a statement', async () => {
  const {connection} = await openWithTable();

  const {rows} = await connection.execute("\n SELECT '卵;米' AS name;\n", []);

  expect(rows).toEqual([{name: '卵;米'}]);
});

it('fails only the first statement that matches the failure pattern', async () => {
  const {engine, connection} = await openWithTable();
  engine.failNextStatement(INSERT_PATTERN);

  const results = await Promise.allSettled([
    connection.execute('INSERT INTO items VALUES (1)', []),
    connection.execute('INSERT INTO items VALUES (2)', []),
  ]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});
