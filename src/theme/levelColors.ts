import { colors } from './tokens';

/** How much of a day's target was met. */
export const levelColors = {
  none: colors.empty,
  partial: colors.partial,
  full: colors.accent,
} as const;
