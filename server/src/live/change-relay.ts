import { randomUUID } from 'node:crypto';
import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import { Subject } from 'rxjs';
import { Database } from '../database/database';
import type { Change } from '../database/transaction';

const CHANNEL = 'tallyrun_changes';
const BATCH_MS = 150;
const RECONNECT_MS = 1000;
// A change is at most 130 bytes of JSON, and NOTIFY takes fewer than 8000.
const CHANGES_PER_NOTICE = 55;

interface Notice {
  sender: string;
  /** Null when the sender was cut off, and cannot say what changed meanwhile. */
  changes: Change[] | null;
}

/**
 * Gathers committed changes into batches, and shares them with the other server processes. It has
 * a connection of its own, because a NOTIFY inside a write makes all commits queue for one lock.
 */
@Injectable()
export class ChangeRelay implements OnModuleInit, OnApplicationShutdown {
  /** What changed, in this process or another. */
  readonly batches = new Subject<Change[]>();
  /** Changes may have gone unheard. */
  readonly gaps = new Subject<void>();

  private readonly id = randomUUID();
  private readonly gathered = new Map<string, Change>();
  private client: pg.Client | undefined;
  private batchTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    this.database.changes.subscribe((changes) => this.gather(changes));
    await this.connect();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.flush();
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private gather(changes: Change[]): void {
    for (const change of changes)
      this.gathered.set([change.companyId, change.topic, change.memberId].join(), change);
    this.batchTimer ??= setTimeout(() => void this.flush(), BATCH_MS);
  }

  private async flush(): Promise<void> {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    const changes = [...this.gathered.values()];
    this.gathered.clear();
    this.batches.next(changes);
    for (let start = 0; start < changes.length; start += CHANGES_PER_NOTICE)
      await this.publish(changes.slice(start, start + CHANGES_PER_NOTICE));
  }

  private async publish(changes: Notice['changes']): Promise<void> {
    const { client } = this;
    const notice: Notice = { sender: this.id, changes };
    await client
      ?.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify(notice)])
      .catch(() => this.lose(client));
  }

  private hear({ sender, changes }: Notice): void {
    if (sender === this.id) return;
    if (changes) this.batches.next(changes);
    else this.gaps.next();
  }

  /** False if it failed, and will be tried again. */
  private async connect(): Promise<boolean> {
    const client = (this.client = new pg.Client({
      ...this.database.clientConfig,
      application_name: CHANNEL,
      pipeline: true,
    }));
    client.on('error', () => this.lose(client));
    client.on('notification', ({ payload }) => {
      if (payload) this.hear(JSON.parse(payload) as Notice);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return true;
    } catch {
      this.lose(client);
      return false;
    }
  }

  private lose(client: pg.Client): void {
    if (client !== this.client) return;
    this.client = undefined;
    void client.end();
    this.reconnectTimer = setTimeout(() => void this.reconnect(), RECONNECT_MS);
  }

  private async reconnect(): Promise<void> {
    if (!(await this.connect())) return;
    this.gaps.next();
    await this.publish(null);
  }
}
