import {
  calls,
  pathOf,
  REFUSALS,
  type Answer,
  type AnyPayload,
  type CallName,
  type RefusalBody,
} from '@tallyrun/contract';
import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export interface SendOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType'
> {
  idempotencyKey?: string;
  file?: Blob;
}

export type Transport = <N extends CallName>(
  name: N,
  payload: AnyPayload,
  options?: SendOptions,
) => Promise<Answer<N>>;

/** A call that asked for bytes gets its refusal as bytes too. */
function refusalIn({ data, config, headers }: AxiosResponse<unknown>) {
  const isBytes = config.responseType && String(headers['content-type']).includes('json');
  const body: unknown = isBytes ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data;
  return body as Partial<RefusalBody> | null;
}

function asApiError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  const status = error.response?.status ?? 0;
  const data = error.response && refusalIn(error.response);
  // A gateway's own JSON can have a `code` too.
  if ([502, 503, 504].includes(status) && data?.code !== 'code_not_sent')
    return new ApiError('offline', status);
  if (data?.code && status !== 429) {
    return new ApiError(data.code in REFUSALS ? data.code : 'unexpected', status, data.fields);
  }
  // The rest never came from our server: a proxy's page, a Wi-Fi login, or nothing at all.
  const fromProxy = ({ 413: 'too_large', 429: 'too_often', 500: 'server_error' } as const)[status];
  return new ApiError(fromProxy ?? 'offline', status);
}

/** Sends the contract's calls with one token, so that nothing queued can go out as someone else. */
export function createTransport(
  http: AxiosInstance,
  token: string | undefined,
  hearTime?: (date: number, roundTripMs: number) => void,
): Transport {
  return async (name, { params, query, body }, { idempotencyKey, file, ...config } = {}) => {
    const form = file && new FormData();
    if (file) form?.append('file', file);
    const askedAt = Date.now();
    const answer = await http
      .request<Answer<typeof name>>({
        method: calls[name].method,
        url: pathOf(name, params),
        params: query,
        data: form ?? body ?? (calls[name].method === 'POST' ? {} : undefined),
        timeout: file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': idempotencyKey,
          ...(file && { 'Content-Type': 'multipart/form-data' }),
        },
        ...config,
      })
      .catch((error: unknown) => {
        throw asApiError(error);
      });
    // A Wi-Fi login page answers 200 to anything, and must not pass for a write that arrived.
    if (!config.responseType && typeof answer.data !== 'object') throw new ApiError('offline');
    const mayBeCached = /max-age=[1-9]/.test(String(answer.headers['cache-control']));
    if (!mayBeCached) hearTime?.(Date.parse(String(answer.headers.date)), Date.now() - askedAt);
    return answer.data;
  };
}
