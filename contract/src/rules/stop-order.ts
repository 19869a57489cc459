import { isUnfinished, type OrderStatus } from './order-path';

interface Stop {
  id: string;
  stop: number | null;
  status: OrderStatus;
}

/**
 * The numbers that change when a run's unfinished stops are put in the order of `ids`.
 * Finished stops keep theirs, and stops that `ids` does not name go last.
 */
export function renumbering(stops: readonly Stop[], ids: readonly string[]) {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = ({ id }: Stop) => places.get(id) ?? ids.length;
  const unfinished = stops.filter(isUnfinished);
  const numbers = unfinished.map(({ stop }) => stop ?? 0).sort((a, b) => a - b);
  return unfinished
    .sort((a, b) => placeOf(a) - placeOf(b) || (a.stop ?? 0) - (b.stop ?? 0))
    .flatMap(({ id, stop }, index) =>
      stop === numbers[index] ? [] : { id, stop: numbers[index] ?? 0 },
    );
}

/** The ids of the unfinished stops once one has moved to a number, or as near to it as is free. */
export function withStopMoved(stops: readonly Stop[], id: string, to: number): string[] {
  const unfinished = stops.filter(isUnfinished).sort((a, b) => (a.stop ?? 0) - (b.stop ?? 0));
  const place = unfinished.filter(({ stop }) => (stop ?? 0) < to).length;
  const others = unfinished.map((stop) => stop.id).filter((other) => other !== id);
  return [...others.slice(0, place), id, ...others.slice(place)];
}
