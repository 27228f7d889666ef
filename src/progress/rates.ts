import { daysFrom, shiftDate, type LocalDate } from '../calendar/dates';

/** Sums over the days recorded in a span. */
export interface SpanSums {
  days: number;
  targets: number;
  /** Completed prayers, counting no more than each day's target. */
  credited: number;
}

const RECENT_DAYS = 30;

export function recentSpanStart(
  today: LocalDate,
  createdOn: LocalDate,
): LocalDate {
  const start = shiftDate(today, 1 - RECENT_DAYS);
  return start > createdOn ? start : createdOn;
}

/** A whole percent, rounded half up; null when the span has no target. */
export function completionRate(
  from: LocalDate,
  to: LocalDate,
  recorded: SpanSums,
  currentTarget: number,
): number | null {
  const unrecorded = Math.max(0, daysFrom(from, to) + 1) - recorded.days;
  const targets = recorded.targets + unrecorded * currentTarget;
  return targets === 0 ? null : Math.round((recorded.credited * 100) / targets);
}
