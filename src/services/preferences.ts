import type { EndSignal } from '../prayer/prayer';
import type { Preferences } from '../storage/queries/preferences';
import type { Repository } from '../storage/repository';
import { todayOf, type Core } from './core';
import type { State } from './state';
import { write, writeQuietly } from './storageAccess';

const changed =
  (change: Partial<Preferences>) =>
  (repository: Repository): Partial<State> => {
    const preferences = { ...repository.preferences.get(), ...change };
    repository.preferences.save(preferences);
    return { preferences };
  };

export const finishOnboarding = (core: Core): boolean =>
  write(core, changed({ onboardingDone: true }));

export const setEndSignal = (core: Core, endSignal: EndSignal): boolean =>
  write(core, changed({ endSignal }));

export function noteOpened(core: Core): void {
  const { plan, preferences } = core.store.getState();
  const lastOpenedDate = todayOf(core);
  if (plan && preferences.lastOpenedDate !== lastOpenedDate) {
    writeQuietly(core, changed({ lastOpenedDate }));
  }
}
