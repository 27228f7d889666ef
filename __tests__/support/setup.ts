import { setImmediate } from 'node:timers/promises';
import { loadSqlite } from './sqlite';

beforeAll(loadSqlite);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Work that a test left queued must end under its fake clock, or it sets real timers.
afterEach(() => setImmediate());
