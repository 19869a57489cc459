import { addOrder } from '../support/company';
import { mileageCents, sums } from './model';

// Each move makes a write, says which refusal the rules call for if any, and tells the model.
// `a`, `b` and `c` are random amounts in cents: `a` is above 0, and the others may be 0.

const noShift = (worker) => !worker.shift && 'no_shift';
const oneOf = (list, pick) => list[pick % list.length];

async function deliver({ owner, model, write }, worker, { a, b, c, method, customer, pick }) {
  const fact = {
    worker,
    customer,
    method,
    shift: worker.shift,
    due: b,
    received: oneOf([b, b, a, 0], pick),
    fee: c,
  };
  const prices = { amountToCollect: b / 100, courierFee: c / 100 };
  const { id } = await addOrder(owner, { ...prices, customerId: customer, assigneeId: worker.id });
  const proof = { recipientName: 'R', collectedAmount: fact.received / 100, method };
  if (await write(worker, 'post', `/orders/${id}/deliver`, proof, noShift(worker))) {
    model.add({ ...fact, id, kind: 'delivery' });
  } else {
    await write(owner, 'post', `/orders/${id}/cancel`);
  }
}

async function takePayment({ model, write }, worker, { a, method, customer }) {
  const { shift } = worker;
  const served = shift && model.where('shift', shift).some((fact) => fact.customer === customer);
  const payment = { amount: a / 100, method };
  const row = await write(
    worker,
    'post',
    `/debts/${customer}/payments`,
    payment,
    !served && 'access_denied',
  );
  if (row)
    model.add({ id: row.id, kind: 'received', received: a, worker, customer, method, shift });
}

async function addEntry({ model, write }, worker, { a, method, pick }) {
  const [type, kind] = pick % 2 ? ['income', 'received'] : ['expense', 'spent'];
  const body = { type, category: 'other', amount: a / 100, method };
  const entry = await write(worker, 'post', '/ledger', body, noShift(worker));
  if (entry)
    model.add({ id: entry.id, kind, [kind]: a, typed: true, worker, method, shift: worker.shift });
}

async function changeEntry({ model, write }, worker, { a, b, method, pick }) {
  const entries = model.standing(worker).filter(({ typed }) => typed);
  const entry = oneOf(entries.slice(-2), pick);
  if (!entry) return;
  const lock = entry.corrected ? 'entry_locked' : entry.shift !== worker.shift && 'shift_closed';
  const path = `/ledger/${entry.id}`;
  if (b === 0) {
    if (await write(worker, 'delete', path, undefined, lock))
      model.facts.splice(model.facts.indexOf(entry), 1);
  } else if (await write(worker, 'patch', path, { amount: a / 100, method }, lock)) {
    Object.assign(entry, { [entry.kind]: a, method });
  }
}

export async function startShift({ write }, worker) {
  const start = { transport: 'car', vehicleId: worker.car.id };
  worker.shift ??= (await write(worker, 'post', '/shifts', start)).id;
}

async function changeShift({ model, write }, worker, { b, pick: km }) {
  const { car, shift } = worker;
  car.mileage += km;
  worker.shift = null;
  await write(worker, 'post', `/shifts/${shift}/close`, { odoEnd: car.mileage });
  model.add({ kind: 'mileage', spent: mileageCents(km, car.rate), worker, shift });
  if (b > 0) await startShift({ write }, worker);
}

async function handOff({ owner, model, write }, worker, { a, b, pick }) {
  const { pending } = worker;
  if (!pending) {
    const { cashInHand } = sums(model.where('worker', worker));
    const [expected, body] = pick % 3 ? [cashInHand, {}] : [a, { amount: a / 100 }];
    const refusal = (expected <= 0 || expected > cashInHand) && 'exceeds_cash';
    const handoff = await write(worker, 'post', '/handoffs', body, refusal);
    worker.pending = handoff && { id: handoff.id, expected };
    return;
  }
  worker.pending = null;
  if (pick % 5 === 0) return write(worker, 'post', `/handoffs/${pending.id}/cancel`);
  const counted = pick % 2 ? pending.expected : b;
  await write(owner, 'post', `/handoffs/${pending.id}/confirm`, { counted: counted / 100 });
  model.add({ ...pending, kind: 'handoff', counted, worker });
}

async function settleUp({ owner, model, write }, worker, { a, method, pick }) {
  const tooMuch = a > sums(model.where('worker', worker)).owed && 'exceeds_earnings';
  const [kind, path, body, refusal] = oneOf(
    [
      ['floated', '/desk/transfers', { kind: 'float' }],
      ['paidOut', '/desk/transfers', { kind: 'payout', method }, tooMuch],
      ['fee', '/ledger', { type: 'earning', category: 'bonus' }],
    ],
    pick,
  );
  const row = await write(
    owner,
    'post',
    path,
    { ...body, amount: a / 100, memberId: worker.id },
    refusal,
  );
  if (row) model.add({ id: row.id, kind, [kind]: a, method: body.method, worker });
}

async function correct({ owner, model, write }, worker, { b, c, method, pick }) {
  const events = model.standing(worker).filter(({ id }) => id);
  const latestOfEachKind = new Map(events.map((event) => [event.kind, event]));
  const fact = oneOf([...latestOfEachKind.values()], pick);
  if (!fact) return;
  const [path, body, changes] = {
    delivery: [
      'orders',
      { collectedAmount: b / 100, courierFee: c / 100, method },
      { received: b, fee: c, method },
    ],
    handoff: ['handoffs', { counted: b / 100 }, { counted: b }],
  }[fact.kind] ?? ['money-events', { amount: b / 100 }, { [fact.kind]: b }];
  const { owed } = sums(model.where('worker', worker));
  const refusal = b - fact.paidOut > Math.max(0, owed) && 'exceeds_earnings';
  if (
    await write(
      owner,
      'post',
      `/${path}/${fact.id}/corrections`,
      { ...body, reason: 'Typo' },
      refusal,
    )
  ) {
    model.correct(fact, changes);
  }
}

const THRICE = [deliver, addEntry, changeEntry, handOff];
const TWICE = [takePayment, settleUp, correct];

/** What a worker does in a day, in an order left to chance. */
export const DAY_OF_MOVES = [THRICE, THRICE, THRICE, TWICE, TWICE, changeShift].flat();

export async function workTheDesk({ owner, model, write }, { a, method, customer, pick }) {
  const [path, body, fact] = oneOf(
    [
      ['/desk/transfers', { kind: 'deposit' }, { deposited: a }],
      ['/desk/transfers', { kind: 'withdrawal' }, { withdrawn: a }],
      ['/ledger', { type: 'expense', category: 'supplies', method }, { spent: a, method }],
      [`/debts/${customer}/payments`, { method }, { received: a, method, customer }],
      [`/debts/${customer}/adjustments`, { reason: 'Opening' }, { adjusted: a, customer }],
      [
        `/debts/${customer}/adjustments`,
        { reason: 'Lost', amount: -a / 100 },
        { adjusted: -a, customer },
      ],
    ],
    pick,
  );
  await write(owner, 'post', path, { amount: a / 100, ...body });
  model.add(fact);
}
