import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as wait } from 'node:timers/promises';

const PASSED_ON = ['authorization', 'content-type', 'idempotency-key'];

const answer = (response, status, type, body) =>
  response.writeHead(status, { 'content-type': type }).end(body);
const errorPage = (status) => (response) => answer(response, status, 'text/html', '<h1>Error</h1>');
const hangUp = (response) => response.destroy();
const afterTheServer = (fault) => async (response, forward) => (await forward(), fault(response));

/** What can become of a request. `forward` takes it to the server. */
export const FATES = {
  async arrives(response, forward) {
    const { status, body } = await forward();
    answer(response, status, 'application/json', body);
  },
  delayed: (response, forward) => wait(15).then(() => FATES.arrives(response, forward)),
  requestDropped: hangUp,
  answerDropped: afterTheServer(hangUp),
  // The phone has given up by then, so this one races its own repeat.
  arrivesTooLate: (response, forward) => (hangUp(response), wait(10).then(forward)),
  wifiLogin: errorPage(200),
  tooOften: errorPage(429),
  failsBefore: errorPage(500),
  failsAfter: afterTheServer(errorPage(500)),
  badGateway: errorPage(502),
  unavailable: (response) => answer(response, 503, 'application/json', '{"code":"overloaded"}'),
  gatewayTimeout: afterTheServer(errorPage(504)),
};

/** A proxy on loopback. `fateOf` names what becomes of each request. */
export async function startProxy(serverUrl, fateOf) {
  const underWay = [];
  const proxy = createServer((request, response) => {
    const { method, url } = request;
    const headers = Object.entries(request.headers).filter(([name]) => PASSED_ON.includes(name));
    const meetFate = (bytes) =>
      FATES[fateOf(request)](response, async () => {
        const body = bytes.length > 0 ? bytes : undefined;
        const answered = await fetch(serverUrl + url, { method, headers, body });
        return { status: answered.status, body: await answered.text() };
      });
    underWay.push(buffer(request).then(meetFate, () => hangUp(response)));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    async stop() {
      proxy.close().closeAllConnections();
      await Promise.all(underWay);
    },
  };
}
