import pLimit from 'p-limit';
import type { Database as Connection, SqlValue as SqlJsValue } from 'sql.js';
import type { Database, SqlExecutor, SqlValue } from '../../src/platform/Database';

/** SQLite in memory. It rejects the calls that react-native-nitro-sqlite rejects or ignores. */
export class SqlJsDatabase implements Database {
  /** Runs one operation at a time, so awaiting `execute` in a transaction hangs as on a phone. */
  private readonly enqueue = pLimit(1);
  private isOpen = false;

  constructor(
    private readonly connection: Connection,
    /** Receives the database file after each transaction that changed rows. */
    private readonly onCommit?: (bytes: Uint8Array) => Promise<void>,
  ) {}

  async open(): Promise<void> {
    this.isOpen = true;
  }

  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueue(() => this.runStatement<Row>(sql, parameters));
  }

  transaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const initialChangeCount = this.selectNumber('SELECT total_changes()');
      const result = await this.runTransaction(work);
      if (this.onCommit && this.selectNumber('SELECT total_changes()') > initialChangeCount) {
        await this.onCommit(this.exportFile());
      }
      return result;
    });
  }

  /** Every statement passes through here, BEGIN and COMMIT included, so tests can inject faults. */
  runStatement<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    if (!this.isOpen) {
      throw new Error(`The database is not open for sql: ${sql}`);
    }
    if (/;\s*\S|"/.test(sql)) {
      throw new Error(`sql must be a single statement without double quotes: ${sql}`);
    }
    const statement = this.connection.prepare(sql, parameters.map(convertParameter));
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        const cells = Object.entries(statement.getAsObject()).map(([column, value]) => [
          column,
          value instanceof Uint8Array ? value.buffer : value,
        ]);
        rows.push(Object.fromEntries(cells));
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  private async runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    this.runStatement('BEGIN');
    try {
      const result = await work({
        execute: async (sql, parameters) => this.runStatement(sql, parameters),
      });
      this.runStatement('COMMIT');
      return result;
    } catch (error) {
      this.connection.run('ROLLBACK');
      // nitro-sqlite also replaces the error's class.
      throw new Error(`The transaction was rolled back: ${String(error)}`, { cause: error });
    }
  }

  /** Exporting reopens the connection, which resets foreign_keys. */
  private exportFile(): Uint8Array {
    const foreignKeys = this.selectNumber('PRAGMA foreign_keys');
    const bytes = this.connection.export();
    this.connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    return bytes;
  }

  private selectNumber(sql: string): number {
    return Number(this.connection.exec(sql)[0].values[0][0]);
  }
}

function convertParameter(value: unknown, index: number): SqlJsValue {
  // instanceof fails in Jest, where typed arrays and ArrayBuffer come from different realms.
  if (Object.prototype.toString.call(value) === '[object ArrayBuffer]') {
    return new Uint8Array(value as ArrayBuffer);
  }
  if (typeof value === 'boolean') {
    return Number(value);
  }
  if (value === null || typeof value === 'number' || typeof value === 'string') {
    return value;
  }
  throw new TypeError(`parameters[${index}] (${String(value)}) is not a SqlValue`);
}
