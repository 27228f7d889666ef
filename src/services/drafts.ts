import { withoutNuls, type Draft } from '../journal/entry';
import type { Core } from './core';
import type { State } from './state';
import { tellSaveFailed, writeQuietly } from './storageAccess';

const WRITE_INTERVAL_MS = 500;

export const draftOf = (state: State, entryId: number | null): Draft | null =>
  state.drafts.find(draft => draft.entryId === entryId) ?? null;

export const draftsWithout = (core: Core, entryId: number | null): Draft[] =>
  core.store.getState().drafts.filter(draft => draft.entryId !== entryId);

/** Stores any typing that has not been stored yet. */
export function flushDrafts(core: Core): void {
  const writes = core.draftWrites;
  clearTimeout(writes.timeout);
  writes.timeout = undefined;
  if (!writes.pending) {
    return;
  }
  const { drafts } = core.store.getState();
  const saved = writeQuietly(core, ({ journal }) =>
    drafts.forEach(journal.keepDraft),
  );
  if (!saved && !writes.failing) {
    tellSaveFailed(core);
  }
  writes.pending = !saved;
  writes.failing = !saved;
  if (saved) {
    writes.timeout = setTimeout(() => flushDrafts(core), WRITE_INTERVAL_MS);
  }
}

/** Takes each keystroke; storage follows at most twice a second. */
export function typeDraft(
  core: Core,
  entryId: number | null,
  text: string,
): void {
  const state = core.store.getState();
  // Text carried over to a later prompt stays with the prayer it began after.
  const earlier = draftOf(state, entryId);
  const sessionId = earlier?.body ? earlier.sessionId : state.prompt?.sessionId;
  const draft = {
    entryId,
    sessionId: entryId === null ? (sessionId ?? null) : null,
    body: withoutNuls(text),
  };
  core.store.setState({ drafts: [...draftsWithout(core, entryId), draft] });
  core.draftWrites.pending = true;
  if (core.draftWrites.timeout === undefined) {
    flushDrafts(core);
  }
}
