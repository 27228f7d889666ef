import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../theme/tokens';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ChipProps {
  text: string;
  label?: string;
  /** Given for one of a set of choices; otherwise the chip is a button. */
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Chip({
  text,
  label = text,
  selected,
  disabled,
  onPress,
}: ChipProps): ReactElement {
  const tone = selected ? 'accentText' : 'text';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <AppText variant="small" tone={disabled ? 'disabled' : tone} centered>
        {text}
      </AppText>
    </Tappable>
  );
}

interface ChipRowProps {
  /** Names a set of choices. */
  label?: string;
  centered?: boolean;
  children: ReactNode;
}

export const ChipRow = ({
  label,
  centered,
  children,
}: ChipRowProps): ReactElement => (
  <View
    role={label ? 'radiogroup' : undefined}
    aria-label={label}
    style={[styles.row, centered && styles.centered]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  centered: { justifyContent: 'center' },
  chip: {
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
});
