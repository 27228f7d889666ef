import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../context/useLargeText';
import type { IconName } from '../theme/iconPaths';
import { colors, radius, size, space } from '../theme/tokens';
import { AppText, Hint, type Tone } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface RowProps {
  title: string;
  detail?: ReactNode;
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
  tone?: Tone;
  numeric?: boolean;
  /** Makes the row a button that leads somewhere. */
  onPress?(): void;
}

export function Row({
  title,
  detail,
  value,
  icon,
  iconTone = 'accent',
  tone,
  numeric,
  onPress,
}: RowProps): ReactElement {
  const largeText = useLargeText();
  const figure = value !== undefined && (
    <AppText variant="small" tone={tone ?? 'muted'} numeric>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && !largeText && <Icon name={icon} tone={iconTone} />}
      <View style={styles.text}>
        <AppText tone={tone} numeric={numeric}>
          {title}
        </AppText>
        {typeof detail === 'string' ? <Hint>{detail}</Hint> : detail}
        {largeText && figure}
      </View>
      {!largeText && figure}
    </>
  );
  return onPress ? (
    <Tappable
      label={title}
      accessibilityHint={typeof detail === 'string' ? detail : undefined}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="next" tone="muted" />
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  on: boolean;
  onChange(on: boolean): void;
  leading?: ReactNode;
}

/** The whole row is the switch. */
export function SwitchRow({
  title,
  on,
  onChange,
  leading,
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      label={title}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      {leading}
      <AppText style={styles.text} numberOfLines={2}>
        {title}
      </AppText>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const THUMB = 18;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  track: {
    width: 44,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  thumbOn: { backgroundColor: colors.background },
});
