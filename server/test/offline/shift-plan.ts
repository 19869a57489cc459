import { randomUUID } from 'node:crypto';
import { addVehicle, addWorker, createCompany } from '../support/company';

const WRITES = 200;
const ORDERS = 50;
const CUSTOMERS = 8;
const START = Date.parse('2027-03-10T05:00:00Z');

/** A courier with a car and a run of orders, before their shift. */
export async function prepareShift(server) {
  const owner = await createCompany(server);
  const worker = await addWorker(owner, { onShift: false });
  const rows = Array.from({ length: ORDERS }, (_, row) => {
    const customer = row % CUSTOMERS;
    return `${customer + 1} Mill Lane,Customer ${customer},${20 + row}.40`;
  });
  const { orders } = await owner.post('/runs', {
    name: 'Morning',
    text: ['address,name,amount', ...rows].join('\n'),
    assigneeId: worker.id,
    courierFee: 2.5,
  });
  return { owner, worker, orders, car: await addVehicle(owner) };
}

/** The writes of one shift. The same `random` gives the same shift, in whichever company. */
export function planShift({ orders, car }, random) {
  const pick = (options) => options[Math.floor(random() * options.length)];
  const amount = (most) => Math.ceil(random() * most * 100) / 100;
  const method = () => pick(['cash', 'cash', 'cash', 'card', 'transfer']);
  const shiftId = randomUUID();
  const writes = [];
  const toDeliver = [...orders];
  const customers = [];
  const entries = [];

  const now = () => new Date(START + writes.length * 60_000).toISOString();
  const sometimesPhoto = (field) =>
    random() < 0.08 ? { name: `photo-${writes.length}`, field } : undefined;

  function write(op, subject, { params, body, query }, more) {
    const occurredAt = now();
    const payload = { params, query, body: body && { ...body, occurredAt } };
    writes.push({ op, subject, payload, label: op, madeAt: occurredAt, ...more });
  }
  const work = (op, subject, params, body, file) =>
    write(op, subject, { params, body: { ...body, shiftId } }, { needs: [shiftId], file });

  function visit() {
    const { id, customerId, amountToCollect } = toDeliver.shift();
    work('pickUpOrder', id, { id }, {});
    if (random() < 0.2) {
      work('refuseOrder', id, { id }, { reasonCode: 'not_home' });
      return work('returnOrder', id, { id }, {});
    }
    customers.push(customerId);
    const collectedAmount = pick([amountToCollect, amountToCollect, amount(90)]);
    const proof = { recipientName: 'M. Weber', collectedAmount, method: method() };
    work('deliverOrder', id, { id }, proof, sometimesPhoto('proofPhotoKey'));
  }
  function addEntry() {
    const id = randomUUID();
    const kind = pick([
      { type: 'expense', category: 'fuel' },
      { type: 'income', category: 'fare' },
    ]);
    const entry = { id, ...kind, amount: amount(15), method: method() };
    work('addEntry', id, undefined, entry, sometimesPhoto('receiptKey'));
    entries.push(id);
  }
  function editEntry() {
    const id = pick(entries);
    write('editEntry', id, { params: { id }, body: { amount: amount(15) } });
  }
  function deleteEntry() {
    const id = entries.shift();
    write('deleteEntry', id, { params: { id }, query: { occurredAt: now() } });
  }
  function takePayment() {
    const id = randomUUID();
    const payment = { id, amount: amount(20), method: method() };
    work('recordPayment', id, { customerId: pick(customers) }, payment);
  }

  const ride = { transport: 'car', vehicleId: car.id, odoStart: 1000 };
  write('startShift', shiftId, { body: { id: shiftId, ...ride } });
  while (writes.length < WRITES - 2) {
    pick([
      addEntry,
      addEntry,
      ...(toDeliver.length > 0 && writes.length < WRITES - 5 ? [visit, visit, visit] : []),
      ...(entries.length > 0 ? [editEntry, deleteEntry] : []),
      ...(customers.length > 0 ? [takePayment] : []),
    ])();
  }
  write('closeShift', shiftId, { params: { id: shiftId }, body: { odoEnd: 1087 } });
  const handoffId = randomUUID();
  write('startHandoff', handoffId, { body: { id: handoffId } });
  return writes;
}
