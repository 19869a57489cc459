import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { pinOf, type Point } from '@tallyrun/contract';
import type pg from 'pg';
import { getCompany } from '../companies/companies.repository';
import { Database } from '../database/database';
import { Geocoder } from '../maps/addresses/geocoder';
import { lockWorker } from '../members/lock-worker';
import { DispatchService } from '../orders/dispatch.service';
import { findOrder, lockOrder, updateOrders } from '../orders/orders.repository';
import type { ActingCompany, Actor } from '../platform/actor';
import { describeFault } from '../platform/logging';
import { Sweeps } from '../platform/sweeps';
import { farAwayCheck, PINS_TO_COMPARE, type Placement } from './far-away';
import { nextToLocate, pinsOfRun, unlessTaken, type WaitingDraft } from './look-ups.repository';

/** After this many in a row the geocoder counts as down, and the next sweep tries again. */
const MOST_FAILURES = 3;

interface Answer {
  draft: WaitingDraft;
  placement: Placement;
}

/** How far one pass through a company's drafts has come. */
interface Pass {
  company: ActingCompany;
  afterNumber: number;
  failures: number;
}

/**
 * Asks the outside geocoder about drafts flagged `locating`, one at a time, and sends them on.
 * The flag is the whole queue, so a restart loses nothing.
 */
@Injectable()
export class LookUps implements OnModuleDestroy {
  private readonly passes = new Map<string, Promise<void>>();
  private readonly locks: pg.Pool;
  private stopping = false;

  constructor(
    private readonly geocoder: Geocoder,
    private readonly dispatch: DispatchService,
    private readonly sweeps: Sweeps,
    database: Database,
  ) {
    this.locks = database.openPool(1);
    sweeps.forEachCompany(async (actor) => {
      if (await nextToLocate(actor.db, 0)) this.startAfter(actor);
    });
  }

  /** Starts a pass once the actor's transaction has committed and any earlier pass has ended. */
  startAfter({ tx, company }: Actor): void {
    tx.afterCommit.push(() => {
      const pass = (this.passes.get(company.id) ?? Promise.resolve())
        .then(() => this.work({ company, afterNumber: 0, failures: 0 }))
        .catch((error: unknown) => Logger.error(describeFault(error)))
        .finally(() => this.passes.get(company.id) === pass && this.passes.delete(company.id));
      this.passes.set(company.id, pass);
      return Promise.resolve();
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    await Promise.all(this.passes.values());
  }

  private async work(pass: Pass): Promise<void> {
    const key = `look-ups of ${pass.company.id}`;
    while (this.mayGoOn(pass)) {
      if (!(await unlessTaken(this.locks, key, () => this.step(pass)))) return;
    }
  }

  private mayGoOn({ failures }: Pass): boolean {
    return !this.stopping && failures < MOST_FAILURES;
  }

  /** Settles the next draft, or a run's first few: a stray shows only beside other pins. */
  private async step(pass: Pass): Promise<boolean> {
    const read = <Result>(work: (actor: Actor) => Promise<Result>) =>
      this.sweeps.actFor(pass.company, work);
    const next = () => read(({ db }) => nextToLocate(db, pass.afterNumber));

    let draft = await next();
    if (!draft) return false;
    const { runId } = draft;
    const pins = await read((actor) => knownPins(actor, runId));
    const answers: Answer[] = [];
    while (draft?.runId === runId) {
      if (!this.mayGoOn(pass)) return false;
      const placement = await this.ask(pass, draft);
      if (placement) answers.push({ draft, placement });
      if (placement?.pin) pins.push(placement.pin);
      const inDoubt =
        pins.length < PINS_TO_COMPARE && answers.some((answer) => answer.placement.pin);
      draft = inDoubt ? await next() : undefined;
    }

    const checked = farAwayCheck(pins);
    for (const answer of answers) {
      const placement = checked(answer.draft.address, answer.placement);
      await this.sweeps.actFor(pass.company, (actor) =>
        this.settle(actor, { ...answer, placement }),
      );
    }
    return true;
  }

  private async ask(pass: Pass, { number, address, suggestion }: WaitingDraft) {
    pass.afterNumber = number;
    try {
      const placement = await this.geocoder.locateOutside(address, suggestion);
      pass.failures = 0;
      return placement;
    } catch (error) {
      if (++pass.failures === MOST_FAILURES) Logger.warn(describeFault(error));
      return null;
    }
  }

  private async settle(actor: Actor, { draft, placement }: Answer): Promise<void> {
    const assigneeId = (await findOrder(actor.db, draft.id))?.assigneeId ?? null;
    const worker = assigneeId ? await lockWorker(actor, assigneeId) : null;
    const order = await lockOrder(actor.db, draft.id);
    // The owner may have fixed, retyped or moved it during the look-up.
    if (order?.flag !== 'locating') return;
    if (order.address !== draft.address || order.assigneeId !== assigneeId) {
      this.startAfter(actor);
      return;
    }

    const byHand = pinOf(order);
    const { pin, flag, suggestion } = byHand
      ? { pin: byHand, flag: null, suggestion: null }
      : placement;
    await updateOrders(actor.db, [order.id], { ...pin, flag, suggestion }, actor.now);
    actor.announce('orders');
    // For a worker who has been suspended meanwhile, it stays a draft.
    if (!flag && (!worker || worker.status === 'active')) {
      await this.dispatch.assign(actor, [order], assigneeId, 'publish');
    }
  }
}

async function knownPins({ db, company }: Actor, runId: string | null): Promise<Point[]> {
  const { base } = await getCompany(db, company.id, 'owner');
  return [...(base ? [base] : []), ...(await pinsOfRun(db, runId))];
}
