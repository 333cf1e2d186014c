import {sql, type RawBuilder} from 'kysely';
import * as z from 'zod';

import type {Database} from '@/database/database';

import {
  TABLE_SCHEMAS,
  TABLE_NAMES,
  type BackupHeader,
  type TableName,
} from '../domain/backup';

const RECORD_INDENT = '    ';

function buildJsonValue(
  column: string,
  schema: z.ZodType,
): RawBuilder<unknown> {
  const value = sql.ref(column);
  if (schema instanceof z.ZodBoolean)
    return sql`json(iif(${value}, 'true', 'false'))`;
  if (schema instanceof z.ZodArray) return sql`json(${value})`;
  // json_object rounds a REAL to 15 digits, and quote keeps them all.
  if (schema === TABLE_SCHEMAS.fridgeItems.element.shape.quantity)
    return sql`json(quote(${value}))`;
  return value;
}

/** SQLite builds the text, so that no JavaScript object is created per row. */
async function serializeTable(
  database: Database,
  table: TableName,
): Promise<string> {
  const members = Object.entries(TABLE_SCHEMAS[table].element.shape).map(
    ([column, schema]) =>
      sql`${sql.lit(column)}, ${buildJsonValue(column, schema)}`,
  );
  const separator = `,\n${RECORD_INDENT}`;
  // NOT INDEXED keeps insertion order without the cost of an ordered subquery.
  const {rows} = await sql<{records: string | null}>`
    select group_concat(json_object(${sql.join(members)}), ${separator}) as records
    from ${sql.table(table)} not indexed`.execute(database);
  const records = rows[0]?.records;
  return records ? `[\n${RECORD_INDENT}${records}\n  ]` : '[]';
}

/** The text of the JSON file, with one record per line. */
export async function serializeBackup(
  database: Database,
  header: BackupHeader,
): Promise<string> {
  const headerLines = Object.entries(header).map(
    ([name, value]) => `  "${name}": ${JSON.stringify(value)}`,
  );
  let json = `{\n${headerLines.join(',\n')}`;
  for (const table of TABLE_NAMES) {
    json += `,\n  "${table}": ${await serializeTable(database, table)}`;
  }
  return `${json}\n}\n`;
}
