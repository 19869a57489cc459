import { Injectable } from '@nestjs/common';
import { pinOf, type OrderRoute, type Query } from '@tallyrun/contract';
import { Refusal, visible } from '../http/refusal';
import type { Caller } from '../platform/actor';
import { findJourney } from './order-routes.repository';
import { Roads } from './roads/roads';

const STARTS = ['position', 'courier', 'base'] as const;
const NO_ROUTE = { line: [], meters: 0, seconds: 0, approximate: true, from: null };

@Injectable()
export class OrderRoutesService {
  constructor(private readonly roads: Roads) {}

  async get(caller: Caller, id: string, query: Query<'getOrderRoute'>): Promise<OrderRoute> {
    const { isOwner, member } = caller;
    const journey = visible(await findJourney(caller.db, id, isOwner ? null : member.id));
    if (member.status !== 'active' && journey.assigneeId !== member.id) {
      throw new Refusal('access_denied');
    }

    const transport = journey.transport ?? 'car';
    const starts = {
      position: pinOf(query),
      courier: isOwner && journey.courier,
      base: journey.base,
    };
    const from = STARTS.find((name) => starts[name]);
    const start = from && starts[from];
    const pin = pinOf(journey);
    if (!start || !pin) return { ...NO_ROUTE, transport };
    return caller.tx.offConnection('route', async () => ({
      ...(await this.roads.route([start, pin], transport)),
      transport,
      from,
    }));
  }
}
