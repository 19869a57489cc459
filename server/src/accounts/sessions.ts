import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Intent, Transaction } from '../database/transaction';
import { Refusal } from '../http/refusal';
import { Caller, type Account } from '../platform/actor';
import { digest } from '../platform/digest';
import { after, DAY } from '../platform/durations';
import { Clock } from '../platform/surroundings';
import { Sweeps } from '../platform/sweeps';
import {
  deleteExpired,
  deleteSession,
  findOrCreateUser,
  insertSession,
  openSession,
} from './accounts.repository';

const SESSION_LIFE = 180 * DAY;

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    sweeps: Sweeps,
  ) {
    sweeps.forTheServer((tx, now) => deleteExpired(tx.db, now));
  }

  /** Gives a token for an identity that has been proved. Only its hash is kept. */
  async start({ db }: Transaction, identity: string): Promise<string> {
    const now = this.clock.now().toISOString();
    const user = await findOrCreateUser(db, identity, now);
    const token = randomBytes(32).toString('base64url');
    await insertSession(db, {
      tokenHash: digest(token),
      userId: user.id,
      expiresAt: after(now, SESSION_LIFE),
    });
    return token;
  }

  /** Runs work in a transaction that sees only what the token's holder may. */
  within<Result>(
    token: string,
    intent: Intent,
    work: (account: Account) => Promise<Result>,
  ): Promise<Result> {
    const tokenHash = digest(token);
    const signedIn = async (tx: Transaction) => {
      const session = await openSession(
        tx.db,
        tokenHash,
        this.clock.now().toISOString(),
        intent === 'write',
      );
      if (!session) throw new Refusal('no_session');
      // Read after any wait for the worker's lock, so that their writes are dated in order.
      const now = this.clock.now().toISOString();
      const { userId, company, member } = session;
      const caller = company && member && new Caller(tx, company, now, member);
      return work({ tx, now, userId, tokenHash, caller });
    };
    return this.database.transaction(intent, signedIn);
  }

  async end({ tx, tokenHash, caller }: Account): Promise<void> {
    await deleteSession(tx.db, tokenHash);
    caller?.announce('members', caller.member.id);
  }
}
