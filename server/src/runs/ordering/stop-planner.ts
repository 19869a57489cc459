import { Injectable } from '@nestjs/common';
import type { Point, Route, Transport } from '@tallyrun/contract';
import { joinLegs, straightLegs } from '../../maps/roads/road-route';
import { Roads } from '../../maps/roads/roads';
import { bestTour } from './best-tour';
import { onFlatMap } from './flat-map';
import type { Cost } from './tour';

// The time for a table of road times grows with the square of its stops.
const MOST_IN_ONE_TABLE = 250;
const STRETCH = 60;
const MOST_ROUTED = { places: 1000, straightMeters: 400_000 };
/** With more stops than this, asking the roads would keep the owner waiting for minutes. */
export const MOST_ORDERED_BY_ROAD = 500;

type Effort = Pick<Route, 'meters' | 'seconds'>;

interface Plan<Place> {
  path: Place[];
  before: Effort;
  after: Effort;
}

const inOrder = <Place>(places: Place[], order: number[]) =>
  order.flatMap((at) => places[at] ?? []);

const lookUp =
  (table: number[][]): Cost =>
  (from, to) =>
    table[from]?.[to] ?? 0;

/** From the first place to wherever it ends best. */
const bestPath = (size: number, cost: Cost) =>
  bestTour(size, (from, to) => (to === 0 ? 0 : cost(from, to)));

function asTheCrowFlies(places: Point[]): Cost {
  const flat = onFlatMap(places);
  const xs = Float64Array.from(flat, ({ x }) => x);
  const ys = Float64Array.from(flat, ({ y }) => y);
  return (from, to) =>
    Math.sqrt(((xs[from] ?? 0) - (xs[to] ?? 0)) ** 2 + ((ys[from] ?? 0) - (ys[to] ?? 0)) ** 2);
}

export const orderedByStraightLines = async <Place extends Point>(path: Place[]) =>
  inOrder(path, await bestPath(path.length, asTheCrowFlies(path)));

const straightWay = (path: Point[], transport: Transport) =>
  joinLegs(straightLegs(path, transport));

/** Hundreds of unordered stops cross the town for thousands of kilometres that nobody will drive. */
const worthRouting = (path: Point[]) =>
  path.length <= STRETCH ||
  (path.length <= MOST_ROUTED.places &&
    straightWay(path, 'car').meters <= MOST_ROUTED.straightMeters);

/** Works out the way through a run's stops. It needs no database. */
@Injectable()
export class StopPlanner {
  constructor(private readonly roads: Roads) {}

  /** Orders a path after its first place. It stays as it is unless that saves time and adds no distance. */
  async improve<Place extends Point>(path: Place[], transport: Transport): Promise<Plan<Place>> {
    const plan =
      path.length <= MOST_IN_ONE_TABLE
        ? await this.planAtOnce(path, transport)
        : await this.planInStretches(path, transport);
    const { before, after } = plan;
    const better = after.seconds < before.seconds && after.meters <= before.meters;
    return better ? plan : { path, before, after: before };
  }

  async routeThrough(path: Point[], transport: Transport): Promise<Route> {
    return worthRouting(path) ? this.roads.route(path, transport) : straightWay(path, transport);
  }

  private async planAtOnce<Place extends Point>(path: Place[], transport: Transport) {
    const { meters, seconds } = await this.roads.matrix(path, transport);
    const order = await bestPath(path.length, lookUp(seconds));
    const effortOf = (places: number[]): Effort => {
      const along = (cost: Cost) =>
        places.slice(1).reduce((sum, to, index) => sum + cost(places[index] ?? to, to), 0);
      return { meters: along(lookUp(meters)), seconds: along(lookUp(seconds)) };
    };
    return {
      path: inOrder(path, order),
      before: effortOf([...path.keys()]),
      after: effortOf(order),
    };
  }

  /** Lays the whole out by straight lines, then orders each stretch of it by road between its ends. */
  private async planInStretches<Place extends Point>(given: Place[], transport: Transport) {
    const path = await orderedByStraightLines(given);
    for (
      let first = 0;
      path.length <= MOST_ORDERED_BY_ROAD && first + 2 < path.length;
      first += STRETCH
    ) {
      const stretch = path.slice(first, first + STRETCH + 1);
      const end = stretch.length - 1;
      const cost = lookUp((await this.roads.matrix(stretch, transport)).seconds);
      const order = await bestTour(end, (from, to) => cost(from, to === 0 ? end : to));
      path.splice(first, end, ...inOrder(stretch, order));
    }
    // Straight lines flatter a way, so the new one is measured by them only if the old one is.
    const before = worthRouting(path)
      ? await this.routeThrough(given, transport)
      : straightWay(given, transport);
    return { path, before, after: await this.routeThrough(path, transport) };
  }
}
