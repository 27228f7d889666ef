import {
  calendarDay,
  daysFrom,
  mondayOf,
  shiftDate,
  type LocalDate,
} from '../calendar/dates';
import { levelsFrom, type DayLevel, type DayRecord } from './days';

export const GRID_WEEKS = 26;

/** Cells are numbered down each week's column, from the first Monday. */
export interface HeatmapGrid {
  firstMonday: LocalDate;
  /** The first and last cells drawn; the rest are blank. */
  first: number;
  last: number;
  levels: DayLevel[];
}

export const gridStart = (today: LocalDate): LocalDate =>
  shiftDate(mondayOf(today), -7 * (GRID_WEEKS - 1));

export function gridOf(
  today: LocalDate,
  createdOn: LocalDate,
  days: DayRecord[],
): HeatmapGrid {
  const firstMonday = gridStart(today);
  const last = daysFrom(firstMonday, today);
  // A flight west or a wrong clock can put prayers before the plan's creation.
  const starts = [createdOn, days[0]?.date ?? today].map(date =>
    daysFrom(firstMonday, date),
  );
  return {
    firstMonday,
    first: Math.max(0, Math.min(...starts)),
    last,
    levels: levelsFrom(firstMonday, last + 1, days),
  };
}

export const cellPosition = (
  cell: number,
): { column: number; row: number } => ({
  column: Math.floor(cell / 7),
  row: cell % 7,
});

/** The drawn cell nearest to a point, given in columns and rows. */
export function nearestCell(grid: HeatmapGrid, x: number, y: number): number {
  const distance = (cell: number): number => {
    const { column, row } = cellPosition(cell);
    return Math.hypot(column + 0.5 - x, row + 0.5 - y);
  };
  let nearest = grid.last;
  for (let cell = grid.first; cell < grid.last; cell += 1) {
    if (distance(cell) < distance(nearest)) {
      nearest = cell;
    }
  }
  return nearest;
}

/** The columns that hold a month's first Monday. */
export const monthColumns = (
  firstMonday: LocalDate,
): { column: number; date: LocalDate }[] =>
  Array.from({ length: GRID_WEEKS }, (_, column) => ({
    column,
    date: shiftDate(firstMonday, column * 7),
  })).filter(({ date }) => calendarDay(date).date() <= 7);
