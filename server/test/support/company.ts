import { randomUUID } from 'node:crypto';
import { apiClient } from './client';

// These work with any server that has a `url` and tells the `codeFor` an identity.

export const newEmail = () => `${randomUUID()}@example.com`;

export async function signIn(server, identity = newEmail()) {
  const stranger = apiClient(server.url);
  await stranger.post('/session/code', { identity });
  const { token } = await stranger.post('/session', { identity, code: server.codeFor(identity) });
  return { ...apiClient(server.url, token), identity, server };
}

/** Gives the owner of a new company: a client with `id` and `company`. */
export async function createCompany(server, details = {}) {
  const owner = await signIn(server);
  const { company, member } = await owner.post('/companies', {
    name: 'Swift Couriers',
    currency: 'EUR',
    timezone: 'Europe/Berlin',
    ownerName: 'Olga Brandt',
    ...details,
  });
  return { ...owner, id: member.id, company };
}

/** Gives a client with `id` and `shift`. Unless told otherwise, it has both rights and is on shift. */
export async function addWorker(owner, { name = 'Ana Ruiz', onShift = true, ...rights } = {}) {
  const worker = await signIn(owner.server);
  const { member } = await worker.post('/companies/join', {
    inviteCode: owner.company.inviteCode,
    name,
  });
  await owner.patch(`/members/${member.id}`, { canClaim: true, canHandleCash: true, ...rights });
  const shift = onShift ? await worker.post('/shifts', { transport: 'foot' }) : null;
  return { ...worker, id: member.id, name, shift };
}

export const addOrder = (owner, details = {}) =>
  owner.post('/orders', {
    ...(!details.customerId && { customer: { name: 'Corner Café' } }),
    address: '21 Mill Lane',
    items: '2 crates',
    amountToCollect: 50,
    courierFee: 5,
    ...details,
  });

export const addVehicle = (owner, details = {}) =>
  owner.put(`/vehicles/${randomUUID()}`, {
    type: 'car',
    plate: 'AC TR 204',
    mileage: 1000,
    costPerKm: 0.2,
    garage: 'North yard',
    insuranceUntil: '2099-01-01',
    ...details,
  });

/** Assigns a new order to a worker, who delivers it and collects the amount due unless told otherwise. */
export async function deliverNew(owner, worker, details = {}, proof = {}) {
  const order = await addOrder(owner, { assigneeId: worker.id, ...details });
  return worker.post(`/orders/${order.id}/deliver`, {
    recipientName: 'M. Weber',
    collectedAmount: order.amountToCollect,
    ...proof,
  });
}
