import { open } from 'react-native-quick-sqlite';
import type { Database, SqlValue } from './database';

export function openDeviceDatabase(): Database {
  const connection = open({ name: 'prayer-routine.db' });
  return {
    // Only the synchronous call keeps order and reports a failed COMMIT.
    run: <Row>(sql: string, params?: SqlValue[]): Row[] =>
      connection.execute(sql, params).rows?._array ?? [],
    close: connection.close,
  };
}
