import type { Instant } from '@/rules/time';
import type { Clock } from '@/services/device/types';

interface Timer {
  at: Instant;
  run: () => void;
}

export class FakeClock implements Clock {
  private timers = new Set<Timer>();

  constructor(public time: Instant) {}

  now = (): Instant => this.time;

  after: Clock['after'] = (delayMs, run) => {
    const timer = { at: this.time + Math.max(0, delayMs), run };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  nextTimerAt(): Instant {
    return Math.min(...[...this.timers].map(({ at }) => at));
  }

  runDueTimers(): void {
    for (const timer of [...this.timers]) if (timer.at <= this.time && this.timers.delete(timer)) timer.run();
  }

  clearTimers(): void {
    this.timers.clear();
  }
}
