import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Formats } from '@/locales/formats';
import { isPro } from '@/rules/limits';
import { MINUTE, type Instant } from '@/rules/time';
import type { Actions, Planner } from '@/store/planner';
import type { State } from '@/store/state';

export const PlannerContext = createContext<Planner | null>(null);

const useConnected = (): Planner => {
  const planner = useContext(PlannerContext);
  if (!planner) throw new Error('There is no PlannerContext above this component');
  return planner;
};

export const usePlanner = <T>(select: (state: State) => T): T => useStore(useConnected().store, select);

export const useActions = (): Actions => useConnected().actions;

/** To the minute, which is all that screens show, so that a change to one record does not draw every node again. */
export const useNow = (): Instant => usePlanner(({ now }) => now - (now % MINUTE));

export const useFormats = (): Formats => usePlanner(({ formats }) => formats);

export const useIsPro = (): boolean => usePlanner(({ entitlement, now }) => isPro(entitlement, now));
