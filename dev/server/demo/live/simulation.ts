import { pinOf } from '@tallyrun/contract';
import { MINUTE } from '@tallyrun/server/platform/durations';
import { COURIER_LOGIN, OWNER_LOGIN } from '../../test-logins';
import { fork, seededChance, type Chance } from '../../town/chance';
import { accountOf } from '../accounts';
import { CAST, COMPANY, POOL_SIZE } from '../cast';
import { nextOrder, surveyMarket } from '../market';
import { Refused, type Person, type Stage } from '../person';
import { Driver, type Errand, type Scene } from './driver';

async function restockPool({ owner, market }: Scene, chance: Chance): Promise<void> {
  const { items: pool } = await owner.call('listOrders', {
    query: { status: 'open', limit: POOL_SIZE },
  });
  const body = nextOrder(market, chance);
  if (pool.length < POOL_SIZE && pool.every(({ address }) => address !== body.address)) {
    await owner.call('createOrder', { body });
  }
}

/** The test courier does nothing unasked, but stays online while nobody is signed in as her. */
async function standBy({ stage }: Scene, courier: Person, id: string): Promise<void> {
  const { lastPingAt, lastLocation } = await courier.call('getMember', { params: { id } });
  if (lastPingAt && stage.clock.now().getTime() - Date.parse(lastPingAt) < MINUTE) return;
  await courier.call('ping', { params: { id }, body: { ...pinOf(lastLocation ?? {}) } });
}

/** Repeats an errand while its person is in the demo company. A refusal means that the user stepped in. */
async function* routine(person: Person, errand: () => Errand | Promise<void>): Errand {
  for (;;) {
    try {
      if ((await person.call('getMe', {})).company?.id !== COMPANY.id) return;
      const work = errand();
      if (work instanceof Promise) await work;
      else yield* work;
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
    }
    yield;
  }
}

/** Gives the function that moves the company on by one tick. */
export async function simulate(stage: Stage, tickSeconds: number): Promise<() => Promise<unknown>> {
  const chance = seededChance(1 + (stage.clock.now().getTime() % 1e9));
  const owner = await accountOf(stage, OWNER_LOGIN.handle);
  const scene = { stage, owner, tickSeconds, market: await surveyMarket(stage) };
  const routines = [routine(owner, () => restockPool(scene, chance))];

  for (const { handle } of CAST) {
    const person = await accountOf(stage, handle);
    const { member } = await person.call('getMe', {});
    if (!member) continue;
    if (handle === COURIER_LOGIN.handle) {
      routines.push(routine(person, () => standBy(scene, person, member.id)));
    } else {
      const driver = new Driver(scene, person, member.id, fork(chance));
      routines.push(routine(person, () => driver.nextErrand()));
    }
  }
  return () => Promise.all(routines.map((each) => each.next()));
}
