import pg from 'pg';
import { Subject } from 'rxjs';
import { logFault } from '../platform/logging';
import { StartupError } from '../platform/startup';
import { Connection } from './connection';
import { DatabaseAway, SQL_STATE, sqlStateOf } from './faults';
import { migrateDatabase } from './migrate';
import { sessionOptions } from './session-options';
import { Detour, Transaction, type Change, type Intent } from './transaction';

const POOL_SIZE = 10;
const DEADLOCK_RETRIES = 3;

type Work<Result> = (tx: Transaction) => Promise<Result>;

const ignore = () => undefined;
const isDeadlock = (error: unknown) => sqlStateOf(error) === SQL_STATE.deadlock;

/** The only way into PostgreSQL. Its tuning stays here, and repositories are plain Drizzle. */
export class Database {
  /** What each committed transaction changed. */
  readonly changes = new Subject<Change[]>();

  private readonly pools: pg.Pool[] = [];
  private readonly pool: pg.Pool;

  private constructor(readonly clientConfig: pg.ClientConfig) {
    this.pool = this.openPool(POOL_SIZE);
  }

  static async open(databaseUrl: string, patience: pg.ClientConfig = {}): Promise<Database> {
    const { role } = await migrateDatabase(databaseUrl);
    const database = new Database({
      ...patience,
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      // A connection can be idle for hours, and must still notice that its database has gone.
      keepAliveInitialDelayMillis: 10_000,
      options: sessionOptions(role),
    });
    const { rowCount } = await database.pool.query(`select where row_security_active('orders')`);
    if (rowCount) return database;
    await database.close();
    throw new StartupError('Row security does not hold for the user in DATABASE_URL.');
  }

  /** Connections of its own, for work that must not wait for the request that asks for it. */
  openPool(size: number): pg.Pool {
    const pool = new pg.Pool({
      ...this.clientConfig,
      max: size,
      pipeline: true,
      idleTimeoutMillis: 300_000,
    });
    // A lost connection fails its queries. Without listeners it would also end the process.
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
    this.pools.push(pool);
    return pool;
  }

  read<Result>(work: Work<Result>): Promise<Result> {
    return this.transaction('read', work);
  }

  write<Result>(work: Work<Result>): Promise<Result> {
    return this.transaction('write', work);
  }

  async transaction<Result>(intent: Intent, work: Work<Result>): Promise<Result> {
    const fetched = new Map<string, unknown>();
    for (let deadlocks = 0; ;) {
      try {
        return await this.attempt(work, intent, fetched);
      } catch (error) {
        if (error instanceof Detour) await error.errand();
        else if (!isDeadlock(error) || ++deadlocks > DEADLOCK_RETRIES) throw error;
      }
    }
  }

  async close(): Promise<void> {
    await Promise.all(this.pools.map((pool) => pool.end()));
  }

  private async attempt<Result>(
    work: Work<Result>,
    intent: Intent,
    fetched: Map<string, unknown>,
  ): Promise<Result> {
    const client = await this.pool.connect().catch((error: unknown) => {
      throw new DatabaseAway(error);
    });
    const tx = new Transaction(Connection.of(client), intent, fetched);
    let lost = false;
    try {
      const result = await work(tx);
      await tx.commit();
      if (tx.changes.length > 0) this.changes.next(tx.changes);
      for (const finish of tx.afterCommit) await finish().catch(logFault);
      return result;
    } catch (error) {
      await tx.rollback().catch((cause: unknown) => {
        lost = true;
        throw new DatabaseAway(cause);
      });
      throw tx.failure ?? error;
    } finally {
      client.release(lost);
    }
  }
}
