import type { Topic } from '../api/call';

/** The WebSocket that tells a member when to read again. */
export const LIVE = {
  path: '/live',
  /** The server sends a message at least this often, with no topics if nothing has changed. */
  heartbeatMs: 25_000,
  /** The close code for a token that is no member's, or no longer. */
  refusedCode: 4401,
} as const;

/** The client's only message. A token in the address would end up in the logs of proxies. */
export interface LiveHello {
  token: string;
}

/** The first one names every topic, since anything may have changed before it. */
export interface LiveMessage {
  topics: readonly Topic[];
}
