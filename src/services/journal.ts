import { isBlank, isTooLong, type Entry } from '../journal/entry';
import type { Repository } from '../storage/repository';
import type { Core } from './core';
import { draftOf, draftsWithout } from './drafts';
import { armShield, grantUnlocks } from './shield';
import type { State } from './state';
import { repositoryOf, write } from './storageAccess';

export const readEntry = (core: Core, id: number): Entry | null =>
  repositoryOf(core).journal.get(id);

function withoutDraft(
  core: Core,
  { journal }: Repository,
  entryId: number | null,
): Partial<State> {
  journal.dropDraft(entryId);
  return { drafts: draftsWithout(core, entryId) };
}

/** Skipping goes ahead even if it can't be stored; Amen's window still holds. */
function finishPrompt(core: Core, keep: boolean): void {
  const state = core.store.getState();
  const draft = draftOf(state, null);
  const kept = keep && draft && !isBlank(draft.body) ? draft : null;
  if (!state.prompt || (kept && isTooLong(kept.body))) {
    return;
  }
  const { unlock } = state.prompt;
  const saved = write(core, repository => {
    if (kept) {
      repository.journal.save(kept, core.clock.now());
    }
    return {
      ...withoutDraft(core, repository, null),
      ...grantUnlocks(core, repository, unlock),
    };
  });
  if (kept && !saved) {
    return;
  }
  core.store.setState({ prompt: null, drafts: draftsWithout(core, null) });
  const destination = unlock?.packages.at(-1);
  if (destination) {
    armShield(core);
    core.watcher.returnToApp(destination);
  }
}

export const savePrompt = (core: Core): void => finishPrompt(core, true);

export const skipPrompt = (core: Core): void => finishPrompt(core, false);

/** True when nothing is left unsaved. */
export function saveEdit(core: Core, entryId: number): boolean {
  const draft = draftOf(core.store.getState(), entryId);
  if (!draft) {
    return true;
  }
  return (
    !isBlank(draft.body) &&
    !isTooLong(draft.body) &&
    write(core, repository => {
      repository.journal.save(draft, core.clock.now());
      return withoutDraft(core, repository, entryId);
    })
  );
}

export const discardEdit = (core: Core, entryId: number): boolean =>
  write(core, repository => withoutDraft(core, repository, entryId));

export const deleteEntry = (core: Core, entryId: number): boolean =>
  write(core, repository => {
    repository.journal.remove(entryId);
    return withoutDraft(core, repository, entryId);
  });
