import type { Answer, AnyPayload, CallName, Payload } from '@tallyrun/contract';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'axios';
import i18next from 'i18next';
import { useSessionStore } from '@/stores/session.store';
import { failureCodeOf } from './api-error';
import { hearServerTime } from './server-clock';
import { createTransport, type SendOptions, type Transport } from './transport';

/** The web app that the server hosts needs no address. A phone build is given one. */
export const API_URL = `${process.env.EXPO_PUBLIC_SERVER_URL ?? ''}/api`;

const http = create({ baseURL: API_URL });

http.interceptors.request.use((request) => {
  request.headers.set('Accept-Language', i18next.language);
  return request;
});

const SECOND_OPINION_MS = 5000;

let answersHeard = 0;
let secondOpinion: Promise<unknown> | undefined;

function noteAnswer(): void {
  answersHeard++;
  onlineManager.setOnline(true);
}

/** A weak signal loses single requests. Going offline for each would move every screen under the thumb. */
function noteSilence(name: CallName): void {
  if (name === 'getHealth') onlineManager.setOnline(false);
  else if (onlineManager.isOnline())
    secondOpinion ??= send('getHealth', {}, { timeout: SECOND_OPINION_MS })
      .catch(() => undefined)
      .finally(() => (secondOpinion = undefined));
}

/** A transport whose every outcome also tells the app whether it is online and still signed in. */
export function transportFor(token: string | undefined): Transport {
  const transport = createTransport(http, token, hearServerTime);
  return async (...request) => {
    const heardBefore = answersHeard;
    try {
      const answer = await transport(...request);
      noteAnswer();
      return answer;
    } catch (error) {
      const code = failureCodeOf(error);
      // A request that set out in a dead spot can time out long after the signal is back.
      if (code === 'offline' && answersHeard === heardBefore) noteSilence(request[0]);
      if (code === 'no_session' && useSessionStore.getState().session?.token === token) {
        useSessionStore.setState({ session: null });
      }
      throw error;
    }
  };
}

/** Makes a call now. Writes go through the outbox instead, unless they need an answer first. */
export function send<N extends CallName>(
  name: N,
  payload: Payload<N>,
  options?: SendOptions,
): Promise<Answer<N>> {
  return transportFor(useSessionStore.getState().session?.token)(
    name,
    payload as AnyPayload,
    options,
  );
}
