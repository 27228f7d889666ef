import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Core } from '../services/core';
import type { State } from '../services/state';

export const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = useContext(CoreContext);
  if (!core) {
    throw new Error('useCore needs a CoreContext above it');
  }
  return core;
}

/** Renders again only when the selected value changes. */
export const useSelect = <Value>(select: (state: State) => Value): Value =>
  useStore(useCore().store, select);
