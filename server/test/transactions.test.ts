import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../src/accounts/accounts.tables';
import { Database } from '../src/database/database';
import { SQL_STATE, sqlStateOf } from '../src/database/faults';
import { asRecord } from '../src/database/records';
import { insertAll } from '../src/database/statements';
import { insertOrders } from '../src/orders/orders.repository';
import { orders, timeline } from '../src/orders/orders.tables';
import { addOrder, addWorker, createCompany, newEmail } from './support/company';
import { useServer } from './support/server';

const server = useServer();
const database = () => server.app.get(Database);
const newUser = () => ({ identity: newEmail(), createdAt: '2027-01-01T00:00:00.000Z' });
const isStored = async ({ identity }) =>
  (await server.sql('select from users where identity = $1', [identity])).length === 1;

test('the first large list in a new database does not read its orders once for each', async () => {
  const owner = await createCompany(server);
  const { customerId, createdAt: now } = await addOrder(owner);
  const details = {
    customerId,
    status: 'open',
    address: 'A',
    items: '',
    amountToCollect: 1,
    courierFee: 1,
  };
  const rows = Array.from({ length: 2000 }, (_, index) => ({
    ...details,
    id: randomUUID(),
    number: index + 2,
    createdAt: now,
    updatedAt: now,
  }));
  const steps = rows.map(({ id }) => ({
    orderId: id,
    action: 'create',
    occurredAt: now,
    recordedAt: now,
  }));
  const { rows: counted } = await database().write(async (tx) => {
    tx.enterCompany(owner.company.id);
    await insertOrders(tx.db, rows);
    await insertAll(tx.db, timeline, steps);
    return tx.db.execute(sql`
      select sum(pg_stat_get_xact_tuples_returned(indexrelid))::int as read
      from pg_index where indrelid = 'orders'::regclass`);
  });
  // Each order is looked up for its first step, and for its search text.
  expect(counted[0].read).toBeLessThan(3 * rows.length);
});

test('a ping is stored by the time it is answered, and its key is kept like any other', async () => {
  const owner = await createCompany(server);
  const worker = await addWorker(owner);
  const ping = (lat, headers) =>
    worker.post(`/members/${worker.id}/ping`, { lat, lng: 6 }, headers);
  const key = { 'idempotency-key': randomUUID() };
  await ping(50, key);
  await ping(51);
  expect(await ping(50, key)).toEqual({ ok: true, onShift: true });
  expect((await owner.get(`/members/${worker.id}`)).lastLocation.lat).toBe(51);
});

test('a statement that nobody waits for runs before the next one', async () => {
  const user = newUser();
  const { rowCount } = await database().write((tx) => {
    tx.unawaited(insertAll(tx.db, users, [user]));
    return tx.db.execute(sql`select from users where identity = ${user.identity}`).execute();
  });
  expect(rowCount).toBe(1);
  expect(await isStored(user)).toBe(true);
});

test('when a statement that nobody waits for fails, the write fails with its cause', async () => {
  const user = newUser();
  const writing = database().write(async (tx) => {
    await insertAll(tx.db, users, [user]);
    tx.unawaited(insertAll(tx.db, users, [user]));
  });
  expect(await writing.catch(sqlStateOf)).toBe(SQL_STATE.uniqueViolation);
  expect(await isStored(user)).toBe(false);
});

test('a statement that could not even be sent fails the write too', async () => {
  const user = newUser();
  const writing = database().write(async (tx) => {
    await insertAll(tx.db, users, [user]);
    tx.unawaited(insertAll(tx.db, users, [{ ...newUser(), identity: 1n }]));
  });
  await expect(writing).rejects.toThrow(TypeError);
  expect(await isStored(user)).toBe(false);
});

test('a read leaves nothing of its company to the next user of its connection', async () => {
  const { company } = await createCompany(server);
  const companiesSeen = (entering) =>
    database().read(async (tx) => {
      if (entering) tx.enterCompany(company.id);
      return (await tx.db.execute(sql`select from companies`)).rowCount;
    });
  const turns = Array.from({ length: 61 }, (_, turn) => Number(turn % 3 === 0));
  expect(await Promise.all(turns.map(companiesSeen))).toEqual(turns);
});

test('a record holds the same values as its columns selected one by one', async () => {
  const owner = await createCompany(server);
  const address = '"Größe" \\ 🚚\n2';
  await addOrder(owner, {
    address,
    amountToCollect: 999_999_999_999.99,
    lat: 1e-7,
    lng: -6.123456789,
  });
  const { id, amountToCollect, lat, lng, held, createdAt, deliveredAt } = orders;
  const columns = {
    id,
    address: orders.address,
    amountToCollect,
    lat,
    lng,
    held,
    createdAt,
    deliveredAt,
  };
  const [row] = await database().read((tx) => {
    tx.enterCompany(owner.company.id);
    return tx.db
      .select({ columns, record: asRecord(columns) })
      .from(orders)
      .execute();
  });
  expect(row.record).toEqual(row.columns);
  expect(row.record).toMatchObject({ address, amountToCollect: 999_999_999_999.99 });
});
