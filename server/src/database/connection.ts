import { drizzle, type NodePgClient, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

export type Db = NodePgDatabase;

// Each name costs memory on every connection, so statements past this many go unnamed.
const MOST_NAMED_STATEMENTS = 1000;
const statementNames = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** A pooled client that names its statements, so that PostgreSQL plans each of them once. */
export class Connection {
  private static readonly ofClient = new WeakMap<pg.PoolClient, Connection>();

  readonly db: Db = drizzle({ client: this as unknown as NodePgClient, casing: 'snake_case' });

  private constructor(private readonly client: pg.PoolClient) {}

  static of(client: pg.PoolClient): Connection {
    const connection = Connection.ofClient.get(client) ?? new Connection(client);
    Connection.ofClient.set(client, connection);
    return connection;
  }

  query(config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> {
    this.gatherThisTick();
    return this.client.query({ ...config, name: nameOf(config.text) }, values);
  }

  /** For statements that have nothing to plan, like `commit`. */
  command(text: string): Promise<pg.QueryResult> {
    this.gatherThisTick();
    return this.client.query(text);
  }

  /** Statements of one tick leave in one packet. A write to the socket costs more than most of them. */
  private gatherThisTick(): void {
    const { stream } = this.client.connection;
    if (stream.writableCorked > 0) return;
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
}

/** Builds a query once per connection. On hot paths, building costs more than running. */
export function prepared<Statement>(build: (db: Db) => { prepare(name: string): Statement }) {
  const statements = new WeakMap<Db, Statement>();
  return (db: Db): Statement => {
    const statement = statements.get(db) ?? build(db).prepare('');
    statements.set(db, statement);
    return statement;
  };
}
