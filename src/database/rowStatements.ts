import type { SqlExecutor, SqlValue } from '../platform/Database';

/** Keys are column names and become part of the SQL; values are always bound as parameters. */
export type SqlRow = Record<string, SqlValue>;

/** Keeps each statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

/** Inserts rows that all have the same keys. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: SqlRow[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const columns = Object.keys(batch[0]);
    const placeholders = `(${columns.map(() => '?').join()})`;
    await executor.execute(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}

export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: string,
  values: SqlRow,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await executor.execute(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(values),
    id,
  ]);
}
