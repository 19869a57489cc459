import { Injectable } from '@nestjs/common';
import {
  renumbering,
  withStopMoved,
  type Body,
  type OrderedRun,
  type Route,
  type Run,
} from '@tallyrun/contract';
import { Refusal, visible } from '../http/refusal';
import type { OrderRow } from '../orders/orders.repository';
import type { Caller } from '../platform/actor';
import { departureOf, pathFrom, stopIdsOf } from './departure';
import { StopPlanner } from './ordering/stop-planner';
import { lockRun, lockUnfinishedStops, ordersOfRun, placeStops } from './runs.repository';
import { RunsService } from './runs.service';

/** The order in which a run's stops are driven. */
@Injectable()
export class StopOrderService {
  constructor(
    private readonly runs: RunsService,
    private readonly planner: StopPlanner,
  ) {}

  async route(caller: Caller, id: string): Promise<Route> {
    const { assigneeId, stops } = await this.runs.detail(caller, id);
    const { start, transport } = await departureOf(caller, assigneeId);
    return caller.tx.offConnection('route', () =>
      this.planner.routeThrough(pathFrom(start, stops), transport),
    );
  }

  async optimise(caller: Caller, id: string, body: Body<'optimiseRun'>): Promise<OrderedRun> {
    const { assigneeId, stops } = await this.runs.detail(caller, id);
    const usual = await departureOf(caller, assigneeId);
    const { start = usual.start, transport = usual.transport } = body;
    const { path, before, after } = await caller.tx.offConnection('plan', () =>
      this.planner.improve(pathFrom(start, stops), transport),
    );
    if (after.seconds < before.seconds) await this.reorder(caller, id, () => stopIdsOf(path));
    return {
      orders: await ordersOfRun(caller.db, id),
      metersBefore: Math.round(before.meters),
      metersAfter: Math.round(after.meters),
      secondsBefore: Math.round(before.seconds),
      secondsAfter: Math.round(after.seconds),
    };
  }

  async move(caller: Caller, id: string, { orderId, stop }: Body<'moveStop'>): Promise<Run> {
    await this.reorder(caller, id, (stops) => {
      if (!stops.some((order) => order.id === orderId)) throw new Refusal('wrong_status');
      return withStopMoved(stops, orderId, stop);
    });
    return this.runs.get(caller, id);
  }

  private async reorder(caller: Caller, id: string, sort: (stops: OrderRow[]) => string[]) {
    visible(await lockRun(caller.db, id));
    const stops = await lockUnfinishedStops(caller.db, id);
    await placeStops(caller.db, id, renumbering(stops, sort(stops)));
    for (const workerId of new Set(stops.map((stop) => stop.assigneeId))) {
      caller.announce('orders', workerId);
      if (!workerId) caller.announce('pool');
    }
  }
}
