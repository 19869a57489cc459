import { expect, test } from 'vitest';
import { refused } from './support/client';
import { createCompany, signIn } from './support/company';
import { useServer } from './support/server';

const server = useServer();

const DETAILS = { name: 'Swift', currency: 'EUR', timezone: 'Europe/Berlin', ownerName: 'Olga' };
const join = (user, inviteCode) => user.try.post('/companies/join', { inviteCode, name: 'Ana' });

test('a worker joins at once with no rights, by a code in any case and spacing', async () => {
  const owner = await createCompany(server);
  const { inviteCode } = owner.company;
  expect(inviteCode).toMatch(/^[^01OIL]{6}$/);
  const user = await signIn(server);
  expect(await user.try.get('/today')).toMatchObject(refused(403, 'no_company'));

  const { body } = await join(user, ` ${[...inviteCode.toLowerCase()].join(' ')} `);

  expect(body).toMatchObject({
    company: { id: owner.company.id, inviteCode: null },
    member: { role: 'worker', canClaim: false, canHandleCash: false, maxActiveOrders: 3 },
  });
  expect(await user.get('/me')).toMatchObject(body);
  expect((await owner.get('/command')).alerts).toMatchObject([
    { kind: 'member_joined', memberId: body.member.id },
  ]);
  await owner.patch(`/members/${body.member.id}`, { canClaim: true, canHandleCash: true });
  expect((await owner.get('/command')).alerts).toEqual([]);
});

test('a replaced invite code stops working', async () => {
  const owner = await createCompany(server);
  const { inviteCode } = await owner.post('/company/invite-code');
  const user = await signIn(server);
  expect(await join(user, owner.company.inviteCode)).toMatchObject(refused(400, 'invalid_invite'));
  expect((await join(user, inviteCode)).status).toBe(200);
});

test.each([
  [9, 200],
  [10, 429],
])('after %i wrong invite codes the right one gets %i', async (tries, status) => {
  const [owner, user] = await Promise.all([createCompany(server), signIn(server)]);
  await Promise.all(Array.from({ length: tries }, () => join(user, '000000')));
  expect((await join(user, owner.company.inviteCode)).status).toBe(status);
});

test('an account that creates and joins at once ends in one company', async () => {
  const [owner, user] = await Promise.all([createCompany(server), signIn(server)]);
  const answers = await Promise.all([
    user.try.post('/companies', DETAILS),
    join(user, owner.company.inviteCode),
  ]);
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    refused(409, 'already_member'),
  ]);
});

test.each([
  ['currency', 'XYZ'],
  ['timezone', 'Mars/Olympus'],
])('an unknown %s is refused', async (field, value) => {
  const user = await signIn(server);
  expect(await user.try.post('/companies', { ...DETAILS, [field]: value })).toMatchObject(
    refused(400, 'invalid_input', { [field]: 'not_allowed' }),
  );
});

test('the currency is fixed once money is recorded', async () => {
  const owner = await createCompany(server);
  expect((await owner.patch('/company', { currency: 'USD' })).currency).toBe('USD');
  await owner.post('/desk/transfers', { kind: 'deposit', amount: 1 });
  expect(await owner.try.patch('/company', { currency: 'EUR' })).toMatchObject(
    refused(409, 'currency_fixed'),
  );
});
