import { Turn } from '../../platform/turns';
import { LEAST_GAIN, LocalSearch } from './local-search';
import { Tour, type Cost } from './tour';

const NEIGHBOURS = 10;
const KICKS_PER_PLACE = 30;
const LEAST_KICKS = 300;
const MOST_KICKS = 6000;
/** How much worse a tour may get at first, in average legs, to leave a dead end. It falls to 0. */
const SLACK = 1.5;

const upTo = (size: number) => Array.from({ length: size }, (_, place) => place);

const lengthOf = (order: number[], cost: Cost) =>
  order.reduce((sum, place, index) => sum + cost(place, order[index + 1] ?? 0), 0);

/** Lehmer's generator, so that the same stops always get the same order. */
function seededRandom(): () => number {
  let state = 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function cheapestFrom(from: number, places: Iterable<number>, count: number, cost: Cost): number[] {
  const best: { place: number; price: number }[] = [];
  let bar = Infinity;
  for (const place of places) {
    const price = cost(from, place);
    if (place === from || price >= bar) continue;
    best.splice(best.findLastIndex((other) => other.price <= price) + 1, 0, { place, price });
    if (best.length > count) best.pop();
    bar = best[count - 1]?.price ?? Infinity;
  }
  return best.map(({ place }) => place);
}

/** Always on to the nearest place that is left. The neighbours of each are found on the way. */
async function firstTour(size: number, cost: Cost, turn: Turn) {
  const places = upTo(size);
  const left = new Set(places);
  const neighbours = places.map((): number[] => []);
  const order: number[] = [];
  for (let place: number | undefined = 0; place !== undefined;) {
    order.push(place);
    left.delete(place);
    const near: number[] = (neighbours[place] = cheapestFrom(place, places, NEIGHBOURS, cost));
    place = near.find((next) => left.has(next)) ?? cheapestFrom(place, left, 1, cost)[0];
    if (turn.isOver) await turn.next();
  }
  return { order, neighbours };
}

/**
 * A cheap closed tour of the places 0 to `size` − 1, starting at 0 and never dearer than that order.
 * For a path that may end anywhere, let every way back to 0 cost nothing.
 */
export async function bestTour(size: number, cost: Cost): Promise<number[]> {
  if (size < 3) return upTo(size);
  const turn = new Turn();
  const { order, neighbours } = await firstTour(size, cost, turn);
  const tour = new Tour(order, cost);
  const search = new LocalSearch(tour, cost, neighbours);
  const random = seededRandom();
  const kicks = size < 4 ? 0 : Math.min(MOST_KICKS, LEAST_KICKS + KICKS_PER_PLACE * size);

  let best = { order: upTo(size), length: lengthOf(upTo(size), cost) };
  let length = lengthOf(order, cost);
  for (let kick = 0; kick <= kicks; kick++) {
    let gain = kick === 0 ? 0 : search.kick(random);
    for (let steps = 0; !search.settled; steps++) {
      gain += search.step();
      if (steps % 64 === 0 && turn.isOver) await turn.next();
    }
    if (kick > 0 && -gain > SLACK * (length / size) * (1 - kick / kicks) * random()) {
      tour.undoChanges();
      continue;
    }
    tour.keepChanges();
    length -= gain;
    if (length < best.length - LEAST_GAIN) best = { order: tour.order(), length };
  }
  return best.order;
}
