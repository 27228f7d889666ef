import type { Core } from './core';
import { followPrayer } from './prayerEffects';
import { syncReminders } from './reminders';
import { armShield, dismissRaiseRefused } from './shield';
import { NO_USER_STATE } from './state';
import { write } from './storageAccess';

export const ERASE_WORD = 'DELETE';

export const confirmsErase = (typed: string): boolean =>
  typed.trim().toUpperCase() === ERASE_WORD;

export function eraseAll(core: Core): void {
  const erased = write(core, repository => {
    repository.erase();
    return NO_USER_STATE;
  });
  if (erased) {
    core.watcher.dismissTrip();
    armShield(core);
    dismissRaiseRefused(core);
    core.bellAt = undefined;
    followPrayer(core);
    void syncReminders(core, true);
  }
}
