import { LIMITS, pinOf, subtract } from '@tallyrun/contract';
import { DAY, HOUR, MINUTE } from '@tallyrun/server/platform/durations';
import { COURIER_LOGIN } from '../../test-logins';
import { pick, seededChance, type Chance } from '../../town/chance';
import { accountOf } from '../accounts';
import { NEWCOMER, PLOT, POOL_SIZE } from '../cast';
import { nextOrder, nextOrders, type OrderTest } from '../market';
import type { Person, Stage } from '../person';
import { importRun, planDuty, takeOrders, type Duty } from './dispatch';
import { FLOAT, type Firm } from './founding';
import { buy } from './purchases';
import { workShift } from './shift-work';

const STOPS_LEFT = 5;

const minutesAgo = ({ now }: Firm, minutes: number) => now.toMillis() - minutes * MINUTE;

async function clearOldAlerts(person: Person): Promise<void> {
  const { items } = await person.call('listAlerts', { query: { limit: LIMITS.largestPage } });
  if (items.length > 0)
    await person.call('dismissAlerts', { body: { ids: items.map(({ id }) => id) } });
}

const hasMuchToShow: OrderTest = ({ amountToCollect, note }) => amountToCollect > 24 && note !== '';

async function planRun(firm: Firm, duty: Duty) {
  const fits = duty.worker.handle === COURIER_LOGIN.handle ? hasMuchToShow : undefined;
  const { id } = await importRun(firm, duty, duty.jobTimes.length + STOPS_LEFT, fits);
  return firm.owner.call('optimiseRun', { params: { id } }, duty.from - 8 * MINUTE);
}

async function workSoFar(firm: Firm, duty: Duty): Promise<void> {
  const { person, id, handle, transport } = duty.worker;
  const isTestCourier = handle === COURIER_LOGIN.handle;
  const { visited } = await workShift(firm, duty, (job) => isTestCourier && job === 2);
  for (const order of duty.orders.slice(visited.length)) {
    await person.call('pickUpOrder', { params: { id: order.id } }, duty.from + 9 * MINUTE);
  }
  if (isTestCourier || transport === 'van') await buy(firm, duty, 'fuel');
  const customerId = duty.orders[visited.length]?.customerId;
  if (isTestCourier && customerId) {
    const body = { amount: 8, reason: 'Deposit for a crate that was not returned' };
    await firm.owner.call('adjustDebt', { params: { customerId }, body }, duty.from - 9 * DAY);
  }
  if (handle === PLOT.handsOff) {
    const { cashInHand } = await person.call('getToday', {});
    const body = { amount: subtract(cashInHand, FLOAT) };
    await person.call('startHandoff', { body }, minutesAgo(firm, 3));
  }
  const position = pinOf(visited.at(-1) ?? pick(duty.chance, firm.market.clients));
  await person.call('ping', { params: { id }, body: { ...position } });
}

/** Those who work from the pool are already on their way with an order. */
async function sendOut(firm: Firm, chance: Chance): Promise<void> {
  for (const { person } of firm.workers.filter(
    ({ run, transport }) => !run && transport !== 'taxi',
  )) {
    const body = nextOrder(firm.market, chance);
    const { id, version } = await firm.owner.call('createOrder', { body }, minutesAgo(firm, 26));
    await person.call('claimOrder', { params: { id }, body: { version } }, minutesAgo(firm, 5));
    await person.call('pickUpOrder', { params: { id } }, minutesAgo(firm, 2));
  }
}

async function stockPool(firm: Firm, chance: Chance): Promise<void> {
  const { owner, market } = firm;
  const order = nextOrder(market, chance);
  const address = order.address.replace(/(\p{L}{2})(\p{L})(?!\2)(\p{L})/u, '$1$3$2');
  const misspelt = { ...order, address, lat: null, lng: null };
  await owner.call('createOrder', { body: misspelt }, minutesAgo(firm, 24));
  for (const [index, body] of nextOrders(market, chance, POOL_SIZE).entries()) {
    await owner.call('createOrder', { body }, minutesAgo(firm, (POOL_SIZE - index) * 3));
  }
}

/** Today up to this minute, with everything that waits for the user. It is the same on any date. */
export async function playToday(stage: Stage, firm: Firm): Promise<void> {
  const chance = seededChance(8_120_311);
  await Promise.all([firm.owner, ...firm.workers.map(({ person }) => person)].map(clearOldAlerts));

  const duties = firm.workers.map((worker) => {
    const from = firm.now.toMillis() - chance(3.5, 4.5) * HOUR;
    const isAhead = [COURIER_LOGIN.handle, PLOT.handsOff].includes(worker.handle);
    const jobs = isAhead ? worker.jobs - 1 : Math.round(worker.jobs * 0.4);
    return planDuty(worker, from, minutesAgo(firm, 6), jobs, chance);
  });
  await takeOrders(firm, duties, (duty) => planRun(firm, duty));
  await Promise.all(duties.map((duty) => workSoFar(firm, duty)));
  await sendOut(firm, chance);
  await stockPool(firm, chance);

  const newcomer = await accountOf(stage, NEWCOMER.handle);
  const body = { inviteCode: firm.inviteCode, name: NEWCOMER.name };
  await newcomer.call('joinCompany', { body }, minutesAgo(firm, 17));
}
