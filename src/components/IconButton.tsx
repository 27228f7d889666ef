import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../theme/iconPaths';
import { colors, radius, size } from '../theme/tokens';
import type { Tone } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export interface IconButtonProps extends TappableProps {
  icon: IconName;
  tone?: Tone;
  ringed?: boolean;
}

export function IconButton({
  icon,
  tone,
  ringed,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable style={[styles.button, ringed && styles.ringed]} {...rest}>
      <Icon name={icon} tone={rest.disabled ? 'disabled' : tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  ringed: {
    width: size.button,
    height: size.button,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
});
