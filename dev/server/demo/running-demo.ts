import { setTimeout as sleep } from 'node:timers/promises';
import { accountOf } from './accounts';
import { simulate } from './live/simulation';
import type { Person, Stage } from './person';
import { findDemo, provideDemo, type DemoWish } from './provide-demo';

const TICK_SECONDS = 3;

export interface RunningDemo {
  /** If the user has closed the company, this brings it back first. */
  signIn(handle: string): Promise<Person>;
}

/** Provides the demo company, and keeps it working for as long as the process lives. */
export async function runDemo(stage: Stage, wish: DemoWish): Promise<RunningDemo> {
  await provideDemo(stage, wish);
  let tick = await simulate(stage, TICK_SECONDS);
  let reopening: Promise<void> | undefined;

  async function keepTicking(): Promise<never> {
    for (;;) await Promise.all([tick().catch(console.error), sleep(TICK_SECONDS * 1000)]);
  }

  async function reopenIfClosed(): Promise<void> {
    if (await findDemo(stage)) return;
    await provideDemo(stage, { ...wish, report: () => undefined });
    tick = await simulate(stage, TICK_SECONDS);
  }

  void keepTicking();
  return {
    async signIn(handle) {
      await (reopening ??= reopenIfClosed().finally(() => (reopening = undefined)));
      return accountOf(stage, handle);
    },
  };
}
