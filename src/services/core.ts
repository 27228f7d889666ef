import { createStore, type StoreApi } from 'zustand/vanilla';
import { localDateAt, type LocalDate } from '../calendar/dates';
import type { AppWindow } from '../native/appWindow';
import type { ForegroundWatcher } from '../native/foregroundWatcher';
import type { PhoneClock } from '../native/phoneClock';
import type { Speaker } from '../native/speaker';
import type { EndBell } from '../notifications/endBell';
import type { ReminderScheduler } from '../notifications/reminderScheduler';
import type { Database } from '../storage/database';
import type { Repository } from '../storage/repository';
import { createAmbience, type Ambience } from './ambience';
import { FIRST_STATE, type State } from './state';

/** Everything that differs between a phone and the preview. */
export interface Ports {
  openDatabase(): Database;
  clock: PhoneClock;
  window: AppWindow;
  speaker: Speaker;
  watcher: ForegroundWatcher;
  reminders: ReminderScheduler;
  bell: EndBell;
}

/** The first argument of every use case. It lives outside React. */
export interface Core extends Ports {
  store: StoreApi<State>;
  repository: Repository | null;
  ambience: Ambience;
  /** The end of the queue of notification changes, which must not overlap. */
  notifying: Promise<void>;
  /** The bell's time; null if none is set, undefined if that is not known. */
  bellAt: number | null | undefined;
  /** Where the countdown was when last looked at, if it was running. */
  countingIn: 'foreground' | 'background' | null;
  draftWrites: {
    timeout?: ReturnType<typeof setTimeout>;
    pending: boolean;
    failing: boolean;
  };
}

export const createCore = (ports: Ports): Core => ({
  ...ports,
  store: createStore(() => FIRST_STATE),
  repository: null,
  ambience: createAmbience(ports.speaker),
  notifying: Promise.resolve(),
  bellAt: undefined,
  countingIn: null,
  draftWrites: { pending: false, failing: false },
});

export const todayOf = ({ clock }: Core): LocalDate =>
  localDateAt(clock.now(), clock.zone);

/** Runs a notification change after the earlier ones. Never rejects. */
export function inTurn(
  core: Core,
  change: () => Promise<void>,
  onFailure: () => void,
): Promise<void> {
  core.notifying = core.notifying.then(change).catch(onFailure);
  return core.notifying;
}

export const summon = ({ store }: Core): void =>
  store.setState(({ summons }) => ({ summons: summons + 1 }));

export const dismissToast = ({ store }: Core): void =>
  store.setState({ toast: null });
