import { useState, type ReactElement } from 'react';
import { shiftDate } from '../../calendar/dates';
import type { Plan } from '../../plan/plan';
import type { HeatmapGrid } from '../../progress/heatmap';
import { DayCard } from './DayCard';
import { Heatmap } from './Heatmap';

interface Props {
  plan: Plan;
  grid: HeatmapGrid;
}

/** The heatmap with the day picked in it, which starts as today. */
export function DayBrowser({ plan, grid }: Props): ReactElement {
  const [cell, setCell] = useState(grid.last);
  return (
    <>
      <Heatmap grid={grid} picked={cell} onPick={setCell} />
      <DayCard
        plan={plan}
        date={shiftDate(grid.firstMonday, cell)}
        onPrevious={cell > grid.first ? () => setCell(cell - 1) : undefined}
        onNext={cell < grid.last ? () => setCell(cell + 1) : undefined}
      />
    </>
  );
}
