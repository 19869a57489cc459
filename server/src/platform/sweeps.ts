import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { listCompanies } from '../companies/companies.repository';
import { Database } from '../database/database';
import type { Transaction } from '../database/transaction';
import { Actor, type ActingCompany } from './actor';
import { logFault } from './logging';
import { Clock } from './surroundings';

const INTERVAL_MS = 5 * 60_000;

type CompanyTask = (actor: Actor) => Promise<void>;
type ServerTask = (tx: Transaction, now: string) => Promise<void>;

/** Work that the passing of time causes. Tasks are idempotent, so every server may run them. */
@Injectable()
export class Sweeps implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly companyTasks: CompanyTask[] = [];
  private readonly serverTasks: ServerTask[] = [];
  private timer: NodeJS.Timeout | undefined;
  private running = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  forEachCompany(task: CompanyTask): void {
    this.companyTasks.push(task);
  }

  forTheServer(task: ServerTask): void {
    this.serverTasks.push(task);
  }

  /** Runs work for a company outside any request. */
  actFor<Result>(company: ActingCompany, work: (actor: Actor) => Promise<Result>): Promise<Result> {
    return this.database.write((tx) => {
      tx.enterCompany(company.id);
      return work(new Actor(tx, company, this.clock.now().toISOString()));
    });
  }

  run(): Promise<void> {
    return (this.running = this.running.then(() => this.sweep().catch(logFault)));
  }

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => void this.run(), INTERVAL_MS);
    void this.run();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.running;
  }

  private async sweep(): Promise<void> {
    const companies = await this.database.write(async (tx) => {
      tx.setScope('directory');
      for (const task of this.serverTasks) await task(tx, this.clock.now().toISOString());
      return listCompanies(tx.db);
    });
    for (const company of companies) {
      if (!this.timer) return;
      await this.actFor(company, async (actor) => {
        for (const task of this.companyTasks) await task(actor);
      }).catch(logFault);
    }
  }
}
