import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { isUnfinished, pinOf, type Run, type RunStop } from '@tallyrun/contract';
import { invalid, visible } from '../http/refusal';
import { lockActiveWorker } from '../members/lock-worker';
import type { Caller } from '../platform/actor';
import { departureOf, pathFrom, stopIdsOf, type Departure } from './departure';
import { compactParts } from './ordering/compact-parts';
import { MOST_ORDERED_BY_ROAD, orderedByStraightLines, StopPlanner } from './ordering/stop-planner';
import { insertRun, lockRun, lockUnfinishedStops, placeStops, stopsOfRun } from './runs.repository';
import { RunsService } from './runs.service';

const canMove = (stop: RunStop) => isUnfinished(stop) && !stop.held;

/** Compact areas, with the stops that have no pin dealt to whichever is smallest. */
function evenParts(stops: RunStop[], count: number): RunStop[][] {
  const pinned = stops.flatMap((stop) => {
    const pin = pinOf(stop);
    return pin ? { ...stop, ...pin } : [];
  });
  const parts: RunStop[][] = compactParts(pinned, count);
  for (const stop of stops.filter((unplaced) => !pinOf(unplaced))) {
    parts.reduce((least, part) => (part.length < least.length ? part : least)).push(stop);
  }
  return parts;
}

/** Makes one run into several, one for each worker. */
@Injectable()
export class RunSplitService {
  constructor(
    private readonly runs: RunsService,
    private readonly planner: StopPlanner,
  ) {}

  async split(caller: Caller, id: string, assigneeIds: string[]): Promise<{ runs: Run[] }> {
    const { db, now } = caller;
    const workerIds = [...new Set(assigneeIds)];
    for (const workerId of workerIds.toSorted()) await lockActiveWorker(caller, workerId);
    const run = visible(await lockRun(db, id));
    await lockUnfinishedStops(db, id);
    const stops = await stopsOfRun(db, id);
    const moving = stops.filter(canMove);
    if (workerIds.length > moving.length) throw invalid({ assigneeIds: 'too_many' });

    // The first part stays in the run, beside what is finished. That is best left with its worker.
    workerIds.sort((a, b) => Number(b === run.assigneeId) - Number(a === run.assigneeId));
    const departures = await Promise.all(workerIds.map((worker) => departureOf(caller, worker)));
    const planned = await caller.tx.offConnection('parts', () => this.plan(moving, departures));
    // Stops may have been delivered while the plan was made.
    const stillMoving = new Set(moving.map((stop) => stop.id));
    const parts = planned.map((part) => part.filter((stopId) => stillMoving.has(stopId)));
    const dealt = new Set(parts.flat());
    const staying = stops.flatMap((stop) => (dealt.has(stop.id) ? [] : stop.id));

    const runIds = parts.map((_, index) => (index === 0 ? id : randomUUID()));
    for (const [index, runId] of runIds.entries()) {
      if (index > 0)
        await insertRun(db, { id: runId, name: `${run.name} (${index + 1})`, createdAt: now });
      const ids = [...(index === 0 ? staying : []), ...(parts[index] ?? [])];
      await placeStops(
        db,
        runId,
        ids.map((stopId, at) => ({ id: stopId, stop: at + 1 })),
      );
    }
    const runs: Run[] = [];
    for (const [index, workerId] of workerIds.entries()) {
      runs.push(await this.runs.assign(caller, runIds[index] ?? id, workerId));
      caller.announce('orders', workerId);
    }
    return { runs };
  }

  /** For each departure, the ids of its stops in the order to drive them. */
  private async plan(stops: RunStop[], departures: Departure[]): Promise<string[][]> {
    const parts = evenParts(stops, departures.length);
    const planned: string[][] = [];
    for (const [index, { start, transport }] of departures.entries()) {
      const part = parts[index] ?? [];
      const sketch = await orderedByStraightLines(pathFrom(start, part));
      const byRoad = stops.length <= MOST_ORDERED_BY_ROAD;
      const path = byRoad ? (await this.planner.improve(sketch, transport)).path : sketch;
      planned.push([...stopIdsOf(path), ...part.flatMap((stop) => (pinOf(stop) ? [] : stop.id))]);
    }
    return planned;
  }
}
