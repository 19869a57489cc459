import { Injectable } from '@nestjs/common';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Database } from '../database/database';
import { DatabaseAway } from '../database/faults';
import { Refusal } from '../http/refusal';
import { digest } from './digest';

export interface RateLimit {
  /** Counts a try, and refuses it past the limit. */
  spend(key: string): Promise<void>;
  /** Takes back a try that turned out to be right. */
  refund(key: string): Promise<void>;
}

/** Counts live in PostgreSQL, outside the request's transaction: a refused try still counts. */
@Injectable()
export class RateLimits {
  private readonly pool: pg.Pool;

  constructor(database: Database) {
    this.pool = database.openPool(2);
  }

  define(name: string, { tries, minutes }: { tries: number; minutes: number }): RateLimit {
    const limiter = new RateLimiterPostgres({
      storeClient: this.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: tries,
      duration: minutes * 60,
    });
    const refuse = (outcome: unknown) => {
      throw outcome instanceof RateLimiterRes
        ? new Refusal('too_often')
        : new DatabaseAway(outcome);
    };
    return {
      async spend(key) {
        await limiter.consume(digest(key)).catch(refuse);
      },
      async refund(key) {
        await limiter.reward(digest(key)).catch(refuse);
      },
    };
  }
}
