import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, Hint } from '../../components/AppText';
import { Card, SectionTitle } from '../../components/Card';
import { dateLabel } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { DayLevel } from '../../progress/days';
import {
  cellPosition,
  GRID_WEEKS,
  monthColumns,
  nearestCell,
  type HeatmapGrid,
} from '../../progress/heatmap';
import { levelColors } from '../../theme/levelColors';
import { colors, space } from '../../theme/tokens';

const LEVELS: DayLevel[] = ['none', 'partial', 'full'];
const PITCH = 12;
/** A 10 unit square with rounded corners, from the left of its top edge. */
const CELL = 'h6q2 0 2 2v6q0 2-2 2h-6q-2 0-2-2v-6q0-2 2-2z';

const across = (columns: number): DimensionValue =>
  `${(columns * 100) / GRID_WEEKS}%`;
const down = (rows: number): DimensionValue => `${(rows * 100) / 7}%`;

function outline(grid: HeatmapGrid, level: DayLevel): string {
  return grid.levels
    .map((cellLevel, cell) => {
      const { column, row } = cellPosition(cell);
      return cell >= grid.first && cellLevel === level
        ? `M${column * PITCH + 3} ${row * PITCH + 1}${CELL}`
        : '';
    })
    .join('');
}

/** One path a shade, whatever the number of days. */
const Cells = memo(({ grid }: { grid: HeatmapGrid }) => (
  <Svg
    width="100%"
    height="100%"
    viewBox={`0 0 ${GRID_WEEKS * PITCH} ${7 * PITCH}`}
  >
    {LEVELS.map(level => (
      <Path key={level} d={outline(grid, level)} fill={levelColors[level]} />
    ))}
  </Svg>
));

const Months = memo(({ firstMonday }: Pick<HeatmapGrid, 'firstMonday'>) => (
  <View aria-hidden>
    <AppText variant="axis"> </AppText>
    {monthColumns(firstMonday)
      // A name in the last two columns would run off the card.
      .filter(({ column }) => column < GRID_WEEKS - 2)
      .map(({ column, date }) => (
        <AppText
          key={date}
          variant="axis"
          tone="muted"
          style={[styles.month, { left: across(column) }]}
        >
          {dateLabel(date, 'month')}
        </AppText>
      ))}
  </View>
));

const Legend = memo(() => (
  <View aria-hidden style={styles.legend}>
    {LEVELS.map(level => (
      <View key={level} style={styles.key}>
        <View
          style={[styles.swatch, { backgroundColor: levelColors[level] }]}
        />
        <Hint>{t(`history.level.${level}`)}</Hint>
      </View>
    ))}
  </View>
));

interface Props {
  grid: HeatmapGrid;
  picked: number;
  onPick(cell: number): void;
}

export function Heatmap({ grid, picked, onPick }: Props): ReactElement {
  const pitch = useRef(PITCH);
  const { column, row } = cellPosition(picked);
  return (
    <Card>
      <SectionTitle title={t('history.weeks')} />
      <View style={styles.chart}>
        <Months firstMonday={grid.firstMonday} />
        <View
          testID="heatmap"
          accessible
          role="img"
          aria-label={t('history.heatmap')}
          style={styles.grid}
          onLayout={({ nativeEvent }) => {
            pitch.current = nativeEvent.layout.width / GRID_WEEKS;
          }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
            onPick(
              nearestCell(
                grid,
                locationX / pitch.current,
                locationY / pitch.current,
              ),
            )
          }
        >
          <View style={styles.drawing}>
            <Cells grid={grid} />
            <View
              style={[styles.picked, { left: across(column), top: down(row) }]}
            />
          </View>
        </View>
      </View>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  month: { position: 'absolute' },
  grid: { aspectRatio: GRID_WEEKS / 7 },
  // Touches must land on the grid itself, for their position to be its own.
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  picked: {
    position: 'absolute',
    width: across(1),
    height: down(1),
    borderWidth: 1.5,
    borderRadius: 3,
    borderColor: colors.text,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
