/** Calls a self-hosted service, whose address may have a path of its own. A body makes it a POST. */
export const askService = (serviceUrl: string, path: string, patience: number, body?: object) =>
  fetch(`${serviceUrl.replace(/\/$/, '')}/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'user-agent': 'Tallyrun', ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(patience),
  });
