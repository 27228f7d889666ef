import type { LocalDate } from '../calendar/dates';
import type { PrayerType } from '../plan/plan';

export const MAX_ENTRY_CHARACTERS = 5000;

export interface Entry {
  id: number;
  /** In a list, only the opening of the text. */
  body: string;
  createdAt: number;
  /** The date of its prayer. */
  localDate: LocalDate | null;
  prayerType: PrayerType | null;
}

/** Text being written: a new entry about a prayer, or an edit of an entry. */
export interface Draft {
  entryId: number | null;
  sessionId: number | null;
  body: string;
}

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts code points, so an emoji is one character. */
export const characterCount = (text: string): number =>
  text.replace(SURROGATE_PAIR, '.').length;

/** SQLite's text functions stop at a NUL, which only a paste can bring in. */
export const withoutNuls = (text: string): string => text.replaceAll('\0', '');

export const isBlank = (text: string): boolean => text.trim() === '';

export const isTooLong = (text: string): boolean =>
  characterCount(text) > MAX_ENTRY_CHARACTERS;
