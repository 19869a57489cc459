import { randomInt } from 'node:crypto';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * Speaks to the API by its paths, as an outside program would. `client.post(path, body)` gives the
 * answer's body and throws on a refusal; `client.try.post(...)` gives `{status, body, headers}`.
 */
export function apiClient(url, token) {
  // Test servers trust this header, so that each client has a sign-in allowance of its own.
  const address = `127.${randomInt(1, 255)}.${randomInt(255)}.${randomInt(1, 255)}`;

  async function attempt(method, path, body, headers = {}) {
    const raw = body === undefined || typeof body === 'string' || body instanceof FormData;
    const response = await fetch(`${url}/api${path}`, {
      method: method.toUpperCase(),
      body: raw ? body : JSON.stringify(body),
      headers: {
        'x-forwarded-for': address,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined &&
          !(body instanceof FormData) && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: answer, headers: response.headers };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await attempt(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path} gave ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const verbs = (send) => ({
    ...Object.fromEntries(METHODS.map((method) => [method, (...rest) => send(method, ...rest)])),
    upload(bytes, path = '/media') {
      const form = new FormData();
      form.set('file', new Blob([bytes]), 'upload');
      return send('post', path, form);
    },
  });
  return { token, ...verbs(succeed), try: verbs(attempt) };
}

/** For `expect(answer).toMatchObject(refused(409, 'already_taken'))`. */
export const refused = (status, code, fields) => ({
  status,
  body: { code, ...(fields && { fields }) },
});
