import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { driveTo, startDriving } from '../../server/test/support/driving';
import { addVehicle, addWorker, createCompany, house, signIn } from '../support/town';
import { addOrders } from './sample-orders';

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

const RECEIPT = `<svg width="600" height="800"><rect width="600" height="800" fill="tan"/>
  <rect x="130" y="60" width="340" height="680" fill="ivory"/>
  <path d="M220 140h160M170 260h260M170 330h200M170 400h260M170 470h140M300 620h130" stroke="gray" stroke-width="16"/></svg>`;

const photoBy = async (person, kind = 'photo') =>
  (await person.upload(await sharp(Buffer.from(RECEIPT)).jpeg().toBuffer(), `/media?kind=${kind}`))
    .fileKey;

/**
 * A company in mid-day. Ana's names and amounts are ordinary, and Max's are as long and large as
 * they come. `founder` and `idle` are an owner and a courier whose companies are empty.
 */
export async function sampleCompany(server) {
  const owner = await createCompany(server, {
    name: 'Swift Couriers and Refrigerated Transport Cooperative',
  });
  const hire = (name, rights) => addWorker(owner, { name, onShift: false, ...rights });
  const base = house('12 High Street');
  await owner.patch('/company', { dailyGoal: 300, base });
  const [ana, max, ben, suspended, newcomer, founder, stranger] = await Promise.all([
    hire('Ana Ruiz', { cashLimit: 400, maxActiveOrders: 8 }),
    hire('Maximiliano Fernández de Córdoba y Villanueva', {
      cashLimit: 500_000,
      maxActiveOrders: 1,
    }),
    hire('Ben Okafor', { onShift: true }),
    hire('Sofia Lindqvist'),
    hire('Noor Haddad', { canClaim: false, canHandleCash: false }),
    createCompany(server),
    signIn(server),
  ]);
  const idle = await addWorker(await createCompany(server));
  const people = { owner, idle, ana, max, ben, suspended, newcomer, founder, stranger };
  await owner.patch(`/members/${suspended.id}`, { status: 'suspended' });
  await max.patch('/me', { phone: '+34 612 345 678' });
  await max.post(`/members/${max.id}/documents`, {
    kind: 'licence',
    fileKey: await photoBy(max, 'document'),
    expiresAt: inDays(-3),
  });

  const records = {
    ...people,
    ...(await addFleet(people)),
    ...(await addOrders(people, await photoBy(ana))),
    ...(await addMoney(people)),
    missing: { id: randomUUID() },
    today: { id: (await ana.get('/today')).day.date },
  };
  for (const [worker, { lat, lng }] of [
    [ana, base],
    [max, house('9 Station Road')],
  ])
    await worker.post(`/members/${worker.id}/ping`, { lat, lng });
  const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
  return { people, ids, position: { latitude: base.lat, longitude: base.lng } };
}

async function addFleet({ owner, ana, max }) {
  const car = await addVehicle(owner, { insuranceUntil: inDays(200) });
  const van = await addVehicle(owner, {
    type: 'van',
    plate: 'WZ-TRANSPORT 99871',
    mileage: 987_000,
    garage: 'Industrial estate North, behind the cold store, gate 14',
    insuranceUntil: inDays(9),
    nextServiceKm: 987_100,
  });
  const scooter = await addVehicle(owner, { type: 'scooter', plate: 'AC S 12' });
  await owner.post(`/vehicles/${van.id}/insurance`, {
    amount: 123_456.78,
    insuranceUntil: inDays(9),
  });
  const closedShift = await driveTo(max, van, 987_420, { odoStart: 987_030 });
  await startDriving(max, van);
  return { car, van, scooter, closedShift, openShift: await startDriving(ana, car) };
}

async function addMoney({ owner, ana, max, ben }) {
  const transfer = (kind, amount, memberId) =>
    owner.post('/desk/transfers', { kind, amount, memberId });
  const book = (worker, type, category, amount, more) =>
    worker.post('/ledger', { type, category, amount, ...more });
  const count = async (started, counted) =>
    owner.post(`/handoffs/${(await started).id}/confirm`, { counted });

  await transfer('deposit', 500);
  await transfer('float', 20, ana.id);
  await transfer('payout', 3, ana.id);
  const fuel = await book(ana, 'expense', 'fuel', 28, {
    note: 'Pump 4',
    receiptKey: await photoBy(ana),
  });
  const repair = await book(max, 'expense', 'repair', 98_765.43, { method: 'card' });
  await owner.post(`/money-events/${repair.eventId}/corrections`, {
    amount: 87_654.32,
    reason: 'The workshop sent a second invoice with the fleet discount',
  });

  // Ben's bag is counted before his phone has sent a fare that is in it.
  const { occurredAt } = await book(ben, 'income', 'fare', 40);
  const overHandoff = await count(owner.post('/handoffs', { memberId: ben.id }), 120);
  await book(ben, 'income', 'fare', 25, { occurredAt });
  return {
    fuel,
    repair,
    fuelEvent: { id: fuel.eventId },
    repairEvent: { id: repair.eventId },
    overHandoff,
    shortHandoff: await count(max.post('/handoffs', { amount: 20_000 }), 8765.44),
    waitingHandoff: await max.post('/handoffs', {}),
  };
}
