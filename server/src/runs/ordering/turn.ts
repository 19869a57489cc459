import { setImmediate } from 'node:timers/promises';

const TURN_MS = 2;

/** Lets a long computation share the thread: `if (turn.isOver) await turn.next()`. */
export class Turn {
  private startedAt = performance.now();

  get isOver(): boolean {
    return performance.now() - this.startedAt > TURN_MS;
  }

  async next(): Promise<void> {
    await setImmediate();
    this.startedAt = performance.now();
  }
}
