/** Runs one at a time. Calls made during a run share a single further run, and resolve when that is over. */
export const oneAtATime = (run: () => Promise<void>): (() => Promise<void>) => {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    waiting ??= running.then(() => {
      waiting = null;
      return run();
    });
    running = waiting.catch(() => {});
    return waiting;
  };
};

const AT_ONCE = 3;

/** Works through the items in order, a few at a time. */
export const fewAtATime = async <T>(items: T[], work: (item: T) => Promise<void>): Promise<void> => {
  const queue = [...items];
  const worker = async (): Promise<void> => {
    for (let item = queue.shift(); item !== undefined; item = queue.shift()) await work(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
};
