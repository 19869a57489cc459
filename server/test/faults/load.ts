import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { apiClient } from '../support/client';

const RETRY_MS = 50;
const ORDER = { address: '21 Mill Lane', amountToCollect: 10, courierFee: 2 };
const PROOF = { recipientName: 'M. Weber', collectedAmount: 10 };
const TIP = { type: 'income', category: 'tip', amount: 1 };

/**
 * Keeps workers busy with rounds of a new order, its delivery and a tip. Like a phone, each sends a
 * write again under one key until it is acknowledged. None has an id, so a double booking would show.
 */
export function startLoad(server, owner, workers) {
  const setbacks = new Set();
  const rounds = [];
  let ending = false;

  async function write({ token }, path, body) {
    const key = { 'idempotency-key': randomUUID() };
    for (;;) {
      const answer = await apiClient(server.url, token)
        .try.post(path, body, key)
        .catch(() => ({ status: 'no answer' }));
      if (answer.status === 200) return answer.body;
      if (answer.status < 500) throw new Error(`${path} gave ${JSON.stringify(answer.body)}`);
      setbacks.add(answer.status);
      await pause(RETRY_MS);
    }
  }

  async function work(worker) {
    while (!ending) {
      const order = await write(owner, '/orders', { ...ORDER, assigneeId: worker.id });
      await write(worker, `/orders/${order.id}/deliver`, PROOF);
      rounds.push({ orderId: order.id, tipId: (await write(worker, '/ledger', TIP)).id });
    }
  }

  const working = Promise.all(workers.map(work));
  return {
    rounds,
    setbacks,
    async runFor(moreRounds) {
      const goal = rounds.length + moreRounds;
      while (rounds.length < goal) await Promise.race([working, pause(RETRY_MS)]);
    },
    finish: () => ((ending = true), working),
  };
}
