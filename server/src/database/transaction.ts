import type { Topic } from '@tallyrun/contract';
import type { Connection, Db } from './connection';
import { SQL_STATE, sqlStateOf } from './faults';

/** How much row security lets a transaction see: see `policies.ts`. */
export type Scope = 'own' | 'company' | 'directory';

const BEGINNINGS = {
  // One snapshot for a whole read keeps a balance in step with its rows.
  read: 'begin isolation level repeatable read read only',
  write: 'begin',
  // What the next such write replaces within seconds is not worth a wait for the disk.
  fleeting: 'begin; set local synchronous_commit = off',
};

export type Intent = keyof typeof BEGINNINGS;

export interface Change {
  companyId: string;
  topic: Topic;
  /** The worker that it concerns, if any. */
  memberId: string | null;
}

/** Ends an attempt at a transaction, so that slow work can be done before the next. */
export class Detour extends Error {
  constructor(readonly errand: () => Promise<unknown>) {
    super('The transaction starts again after slow work.');
  }
}

/**
 * The client is pipelined: statements whose answers nobody needs are sent without waiting, and
 * share a round trip with the next one. If one of them fails, the commit does.
 */
export class Transaction {
  readonly db: Db;
  /** Passed on to listeners once the transaction has committed. */
  readonly changes: Change[] = [];
  /** What cannot be taken back, like deleting a file, and so waits for the commit. */
  readonly afterCommit: (() => Promise<void>)[] = [];
  /** The first failure among the statements that were not waited for. */
  failure: Error | undefined;
  /** Set by those who have more to write once the work is done. */
  mustStayOpen = false;
  private committing: Promise<{ command: string }> | undefined;

  constructor(
    private readonly connection: Connection,
    private readonly intent: Intent,
    private readonly fetched: Map<string, unknown>,
  ) {
    this.db = connection.db;
    this.unawaited(connection.command(BEGINNINGS[intent]));
  }

  enterCompany(companyId: string): void {
    this.send(`select set_config('app.company_id', $1, true)`, [companyId]);
    this.setScope('company');
  }

  setScope(scope: Scope): void {
    this.send(`select set_config('app.scope', $1, true)`, [scope]);
  }

  /** Makes every later statement wait for other transactions that locked the same key. */
  lock(key: string): void {
    this.send('select pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
  }

  /**
   * Gives the result of slow work without holding a connection for it: the transaction rolls back,
   * the work runs, and the transaction starts again with the result kept under `key`.
   */
  offConnection<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    if (this.fetched.has(key)) return Promise.resolve(this.fetched.get(key) as Result);
    return Promise.reject(new Detour(async () => this.fetched.set(key, await work())));
  }

  /** Goes on without the answer to a statement that has been sent. */
  unawaited(statement: Promise<unknown>): void {
    statement.catch((error: unknown) => {
      // After any failure the rest only echo it, and must not hide its cause.
      if (sqlStateOf(error) !== SQL_STATE.alreadyFailed) this.failure ??= error as Error;
    });
  }

  /** Sends the commit behind a statement that has been sent, which saves it a round trip. */
  endWith<Result>(lastStatement: Promise<Result>): Promise<Result> {
    if (!this.mustStayOpen) this.unawaited(this.commit());
    return lastStatement;
  }

  async commit(): Promise<void> {
    if (this.failure) throw this.failure;
    const committing = (this.committing ??= this.connection.command('commit'));
    // A read has its answer already, and nothing to lose.
    if (this.intent === 'read') {
      this.unawaited(committing);
    } else if ((await committing).command !== 'COMMIT') {
      throw new Error('The transaction was rolled back.');
    }
  }

  async rollback(): Promise<void> {
    await this.connection.command('rollback');
  }

  private send(text: string, values?: unknown[]): void {
    this.unawaited(this.connection.query({ text }, values));
  }
}
