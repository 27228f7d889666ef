import { MINUTE_MS } from '../calendar/clock';
import type { Plan, Strictness } from '../plan/plan';
import { shieldLength } from '../plan/schedule';
import type { Prayer } from '../prayer/prayer';
import { lengthSec } from '../prayer/timer';

export const UNLOCK_MINUTES: Record<Strictness, number> = {
  gentle: 60,
  firm: 30,
  strict: 15,
};

export interface UnlockPeriod {
  from: number;
  until: number;
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

/** An app whose switch is on, with its latest unlock period. */
export interface ShieldedApp extends InstalledApp {
  unlock: UnlockPeriod | null;
}

/** A shielded app that is waiting behind ours. */
export interface Trip {
  packageName: string;
  /** Its window ended while it was in use. */
  timeUp: boolean;
}

/** `stalled` is switched on in system settings, but not running. */
export type ServiceState = 'off' | 'stalled' | 'running';

export const unlockFrom = (
  now: number,
  strictness: Strictness,
): UnlockPeriod => ({
  from: now,
  until: now + UNLOCK_MINUTES[strictness] * MINUTE_MS,
});

/** Rounded up; 0 once it has ended, or if the clock is set back before it. */
export const minutesLeft = (
  unlock: UnlockPeriod | null,
  now: number,
): number =>
  unlock && unlock.from <= now && now < unlock.until
    ? Math.ceil((unlock.until - now) / MINUTE_MS)
    : 0;

export const mayDismiss = (strictness: Strictness): boolean =>
  strictness === 'gentle';

export const withoutExempt = <App extends InstalledApp>(
  apps: App[],
  exempt: string[],
): App[] => apps.filter(app => !exempt.includes(app.packageName));

export const needsPrayer = (
  app: ShieldedApp,
  pass: string | null,
  now: number,
): boolean => app.packageName !== pass && minutesLeft(app.unlock, now) === 0;

/** Whether this prayer's Amen opens an app that is waiting for one. */
export const opensApp = (
  prayer: Prayer,
  plan: Plan,
  packageName: string,
): boolean =>
  prayer.shieldedPackage === packageName ||
  lengthSec(prayer) >= shieldLength(plan) * 60;

/** The apps that Amen unlocks; the user returns to the last of them. */
export function appsUnlockedBy(
  prayer: Prayer,
  plan: Plan,
  waiting: string | null,
): string[] {
  const candidates = [...new Set([prayer.shieldedPackage, waiting])];
  return candidates.filter(
    (name): name is string => name !== null && opensApp(prayer, plan, name),
  );
}
