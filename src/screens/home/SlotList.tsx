import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { useTimeLabel } from '../../context/time';
import { minutesLabel } from '../../i18n/format';
import type { Plan, Slot } from '../../plan/plan';
import { slotLength } from '../../plan/schedule';
import { colors } from '../../theme/tokens';

interface Props {
  plan: Plan;
  next: Slot;
}

export function SlotList({ plan, next }: Props): ReactElement {
  const timeLabel = useTimeLabel();
  return (
    <RowCard>
      {plan.slots.map(slot => (
        <View key={slot.time} style={slot === next && styles.next}>
          {slot === next && <View style={styles.marker} />}
          <Row
            title={timeLabel(slot.time)}
            value={minutesLabel(slotLength(plan, slot))}
            tone={slot === next ? 'accentText' : 'muted'}
            numeric
          />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  next: { backgroundColor: colors.tint },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
});
