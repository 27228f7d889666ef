import { isBlank } from '../journal/entry';
import { StorageError } from '../storage/database';
import { openRepository } from '../storage/repository';
import { createCore, summon, type Core, type Ports } from './core';
import { flushDrafts } from './drafts';
import { expireInterruptedPrayer, inviteToPray, soundOf } from './prayer';
import { followPrayer } from './prayerEffects';
import { noteOpened } from './preferences';
import { renewReminder, syncReminders } from './reminders';
import {
  armShield,
  dropEndedGrants,
  followForeground,
  followTrip,
  loadShielded,
  readServiceState,
} from './shield';
import { listInstalledApps } from './shieldedApps';

function loadUserState(core: Core): void {
  try {
    core.repository ??= openRepository(core.openDatabase);
    const { repository } = core;
    const plan = repository.plan.get();
    const prayer = repository.sessions.running();
    const drafts = repository.journal.drafts();
    const unsent = drafts.find(d => d.entryId === null && !isBlank(d.body));
    core.store.setState({
      ...loadShielded(core, repository),
      ...(plan && soundOf(plan)),
      preferences: repository.preferences.get(),
      plan,
      prayer,
      interrupted: prayer !== null,
      drafts,
      prompt: unsent ? { sessionId: unsent.sessionId, unlock: null } : null,
      fault: null,
    });
  } catch (error) {
    if (!(error instanceof StorageError)) {
      throw error;
    }
    core.store.setState({ fault: error.fault });
  }
}

/** Catches up with whatever the clock has done. */
function followClock(core: Core): void {
  expireInterruptedPrayer(core);
  dropEndedGrants(core);
  followPrayer(core);
  core.store.setState(({ revision }) => ({
    revision: revision + 1,
    is24Hour: core.clock.is24Hour(),
  }));
}

function followWindow(core: Core, foreground: boolean): void {
  core.store.setState({ foreground });
  if (!foreground) {
    flushDrafts(core);
    followPrayer(core);
    return;
  }
  if (core.store.getState().fault) {
    // No prayer can be stored, so no app could ever be unlocked.
    armShield(core);
    return;
  }
  followClock(core);
  followTrip(core);
  readServiceState(core);
  noteOpened(core);
  void syncReminders(core);
  const { shielded, installed, trip } = core.store.getState();
  if (!trip && (shielded.length > 0 || installed)) {
    void listInstalledApps(core);
  }
}

/** Opens storage and takes up where the user was. Also the Retry of a fault. */
export function openApp(core: Core): void {
  loadUserState(core);
  if (!core.store.getState().fault) {
    followClock(core);
    followTrip(core);
    armShield(core);
  }
  followWindow(core, core.window.isForeground());
}

/**
 * Starts the services before anything is drawn. It also runs with no screen,
 * when a notification or a change of the clock starts the process.
 */
export function launch(ports: Ports): Core {
  const core = createCore(ports);
  const { window, clock, watcher, reminders, bell } = core;
  const whenOpen =
    <Args extends unknown[]>(handler: (...args: Args) => void) =>
    (...args: Args): void =>
      core.store.getState().fault ? undefined : handler(...args);

  window.onForegroundChange(foreground =>
    foreground && core.store.getState().fault
      ? openApp(core)
      : followWindow(core, foreground),
  );
  clock.onWake(() => followPrayer(core));
  clock.onChange(() => {
    followClock(core);
    return syncReminders(core);
  });
  watcher.foregroundChanged(whenOpen(name => followForeground(core, name)));
  watcher.serviceChanged(
    whenOpen(() => {
      readServiceState(core);
      followTrip(core);
    }),
  );
  reminders.onOpen(({ time }) => inviteToPray(core, time));
  reminders.onDelivered(({ time }) => renewReminder(core, time));
  bell.onDelivered(() => followPrayer(core));
  bell.onOpen(() => summon(core));

  openApp(core);
  return core;
}
