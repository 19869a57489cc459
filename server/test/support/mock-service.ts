import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A JSON service on loopback. Set `answer` to give a body, or a number for a bare status. */
export async function startMockService() {
  const service = { asked: [], answer: () => 500 };
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://mock');
    const body = JSON.parse((await text(request)) || 'null');
    const asked = { path: pathname, query: Object.fromEntries(searchParams), body };
    service.asked.push(asked);
    const answer = await service.answer(asked);
    if (typeof answer === 'number') response.writeHead(answer).end();
    else response.setHeader('content-type', 'application/json').end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(service, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => void server.close().closeAllConnections(),
  });
}
