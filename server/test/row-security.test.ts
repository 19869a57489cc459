import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { Sessions } from '../src/accounts/sessions';
import { AppModule } from '../src/app.module';
import { Database } from '../src/database/database';
import { sqlStateOf } from '../src/database/faults';
import { refused } from './support/client';
import { addOrder, addVehicle, addWorker, createCompany, deliverNew } from './support/company';
import { plainlyOwnedDatabase } from './support/databases';
import { picture } from './support/pictures';
import { startServer } from './support/server';

const POLICY_VIOLATION = '42501';

async function busyWorker(owner, name) {
  const worker = await addWorker(owner, { name });
  await deliverNew(owner, worker, { customer: { name } });
  await worker.post('/handoffs');
  await worker.post(`/members/${worker.id}/ping`, { lat: 50, lng: 6 });
  await worker.upload(await picture(8, 8).png().toBuffer());
  return worker;
}

describe.each([
  ['a superuser', () => null],
  ['a plain owner of the database', plainlyOwnedDatabase],
])('connected as %s', (_, ownDatabase) => {
  let database, server, owner, worker, tables;
  beforeAll(async () => {
    database = await ownDatabase();
    server = await startServer({ settings: database ? { DATABASE_URL: database.url } : {} });
    owner = await createCompany(server);
    [worker] = await Promise.all([
      busyWorker(owner, 'Ana'),
      busyWorker(owner, 'Ben'),
      busyWorker(await createCompany(server), 'Rival'),
    ]);
    await Promise.all([
      addOrder(owner),
      addOrder(owner, { draft: true, assigneeId: worker.id }),
      addVehicle(owner),
    ]);
    tables = await server.sql(`
      select relname as name, attname as key, relrowsecurity and relforcerowsecurity as forced
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relkind in ('r', 'p') and (attname = 'company_id' or (relname, attname) = ('companies', 'id'))`);
  });
  afterAll(() => server.stop().then(() => database?.drop()));

  const runAs = ({ token }, statement) =>
    server.app
      .get(Sessions)
      .within(token, 'write', async ({ tx }) => await tx.db.execute(sql.raw(statement)));
  const seenBy = async (client, column, table) =>
    (await runAs(client, `select distinct ${column} as value from ${table} order by 1`)).rows.map(
      ({ value }) => value,
    );
  const rowsChangedBy = (client, statement) =>
    runAs(client, statement).then(
      ({ rowCount }) => rowCount,
      (error) => (sqlStateOf(error) === POLICY_VIOLATION ? 0 : Promise.reject(error)),
    );

  test('every company table has forced row security', () => {
    expect(tables.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['companies', 'journal']),
    );
    expect(tables.filter(({ forced }) => !forced)).toEqual([]);
  });

  test("a worker's query with no WHERE gives only their own rows and the pool", async () => {
    for (const table of ['journal', 'handoffs', 'shifts', 'media', 'presences']) {
      expect(await seenBy(worker, 'member_id', table), table).toEqual([worker.id]);
    }
    expect(await seenBy(worker, 'id', 'members')).toEqual([worker.id]);
    expect(await seenBy(worker, 'holder_id', 'balances')).toEqual([worker.id]);
    expect(await seenBy(worker, 'recipient_id', 'alerts')).toEqual([worker.id]);
    expect(await seenBy(worker, 'name', 'customers')).toEqual(['Ana']);
    expect(await seenBy(worker, `concat_ws(' ', status, assignee_id)`, 'orders')).toEqual([
      `delivered ${worker.id}`,
      'open',
    ]);
  });

  test('an owner sees no other company, and a query with no session sees none', async () => {
    for (const { name, key } of tables) {
      expect([[], [owner.company.id]], name).toContainEqual(await seenBy(owner, key, name));
      const { rowCount } = await server.app
        .get(Database)
        .read(async ({ db }) => await db.execute(sql.raw(`select from ${name}`)));
      expect(rowCount, name).toBe(0);
    }
  });

  test('a worker can neither promote themselves nor alter or delete rows', async () => {
    const theirOwnToChange = ['alerts', 'presences'];
    const guarded = tables.filter(({ name }) => !theirOwnToChange.includes(name));
    for (const statement of [
      `update members set role = 'owner'`,
      `insert into members (role, name, created_at) values ('owner', 'Me', now())`,
      `insert into balances (account, holder_id, amount) values ('differences', '${worker.id}', 1)`,
      ...guarded.flatMap(({ name, key }) => [
        `update ${name} set ${key} = ${key}`,
        `delete from ${name}`,
      ]),
    ]) {
      expect.soft(await rowsChangedBy(worker, statement), statement).toBe(0);
    }
  });

  test.each(['update journal set amount = 0', 'delete from journal', 'delete from timeline'])(
    'not even the owner can %s',
    async (statement) => expect(await rowsChangedBy(owner, statement)).toBe(0),
  );
});

test('a route that declares no access is denied, even to the owner', async () => {
  @Controller()
  class Forgetful {
    @Get('secret')
    secret() {
      return 'secret';
    }
  }
  const { within } = AppModule;
  vi.spyOn(AppModule, 'within').mockImplementationOnce((...parts) => ({
    ...within(...parts),
    controllers: [Forgetful],
  }));
  const server = await startServer();
  onTestFinished(server.stop);

  expect(await (await createCompany(server)).try.get('/secret')).toMatchObject(
    refused(403, 'access_denied'),
  );
});
