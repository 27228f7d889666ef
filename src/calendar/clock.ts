export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

/**
 * Minutes east of UTC at an instant. Local time always goes through this,
 * never through `Date`: Hermes keeps the zone it started in for as long as the
 * process lives.
 */
export type Zone = (instant: number) => number;

export interface Clock {
  /** Milliseconds since 1970, by the wall clock. */
  now(): number;
  zone: Zone;
}

export const toIso = (instant: number): string =>
  new Date(instant).toISOString();
