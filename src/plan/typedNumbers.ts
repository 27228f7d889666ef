import { asciiDigits } from '../calendar/digits';
import { MAX_MINUTES, MAX_TIMES_PER_DAY } from './plan';

function readWhole(text: string, pattern: RegExp, max: number): number | null {
  const value = Number(pattern.exec(asciiDigits(text).trim())?.[1]);
  return value >= 1 && value <= max ? value : null;
}

/** A length from 1 to 60, with or without its unit; otherwise null. */
export const readMinutes = (text: string): number | null =>
  readWhole(text, /^(\d+)\s*(?:m|mins?|minutes?)?\.?$/i, MAX_MINUTES);

/** A count from 1 to 12; otherwise null. */
export const readTimesPerDay = (text: string): number | null =>
  readWhole(text, /^(\d+)\s*(?:x|×|times?)?$/i, MAX_TIMES_PER_DAY);
