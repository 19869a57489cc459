import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import axios from 'axios';
import { Outbox } from '@/services/outbox/outbox';
import { isUnsent } from '@/services/outbox/outbox-item';
import { nextToSend } from '@/services/outbox/queue-order';
import { createTransport } from '@/services/transport';
import { takeTurns } from '@/utils/take-turns';

/** What outlasts the app. */
export const newPhone = () => ({ stored: new Map(), files: new Map() });

/** The app's own outbox and transport, on a phone's storage. */
export async function launchApp({ stored, files }, url, { token, id }) {
  const changes = new EventEmitter();
  let items = [];
  let alive = true;
  // A killed app stops wherever it is, and touches nothing more.
  const whileAlive =
    (act) =>
    async (...input) =>
      alive ? act(...input) : once(changes, 'never');
  const transport = whileAlive(
    createTransport(axios.create({ baseURL: `${url}/api`, proxy: false }), token),
  );
  const outbox = await Outbox.open(
    {
      transport,
      storage: {
        getAllKeys: whileAlive(() => [...stored.keys()]),
        getItem: whileAlive((key) => stored.get(key) ?? null),
        setItem: whileAlive((key, value) => stored.set(key, value)),
        removeItem: whileAlive((key) => stored.delete(key)),
      },
      files: {
        open: whileAlive((name) => (files.has(name) ? new Blob([files.get(name)]) : null)),
        remove: whileAlive((name) => files.delete(name)),
      },
      newKey: randomUUID,
      inTurn: takeTurns(),
      backoff: () => 1,
      onChange: (changed) => changes.emit('change', (items = changed)),
    },
    id,
  );
  return {
    outbox,
    transport,
    items: () => items,
    unsent: () => items.filter(isUnsent),
    /** Resolves once nothing more can go, or the app is dead. */
    async drained() {
      while (alive && nextToSend(items)) await once(changes, 'change');
    },
    kill() {
      alive = false;
      changes.emit('change');
    },
  };
}
