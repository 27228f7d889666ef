import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme/tokens';
import { AppText, type Tone } from './AppText';
import { isSecondTap } from './secondTap';
import { Tappable } from './Tappable';

const TONES = {
  filled: 'background',
  outlined: 'text',
  quiet: 'muted',
  danger: 'danger',
} satisfies Record<string, Tone>;

export type ButtonKind = keyof typeof TONES;

interface Props {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  disabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  kind = 'filled',
  disabled = false,
}: Props): ReactElement {
  return (
    <Tappable
      label={label}
      onPress={event => isSecondTap(event) || onPress()}
      disabled={disabled}
      style={[styles.button, styles[disabled ? 'disabled' : kind]]}
    >
      <AppText
        variant="button"
        tone={disabled ? 'disabled' : TONES[kind]}
        numberOfLines={3}
        centered
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const outline = { borderColor: colors.outline };

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: 'transparent',
  },
  filled: { backgroundColor: colors.accent },
  outlined: outline,
  danger: outline,
  quiet: {},
  disabled: { backgroundColor: colors.card },
});
