export type SqlValue = string | number | null;

/** A synchronous SQLite connection. The SQL must run on SQLite 3.39. */
export interface Database {
  /** Runs one statement and returns its rows. */
  run<Row = never>(sql: string, params?: SqlValue[]): Row[];
  close(): void;
}

export type StorageFault = 'read' | 'write' | 'damaged' | 'newer';

export class StorageError extends Error {
  readonly fault: StorageFault;
  readonly cause: unknown;

  constructor(fault: StorageFault, cause: unknown) {
    super(`Storage ${fault}: ${String(cause)}`);
    this.name = 'StorageError';
    this.fault = fault;
    this.cause = cause;
  }
}

/** Set at each open; SQLite does not keep these in the file. */
export const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Android gives SQLite no folder for temporary files.
  'PRAGMA temp_store = MEMORY',
];
