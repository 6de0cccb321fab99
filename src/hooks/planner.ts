import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Formats } from '@/locales/formats';
import { isPro } from '@/rules/limits';
import type { Instant } from '@/rules/time';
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

export const useNow = (): Instant => usePlanner(({ now }) => now);

export const useFormats = (): Formats => usePlanner(({ formats }) => formats);

export const useIsPro = (): boolean => usePlanner(({ entitlement, now }) => isPro(entitlement, now));
