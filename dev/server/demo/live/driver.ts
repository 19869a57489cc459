import { add, pinOf, type Order, type Point, type Shift, type Transport } from '@tallyrun/contract';
import { Roads } from '@tallyrun/server/maps/roads/roads';
import { HOUR, MINUTE } from '@tallyrun/server/platform/durations';
import { pick, whole, type Chance } from '../../town/chance';
import { proofFor, taxiFare } from '../doorstep';
import type { Market } from '../market';
import type { Person, Stage } from '../person';
import { drawParcel } from '../pictures/parcel';
import { stepsAlong } from './way';

/** Work that takes time: each `yield` waits for the next tick. */
export type Errand = AsyncGenerator<undefined, void>;

const METERS_A_SECOND = { foot: 1.8, scooter: 6, car: 6, van: 5, taxi: 7 };
const SHIFT_LENGTH = 9 * HOUR;
const HAND_OFF_FROM = 200;

/** Jobs come fast at first, for a lively map, and then as seldom as in the history. */
const gapAfter = (jobsFound: number) => Math.min(jobsFound * 5 * MINUTE, HOUR);

export interface Scene {
  stage: Stage;
  owner: Person;
  market: Market;
  tickSeconds: number;
}

/** A simulated worker. Each errand starts from what the server says, so the user can change anything. */
export class Driver {
  private position: Point;
  private transport: Transport = 'foot';
  private jobsFound = 0;
  private untilNextJob = 0;

  constructor(
    private readonly scene: Scene,
    private readonly person: Person,
    private readonly id: string,
    private readonly chance: Chance,
  ) {
    this.position = scene.market.base;
  }

  async *nextErrand(): Errand {
    const { status, lastLocation } = await this.person.call('getMember', {
      params: { id: this.id },
    });
    const { shift, activeOrder } = await this.person.call('getToday', {});
    if (!shift || status !== 'active') return;
    this.position = lastLocation ?? this.position;
    this.transport = shift.transport;

    const worked = this.scene.stage.clock.now().getTime() - Date.parse(shift.startedAt);
    if (worked > SHIFT_LENGTH) await this.changeShift(shift);
    else if (activeOrder) yield* this.deliver(activeOrder);
    else if (this.untilNextJob > 0) yield* this.follow([]);
    else yield* this.findJob();
  }

  private findJob(): Errand {
    this.untilNextJob = gapAfter(this.jobsFound++);
    return this.transport === 'taxi' ? this.driveFare() : this.fetchOrder();
  }

  private async *deliver({ id, status, lat, lng }: Order): Errand {
    const { person, chance } = this;
    const params = { id };
    if (status === 'assigned') await person.call('pickUpOrder', { params });
    yield* this.travel(pinOf({ lat, lng }) ?? this.position);
    const order = await person.call('getOrder', { params });
    const proofPhotoKey = await person.upload(await drawParcel(chance));
    await person.call('deliverOrder', {
      params,
      body: { ...proofFor(order, chance), proofPhotoKey },
    });
  }

  private async *driveFare(): Errand {
    const { clients } = this.scene.market;
    yield* this.travel(pick(this.chance, clients));
    const destination = pick(this.chance, clients);
    yield* this.travel(destination);
    await this.person.call('addEntry', { body: taxiFare(destination.address, this.chance) });
    await this.handOffIfLaden();
  }

  private async *fetchOrder(): Errand {
    const { person } = this;
    yield* this.travel(this.scene.market.base);
    const goods = await person.call('listOrders', { query: { status: 'goods' } });
    for (const { id } of goods.items) await person.call('returnOrder', { params: { id } });
    const pool = await person.call('listOrders', {
      query: { status: 'open', sort: 'oldest', limit: 1 },
    });
    for (const { id, version } of pool.items) {
      await person.call('claimOrder', { params: { id }, body: { version } });
    }
    await this.handOffIfLaden();
  }

  /** The server refuses a second hand-off, so one that waits for the user is never confirmed here. */
  private async handOffIfLaden(): Promise<void> {
    if ((await this.person.call('getToday', {})).cashInHand < HAND_OFF_FROM) return;
    const { id, expected } = await this.person.call('startHandoff', {});
    await this.scene.owner.call('confirmHandoff', { params: { id }, body: { counted: expected } });
  }

  private async changeShift({ id, transport, vehicleId, odoStart }: Shift): Promise<void> {
    const reading = odoStart === null ? null : add(odoStart, whole(this.chance, 40, 90));
    await this.person.call('closeShift', { params: { id }, body: { odoEnd: reading } });
    await this.person.call('startShift', { body: { transport, vehicleId, odoStart: reading } });
  }

  private async *travel(goal: Point): Errand {
    const { stage, tickSeconds } = this.scene;
    const { line } = await stage.app.get(Roads).route([this.position, goal], this.transport);
    yield* this.follow(stepsAlong(line, METERS_A_SECOND[this.transport] * tickSeconds));
  }

  /** Takes one step a tick, and then stays a while. */
  private async *follow(steps: Point[]): Errand {
    const { tickSeconds } = this.scene;
    const stay = Array<Point>(Math.ceil(this.chance(20, 90) / tickSeconds)).fill(
      steps.at(-1) ?? this.position,
    );
    for (const { lat, lng } of [...steps, ...stay]) {
      this.position = { lat, lng };
      const { onShift } = await this.person.call('ping', {
        params: { id: this.id },
        body: this.position,
      });
      if (!onShift) return;
      this.untilNextJob -= tickSeconds * 1000;
      yield;
    }
  }
}
