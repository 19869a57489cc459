import { Injectable } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import type { Account } from '../platform/actor';
import { digest } from '../platform/digest';
import { before, DAY } from '../platform/durations';
import { Sweeps } from '../platform/sweeps';
import { deleteKeysBefore, findFirstUse, reserveKey, saveAnswer } from './idempotency.repository';
import { invalid, Refusal } from './refusal';

const LONGEST_KEY = 200;
const KEY_LIFE = 90 * DAY;

export interface Outcome {
  status: number;
  answer: unknown;
}

/** Key, write and answer share one transaction, so a write is either remembered or never happened. */
@Injectable()
export class Idempotency {
  constructor(sweeps: Sweeps) {
    sweeps.forTheServer((tx, now) => deleteKeysBefore(tx.db, before(now, KEY_LIFE)));
  }

  async once(
    account: Account,
    request: FastifyRequest,
    content: unknown,
    write: () => Promise<Outcome>,
  ): Promise<Outcome> {
    const key = request.headers['idempotency-key'];
    if (typeof key !== 'string' || key === '') return write();
    if (key.length > LONGEST_KEY) throw invalid({ 'Idempotency-Key': 'too_long' });

    const { db } = account.tx;
    const owner = { userId: account.userId, key };
    const requestHash = digest(JSON.stringify(content, withSortedKeys));
    if (await reserveKey(db, owner, requestHash, account.now)) {
      account.tx.mustStayOpen = true;
      const outcome = await write();
      account.tx.unawaited(saveAnswer(db, owner, outcome.status, outcome.answer));
      return outcome;
    }
    const first = await findFirstUse(db, owner);
    if (first.requestHash !== requestHash) throw new Refusal('key_reused');
    return { status: first.status ?? 200, answer: first.answer };
  }
}

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}
