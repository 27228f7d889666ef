import { daysFrom, shiftDate, type LocalDate } from '../calendar/dates';

/**
 * A stored day. A date with no record had no prayer and has the current
 * plan's target, because saving a plan first records every date so far.
 */
export interface DayRecord {
  date: LocalDate;
  target: number;
  completed: number;
  /** Complete days in a row, up to and including this one. */
  run: number;
}

export type DayLevel = 'none' | 'partial' | 'full';

function levelOf(day: DayRecord | undefined): DayLevel {
  if (!day || day.completed === 0) {
    return 'none';
  }
  return day.completed >= day.target ? 'full' : 'partial';
}

/** Recounts runs over days in date order, after a known earlier day. */
export function withRuns(
  earlier: DayRecord | undefined,
  days: DayRecord[],
): DayRecord[] {
  let previous = earlier;
  return days.map(day => {
    const carried =
      previous && daysFrom(previous.date, day.date) === 1 ? previous.run : 0;
    previous = { ...day, run: levelOf(day) === 'full' ? carried + 1 : 0 };
    return previous;
  });
}

/** An unfinished today does not break the streak. */
export function streakOn(today: LocalDate, days: DayRecord[]): number {
  const runOn = (date: LocalDate): number =>
    days.find(day => day.date === date)?.run ?? 0;
  return runOn(today) || runOn(shiftDate(today, -1));
}

/** The level of each of `count` dates, starting at `first`. */
export function levelsFrom(
  first: LocalDate,
  count: number,
  days: DayRecord[],
): DayLevel[] {
  const byIndex = new Map(days.map(day => [daysFrom(first, day.date), day]));
  return Array.from({ length: count }, (_, i) => levelOf(byIndex.get(i)));
}
