import { DarkTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors } from './tokens';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400' },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.background,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.accentText,
    tertiaryContainer: colors.tint,
    onTertiaryContainer: colors.accentText,
    background: colors.background,
    surface: colors.card,
    surfaceVariant: colors.empty,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.empty,
    inverseOnSurface: colors.text,
    outline: colors.outline,
    error: colors.danger,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.border,
  },
};
