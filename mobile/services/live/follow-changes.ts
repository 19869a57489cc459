import { LIVE, TOPICS, type LiveHello, type LiveMessage } from '@tallyrun/contract';
import { onlineManager } from '@tanstack/react-query';
import { useLiveStore } from '@/stores/live.store';
import { API_URL } from '../api';
import { freshen } from './freshen';

const POLL_MS = 15_000;
const ANSWER_WAIT_MS = 10_000;
const LONGEST_PAUSE_MS = 30_000;

const socketUrl = () =>
  (API_URL.startsWith('/') ? location.origin + API_URL : API_URL).replace(/^http/, 'ws') +
  LIVE.path;

/** Random, so that a restarted server is not met by every phone at once. */
const pauseAfter = (failures: number) =>
  Math.min(2000 * 2 ** failures, LONGEST_PAUSE_MS) * (0.25 + 0.75 * Math.random());

/** Keeps reads current, by socket or else by polling, until the function that it gives is called. */
export function followChanges(token: string): () => void {
  let socket: WebSocket | undefined;
  // Waits for the next message while there is a socket, and for the next try while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(milliseconds: number, act: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(act, milliseconds);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
    useLiveStore.setState({ live: false });
  }

  function tryLater(): void {
    hangUp();
    after(pauseAfter(failures++), connect);
  }

  function connect(): void {
    hangUp();
    socket = new WebSocket(socketUrl());
    after(ANSWER_WAIT_MS, tryLater);
    socket.onopen = () => socket?.send(JSON.stringify({ token } satisfies LiveHello));
    socket.onmessage = ({ data }: { data: string }) => {
      failures = 0;
      after(LIVE.heartbeatMs + ANSWER_WAIT_MS, tryLater);
      useLiveStore.setState({ live: true });
      freshen((JSON.parse(data) as LiveMessage).topics);
    };
    socket.onclose = ({ code }) => {
      // Reading the account again leads to sign-in or to onboarding.
      if (code === LIVE.refusedCode) freshen(['members']);
      tryLater();
    };
  }

  const poll = setInterval(() => {
    if (!useLiveStore.getState().live && onlineManager.isOnline()) freshen(TOPICS);
  }, POLL_MS);
  const stopWatching = onlineManager.subscribe((online) => (online ? connect() : hangUp()));
  connect();

  return () => {
    stopWatching();
    clearInterval(poll);
    hangUp();
  };
}
