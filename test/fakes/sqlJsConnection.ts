import type {Database, Statement} from 'sql.js';

import type {SqlConnection, SqlResult, SqlValue} from '@/services/sql';

/** Wraps `database`, rejecting the input that the phone's engine ignores or cannot bind. */
export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async execute(
      sql: string,
      parameters: readonly SqlValue[],
    ): Promise<SqlResult> {
      assertSqlValues(parameters);
      const statement = database.prepare(sql);
      try {
        assertSingleStatement(sql, statement);
        statement.bind(parameters as SqlValue[]);
        const rows = readRows(statement);
        return {rows, rowsAffected: database.getRowsModified()};
      } finally {
        statement.free();
      }
    },

    async close(): Promise<void> {
      database.close();
    },
  };
}

function assertSqlValues(parameters: readonly unknown[]): void {
  const index = parameters.findIndex(parameter => !isSqlValue(parameter));
  if (index !== -1) {
    throw new TypeError(
      `parameters[${index}] must be a string, a number or null, received ${String(parameters[index])}`,
    );
  }
}

function isSqlValue(value: unknown): value is SqlValue {
  return (
    value === null || typeof value === 'string' || typeof value === 'number'
  );
}

function assertSingleStatement(sql: string, firstStatement: Statement): void {
  if (!sql.includes(';')) return;
  const remainingSql = sql.slice(firstStatement.getSQL().length).trim();
  if (remainingSql !== '') {
    throw new Error(
      `sql must hold one statement, received a second: ${remainingSql}`,
    );
  }
}

// `getAsObject` would read the column names again for every row.
function readRows(statement: Statement): SqlResult['rows'] {
  const columnNames = statement.getColumnNames();
  const rows: SqlResult['rows'] = [];
  while (statement.step()) {
    const values = statement.get();
    const row: Record<string, SqlValue> = {};
    columnNames.forEach((columnName, index) => {
      row[columnName] = values[index] as SqlValue;
    });
    rows.push(row);
  }
  return rows;
}
