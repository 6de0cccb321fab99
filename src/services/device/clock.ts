import type { Clock } from './types';

export const systemClock: Clock = {
  now: () => Date.now(),
  after: (delayMs, run) => {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

/** The work's result, or what `late` gives once the time is up. */
export const within = async <T>(clock: Clock, limitMs: number, work: Promise<T>, late: () => T): Promise<T> => {
  let stop = (): void => {};
  const timeUp = new Promise<T>((resolve) => (stop = clock.after(limitMs, () => resolve(late()))));
  return Promise.race([work, timeUp]).finally(stop);
};
