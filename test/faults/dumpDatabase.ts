import type { SqlConnection } from '@/platform/SqlConnection';

export interface SchemaEntry {
  type: 'table' | 'index' | 'view' | 'trigger';
  name: string;
  sql: string;
}

/** The stored columns of each table, without the generated ones. */
export type TableColumns = Record<string, string[]>;

/** In order of creation. */
export function readSchema(connection: SqlConnection): Promise<SchemaEntry[]> {
  return connection.getAllAsync(
    `SELECT type, name, sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_*' ORDER BY rowid`,
    [],
  );
}

export async function readUserVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

export async function readTableColumns(connection: SqlConnection): Promise<TableColumns> {
  const tables = await connection.getAllAsync<{ name: string; json: string }>(
    `SELECT name, (SELECT json_group_array(info.name) FROM pragma_table_info(entry.name) AS info) AS json
      FROM sqlite_schema AS entry WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
    [],
  );
  return Object.fromEntries(tables.map(({ name, json }) => [name, JSON.parse(json)]));
}

/** Each table's rows as sorted SQL tuples, such as `('a', 1)`. */
export async function readRows(
  connection: SqlConnection,
  tableColumns: TableColumns,
): Promise<Record<string, string[]>> {
  const rowsByTable: Record<string, string[]> = {};
  for (const [table, columns] of Object.entries(tableColumns)) {
    const literals = columns.map((column) => `quote(${column})`).join(` || ', ' || `);
    const rows = await connection.getAllAsync<{ tuple: string }>(
      `SELECT '(' || ${literals} || ')' AS tuple FROM ${table} ORDER BY 1`,
      [],
    );
    rowsByTable[table] = rows.map(({ tuple }) => tuple);
  }
  return rowsByTable;
}

/** A script that recreates the database. Triggers follow the rows, so that none fires. */
export async function dumpDatabase(connection: SqlConnection): Promise<string> {
  const schema = await readSchema(connection);
  const rowsByTable = await readRows(connection, await readTableColumns(connection));
  const statements = [
    `PRAGMA user_version = ${await readUserVersion(connection)}`,
    'PRAGMA foreign_keys = OFF',
  ];
  for (const { name, sql } of schema.filter(({ type }) => type === 'table')) {
    const rows = rowsByTable[name] ?? [];
    if (rows.length === 0) throw new Error(`Table ${name} has no row: extend writeFixture.ts`);
    statements.push(sql, `INSERT INTO ${name} VALUES\n  ${rows.join(',\n  ')}`);
  }
  statements.push(...schema.filter(({ type }) => type !== 'table').map(({ sql }) => sql));
  return statements.map((statement) => `${statement};\n`).join('\n');
}
