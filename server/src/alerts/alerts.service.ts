import { Injectable } from '@nestjs/common';
import type { AlertContent, AlertKind, Answer, Member } from '@tallyrun/contract';
import type { PageQuery } from '../database/paging';
import type { Actor, Caller } from '../platform/actor';
import { before, DAY } from '../platform/durations';
import { Sweeps } from '../platform/sweeps';
import {
  countUnread,
  deleteAlert,
  deleteEventAlerts,
  deleteSpentAlerts,
  listAlerts,
  markRead,
  upsertAlert,
  type Recipient,
} from './alerts.repository';

type NewAlert = AlertContent & {
  subjectId: string;
  memberId?: string | null;
  vehicleId?: string | null;
  orderId?: string;
};

const EVENT_ALERT_LIFE = 14 * DAY;

const inboxOf = (caller: Caller): Recipient => (caller.isOwner ? null : caller.member.id);

@Injectable()
export class AlertsService {
  constructor(sweeps: Sweeps) {
    sweeps.forEachCompany(async (actor) => {
      const readers = await deleteSpentAlerts(actor.db, before(actor.now, EVENT_ALERT_LIFE));
      for (const reader of readers) actor.announce('alerts', reader);
    });
  }

  /** Alerts the owner, once for each kind and subject. */
  async raise(actor: Actor, alert: NewAlert, recipientId: Recipient = null): Promise<void> {
    const row = { ...alert, recipientId, createdAt: actor.now };
    if (await actor.asCompany(() => upsertAlert(actor.db, row)))
      actor.announce('alerts', recipientId);
  }

  async clear(
    actor: Actor,
    kind: AlertKind,
    subjectId: string,
    recipient: Recipient = null,
  ): Promise<void> {
    const cleared = await actor.asCompany(() => deleteAlert(actor.db, recipient, kind, subjectId));
    if (cleared) actor.announce('alerts', recipient);
  }

  /** Tells a worker of an event. It replaces an earlier one like it, and is unread again. */
  async tell(actor: Actor, workerId: string, alert: NewAlert): Promise<void> {
    await this.clear(actor, alert.kind, alert.subjectId, workerId);
    await this.raise(actor, alert, workerId);
  }

  watchCashLimit(
    actor: Actor,
    { id, cashInHand, cashLimit }: Pick<Member, 'id' | 'cashInHand' | 'cashLimit'>,
  ): Promise<void> {
    return cashLimit !== null && cashInHand > cashLimit
      ? this.raise(actor, {
          kind: 'cash_limit',
          subjectId: id,
          memberId: id,
          values: { cashInHand, cashLimit },
        })
      : this.clear(actor, 'cash_limit', id);
  }

  async list(caller: Caller, query: PageQuery): Promise<Answer<'listAlerts'>> {
    const page = await listAlerts(caller.db, inboxOf(caller), query);
    return { ...page, unread: await countUnread(caller.db, inboxOf(caller)) };
  }

  async markRead(caller: Caller, ids: string[]): Promise<void> {
    await markRead(caller.db, inboxOf(caller), ids);
    caller.announce('alerts', inboxOf(caller));
  }

  async dismiss(caller: Caller, ids: string[]): Promise<void> {
    await deleteEventAlerts(caller.db, inboxOf(caller), ids);
    caller.announce('alerts', inboxOf(caller));
  }
}
