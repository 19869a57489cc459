import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@tallyrun/server/platform/durations';
import { OWNER_LOGIN } from '../test-logins';
import { accountOf } from './accounts';
import { CAST, NEWCOMER } from './cast';
import { seedDemo, type Seeding } from './past/seed';
import type { Stage } from './person';

/** The demo opens before 19:00, so this long after it is still the same day there. */
export const FRESH_FOR = 4 * HOUR;

export interface DemoWish extends Seeding {
  /** The folder of the map in use. A new map has a new folder, and so gets a new demo. */
  mapFolder: string;
  reset: boolean;
}

export async function findDemo(stage: Stage) {
  const owner = await accountOf(stage, OWNER_LOGIN.handle);
  const { company } = await owner.call('getMe', {});
  return company && { owner, company };
}

/** The cast's accounts go too, so that no browser stays signed in to a company that is gone. */
async function strikeDemo(stage: Stage): Promise<void> {
  const demo = await findDemo(stage);
  await demo?.owner.call('closeCompany', { body: { name: demo.company.name } });
  for (const { handle } of [...CAST, NEWCOMER]) {
    await (await accountOf(stage, handle)).call('deleteAccount', {});
  }
}

/** Keeps a demo company that is whole and fresh, and makes any other anew. */
export async function provideDemo(stage: Stage, wish: DemoWish): Promise<void> {
  // Written last, so a demo that was interrupted has none.
  const note = join(wish.mapFolder, 'demo-made-at.txt');
  const now = stage.clock.now();
  const madeAt = Date.parse(await readFile(note, 'utf8').catch(() => ''));
  if (!wish.reset && now.getTime() - madeAt < FRESH_FOR && (await findDemo(stage))) return;

  await rm(note, { force: true });
  await strikeDemo(stage);
  await seedDemo(stage, wish);
  await writeFile(note, now.toISOString());
}
