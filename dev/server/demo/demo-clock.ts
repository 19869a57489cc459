import { AsyncLocalStorage } from 'node:async_hooks';
import { systemClock, type Clock } from '@tallyrun/server/platform/surroundings';

/** Is set back for one call at a time, so sweeps and real users always see the present. */
export class DemoClock implements Clock {
  private readonly past = new AsyncLocalStorage<number>();

  constructor(private readonly present = systemClock) {}

  now(): Date {
    return new Date(this.past.getStore() ?? this.present.now());
  }

  at<Result>(time: number | undefined, work: () => Result): Result {
    return time === undefined ? work() : this.past.run(time, work);
  }
}
