import { localDateAt } from '../calendar/dates';
import { clockTimeAt, type ClockTime } from '../calendar/times';
import type { Plan } from '../plan/plan';
import { nearestSlot, shieldLength, slotLength } from '../plan/schedule';
import type { Prayer, PrayerSource } from '../prayer/prayer';
import {
  elapsedSec,
  extended,
  isStale,
  mayFinish,
  paused,
  resumed,
  shortestLength,
} from '../prayer/timer';
import { appsUnlockedBy } from '../shield/shieldRules';
import { summon, type Core } from './core';
import { followPrayer } from './prayerEffects';
import { armShield, closeShieldedApp, grantUnlocks } from './shield';
import type { State } from './state';
import { write, writeQuietly } from './storageAccess';

const NO_PRAYER = { prayer: null, interrupted: false, showBellLimit: false };

export const soundOf = (plan: Plan): Pick<State, 'sound' | 'soundOn'> =>
  plan.ambientSound === 'none'
    ? { sound: 'rain', soundOn: false }
    : { sound: plan.ambientSound, soundOn: true };

/** Opens the timer ready, for a reminder's time or for now. */
export function inviteToPray(core: Core, reminderTime?: ClockTime): void {
  const { plan, prayer } = core.store.getState();
  if (plan && !prayer) {
    const time = reminderTime ?? clockTimeAt(core.clock.now(), core.clock.zone);
    core.store.setState({
      invitation: {
        source: reminderTime ? 'reminder' : 'manual',
        minutes: slotLength(plan, nearestSlot(plan, time)),
      },
    });
  }
  summon(core);
}

export const declineInvitation = (core: Core): void =>
  core.store.setState({ invitation: null });

function begin(
  core: Core,
  plan: Plan,
  source: PrayerSource,
  minutes: number,
  shieldedPackage: string | null,
): void {
  const { preferences, permission } = core.store.getState();
  const now = core.clock.now();
  const showBellLimit =
    permission === 'denied' &&
    preferences.endSignal !== 'silence' &&
    !preferences.bellLimitTold;
  write(core, repository => {
    // One is left over if its Leave could not be stored.
    repository.sessions.abandonRunning(now);
    if (showBellLimit) {
      repository.preferences.save({ ...preferences, bellLimitTold: true });
    }
    return {
      prayer: repository.sessions.begin({
        startedAt: now,
        localDate: localDateAt(now, core.clock.zone),
        prayerType: plan.prayerType,
        strictness: plan.strictness,
        plannedSec: minutes * 60,
        source,
        shieldedPackage,
      }),
      preferences: repository.preferences.get(),
      invitation: null,
      timeUp: false,
      showBellLimit,
      ...soundOf(plan),
    };
  });
  followPrayer(core);
}

export function startPrayer(core: Core, minutes: number): void {
  const { plan, prayer, invitation } = core.store.getState();
  if (
    plan &&
    invitation &&
    !prayer &&
    minutes >= shortestLength(plan.strictness, invitation.minutes)
  ) {
    begin(core, plan, invitation.source, minutes, null);
  }
}

export function startShieldPrayer(core: Core): void {
  const { plan, prayer, trip } = core.store.getState();
  if (plan && trip && !prayer) {
    begin(core, plan, 'shield', shieldLength(plan), trip.packageName);
  }
}

function adjust(core: Core, change: (prayer: Prayer, now: number) => Prayer) {
  const { prayer } = core.store.getState();
  const now = core.clock.now();
  const changed = prayer && change(prayer, now);
  if (changed && changed !== prayer) {
    write(core, repository => {
      repository.sessions.update(changed, 'in_progress', now);
      return { prayer: changed };
    });
  }
  followPrayer(core);
}

export const pausePrayer = (core: Core): void => adjust(core, paused);

/** Goes on after a pause, a relaunch, or both. */
export function resumePrayer(core: Core): void {
  core.store.setState({ interrupted: false });
  adjust(core, resumed);
}

export const stayLonger = (core: Core, minutes: number): void =>
  adjust(core, (prayer, now) => extended(prayer, now, minutes));

export function toggleSound(core: Core): void {
  core.store.setState(({ soundOn }) => ({ soundOn: !soundOn }));
  followPrayer(core);
}

export function sayAmen(core: Core): void {
  const { plan, prayer, interrupted, trip } = core.store.getState();
  const now = core.clock.now();
  if (!plan || !prayer || interrupted || !mayFinish(prayer, now)) {
    return;
  }
  const packages = appsUnlockedBy(prayer, plan, trip?.packageName ?? null);
  const unlock = { packages, strictness: prayer.strictness };
  const saved = write(core, repository => {
    repository.sessions.update(prayer, 'completed', now);
    repository.days.credit(
      prayer.localDate,
      plan.slots.length,
      elapsedSec(prayer, now),
    );
    return {
      ...NO_PRAYER,
      ...grantUnlocks(core, repository, unlock),
      trip: null,
      prompt: { sessionId: prayer.id, unlock },
    };
  });
  if (saved) {
    core.watcher.dismissTrip();
    armShield(core);
  }
  followPrayer(core);
}

/** Leaves even if that can't be stored: a full disk must not hold anyone here. */
export function leavePrayer(core: Core): void {
  const { prayer, interrupted } = core.store.getState();
  if (!prayer) {
    return;
  }
  const now = core.clock.now();
  write(core, ({ sessions }) =>
    interrupted
      ? sessions.abandonRunning(now)
      : sessions.update(prayer, 'abandoned', now),
  );
  core.store.setState(NO_PRAYER);
  followPrayer(core);
  if (prayer.source === 'shield' && !interrupted) {
    closeShieldedApp(core);
  }
}

/** Abandons a killed prayer that is too old to offer. */
export function expireInterruptedPrayer(core: Core): void {
  const { prayer, interrupted } = core.store.getState();
  const now = core.clock.now();
  if (prayer && interrupted && isStale(prayer, now)) {
    writeQuietly(core, ({ sessions }) => sessions.abandonRunning(now));
    core.store.setState(NO_PRAYER);
  }
}
