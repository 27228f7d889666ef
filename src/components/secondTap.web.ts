/** A browser counts the clicks itself. */
export const isSecondTap = (event: { detail?: number }): boolean =>
  (event.detail ?? 0) > 1;
