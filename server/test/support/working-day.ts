import { startBuiltServer } from './built-server';
import { addOrder, addVehicle, addWorker, createCompany, deliverNew, signIn } from './company';
import { picture } from './pictures';

// Forked by the app's route tests: the built server, holding one record of every kind.

const server = await startBuiltServer();
process.once('disconnect', server.stop);

const owner = await createCompany(server);
const vehicle = await addVehicle(owner);
const worker = await addWorker(owner, { onShift: false });
const resting = await addWorker(owner, { name: 'Ben Okafor', onShift: false });
const shift = await worker.post('/shifts', { transport: 'car', vehicleId: vehicle.id });
const { fileKey } = await worker.upload(await picture(80, 60).jpeg().toBuffer());
const delivered = await deliverNew(owner, worker, {}, { collectedAmount: 30 });
await addOrder(owner, { address: '8 Theatre Street' });

const records = {
  vehicle,
  shift,
  worker,
  delivered,
  customer: { id: delivered.customerId },
  order: await addOrder(owner, { address: '5 Dock Road', lat: 50, lng: 6, assigneeId: worker.id }),
  entry: await worker.post('/ledger', {
    type: 'expense',
    category: 'fuel',
    amount: 12.5,
    receiptKey: fileKey,
  }),
  event: await owner.post('/desk/transfers', { kind: 'deposit', amount: 75 }),
  handoff: await worker.post('/handoffs', {}),
  run: await owner.post('/runs', { name: 'Farms', text: 'The mill\nThe dairy' }),
};

const sessions = {};
for (const [name, person] of Object.entries({
  owner,
  worker,
  resting,
  newcomer: await signIn(server),
})) {
  sessions[name] = { token: person.token, userId: (await person.get('/me')).user.id };
}
const ids = Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id]));
process.send({ url: server.url, sessions, ids });
