import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient, refused } from '../support/client';
import { addOrder, signIn } from '../support/company';
import { createDatabase, everyRow, plainlyOwnedDatabase } from '../support/databases';
import { addressTags, newExtract, spot } from '../support/extracts';
import { importExtracts } from '../support/maps';
import { startServer } from '../support/server';
import { ROUTES } from './routes';
import { busyCompany, smallPhoto } from '../support/busy-company';

/** Hears from Fastify itself which routes the server registers. */
async function startListingRoutes(settings) {
  const routes = [];
  const listen = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify adds a HEAD to each GET, with the same handler.
      if (method !== 'HEAD') routes.push(`${method} ${url.replace('/api', '')}`);
    });
  subscribe('fastify.initialization', listen);
  const server = await startServer({ settings });
  unsubscribe('fastify.initialization', listen);
  return { ...server, routes };
}

async function send(client, route, { id, query, body, file }) {
  const [method, pattern] = route.split(' ');
  const path = `${pattern.replace(/:\w+/, id)}?${new URLSearchParams(query)}`;
  return file
    ? client.try.upload(await smallPhoto(), path)
    : client.try[method.toLowerCase()](path, body);
}

function refusalAtTheDoor(role, access) {
  if (role === 'stranger') return 'no_session';
  if (access === 'account') return null;
  if (role === 'newcomer') return 'no_company';
  return access === 'member' || access === role ? null : 'access_denied';
}

/** Sends every read, and every write that must be refused. */
async function walk({ client, role, my, the, secrets, alsoRefusedAs = [] }) {
  for (const [route, [access, ...listed]] of Object.entries(ROUTES)) {
    if (access === 'anyone') continue;
    for (const request of listed.length > 0 ? listed : [() => ({})]) {
      const { whenHidden = 'access_denied', ...parts } = request(the, my);
      const trespasses = JSON.stringify(request(the, my)) !== JSON.stringify(request(my, my));
      const expected = refusalAtTheDoor(role, access) ?? (trespasses ? whenHidden : null);
      if (!expected && !route.startsWith('GET')) continue;

      const { status, body, headers } = await send(client, route, parts);
      const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      const outcome =
        expected && alsoRefusedAs.includes(body.code) ? expected : (body.code ?? status);
      const leaked = secrets.filter((secret) => text.includes(secret));
      expect
        .soft(
          { outcome, leaked, cache: headers.get('cache-control') },
          `${route} ${JSON.stringify(parts)}`,
        )
        .toEqual({ outcome: expected ?? 200, leaked: [], cache: 'no-store' });
    }
  }
}

describe.each([
  ['a superuser', createDatabase],
  ['a plain owner of the database', plainlyOwnedDatabase],
])('connected as %s', (_, makeDatabase) => {
  let database, server, swift, rival, ana, ben, sam, rex, newcomer;
  beforeAll(async () => {
    database = await makeDatabase();
    server = await startListingRoutes({ DATABASE_URL: database.url });
    const village = newExtract();
    village.way([spot(0), spot(500)], { highway: 'residential', name: 'Mill Lane' });
    village.node(spot(500, 5), addressTags('Mill Lane', '1'));
    await importExtracts(server, village);
    [swift, rival, newcomer] = await Promise.all([
      busyCompany(server, 'Swiftmark', ['Anamark', 'Benmark', 'Sammark']),
      busyCompany(server, 'Rivalmark', ['Rexmark']),
      signIn(server),
    ]);
    [ana, ben, sam, rex] = [...swift.workers, ...rival.workers];
    await swift.owner.patch(`/members/${sam.client.id}`, { status: 'suspended' });
    await server.sweep();
  });
  afterAll(() => server.stop().then(database.drop));

  const idsOf = (worker, company = swift) => ({ ...worker.ids, pooled: company.pooled.id });
  const outsider = (client, role) => ({
    client,
    role,
    my: idsOf(rex, rival),
    the: idsOf(ana),
    secrets: swift.secrets,
  });
  const colleague = (worker, other) => ({
    client: worker.client,
    role: 'worker',
    my: idsOf(worker),
    the: idsOf(other),
    secrets: [
      ...swift.workers.flatMap((one) => (one === worker ? [] : one.secrets)),
      ...swift.ownersSecrets,
      ...rival.secrets,
    ],
  });
  const suspended = ({ my, secrets, ...visitor }) => ({
    ...visitor,
    my: { ...my, pooled: null },
    secrets: [...secrets, swift.pooled.id],
    alsoRefusedAs: ['suspended', 'cannot_claim'],
  });

  test('every route that the server registers has a row', () => {
    expect(server.routes.toSorted()).toEqual(Object.keys(ROUTES).toSorted());
  });

  test.each([
    ['a stranger', () => outsider(apiClient(server.url), 'stranger')],
    ['an account with no company', () => outsider(newcomer, 'newcomer')],
    ["another company's owner", () => outsider(rival.owner, 'owner')],
    ["another company's worker", () => outsider(rex.client, 'worker')],
    [
      'an owner who names their own records',
      () => ({ ...outsider(rival.owner, 'owner'), the: idsOf(rex, rival) }),
    ],
    ['a worker who names their own records', () => colleague(ana, ana)],
    ["a worker who names a colleague's records", () => colleague(ben, ana)],
    ['a suspended worker', () => suspended(colleague(sam, ana))],
  ])('%s reads only what is theirs, and their refused calls change nothing', async (_, visitor) => {
    const before = await everyRow(database.name);
    await walk(visitor());
    expect(await everyRow(database.name)).toEqual(before);
  });

  const rowsWith = async (secrets) =>
    Object.values(await everyRow(database.name))
      .flat()
      .filter((row) => secrets.some((secret) => row.includes(secret)));

  test("a record made under another company's id leaves that company's alone", async () => {
    const { id, currency, timezone } = swift.owner.company;
    const before = await rowsWith([id]);

    await rival.owner.put(`/vehicles/${ana.ids.vehicle}`, {
      type: 'van',
      plate: 'X',
      costPerKm: 0,
    });
    expect(
      await addOrder(rival.owner, { id: ana.ids.order, address: '1 Mill Lane' }),
    ).toMatchObject(spot(500, 5));
    expect(
      await newcomer.try.post('/companies', { id, currency, timezone, name: 'X', ownerName: 'X' }),
    ).toMatchObject(refused(409, 'already_exists'));

    expect(await rowsWith([id])).toEqual(before);
  });

  test("closing a company leaves none of its rows, and all of another's", async () => {
    const kept = await rowsWith([rival.owner.company.id]);

    await swift.owner.post('/company/close', { name: 'Swiftmark' });

    expect(await rowsWith([swift.owner.company.id, 'Swiftmark', 'Anamark'])).toEqual([]);
    expect(await rowsWith([rival.owner.company.id])).toEqual(kept);
    expect(kept.length).toBeGreaterThan(50);
  });
});
