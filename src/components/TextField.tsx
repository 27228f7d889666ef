import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { IconName } from '../theme/iconPaths';
import { colors, radius, size, space } from '../theme/tokens';
import { typeScale } from '../theme/typography';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  label: string;
}

/** A text input in the app's colours, with no box of its own. */
export const BareInput = ({
  label,
  style,
  ...rest
}: InputProps): ReactElement => (
  <TextInput
    aria-label={label}
    placeholderTextColor={colors.muted}
    cursorColor={colors.accent}
    selectionColor={colors.partial}
    selectionHandleColor={colors.accent}
    underlineColorAndroid="transparent"
    importantForAutofill="no"
    disableFullscreenUI
    style={[styles.bare, style]}
    {...rest}
  />
);

export const TextField = ({
  icon,
  ...input
}: InputProps & { icon?: IconName }): ReactElement => (
  <View style={[styles.box, input.multiline && styles.page]}>
    {icon && <Icon name={icon} tone="muted" />}
    <BareInput
      textAlignVertical={input.multiline ? 'top' : 'center'}
      style={styles.input}
      {...input}
    />
  </View>
);

export const SearchField = (input: InputProps): ReactElement => (
  <TextField
    icon="search"
    placeholder={input.label}
    autoCapitalize="none"
    autoCorrect={false}
    returnKeyType="search"
    {...input}
  />
);

const styles = StyleSheet.create({
  bare: { ...typeScale.body, color: colors.text, padding: 0 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  page: { flex: 1, borderRadius: radius.card },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: space.md,
  },
});
