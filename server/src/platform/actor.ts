import type { Company, CompanyDay, Rights, Role, Topic } from '@tallyrun/contract';
import type { Db } from '../database/connection';
import type { Transaction } from '../database/transaction';
import { Refusal } from '../http/refusal';
import { companyDay } from './company-day';

export type ActingCompany = Pick<Company, 'id' | 'timezone' | 'currency'>;
export type ActingMember = Rights & { id: string; role: Role };

/** Someone at work inside one company and one transaction: a member, or the server itself. */
export class Actor {
  readonly db: Db;
  /** How many reasons there are to see the whole company. The server and the owner always have one. */
  protected widened = 1;
  private day: CompanyDay | undefined;

  constructor(
    readonly tx: Transaction,
    readonly company: ActingCompany,
    readonly now: string,
  ) {
    this.db = tx.db;
  }

  get today(): CompanyDay {
    return (this.day ??= companyDay(this.now, this.company.timezone));
  }

  /** When something happened: the sender's time, unless that lies in the future. */
  timeOf(occurredAt: string | undefined): string {
    return occurredAt !== undefined && occurredAt < this.now ? occurredAt : this.now;
  }

  /**
   * Lifts a worker's row limits, never the company's, for what the server does on their behalf:
   * moving a customer's balance, alerting the owner. It covers every statement sent meanwhile.
   */
  async asCompany<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.widened++ === 0) this.tx.setScope('company');
    try {
      return await work();
    } finally {
      if (--this.widened === 0) this.tx.setScope('own');
    }
  }

  /** Tells the owner's screens, and that worker's, to look again once this commits. */
  announce(topic: Topic, memberId: string | null = null): void {
    this.tx.changes.push({ companyId: this.company.id, topic, memberId });
  }
}

/** The member behind a request. A worker's writes hold the lock on their id, so they never overlap. */
export class Caller extends Actor {
  readonly isOwner: boolean;

  constructor(
    tx: Transaction,
    company: ActingCompany,
    now: string,
    readonly member: ActingMember,
  ) {
    super(tx, company, now);
    this.isOwner = member.role === 'owner';
    this.widened = this.isOwner ? 1 : 0;
  }

  mustBeOwnerOr(memberId: string): void {
    if (!this.isOwner && memberId !== this.member.id) throw new Refusal('access_denied');
  }

  /** Whose records a list shows: anyone's for the owner, and only their own for a worker. */
  subjectOf(memberId: string | undefined): string | undefined {
    if (memberId !== undefined) this.mustBeOwnerOr(memberId);
    return this.isOwner ? memberId : this.member.id;
  }
}

/** Someone signed in, who may have no company yet. */
export interface Account {
  tx: Transaction;
  now: string;
  userId: string;
  tokenHash: string;
  caller: Caller | null;
}
