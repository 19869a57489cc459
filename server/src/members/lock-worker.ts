import type { Membership } from '@tallyrun/contract';
import { Refusal, visible } from '../http/refusal';
import type { Actor } from '../platform/actor';
import { findMembership } from './members.repository';

/** Waits for a worker's own writes and keeps new ones out. Take it before any lock on their records. */
export async function lockWorker({ tx, db }: Actor, id: string): Promise<Membership> {
  tx.lock(id);
  const member = visible(await findMembership(db, id));
  if (member.role !== 'worker') throw new Refusal('worker_unavailable');
  return member;
}

/** The same, for giving new work: suspended and former workers get none. */
export async function lockActiveWorker(actor: Actor, id: string): Promise<Membership> {
  const worker = await lockWorker(actor, id);
  if (worker.status !== 'active') throw new Refusal('worker_unavailable');
  return worker;
}
