import { Injectable } from '@nestjs/common';
import { allows, type Page, type Run, type RunDetail } from '@tallyrun/contract';
import type { PageQuery } from '../database/paging';
import { visible } from '../http/refusal';
import { lockActiveWorker } from '../members/lock-worker';
import { DispatchService } from '../orders/dispatch.service';
import { updateOrders } from '../orders/orders.repository';
import type { Caller } from '../platform/actor';
import {
  findRun,
  listRuns,
  lockRun,
  lockUnfinishedStops,
  setRunAssignee,
  stopsOfRun,
} from './runs.repository';

@Injectable()
export class RunsService {
  constructor(private readonly dispatch: DispatchService) {}

  list({ db }: Caller, query: PageQuery): Promise<Page<Run>> {
    return listRuns(db, query);
  }

  async get({ db }: Caller, id: string): Promise<Run> {
    return visible(await findRun(db, id));
  }

  async detail(caller: Caller, id: string): Promise<RunDetail> {
    const [run, stops] = await Promise.all([this.get(caller, id), stopsOfRun(caller.db, id)]);
    return { ...run, stops };
  }

  /** Finished stops, and their cash, stay where they are. Drafts follow once they are fixed. */
  async assign(caller: Caller, id: string, assigneeId: string | null): Promise<Run> {
    const { db, now } = caller;
    if (assigneeId) await lockActiveWorker(caller, assigneeId);
    visible(await lockRun(db, id));
    const stops = (await lockUnfinishedStops(db, id)).filter((stop) => allows(stop, 'assign'));
    const drafts = stops.flatMap((stop) => (stop.status === 'draft' ? stop.id : []));
    const published = stops.filter((stop) => stop.status !== 'draft');

    await setRunAssignee(db, id, assigneeId);
    await updateOrders(db, drafts, { assigneeId }, now);
    await this.dispatch.assign(caller, published, assigneeId);
    caller.announce('orders');
    return this.get(caller, id);
  }
}
