import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { DAY, MINUTE } from '../src/platform/durations';
import { smsGateway } from '../src/platform/senders';
import { apiClient, refused } from './support/client';
import { newEmail, signIn } from './support/company';
import { startServer, useServer } from './support/server';

const server = useServer();

async function askForCode(identity = newEmail()) {
  const stranger = apiClient(server.url);
  const answer = await stranger.post('/session/code', { identity });
  const code = server.codeFor(identity);
  const enter = (typed = code) => stranger.try.post('/session', { identity, code: typed });
  return { identity, answer, code, enter, wrong: code === '000000' ? '111111' : '000000' };
}

test('a mailed code signs in once, and signing out ends the session', async () => {
  const { identity, code, enter } = await askForCode();
  expect(server.sent.at(-1).subject).toContain(code);

  const answers = await Promise.all([enter(), enter(), enter()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);

  const user = apiClient(server.url, answers.find(({ body }) => body.token).body.token);
  expect(await user.get('/me')).toMatchObject({
    user: { email: identity },
    member: null,
    company: null,
  });
  await user.delete('/session');
  expect(await user.try.get('/me')).toMatchObject(refused(401, 'no_session'));
});

test('an address is one account in any letter case, and a code may be spaced', async () => {
  const first = await signIn(server);
  const { code } = await askForCode(first.identity);
  const { token } = await apiClient(server.url).post('/session', {
    identity: ` ${first.identity.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  expect(await apiClient(server.url, token).get('/me')).toEqual(await first.get('/me'));
});

test.each([
  [9, 200],
  [10, 401],
])('a code entered after %i minutes gets %i', async (minutes, status) => {
  const { enter } = await askForCode();
  server.clock.advance(minutes * MINUTE);
  expect((await enter()).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 429],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { enter, wrong } = await askForCode();
  for (let i = 0; i < tries; i++)
    expect(await enter(wrong)).toMatchObject(refused(401, 'wrong_code'));
  expect((await enter()).status).toBe(status);
});

test('an identity gets five codes, from however many addresses', async () => {
  const identity = newEmail();
  for (let i = 0; i < 5; i++) await askForCode(identity);
  expect(await apiClient(server.url).try.post('/session/code', { identity })).toMatchObject(
    refused(429, 'too_often'),
  );
});

test('an address gets a hundred codes', async () => {
  const stranger = apiClient(server.url);
  const answers = await Promise.all(
    Array.from({ length: 101 }, () => stranger.try.post('/session/code', { identity: newEmail() })),
  );
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([refused(429, 'too_often')]);
});

test('no code or token is returned, stored or logged as it is', async () => {
  const { identity, answer, code, enter } = await askForCode();
  const [stored] = await server.sql('select * from sign_in_codes where identity = $1', [identity]);
  const { token } = (await enter()).body;

  expect(answer).toEqual({ ok: true });
  expect(Object.values(stored)).not.toContain(code);
  expect(JSON.stringify(await server.sql('select * from sessions'))).not.toContain(token);
  expect(JSON.stringify(await server.sql('select * from rate_limits'))).not.toContain(identity);
  expect(server.logged).toEqual([]);
});

test('a missing, made-up or expired token gets 401', async () => {
  const user = await signIn(server);
  server.clock.advance(181 * DAY);
  for (const token of [undefined, 'made-up', user.token]) {
    expect(await apiClient(server.url, token).try.get('/me')).toMatchObject(
      refused(401, 'no_session'),
    );
  }
});

test('a phone signs in through the SMS gateway, whose failure is reported without the code', async () => {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push({ ...(await json(request)), login: request.headers.authorization });
    response.writeHead(received.length === 1 ? 200 : 500).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  const logged = [];
  const texting = await startServer({
    sms: smsGateway(`http://team:100%sure%21@127.0.0.1:${gateway.address().port}/send`),
    log: { write: (line) => logged.push(line) },
  });
  onTestFinished(() => (gateway.close(), texting.stop()));
  const stranger = apiClient(texting.url);

  expect(await stranger.get('/session/options')).toEqual({ phone: true });
  await stranger.post(
    '/session/code',
    { identity: '+49 171 3920011' },
    { 'accept-language': 'es' },
  );
  const [{ to, text, login }] = received;
  expect([to, login]).toEqual(['+491713920011', `Basic ${btoa('team:100%sure!')}`]);
  expect(text).toContain('código');
  const { token } = await stranger.post('/session', { identity: to, code: text.slice(0, 6) });
  expect((await apiClient(texting.url, token).get('/me')).user).toMatchObject({
    phone: to,
    email: null,
  });

  expect(await stranger.try.post('/session/code', { identity: to })).toMatchObject(
    refused(502, 'code_not_sent'),
  );
  expect(logged).toHaveLength(1);
  expect(logged[0]).not.toMatch(new RegExp(`\\b(${received[1].text.slice(0, 6)}|491713920011)\\b`));
});

test('a server with no gateway says so', async () => {
  const plain = await startServer({ sms: null });
  onTestFinished(plain.stop);
  const stranger = apiClient(plain.url);
  expect(await stranger.get('/session/options')).toEqual({ phone: false });
  expect(await stranger.try.post('/session/code', { identity: '+491713920011' })).toMatchObject(
    refused(400, 'sms_unavailable'),
  );
});
