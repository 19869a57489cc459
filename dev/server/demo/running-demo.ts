import { setTimeout as sleep } from 'node:timers/promises';
import { accountOf } from './accounts';
import { simulate } from './live/simulation';
import type { Person, Stage } from './person';
import { findDemo, FRESH_FOR, provideDemo, type DemoWish } from './provide-demo';

const TICK_SECONDS = 3;

export interface RunningDemo {
  /** Moves the team on. A machine that has slept for hours gets a new demo first. */
  tick(): Promise<unknown>;
  /** If the user has closed the company, this brings it back first. */
  signIn(handle: string): Promise<Person>;
}

export async function openDemo(stage: Stage, wish: DemoWish): Promise<RunningDemo> {
  await provideDemo(stage, wish);
  let moveOn = await simulate(stage, TICK_SECONDS);
  let tickedAt = stage.clock.now().getTime();
  let renewal: Promise<void> | undefined;

  async function provideAgain(): Promise<void> {
    await provideDemo(stage, { ...wish, reset: false, report: () => undefined });
    moveOn = await simulate(stage, TICK_SECONDS);
  }
  const renew = () => (renewal ??= provideAgain().finally(() => (renewal = undefined)));

  return {
    async tick() {
      const before = tickedAt;
      tickedAt = stage.clock.now().getTime();
      if (tickedAt - before > FRESH_FOR) await renew();
      return moveOn();
    },
    async signIn(handle) {
      if (renewal !== undefined || !(await findDemo(stage))) await renew();
      return accountOf(stage, handle);
    },
  };
}

export async function keepWorking(demo: RunningDemo): Promise<never> {
  for (;;) await Promise.all([demo.tick().catch(console.error), sleep(TICK_SECONDS * 1000)]);
}
