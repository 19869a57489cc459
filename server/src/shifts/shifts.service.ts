import { Injectable } from '@nestjs/common';
import { LONG_SHIFT_HOURS, type Page, type Query, type ShiftWithSummary } from '@tallyrun/contract';
import { AlertsService } from '../alerts/alerts.service';
import { theRow } from '../database/statements';
import { visible } from '../http/refusal';
import type { Actor, Caller } from '../platform/actor';
import { before, HOUR } from '../platform/durations';
import { mustSee } from '../platform/must-see';
import { Sweeps } from '../platform/sweeps';
import { withSummaries } from './shift-summaries.repository';
import { findShift, listOpenSince, listShifts } from './shifts.repository';

@Injectable()
export class ShiftsService {
  constructor(
    private readonly alerts: AlertsService,
    sweeps: Sweeps,
  ) {
    sweeps.forEachCompany((actor) => this.alertOfLongShifts(actor));
  }

  async list(caller: Caller, query: Query<'listShifts'>): Promise<Page<ShiftWithSummary>> {
    await mustSee(caller, query);
    const page = await listShifts(caller.db, {
      ...query,
      memberId: caller.subjectOf(query.memberId),
    });
    return { ...page, items: await withSummaries(caller.db, page.items, caller.now) };
  }

  async get({ db, now }: Caller, id: string): Promise<ShiftWithSummary> {
    return theRow(await withSummaries(db, [visible(await findShift(db, id))], now));
  }

  /** Covers the open shifts that the actor sees: the company's, or a worker's own. */
  async alertOfLongShifts(actor: Actor): Promise<void> {
    for (const { id, memberId, startedAt } of await listOpenSince(
      actor.db,
      before(actor.now, LONG_SHIFT_HOURS * HOUR),
    )) {
      actor.tx.lock(memberId);
      if ((await findShift(actor.db, id))?.status !== 'open') continue;
      await this.alerts.raise(actor, {
        kind: 'long_shift',
        subjectId: id,
        memberId,
        values: { startedAt },
      });
    }
  }
}
