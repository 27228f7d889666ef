import { gridOf, monthColumns, nearestCell } from '../../src/progress/heatmap';

const day = (date, completed, target) => ({ date, completed, target, run: 0 });

test('26 weeks start on a Monday and end today', () => {
  const grid = gridOf('2027-01-06', '2020-01-01', [
    day('2027-01-04', 1, 2),
    day('2027-01-05', 5, 2),
  ]);
  expect(grid).toMatchObject({
    firstMonday: '2026-07-13',
    first: 0,
    last: 25 * 7 + 2,
  });
  expect(grid.levels.slice(-4)).toEqual(['none', 'partial', 'full', 'none']);
  expect(monthColumns(grid.firstMonday).map(m => m.column)).toEqual([
    3, 8, 12, 16, 21, 25,
  ]);
});

test('a day with prayers is drawn even if the plan is dated after it', () => {
  expect(
    gridOf('2027-01-06', '2099-01-01', [day('2027-01-04', 1, 2)]).first,
  ).toBe(25 * 7);
  expect(gridOf('2027-01-06', '2099-01-01', []).first).toBe(25 * 7 + 2);
});

test('a tap picks the nearest drawn cell', () => {
  const grid = gridOf('2027-01-06', '2026-12-29', []);
  expect(grid.first).toBe(24 * 7 + 1);
  expect(nearestCell(grid, 24.2, 3.9)).toBe(24 * 7 + 3);
  expect(nearestCell(grid, 0, 0)).toBe(grid.first);
  expect(nearestCell(grid, 25.9, 2.9)).toBe(grid.last);
});
