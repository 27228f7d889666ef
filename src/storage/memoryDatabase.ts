import type { SqlJsStatic } from 'sql.js';
import { CONNECTION_PRAGMAS, type Database, type SqlValue } from './database';

/** The stand-in for the phone's database: real SQLite, held in memory. */
export interface MemoryDatabase extends Database {
  /** Makes every COMMIT fail, as on a full disk. */
  failWrites(on: boolean): void;
  /** The database file's bytes. Not to be called inside a transaction. */
  snapshot(): Uint8Array;
}

export function openMemoryDatabase(
  sqlite: SqlJsStatic,
  file?: Uint8Array,
  onCommit?: () => void,
): MemoryDatabase {
  // sql.js writes into the array that it is given.
  const database = new sqlite.Database(file?.slice());
  let failing = false;
  return {
    run<Row>(sql: string, params?: SqlValue[]): Row[] {
      if (failing && sql === 'COMMIT') {
        throw new Error('database or disk is full');
      }
      const statement = database.prepare(sql, params);
      const rows: Row[] = [];
      try {
        const names = statement.getColumnNames();
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, i) => (row[names[i]!] = value));
          rows.push(row as Row);
        }
      } finally {
        statement.free();
      }
      if (sql === 'COMMIT') {
        onCommit?.();
      }
      return rows;
    },
    // The bytes stand for the file, which outlives a connection.
    close() {},
    failWrites(on) {
      failing = on;
    },
    snapshot() {
      const bytes = database.export();
      // Exporting reopens the connection.
      CONNECTION_PRAGMAS.forEach(pragma => database.run(pragma));
      return bytes;
    },
  };
}
