/** A new one each time: a shared one would keep everything that ever waited for it in memory. */
export const unanswered = (): Promise<never> => new Promise(() => {});

/** One life of the app's process. Once it is dead, no call reaches the system and none is answered. */
export class AppProcess {
  alive = true;
  /** Calls that change the system's state and still go through before the process dies. */
  private changesLeft = Infinity;

  constructor(private onDeath: () => void) {}

  kill(): void {
    if (!this.alive) return;
    this.alive = false;
    this.onDeath();
  }

  killAfter(changes: number): void {
    this.changesLeft = changes;
  }

  /** A library call that only reads. */
  reads<Args extends unknown[], Result>(
    call: (...args: Args) => Result | Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      const result = await (this.alive ? call(...args) : unanswered());
      return this.alive ? result : unanswered();
    };
  }

  /** A library call that changes something: the process may die just before it. */
  changes<Args extends unknown[], Result>(call: (...args: Args) => Result): (...args: Args) => Promise<Result> {
    return (...args) => {
      if (this.changesLeft-- <= 0) this.kill();
      return this.reads(call)(...args);
    };
  }
}
